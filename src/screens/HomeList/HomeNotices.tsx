import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { AlertBanners } from '@/components/AlertBanners/AlertBanners';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { PreheatOffer } from '@/components/PreheatOffer/PreheatOffer';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';

import { BridgeNotices } from './BridgeNotices';
import { GeoAwayBanner } from './GeoAwayBanner';
import { styles } from './HomeListScreen.styles';
import { MemberNotices } from './MemberNotices';
import { RevokedLocationBanner } from './RevokedLocationBanner';

export function HomeNotices({ home }: { home: Home }): ReactElement {
  const thermostats = useHomeThermostats(home.id);

  return (
    <View style={styles.notices}>
      {/* An empty first child makes `gap` add a top margin only when a notice is shown. */}
      <View />
      <ConnectionBanner />
      <BridgeNotices home={home} />
      <AlertBanners thermostats={thermostats} />
      <GeoAwayBanner home={home} />
      <MemberNotices />
      <PreheatOffer thermostats={thermostats} />
      <RevokedLocationBanner />
      <TimeZoneNotice timeZone={home.timeZone} />
    </View>
  );
}
