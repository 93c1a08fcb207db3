import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { submitCommand } from '@/commands/submitCommand';
import { AppText } from '@/components/AppText/AppText';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { RangeSlider } from '@/components/RangeSlider/RangeSlider';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { StepButton } from '@/components/StepButton/StepButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useUnmirroredRowStyle } from '@/hooks/useUnmirroredRowStyle';
import { useTranslation } from '@/localization/useTranslation';
import { colors } from '@/styles/colors';
import { playSelectionHaptic } from '@/utils/haptics';

import { styles } from './OffsetSection.styles';
import { useDeviceSetting } from './useDeviceSetting';

export function OffsetSection({
  thermostat,
  ...disabledProps
}: { thermostat: Thermostat } & DisabledProps) {
  const t = useTranslation();
  const { formatDegrees, formatDegreeDifference } = useFormatters();
  const offset = useDeviceSetting(thermostat.offsetC, (offsetC) =>
    submitCommand(thermostat.id, { kind: 'offset', payload: { offsetC } }),
  );
  const unmirroredRowStyle = useUnmirroredRowStyle();
  const label = t('settings.offset.title');
  const preview =
    thermostat.measuredRawC === null
      ? t('settings.offset.noReading')
      : t('settings.offset.preview', {
          raw: formatDegrees(thermostat.measuredRawC),
          corrected: formatDegrees(thermostat.measuredRawC + offset.value),
        });

  function stepOffset(direction: 1 | -1) {
    playSelectionHaptic();
    offset.saveValue(Number((offset.value + direction * LIMITS.offsetStepC).toFixed(1)));
  }

  return (
    <>
      <SectionTitle title={label} />
      <SurfacePanel padded>
        <View style={[styles.row, styles.header]}>
          <AppText variant="secondary" color="textMuted" style={styles.growing}>
            {preview}
          </AppText>
          {offset.isPending && (
            <ActivityIndicator aria-label={t('commands.sending')} color={colors.textMuted} />
          )}
          <AppText variant="section">{formatDegreeDifference(offset.value)}</AppText>
        </View>
        <View style={[styles.row, unmirroredRowStyle]}>
          <StepButton
            icon={Minus}
            label={t('common.decrease', { label })}
            compact
            disabled={disabledProps.disabled || offset.value <= -LIMITS.maxOffsetC}
            disabledReason={disabledProps.disabledReason ?? t('common.atMinimum')}
            onStep={() => stepOffset(-1)}
          />
          <View style={styles.growing}>
            <RangeSlider
              label={label}
              value={offset.value}
              valueText={formatDegreeDifference(offset.value)}
              min={-LIMITS.maxOffsetC}
              max={LIMITS.maxOffsetC}
              step={LIMITS.offsetStepC}
              origin={0}
              unmirrored
              onChange={offset.saveValue}
              {...disabledProps}
            />
          </View>
          <StepButton
            icon={Plus}
            label={t('common.increase', { label })}
            compact
            disabled={disabledProps.disabled || offset.value >= LIMITS.maxOffsetC}
            disabledReason={disabledProps.disabledReason ?? t('common.atMaximum')}
            onStep={() => stepOffset(1)}
          />
        </View>
        <View aria-hidden style={[styles.row, styles.scale, unmirroredRowStyle]}>
          {[-LIMITS.maxOffsetC, 0, LIMITS.maxOffsetC].map((offsetC) => (
            <AppText key={offsetC} variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {formatDegreeDifference(offsetC)}
            </AppText>
          ))}
        </View>
      </SurfacePanel>
    </>
  );
}
