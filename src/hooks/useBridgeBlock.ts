import type { Bridge } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';

import { useConnectionBlock } from './useConnectionBlock';

/** Returns the props that disable an edit, and say why, while it cannot reach the bridge. */
export function useBridgeBlock(bridge: Bridge): { disabled: boolean; disabledReason?: string } {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  if (connectionBlock.disabled || bridge.online) return connectionBlock;
  return { disabled: true, disabledReason: t('errors.codes.bridge_offline') };
}
