import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';

import { renderScreenSheetHost } from '@/components/BottomSheet/ScreenSheetHost';
import { StartingWeekOffer } from '@/components/StartingWeekOffer/StartingWeekOffer';
import { TabBar } from '@/components/TabBar/TabBar';
import { useTranslation } from '@/localization/useTranslation';

const tabs = [
  { name: 'index', titleKey: 'common.tabs.homes', Icon: House },
  { name: 'geolocation', titleKey: 'common.tabs.geolocation', Icon: MapPin },
  { name: 'account', titleKey: 'common.tabs.account', Icon: User },
] as const;

export default function TabLayout() {
  const t = useTranslation();
  return (
    <>
      <Tabs
        screenLayout={renderScreenSheetHost}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map(({ name, titleKey, Icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(titleKey),
              tabBarIcon: ({ color, size }) => <Icon color={color} size={size} strokeWidth={1.9} />,
            }}
          />
        ))}
      </Tabs>
      <StartingWeekOffer />
    </>
  );
}
