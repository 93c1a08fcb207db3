import type { ComponentProps, ReactElement } from 'react';

import type { BridgeSummary } from '@/api/generated';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useTranslation } from '@/localization/useTranslation';

interface BridgeAlertProps {
  bridge: (BridgeSummary & { zigbeeConnected?: boolean }) | null | undefined;
  action?: ComponentProps<typeof NoticeBanner>['action'];
}

/** Shows the bridge's most basic fault, which would explain the others, or nothing. */
export function BridgeAlert({ bridge, action }: BridgeAlertProps): ReactElement | null {
  const t = useTranslation();
  const fault = bridge && findFault(bridge);
  if (!fault) return null;

  return (
    <NoticeBanner
      tone={fault === 'boilerNotFollowing' ? 'danger' : 'warning'}
      title={t(`bridge.faults.${fault}.title`)}
      message={t(`bridge.faults.${fault}.message`)}
      action={action}
    />
  );
}

function findFault(bridge: NonNullable<BridgeAlertProps['bridge']>) {
  if (!bridge.online) return 'offline';
  if (bridge.zigbeeConnected === false) return 'zigbeeDown';
  return bridge.boiler?.following === false ? 'boilerNotFollowing' : null;
}
