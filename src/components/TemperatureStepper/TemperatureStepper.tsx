import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, View } from 'react-native';

import { AdjustableValue } from '@/components/AdjustableValue/AdjustableValue';
import { AppText } from '@/components/AppText/AppText';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { StepButton } from '@/components/StepButton/StepButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useUnmirroredRowStyle } from '@/hooks/useUnmirroredRowStyle';
import { useTranslation } from '@/localization/useTranslation';
import { colors } from '@/styles/colors';
import { playLimitHaptic, playSelectionHaptic } from '@/utils/haptics';

import { styles } from './TemperatureStepper.styles';

interface TemperatureStepperProps extends DisabledProps {
  label: string;
  /** Null shows "Off" and disables the buttons. */
  valueC: number | null;
  minC: number;
  maxC: number;
  stepC?: number;
  caption?: string;
  onChange: (valueC: number) => void;
  onGradient?: boolean;
  pending?: boolean;
}

export function TemperatureStepper({
  label,
  valueC,
  minC,
  maxC,
  stepC = 0.5,
  caption,
  onChange,
  onGradient = false,
  pending = false,
  disabled = false,
  disabledReason,
}: TemperatureStepperProps) {
  const t = useTranslation();
  const { formatDegrees } = useFormatters();
  const unmirroredRowStyle = useUnmirroredRowStyle();
  const isDisabled = disabled || valueC === null;
  const currentC = valueC ?? minC;
  const valueText = valueC === null ? t('common.off') : formatDegrees(valueC);

  function stepValue(direction: 1 | -1) {
    const nextC = Math.min(maxC, Math.max(minC, currentC + direction * stepC));
    if (nextC === minC || nextC === maxC) playLimitHaptic();
    else playSelectionHaptic();
    if (nextC !== currentC) onChange(nextC);
  }

  return (
    <View style={[styles.row, unmirroredRowStyle]}>
      <StepButton
        light={onGradient}
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={isDisabled || currentC <= minC}
        disabledReason={isDisabled ? disabledReason : t('common.atMinimum')}
        onStep={() => stepValue(-1)}
      />
      <View style={styles.readout}>
        <AdjustableValue
          label={label}
          stepIndex={Math.round((currentC - minC) / stepC)}
          stepCount={Math.round((maxC - minC) / stepC)}
          valueText={valueText}
          aria-busy={pending}
          disabled={isDisabled}
          disabledReason={disabledReason}
          onStep={stepValue}
        >
          <AppText variant="title" align="center">
            {valueText}
          </AppText>
        </AdjustableValue>
        <View style={styles.captionRow}>
          {pending && <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />}
          {caption ? (
            <AppText
              variant="secondary"
              color={onGradient ? 'text' : 'textMuted'}
              align="center"
              style={styles.caption}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      <StepButton
        light={onGradient}
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={isDisabled || currentC >= maxC}
        disabledReason={isDisabled ? disabledReason : t('common.atMaximum')}
        onStep={() => stepValue(1)}
      />
    </View>
  );
}
