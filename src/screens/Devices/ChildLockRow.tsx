import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { applyHomeBridge } from '@/api/bridgeQueries';
import { setChildLock, type ZigbeeDevice } from '@/api/generated';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { ListRow } from '@/components/ListRow/ListRow';
import { ToggleSwitch } from '@/components/ToggleSwitch/ToggleSwitch';
import { useBridgeBlock } from '@/hooks/useBridgeBlock';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';

export function ChildLockRow({
  home,
  bridge,
  valve,
}: LoadedBridge & { valve: ZigbeeDevice }): ReactElement {
  const t = useTranslation();
  const bridgeBlock = useBridgeBlock(bridge);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (locked: boolean) =>
      setChildLock({ path: { homeId: home.id }, body: { valveId: valve.id, locked } }),
    // The scope sends quick toggles in order.
    scope: { id: `childLock:${valve.id}` },
    onSuccess: ({ data }) => applyHomeBridge(data),
    onError: showErrorToast,
  });
  const savedLock = bridge.childLocks.find(({ valveId }) => valveId === valve.id);
  const requestedValue = isPending ? variables : savedLock?.locked;
  const isUnconfirmed = requestedValue !== undefined && requestedValue !== valve.childLocked;

  return (
    <ListRow
      title={t('devices.childLock.title')}
      subtitle={t(isUnconfirmed ? 'devices.childLock.pending' : 'devices.childLock.hint')}
      subtitleColor={isUnconfirmed ? 'warning' : 'textMuted'}
      trailing={
        <ToggleSwitch
          label={t('devices.childLock.label', { name: valve.name })}
          value={requestedValue ?? valve.childLocked ?? false}
          {...bridgeBlock}
          onChange={mutate}
        />
      }
    />
  );
}
