import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Home } from '@/api/generated';
import { PillButton } from '@/components/PillButton/PillButton';
import { useHomes } from '@/hooks/useHomes';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useTranslation } from '@/localization/useTranslation';
import { selectHome, useSnapshotStore } from '@/store/useSnapshotStore';
import { needsAttention } from '@/utils/thermostatAppearance';

import { styles } from './HomePills.styles';

/** A longer name wraps, so that its pill and the start of the next one both fit. */
const MAX_PILL_SCREEN_FRACTION = 0.64;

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
  const maxWidth = useWindowDimensions().width * MAX_PILL_SCREEN_FRACTION;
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
      renderItem={({ item }) => (
        <View style={{ maxWidth }}>
          <HomePill home={item} selected={item === selectedHome} />
        </View>
      )}
      onContentSizeChange={(width) => setContentWidth(width)}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.pills}
    />
  );
}
