import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';

import { styles } from './TextLink.styles';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <PressableSurface role="link" aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="secondary" weight="medium" color="accentOnDark" align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}
