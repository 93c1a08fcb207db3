import type { ReactElement } from 'react';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { TemporaryManualSheet } from '../TemporaryManualSheet';
import { useHeatingControls } from '../useHeatingControls';
import { StatusPanel } from './StatusPanel';
import { useNextChangeText } from './useNextChangeText';

export function TemporaryStatus(props: LoadedThermostat): ReactElement {
  const { manualUntil } = props.thermostat;
  const t = useTranslation();
  const format = useFormatters(props.home.timeZone);
  const now = useServerTime();
  const controls = useHeatingControls(props.thermostat);
  const nextChange = useNextChangeText(props, manualUntil);
  const sheet = useSheetState();

  // After a step in Auto, the end time is unknown until the server has confirmed the command.
  const title = manualUntil
    ? t('detail.status.temporaryUntil', { time: format.formatNearbyTime(manualUntil, now) })
    : t('detail.temporary.title');

  return (
    <>
      <StatusPanel
        title={title}
        message={nextChange}
        action={{
          ...controls,
          label: t('detail.status.changeEnd'),
          accessibilityLabel: t('detail.status.changeEndLabel'),
          onPress: sheet.open,
        }}
      />
      <TemporaryManualSheet key={sheet.key} {...sheet.props} {...props} />
    </>
  );
}
