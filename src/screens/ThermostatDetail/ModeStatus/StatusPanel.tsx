import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';

import { styles } from './StatusPanel.styles';

interface StatusPanelProps {
  title: string;
  /** Shown below the title, as one line. */
  details: (string | false | null | undefined)[];
  action: ComponentProps<typeof ActionButton>;
}

export function StatusPanel({ title, details, action }: StatusPanelProps): ReactElement {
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
      <View style={styles.action}>
        <ActionButton compact {...action} />
      </View>
    </SurfacePanel>
  );
}
