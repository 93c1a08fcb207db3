import { AppText } from '@/components/AppText/AppText';
import { useIsRightToLeft } from '@/localization/useLanguage';

import { styles } from './SectionTitle.styles';

interface SectionTitleProps {
  title: string;
  large?: boolean;
}

export function SectionTitle({ title, large = false }: SectionTitleProps) {
  const isRightToLeft = useIsRightToLeft();
  if (large) {
    return (
      <AppText role="heading" variant="section" style={styles.large}>
        {title}
      </AppText>
    );
  }
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="bold"
      color="textMuted"
      // Letter spacing would break the joins of Arabic script.
      style={[styles.caption, !isRightToLeft && styles.letterSpaced]}
    >
      {title}
    </AppText>
  );
}
