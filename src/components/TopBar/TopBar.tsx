import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { IconButton } from '@/components/IconButton/IconButton';
import { useTranslation } from '@/localization/useTranslation';
import { navigateBack } from '@/utils/navigateBack';

import { styles } from './TopBar.styles';

/** A longer title gets a smaller font, which keeps it on one line on most phones. */
const MAX_FULL_SIZE_TITLE_LENGTH = 20;
const MAX_FULL_SIZE_LARGE_TITLE_LENGTH = 15;

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** The title of a tab: large, and with no back button. */
  large?: boolean;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function TopBar({ title, subtitle, large, trailing, onBack = navigateBack }: TopBarProps) {
  const t = useTranslation();
  const compactVariant = title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'bodyLarge' : 'section';
  const largeVariant = title.length > MAX_FULL_SIZE_LARGE_TITLE_LENGTH ? 'section' : 'title';
  const align = large ? 'start' : 'center';
  return (
    <View style={styles.bar}>
      {!large && (
        <IconButton icon={ChevronLeft} label={t('common.back')} directional onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={large ? largeVariant : compactVariant}
          align={align}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" align={align} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
