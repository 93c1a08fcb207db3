import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useGeoAwayTitle } from '@/hooks/useGeoAwayTitle';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import { AUTO_MODE_COMMAND } from '../detailCommands';
import { getStoredSetback } from '../Setback/setbackPlan';
import { useHeatingControls } from '../useHeatingControls';
import { BandStatus } from './BandStatus';
import { HolidayStatus } from './HolidayStatus';
import { SetbackStatus } from './SetbackStatus';
import { StatusPanel } from './StatusPanel';
import { TemporaryStatus } from './TemporaryStatus';
import { useStatusText } from './useStatusText';

function PowerOffStatus({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);

  return (
    <StatusPanel
      title={t('detail.power.offTitle')}
      details={[t('detail.power.offMessage')]}
      action={{
        label: t('detail.power.turnOn'),
        disabled: block?.reason !== 'poweredOff',
        disabledReason: block?.message,
        onPress: () =>
          void submitCommand(thermostat.id, { kind: 'power', payload: { powered: true } }),
      }}
    />
  );
}

/** Permanent Manual and geo-away, neither of which has an end time. */
function PausedProgramStatus(props: LoadedThermostat): ReactElement {
  const { thermostat } = props;
  const t = useTranslation();
  const controls = useHeatingControls(thermostat);
  const geoAwayTitle = useGeoAwayTitle(thermostat.homeId);
  const { title: temperature, nextChange } = useStatusText(props, null);
  const isAway = thermostat.mode === 'geoAway';

  return (
    <StatusPanel
      title={t(isAway ? 'detail.status.untilArrival' : 'detail.status.permanent', { temperature })}
      details={[isAway ? geoAwayTitle : t('detail.status.programPaused'), nextChange]}
      action={{
        ...controls,
        label: t('detail.status.resume'),
        accessibilityLabel: t('detail.status.resumeProgram'),
        onPress: () => void submitCommand(thermostat.id, AUTO_MODE_COMMAND),
      }}
    />
  );
}

function UnknownModeStatus(): ReactElement {
  const t = useTranslation();
  return <NoticeBanner title={t('update.title')} message={t('update.unknownMode')} />;
}

/** Returns null for a running setback or holiday, which have a panel from when they are scheduled. */
function CurrentModeStatus(props: LoadedThermostat): ReactElement | null {
  const { thermostat } = props;
  if (!thermostat.powered) return <PowerOffStatus thermostat={thermostat} />;
  switch (thermostat.mode) {
    case 'auto':
      return <BandStatus {...props} />;
    case 'tempManual':
      return getStoredSetback(thermostat) ? null : <TemporaryStatus {...props} />;
    case 'permManual':
    case 'geoAway':
      return <PausedProgramStatus {...props} />;
    case 'holiday':
      return null;
    case 'unknown':
      return <UnknownModeStatus />;
  }
}

/** Says what determines the setpoint now, and what is scheduled to override it. */
export function ModeStatus(props: LoadedThermostat): ReactElement {
  const { powered } = props.thermostat;
  const setback = getStoredSetback(props.thermostat);
  const holiday = getOpenHoliday(props.thermostat);

  return (
    <>
      <CurrentModeStatus {...props} />
      {powered && setback && holiday?.status !== 'active' && (
        <SetbackStatus {...props} setback={setback} />
      )}
      {powered && holiday && <HolidayStatus {...props} holiday={holiday} />}
      <TimeZoneNotice timeZone={props.home.timeZone} />
    </>
  );
}
