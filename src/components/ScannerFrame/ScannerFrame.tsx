import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';

import { styles } from './ScannerFrame.styles';

/** Rounds a camera preview and marks where to hold the code. */
export function ScannerFrame({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.frame, styles.centered]}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
        <Scan size={280} strokeWidth={0.35} color={colors.text} />
      </View>
    </View>
  );
}
