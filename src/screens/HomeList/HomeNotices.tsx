import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './HomeListScreen.styles';
import { MemberNotices } from './MemberNotices';
import { OtherHomeFrostBanners } from './OtherHomeFrostBanners';
import { PreheatOffer } from './PreheatOffer/PreheatOffer';
import { RevokedLocationBanner } from './RevokedLocationBanner';
import { RoomBanners } from './RoomBanners';

export function HomeNotices({ home }: { home: Home }): ReactElement {
  const t = useTranslation();

  return (
    <View style={styles.notices}>
      <ConnectionBanner />
      <BridgeAlert
        bridge={home.bridge}
        action={{
          label: t('devices.title'),
          onPress: () => router.navigate(`/homes/${home.id}/devices`),
        }}
      />
      <RoomBanners homeId={home.id} />
      <OtherHomeFrostBanners homeId={home.id} />
      <MemberNotices />
      <PreheatOffer homeId={home.id} />
      <RevokedLocationBanner />
      <TimeZoneNotice timeZone={home.timeZone} />
      {/* An empty last child makes `gap` add a bottom margin only when a notice is shown. */}
      <View />
    </View>
  );
}
