import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { showToast } from '@/store/useToastStore';
import { getDirectionStyle } from '@/styles/getDirectionStyle';

import { styles } from './ConnectBridge.styles';

interface CommandPanelProps {
  lines: string[];
  /** What is shared: the same command, in a form that a shell runs as it is. */
  sharedText: string;
}

export function CommandPanel({ lines, sharedText }: CommandPanelProps): ReactElement {
  const t = useTranslation();

  async function shareCommand(): Promise<void> {
    try {
      await Share.share({ message: sharedText });
    } catch {
      showToast({ tone: 'error', message: t('bridge.connect.shareFailed') });
    }
  }

  return (
    <SurfacePanel padded style={styles.commandPanel}>
      <View style={getDirectionStyle('ltr')}>
        <AppText variant="secondary" style={styles.command}>
          {lines.join('\n')}
        </AppText>
      </View>
      <ActionButton
        compact
        variant="outline"
        icon={Upload}
        label={t('bridge.connect.share')}
        onPress={shareCommand}
      />
    </SurfacePanel>
  );
}
