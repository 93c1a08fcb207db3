import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useBridgeBlock } from '@/hooks/useBridgeBlock';

interface RoomFormLayoutProps extends LoadedBridge {
  title: string;
  submitLabel: string;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  hasChanges: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a room's form. It returns to Devices once `mutation` has succeeded. */
export function RoomFormLayout({
  home,
  bridge,
  title,
  submitLabel,
  mutation: { isPending, isSuccess, error },
  hasChanges,
  onSubmit,
  children,
}: RoomFormLayoutProps): ReactElement {
  const bridgeBlock = useBridgeBlock(bridge);

  // Navigating from an effect lets DiscardChangesGuard release the screen first.
  useEffect(() => {
    if (isSuccess) router.dismissTo(`/homes/${home.id}/devices`);
  }, [isSuccess, home.id]);

  return (
    <ScreenLayout
      header={<TopBar title={title} subtitle={home.name} />}
      footer={
        <>
          {error && <NoticeBanner announced tone="danger" message={getErrorMessage(error)} />}
          <ActionButton
            label={submitLabel}
            loading={isPending}
            {...bridgeBlock}
            onPress={onSubmit}
          />
        </>
      }
    >
      <ConnectionBanner />
      <BridgeAlert bridge={bridge} />
      {children}
      <DiscardChangesGuard hasChanges={hasChanges && !isSuccess} />
    </ScreenLayout>
  );
}
