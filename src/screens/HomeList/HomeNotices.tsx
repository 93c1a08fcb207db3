import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { useFormatters } from '@/hooks/useFormatters';

import { styles } from './HomeListScreen.styles';

export function HomeNotices({ home }: { home: Home }): ReactElement {
  const { timeZoneNotice } = useFormatters(home.timeZone);

  return (
    <View style={styles.notices}>
      {/* An empty first child makes `gap` add a top margin only when a notice is shown. */}
      <View />
      <ConnectionBanner />
      {timeZoneNotice !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {timeZoneNotice}
        </AppText>
      )}
    </View>
  );
}
