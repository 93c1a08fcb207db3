import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { IconButton } from '@/components/IconButton/IconButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';

import { styles } from './StatusPanel.styles';

interface StatusPanelProps {
  title: string;
  /** Shown below the title, as one line. */
  details: (string | false | null | undefined)[];
  action?: ComponentProps<typeof ActionButton>;
  editAction?: Omit<ComponentProps<typeof IconButton>, 'icon'>;
}

export function StatusPanel({
  title,
  details,
  action,
  editAction,
}: StatusPanelProps): ReactElement {
  const message = details.filter(Boolean).join(' · ');

  return (
    <SurfacePanel padded style={styles.panel}>
      <View accessible style={styles.text}>
        <AppText variant="bodyLarge">{title}</AppText>
        {message !== '' && (
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          {editAction && <IconButton variant="plain" icon={Pencil} {...editAction} />}
          <View style={styles.action}>
            <ActionButton compact {...action} />
          </View>
        </View>
      )}
    </SurfacePanel>
  );
}
