import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './HomeListScreen.styles';

const SUMMARY_HEIGHT = 160;
const CARD_COUNT = 3;
const CARD_HEIGHT = 126;

export function HomeListSkeleton(): ReactElement {
  const t = useTranslation();
  const { radius } = layoutSizes;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock height={SUMMARY_HEIGHT} radius={radius.card} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={CARD_HEIGHT} radius={radius.card} />
      ))}
    </View>
  );
}
