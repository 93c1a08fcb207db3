import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Home } from '@/api/generated';
import { PillButton } from '@/components/PillButton/PillButton';
import { useHomes } from '@/hooks/useHomes';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useTranslation } from '@/localization/useTranslation';
import { selectHome, useSnapshotStore } from '@/store/useSnapshotStore';
import { needsAttention } from '@/utils/thermostatAppearance';

import { styles } from './HomePills.styles';

function HomePill({
  home: { id, name },
  selected,
}: {
  home: Home;
  selected: boolean;
}): ReactElement {
  const t = useTranslation();
  const isMarked = useSnapshotStore(({ thermostats }) =>
    thermostats.some((thermostat) => thermostat.homeId === id && needsAttention(thermostat)),
  );

  return (
    <PillButton
      role="radio"
      label={name}
      accessibilityLabel={isMarked ? t('homeList.needsAttention', { name }) : name}
      marked={isMarked}
      selected={selected}
      onPress={() => selectHome(id)}
    />
  );
}

export function HomePills(): ReactElement {
  const t = useTranslation();
  const homes = useHomes();
  const selectedHome = useSelectedHome();
  const selectedIndex = homes.findIndex((home) => home === selectedHome);
  const listRef = useRef<FlatList<Home>>(null);
  const [contentWidth, setContentWidth] = useState(0);

  // Only the selected pill names the home on screen, so it must stay in view.
  useEffect(() => {
    if (selectedIndex === -1 || contentWidth === 0) return;
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex, contentWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('homeList.title')}
      data={homes}
      initialNumToRender={homes.length}
      renderItem={({ item }) => <HomePill home={item} selected={item === selectedHome} />}
      onContentSizeChange={(width) => setContentWidth(width)}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.pills}
    />
  );
}
