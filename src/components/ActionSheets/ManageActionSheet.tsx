import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Action } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

import type { ActionSheetProps } from './types';

interface ManageActionSheetProps extends ActionSheetProps {
  action: Action;
  onSelect: (choice: 'edit' | 'end') => void;
}

export function ManageActionSheet({
  home,
  action,
  visible,
  onClose,
  onClosed,
  onSelect,
}: ManageActionSheetProps): ReactElement {
  const t = useTranslation();
  const { formatTitle, formatDetails } = useActionTexts(home);
  const connectionBlock = useConnectionBlock();

  return (
    <BottomSheet
      visible={visible}
      title={formatTitle(action)}
      subtitle={connectionBlock.disabledReason ?? formatDetails(action)}
      onClose={onClose}
      onClosed={onClosed}
    >
      <SurfacePanel>
        <ListRow
          icon={Pencil}
          title={t('actions.edit')}
          onPress={() => onSelect('edit')}
          {...connectionBlock}
        />
        <ListRow
          destructive
          icon={CircleX}
          title={t(action.status === 'running' ? 'actions.endNow' : 'actions.cancelPlan')}
          onPress={() => onSelect('end')}
          {...connectionBlock}
        />
      </SurfacePanel>
    </BottomSheet>
  );
}
