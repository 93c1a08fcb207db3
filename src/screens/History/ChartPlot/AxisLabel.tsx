import { AppText, type AppTextProps } from '@/components/AppText/AppText';

import { MAX_CHART_FONT_SCALE } from '../chartLayout';

export function AxisLabel(props: AppTextProps) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      {...props}
    />
  );
}
