import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ActionList } from '@/components/ActionList/ActionList';
import { useActionSheets } from '@/components/ActionSheets/useActionSheets';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useSheetState } from '@/hooks/useSheetState';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';
import { getActionName } from '@/utils/actionAppearance';
import { isBoilerRunning } from '@/utils/bridgeDevices';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { isInMostRooms, listHomeActions } from '@/utils/homeActions';

import { listOtherActions } from './featuredAction';
import { styles } from './HomeSummary.styles';
import { PlanSheet } from './PlanSheet';
import { Shortcuts, type ShortcutName } from './Shortcuts';
import { useDisplayedRooms } from './useDisplayedRooms';
import { useSummaryContent } from './useSummaryContent';

/** The home's state with its actions, and the list of what else is running or coming up. */
export function HomeSummary({ home }: { home: Home }): ReactElement {
  const t = useTranslation();
  const { rooms, isPending } = useDisplayedRooms(home.id);
  const { openSheet, sheets } = useActionSheets(home);
  const planSheet = useSheetState();
  const { gradient, title, subtitle, action, endButton } = useSummaryContent(home, rooms, (ended) =>
    openSheet('end', ended),
  );

  // A shortcut reopens the home's own action of that name, so that it can also be shortened.
  const openShortcut = useStableCallback((name: ShortcutName): void => {
    const storedAction = listHomeActions(rooms).find(
      (item) =>
        getActionName(item) === name &&
        (item.status === 'running' || name === 'holiday') &&
        isInMostRooms(rooms, item),
    );
    if (storedAction) openSheet('edit', storedAction);
    else openSheet(name);
  });
  const openPlanSheet = useStableCallback(planSheet.open);

  const texts = (
    <>
      <AppText variant="section">{title}</AppText>
      <AppText variant="secondary">{isPending ? t('commands.sending') : subtitle}</AppText>
    </>
  );

  return (
    <View style={styles.overview}>
      <GradientPanel gradient={gradient} style={styles.panel}>
        <View style={styles.header}>
          {action ? (
            <PressableSurface onPress={() => openSheet('manage', action)} style={styles.texts}>
              {texts}
            </PressableSurface>
          ) : (
            <View accessible style={styles.texts}>
              {texts}
            </View>
          )}
          {endButton && <ActionButton variant="light" compact {...endButton} />}
          {isBoilerRunning(home.bridge) && (
            <PressableSurface
              onPress={() => router.navigate(`/homes/${home.id}/devices`)}
              style={styles.badge}
            >
              <StatusBadge icon={Flame} iconColor="warning" label={t('devices.boiler.on')} />
            </PressableSurface>
          )}
        </View>
        <Shortcuts onSelect={openShortcut} onPlan={openPlanSheet} />
      </GradientPanel>
      <ActionList
        actions={listOtherActions(rooms)}
        home={home}
        onSelect={(selected) => openSheet('manage', selected)}
      />
      <PlanSheet
        {...planSheet.props}
        hasHoliday={rooms.some(getOpenHoliday)}
        onSelect={openSheet}
      />
      {sheets}
    </View>
  );
}
