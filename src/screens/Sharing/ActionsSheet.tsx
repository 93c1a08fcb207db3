import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import type { SheetProps } from '@/hooks/useSheetState';

interface ActionsSheetProps extends SheetProps {
  title: string;
  actions: { icon: LucideIcon; title: string; destructive?: boolean; onPress: () => void }[];
}

/** The menu of one row. Choosing an action closes it. */
export function ActionsSheet({ actions, ...sheetProps }: ActionsSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <SurfacePanel>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </SurfacePanel>
    </BottomSheet>
  );
}
