import type { ReactElement } from 'react';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { TemporaryManualSheet } from '../TemporaryManualSheet';
import { useHeatingControls } from '../useHeatingControls';
import { StatusPanel } from './StatusPanel';
import { useStatusText } from './useStatusText';

export function TemporaryStatus(props: LoadedThermostat): ReactElement {
  const { manualUntil } = props.thermostat;
  const t = useTranslation();
  const controls = useHeatingControls(props.thermostat);
  const { title, nextChange } = useStatusText(props, manualUntil);
  const sheet = useSheetState();

  return (
    <>
      <StatusPanel
        title={title}
        details={[t('thermostat.modes.tempManual'), nextChange]}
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
