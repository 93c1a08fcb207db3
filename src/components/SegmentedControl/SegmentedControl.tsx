import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { FadingLayer } from '@/components/FadingLayer/FadingLayer';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';
import { playSelectionHaptic } from '@/utils/haptics';

import { styles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value> extends DisabledProps {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...disabledProps
}: SegmentedControlProps<Value>) {
  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, disabledProps.disabled && styles.disabledGroup]}
    >
      {options.map((option) => (
        <PressableSurface
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
          {...disabledProps}
        >
          <FadingLayer visible={option.value === value} style={styles.selection} />
          <AppText
            weight={option.value === value ? 'bold' : 'medium'}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}
