import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { HaloIcon, type HaloIconProps } from '@/components/HaloIcon/HaloIcon';

import { styles } from './EmptyState.styles';

interface EmptyStateProps extends HaloIconProps {
  title: string;
  message?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children, ...haloProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <HaloIcon {...haloProps} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
