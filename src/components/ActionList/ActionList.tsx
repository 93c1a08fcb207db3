import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Action, Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useActionTitle } from '@/hooks/useActionTitle';
import { useCollapsedList } from '@/hooks/useCollapsedList';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';
import { ACTION_ICONS, getActionName } from '@/utils/actionAppearance';

import { styles } from './ActionList.styles';

interface ActionRowProps {
  action: Action;
  timeZone: string;
  details: string;
  onSelect: (action: Action) => void;
}

const ActionRow = memo(function ActionRow({
  action,
  timeZone,
  details,
  onSelect,
}: ActionRowProps): ReactElement {
  const formatTitle = useActionTitle(timeZone);
  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <AppIcon icon={ACTION_ICONS[getActionName(action)]} size={18} />
        </View>
      }
      title={formatTitle(action)}
      subtitle={details}
      subtitleColor={action.holidayAction === 'off' ? 'warning' : 'textMuted'}
      onPress={() => onSelect(action)}
    />
  );
});

interface ActionListProps {
  actions: Action[];
  home: Home;
  onSelect: (action: Action) => void;
}

export function ActionList({ actions, home, onSelect }: ActionListProps): ReactElement | null {
  const t = useTranslation();
  const { formatDetails } = useActionTexts(home);
  const { visibleItems, expandButton } = useCollapsedList(actions);
  const selectAction = useStableCallback(onSelect);
  if (actions.length === 0) return null;

  return (
    <SurfacePanel role="group" aria-label={t('actions.listLabel')}>
      {visibleItems.map((action) => (
        <ActionRow
          key={action.id}
          action={action}
          timeZone={home.timeZone}
          details={formatDetails(action)}
          onSelect={selectAction}
        />
      ))}
      {expandButton && <ActionButton variant="text" {...expandButton} />}
    </SurfacePanel>
  );
}
