import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { useTranslation } from '@/localization/useTranslation';
import type { GradientName } from '@/styles/gradients';

import { styles } from './PeriodTotals.styles';

// The group makes `split` return the words at its odd indexes.
const WORD_PATTERN = /(\p{L}[\p{L}\p{M}\p{P}\s]*)/u;

interface TotalPanelProps {
  gradient: GradientName;
  label: string;
  value: string;
  detail?: string;
  caption?: string;
}

export function TotalPanel({ gradient, label, value, detail, caption }: TotalPanelProps) {
  const t = useTranslation();
  const spokenTexts = [t('history.chart.spokenValue', { label, value }), detail, caption];
  return (
    <GradientPanel
      accessible
      role="group"
      aria-label={spokenTexts.filter(Boolean).join(t('common.list.separator'))}
      gradient={gradient}
      style={[styles.column, styles.panel]}
    >
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.value}>{value.split(WORD_PATTERN).map(renderValuePart)}</View>
      {detail && (
        <AppText variant="secondary" weight="medium">
          {detail}
        </AppText>
      )}
      {caption && <AppText variant="caption">{caption}</AppText>}
    </GradientPanel>
  );
}

/** Sets units smaller than digits, so that "12 h 45 min" fits half of a phone's width. */
function renderValuePart(part: string, index: number) {
  const isWord = index % 2 === 1;
  return part === '' ? null : (
    <AppText key={index} variant={isWord ? 'secondary' : 'title'} weight="medium">
      {part.trim()}
    </AppText>
  );
}
