import Power from 'lucide-react-native/icons/power';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { ControlBlock } from '@/hooks/useControlBlock';

/** `ThermostatScreenLayout` shows the banners of the other block reasons. */
export function PoweredOffBanner({ block }: { block: ControlBlock | null }) {
  if (block?.reason !== 'poweredOff') return null;
  return <NoticeBanner icon={Power} message={block.message} />;
}
