import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';

/** Names `timeZone` when it differs from the phone's. */
export function TimeZoneNotice({ timeZone }: { timeZone: string }): ReactElement | null {
  const { timeZoneNotice } = useFormatters(timeZone);
  if (!timeZoneNotice) return null;

  return (
    <AppText variant="caption" color="textMuted" align="center">
      {timeZoneNotice}
    </AppText>
  );
}
