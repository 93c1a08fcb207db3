import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type TextProps } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { CheckMark } from '@/components/CheckMark/CheckMark';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';

import { styles } from './ListRow.styles';

interface ListRowProps extends DisabledProps {
  title: string;
  subtitle?: string;
  subtitleColor?: 'textMuted' | 'warning' | 'danger';
  /** Wraps a title that is an e-mail address, which is otherwise truncated. */
  showFullTitle?: boolean;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows a check mark and makes the row a radio button, or a checkbox with `role`. */
  checked?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  showChevron?: boolean;
  destructive?: boolean;
  accessibilityLabel?: string;
}

const TRAILING_EMAIL_ADDRESS = /\S@\S+$/;

/** An e-mail address has no space at which to wrap, so it is truncated instead. */
function getTruncationProps(text: string): TextProps {
  return TRAILING_EMAIL_ADDRESS.test(text) ? { numberOfLines: 1, ellipsizeMode: 'middle' } : {};
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  showFullTitle = false,
  value,
  icon,
  leading,
  trailing,
  onPress,
  checked,
  role = checked === undefined ? 'button' : 'radio',
  destructive = false,
  showChevron = Boolean(onPress) && role === 'button' && !trailing && !destructive,
  accessibilityLabel = [title, value, subtitle].filter(Boolean).join(', '),
  ...disabledProps
}: ListRowProps) {
  // A disabled row is dimmed, and muted text would then be unreadable.
  const valueColor = disabledProps.disabled ? 'text' : 'textMuted';
  const content = (
    <>
      {leading}
      {icon && <AppIcon icon={icon} color={destructive ? 'danger' : 'accentOnDark'} />}
      <View style={styles.texts}>
        <View style={[styles.titles, Boolean(subtitle) && styles.titlesWithSubtitle]}>
          <AppText
            color={destructive ? 'danger' : 'text'}
            {...(showFullTitle ? {} : getTruncationProps(title))}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={subtitleColor} {...getTruncationProps(subtitle)}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color={valueColor} selectable={!onPress} style={styles.titles}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {checked !== undefined && <CheckMark checked={checked} />}
      {showChevron && <AppIcon icon={ChevronRight} color="textMuted" directional />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableSurface
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.row}
      {...disabledProps}
    >
      {content}
    </PressableSurface>
  );
}
