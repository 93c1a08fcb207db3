import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton/PillButton';

import { styles } from './ActionSheets.styles';

const MAX_SINGLE_ROW_COUNT = 4;

interface PresetPillsProps<Value> {
  label: string;
  presets: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PresetPills<Value extends string | number>({
  label,
  presets,
  value,
  onChange,
}: PresetPillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {presets.map(({ value: presetValue, ...labels }) => (
        <View
          key={presetValue}
          style={presets.length > MAX_SINGLE_ROW_COUNT ? styles.gridCell : styles.rowCell}
        >
          <PillButton
            grow
            selected={presetValue === value}
            onPress={() => onChange(presetValue)}
            {...labels}
          />
        </View>
      ))}
    </View>
  );
}
