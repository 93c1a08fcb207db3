import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import type { OpenActionSheet } from '@/components/ActionSheets/useActionSheets';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useGeoAwayTitle } from '@/hooks/useGeoAwayTitle';
import { useTranslation } from '@/localization/useTranslation';
import { getPreheat } from '@/utils/deviceStates';

import { AUTO_MODE_COMMAND } from '../detailCommands';
import { useHeatingControls } from '../useHeatingControls';
import { ActionStatus, getStatusAction } from './ActionStatus';
import { BandStatus } from './BandStatus';
import { StatusPanel } from './StatusPanel';
import { TemporaryStatus } from './TemporaryStatus';
import { useStatusText } from './useStatusText';
import { WarmUpNotice } from './WarmUpNotice';
import { WindowPauseStatus } from './WindowPauseStatus';

type ModeStatusProps = LoadedThermostat & { openSheet: OpenActionSheet };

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

/** A 1.0.0 server lists no actions, and a pending cancellation has removed this one. */
function HolidayStatus(props: LoadedThermostat): ReactElement {
  const t = useTranslation();
  const { title, nextChange } = useStatusText(props, props.thermostat.holiday?.endAt ?? null);
  return <StatusPanel title={title} details={[t('thermostat.modes.holiday'), nextChange]} />;
}

function SetpointStatus({ openSheet, ...props }: ModeStatusProps): ReactElement {
  const { thermostat } = props;
  const action = getStatusAction(thermostat);
  if (!thermostat.powered) return <PowerOffStatus thermostat={thermostat} />;
  if (action) return <ActionStatus {...props} action={action} openSheet={openSheet} />;
  switch (thermostat.mode) {
    case 'auto':
      return <BandStatus {...props} />;
    case 'tempManual':
      return <TemporaryStatus {...props} />;
    case 'permManual':
    case 'geoAway':
      return <PausedProgramStatus {...props} />;
    case 'holiday':
      return <HolidayStatus {...props} />;
    case 'unknown':
      return <UnknownModeStatus />;
  }
}

/** Says what determines the setpoint now, and until when. */
export function ModeStatus(props: ModeStatusProps): ReactElement {
  const { thermostat, home } = props;
  if (thermostat.powered && thermostat.windowPause) {
    return <WindowPauseStatus thermostat={thermostat} home={home} pause={thermostat.windowPause} />;
  }
  // BandStatus describes a preheat itself.
  const isBandPreheat =
    thermostat.mode === 'auto' && !getStatusAction(thermostat) && getPreheat(thermostat) !== null;

  return (
    <>
      <SetpointStatus {...props} />
      {!isBandPreheat && <WarmUpNotice thermostat={thermostat} home={home} />}
    </>
  );
}
