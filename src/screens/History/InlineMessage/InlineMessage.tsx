import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';

import { styles } from './InlineMessage.styles';

interface InlineMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The empty or error state of one panel, where `EmptyState` is that of a whole screen. */
export function InlineMessage({ icon, title, message, children }: InlineMessageProps) {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} />
      <View accessible style={styles.texts}>
        <AppText weight="medium" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
