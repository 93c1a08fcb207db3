import type { ReactElement } from 'react';

import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { layoutSizes } from '@/styles/layoutSizes';

export function HolidaySkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={148} radius={layoutSizes.radius.card} />
      <SkeletonBlock height={108} />
      <SkeletonBlock height={48} />
      <SkeletonBlock height={90} radius={layoutSizes.radius.card} />
    </>
  );
}
