import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { TextLink } from '@/components/TextLink/TextLink';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { CommandPanel } from './CommandPanel';

const INSTALL_COMMANDS = [
  'python3 -m venv ~/tepore-bridge',
  '. ~/tepore-bridge/bin/activate',
  'pip install ./server',
];

export function InstallHelp(): ReactElement {
  const t = useTranslation();
  const sheet = useSheetState();

  return (
    <>
      <TextLink label={t('bridge.install.title')} onPress={sheet.open} />
      <BottomSheet {...sheet.props} title={t('bridge.install.title')}>
        <AppText color="textMuted">{t('bridge.install.before')}</AppText>
        <CommandPanel
          lines={INSTALL_COMMANDS.map((command) => `$ ${command}`)}
          sharedText={INSTALL_COMMANDS.join(' && ')}
        />
        <AppText color="textMuted">{t('bridge.install.after')}</AppText>
      </BottomSheet>
    </>
  );
}
