import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { MODE_ICONS } from '@/utils/thermostatAppearance';

export function DetailLinks({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const holiday = getOpenHoliday(thermostat);
  const holidayStatus = holiday?.status === 'active' ? 'active' : 'scheduled';
  const links = [
    { route: 'program', icon: MODE_ICONS.auto, value: undefined },
    {
      route: 'holiday',
      icon: MODE_ICONS.holiday,
      value: holiday ? t(`holiday.summary.${holidayStatus}`) : undefined,
    },
    { route: 'history', icon: ChartLine, value: undefined },
    { route: 'settings', icon: Settings, value: undefined },
  ] as const;

  return (
    <SurfacePanel>
      {links.map(({ route, ...rowProps }) => (
        <ListRow
          key={route}
          {...rowProps}
          title={t(`detail.links.${route}`)}
          onPress={() => router.navigate(`/thermostats/${thermostat.id}/${route}`)}
        />
      ))}
    </SurfacePanel>
  );
}
