import { View } from 'react-native';

import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './GeolocationScreen.styles';

const { radius, touchTarget } = layoutSizes;

export function GeolocationSkeleton() {
  const t = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      <SkeletonBlock height={touchTarget} width={96} radius={radius.round} />
      <SkeletonBlock height={80} radius={radius.card} />
      <SkeletonBlock height={264} radius={radius.card} />
      <SkeletonBlock height={112} radius={radius.row} />
    </View>
  );
}
