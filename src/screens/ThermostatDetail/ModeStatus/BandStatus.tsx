import type { ReactElement } from 'react';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getPreheat } from '@/utils/deviceStates';

import { ExtendSheet } from '../ExtendSheet/ExtendSheet';
import { useHeatingControls } from '../useHeatingControls';
import { StatusPanel } from './StatusPanel';
import { useStatusText } from './useStatusText';
import { useWarmUpText } from './useWarmUpText';

export function BandStatus(props: LoadedThermostat): ReactElement {
  const { currentBand, extendUntil } = props.thermostat;
  const t = useTranslation();
  const format = useFormatters(props.home.timeZone);
  const now = useServerTime();
  const controls = useHeatingControls(props.thermostat);
  const { title, nextChange, changesEarly } = useStatusText(props, currentBand.endsAt);
  const warmUpText = useWarmUpText(props);
  const preheatText = getPreheat(props.thermostat) && warmUpText;
  const sheet = useSheetState();
  const number = format.formatNumber(currentBand.index + 1);
  const bandText = changesEarly
    ? t('detail.status.bandUntil', {
        number,
        time: format.formatNearbyTime(currentBand.endsAt, now),
      })
    : t('detail.status.band', { number });

  return (
    <>
      <StatusPanel
        title={preheatText?.title ?? title}
        details={
          preheatText
            ? [preheatText.detail]
            : [bandText, extendUntil && t('detail.status.extended'), nextChange]
        }
        action={{ ...controls, label: t('detail.extend.title'), onPress: sheet.open }}
      />
      <ExtendSheet key={sheet.key} {...sheet.props} {...props} />
    </>
  );
}
