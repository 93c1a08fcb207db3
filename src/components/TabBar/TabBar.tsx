import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { ToastClearance } from '@/components/ToastHost/ToastClearance';
import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './TabBar.styles';

// iOS has no trait for `tab` or `tablist`, so VoiceOver would read each tab as plain text.
const tabBarRoleProps: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Unlike the default bar, this one has no fixed height, so its labels follow the font size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ToastClearance {...tabBarRoleProps} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? 'text' : 'textMuted';
          return (
            <PressableSurface
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused, color: colors[color], size: layoutSizes.icon.lg })}
              <AppText
                variant="caption"
                weight={focused ? 'bold' : 'regular'}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {options?.title}
              </AppText>
            </PressableSurface>
          );
        })}
      </ToastClearance>
    </View>
  );
}
