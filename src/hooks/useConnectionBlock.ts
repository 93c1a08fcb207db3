import { useTranslation } from '@/localization/useTranslation';

import { useIsConnected } from './useIsConnected';

/** Returns the props that disable a control, and say why, while the server is unreachable. */
export function useConnectionBlock(): { disabled: boolean; disabledReason?: string } {
  const t = useTranslation();
  return useIsConnected()
    ? { disabled: false }
    : { disabled: true, disabledReason: t('commands.blocks.noConnection') };
}
