import type { UseQueryResult } from '@tanstack/react-query';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import type { BridgeCode } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { formatPairingCode } from '@/utils/formatPairingCode';

import { CommandPanel } from './CommandPanel';
import { WaitingPanel } from './WaitingPanel';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

interface ConnectCommandProps {
  query: UseQueryResult<BridgeCode>;
  timeZone: string;
}

/** The command with its one-time code, or the reason why there is no valid code. */
export function ConnectCommand({ query, timeZone }: ConnectCommandProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const { data, error, isFetching, refetch } = query;

  if (isFetching || (!data && !error)) {
    return (
      <>
        <SkeletonBlock height={157} />
        <SkeletonBlock height={58} />
      </>
    );
  }
  if (error) {
    const action = { label: t('common.tryAgain'), onPress: refetch };
    return (
      <NoticeBanner announced tone="danger" message={getErrorMessage(error)} action={action} />
    );
  }
  if (now >= Date.parse(data.expiresAt)) {
    const action = { label: t('bridge.connect.newCode'), onPress: refetch };
    const message = t('bridge.connect.expired');
    return (
      <NoticeBanner announced tone="warning" icon={TimerOff} message={message} action={action} />
    );
  }

  const commandArguments = [data.serverUrl, formatPairingCode(data.code)];
  return (
    <>
      <CommandPanel
        lines={['tepore-bridge connect', ...commandArguments.map((argument) => `  ${argument}`)]}
        sharedText={['tepore-bridge connect', ...commandArguments].join(' ')}
      />
      <WaitingPanel
        title={t('bridge.connect.waiting')}
        message={t('bridge.connect.codeLifetime', {
          time: format.formatClockTime(data.expiresAt),
        })}
      />
    </>
  );
}
