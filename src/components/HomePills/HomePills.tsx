import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PillButton } from '@/components/PillButton/PillButton';
import { useHomes } from '@/hooks/useHomes';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useTranslation } from '@/localization/useTranslation';
import { selectHome, useSnapshotStore } from '@/store/useSnapshotStore';
import { needsAttention } from '@/utils/thermostatAppearance';

import { styles } from './HomePills.styles';

export function HomePills(): ReactElement {
  const t = useTranslation();
  const homes = useHomes();
  const selectedHome = useSelectedHome();
  const markedHomeIds = useSnapshotStore(
    useShallow(({ thermostats }) => thermostats.filter(needsAttention).map(({ homeId }) => homeId)),
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('homeList.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.pills}
    >
      {homes.map(({ id, name }) => {
        const isMarked = markedHomeIds.includes(id);
        return (
          <PillButton
            key={id}
            role="radio"
            label={name}
            accessibilityLabel={isMarked ? t('homeList.needsAttention', { name }) : name}
            marked={isMarked}
            selected={id === selectedHome?.id}
            onPress={() => selectHome(id)}
          />
        );
      })}
    </ScrollView>
  );
}
