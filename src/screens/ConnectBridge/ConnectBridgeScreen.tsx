import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getBridgeCodeQuery } from '@/api/bridgeQueries';
import type { Bridge, Home } from '@/api/generated';
import { HomeBridgeLoader } from '@/components/BridgeLoader/HomeBridgeLoader';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { TextLink } from '@/components/TextLink/TextLink';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';

import { BridgeConnected } from './BridgeConnected';
import { BridgeIntroduction } from './BridgeIntroduction';
import { CommandPanel } from './CommandPanel';
import { ConnectCommand } from './ConnectCommand';
import { InstallHelp } from './InstallHelp';
import { WaitingPanel } from './WaitingPanel';

const RUN_COMMAND = 'tepore-bridge run';

export function ConnectBridgeScreen(): ReactElement {
  const t = useTranslation();
  return (
    <HomeBridgeLoader title={t('bridge.title')}>
      {(loaded) => <ConnectionSteps {...loaded} />}
    </HomeBridgeLoader>
  );
}

function ConnectionSteps({ home, bridge }: { home: Home; bridge: Bridge | null }): ReactElement {
  const t = useTranslation();
  const [initialConnectedAt, setInitialConnectedAt] = useState(bridge?.connectedAt);
  const codeQuery = useQuery(getBridgeCodeQuery(home.id, initialConnectedAt));
  const isCodeUsed = bridge !== null && bridge.connectedAt !== initialConnectedAt;
  if (isCodeUsed && bridge.online) return <BridgeConnected home={home} bridge={bridge} />;

  return (
    <ScreenLayout
      header={<TopBar title={t('bridge.title')} subtitle={home.name} />}
      footer={<InstallHelp />}
    >
      <ConnectionBanner />
      <BridgeIntroduction />
      {bridge && !isCodeUsed && (
        <NoticeBanner title={t('bridge.connect.againTitle')} message={t('bridge.connect.again')} />
      )}
      <SectionTitle title={t('bridge.connect.commandTitle')} />
      {isCodeUsed ? (
        <>
          <CommandPanel lines={[RUN_COMMAND]} sharedText={RUN_COMMAND} />
          <WaitingPanel
            title={t('bridge.connect.accepted')}
            message={t('bridge.connect.acceptedHint')}
          />
          {/* The command needs another code if it did not receive its credentials. */}
          <TextLink
            label={t('bridge.connect.newCode')}
            onPress={() => setInitialConnectedAt(bridge.connectedAt)}
          />
        </>
      ) : (
        <ConnectCommand query={codeQuery} timeZone={home.timeZone} />
      )}
      <TimeZoneNotice timeZone={home.timeZone} />
      {!bridge && (
        <TextLink
          label={t('bridge.connect.otherHome')}
          onPress={() => router.replace('/add-bridge')}
        />
      )}
    </ScreenLayout>
  );
}
