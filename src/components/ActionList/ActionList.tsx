import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action, Home } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useTranslation } from '@/localization/useTranslation';
import { ACTION_ICONS, getActionName } from '@/utils/actionAppearance';

import { styles } from './ActionList.styles';

interface ActionListProps {
  actions: Action[];
  home: Home;
  onSelect: (action: Action) => void;
}

export function ActionList({ actions, home, onSelect }: ActionListProps): ReactElement | null {
  const t = useTranslation();
  const { formatTitle, formatDetails } = useActionTexts(home);
  if (actions.length === 0) return null;

  return (
    <SurfacePanel role="group" aria-label={t('actions.listLabel')}>
      {actions.map((action) => (
        <ListRow
          key={action.id}
          leading={
            <View style={styles.icon}>
              <AppIcon icon={ACTION_ICONS[getActionName(action)]} size={18} />
            </View>
          }
          title={formatTitle(action)}
          subtitle={formatDetails(action)}
          subtitleColor={action.holidayAction === 'off' ? 'warning' : 'textMuted'}
          onPress={() => onSelect(action)}
        />
      ))}
    </SurfacePanel>
  );
}
