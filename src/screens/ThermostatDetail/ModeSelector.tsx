import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StoredMode, Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { PillButton } from '@/components/PillButton/PillButton';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { MODE_ICONS } from '@/utils/thermostatAppearance';

import { TemporaryManualSheet } from './TemporaryManualSheet';
import { styles } from './ThermostatDetailScreen.styles';
import { useHeatingControls } from './useHeatingControls';

const STORED_MODES: StoredMode[] = ['auto', 'tempManual', 'permManual'];

/** A mode is not a no-op while it would end an extension or a running override. */
function isUnchangedByMode(thermostat: Thermostat, mode: StoredMode): boolean {
  const { storedMode, extendUntil, activeAction } = thermostat;
  const endsOverride = activeAction?.kind === 'boost' || activeAction?.kind === 'setback';
  return thermostat.mode === mode && storedMode === mode && !extendUntil && !endsOverride;
}

export function ModeSelector({ thermostat, home }: LoadedThermostat): ReactElement {
  const t = useTranslation();
  const controls = useHeatingControls(thermostat);
  const sheet = useSheetState();
  // Without their icons, the three pills fit in one row of a narrow window.
  const showsIcons = !useIsNarrowWindow();

  function selectMode(mode: StoredMode): void {
    if (mode === 'tempManual') {
      sheet.open();
    } else if (!isUnchangedByMode(thermostat, mode)) {
      void submitCommand(thermostat.id, { kind: 'mode', payload: { mode } });
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('detail.mode')} style={styles.pillRow}>
        {STORED_MODES.map((mode) => (
          <PillButton
            key={mode}
            {...controls}
            role="radio"
            grow
            icon={showsIcons ? MODE_ICONS[mode] : undefined}
            label={t(`thermostat.modes.${mode}`)}
            selected={thermostat.mode === mode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      <TemporaryManualSheet key={sheet.key} {...sheet.props} thermostat={thermostat} home={home} />
    </>
  );
}
