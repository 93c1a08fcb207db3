import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { useTranslation } from '@/localization/useTranslation';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** While `hasChanges` is true, asks before a back button or gesture leaves the screen. */
export function DiscardChangesGuard({ hasChanges, onDiscard }: DiscardChangesGuardProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      destructive
      worksOffline
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
