import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import type { ColorName } from '@/styles/colors';

import { styles } from './FieldError.styles';

interface FieldErrorProps {
  message: string;
  color?: ColorName;
}

export function FieldError({ message, color = 'danger' }: FieldErrorProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <AppIcon icon={TriangleAlert} size={18} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
