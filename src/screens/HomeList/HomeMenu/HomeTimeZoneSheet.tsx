import { useState, type ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { TimeZoneSheet } from '@/components/TimeZoneSheet/TimeZoneSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useSheetState, type SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getTimeZoneCity } from '@/utils/timeZones';

import { saveHome } from './saveHome';

/** Picks a time zone and then asks for confirmation, since the change shifts every program. */
export function HomeTimeZoneSheet({
  home,
  ...sheetProps
}: SheetProps & { home: Home }): ReactElement {
  const t = useTranslation();
  const confirmation = useSheetState();
  const [timeZone, setTimeZone] = useState(home.timeZone);
  const zone = getTimeZoneCity(timeZone);
  const time = useFormatters(timeZone).formatClockTime(useServerTime());

  function selectTimeZone(selectedTimeZone: string): void {
    if (selectedTimeZone === home.timeZone) return;
    setTimeZone(selectedTimeZone);
    confirmation.open();
  }

  return (
    <>
      <TimeZoneSheet {...sheetProps} value={home.timeZone} onSelect={selectTimeZone} />
      <ConfirmRequestSheet
        {...confirmation.props}
        title={t('homeMenu.timeZone.title', { zone })}
        message={t('homeMenu.timeZone.message', { zone, time })}
        confirmLabel={t('homeMenu.timeZone.confirm')}
        sendRequest={() => saveHome(home.id, { timeZone })}
      />
    </>
  );
}
