import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { colors } from '@/styles/colors';

export function WaitingPanel({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <SurfacePanel role="status" aria-live="polite">
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.accentOnDark} />}
        title={title}
        subtitle={message}
      />
    </SurfacePanel>
  );
}
