import moment from 'moment-timezone';
import type { ReactElement } from 'react';

import type { Holiday } from '@/api/generated';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';
import { getServerTime } from '@/store/useSnapshotStore';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import { ActionFormSheet } from './ActionFormSheet';
import type { ActionSheetProps } from './types';
import { getStoredInterval, useIntervalForm, type Interval } from './useIntervalForm';

const DEFAULT_HOUR_COUNT = 4;

function proposeInterval(holiday: Holiday | undefined, timeZone: string): Interval {
  const startAt = holiday?.status === 'scheduled' ? holiday.startAt : null;
  const end = moment.tz(startAt ?? getServerTime(), timeZone).add(DEFAULT_HOUR_COUNT, 'hours');
  return { startAt, endAt: end.startOf('hour').toISOString() };
}

export function HolidayPauseSheet(props: ActionSheetProps): ReactElement {
  const { home, currentRoom, action } = props;
  const t = useTranslation();
  const rooms = useHomeThermostats(home.id);
  const holidays = (currentRoom ? [currentRoom] : rooms).flatMap(
    (room) => getOpenHoliday(room) ?? [],
  );
  const form = useIntervalForm(
    getStoredInterval(action) ?? proposeInterval(holidays[0], home.timeZone),
    home.timeZone,
    action,
  );
  const overlapsHoliday = holidays.some(
    ({ startAt, endAt }) =>
      moment(form.period.startAt).isBefore(endAt) && moment(form.period.endAt).isAfter(startAt),
  );

  return (
    <ActionFormSheet
      {...props}
      title={t('actions.holidayPause.title')}
      subtitle={t('actions.holidayPause.message')}
      submitLabel={t('actions.holidayPause.submit', { end: form.endText })}
      input={{ kind: 'holidayPause', payload: { actionId: action?.id, ...form.interval } }}
      error={form.error ?? (overlapsHoliday ? null : t('actions.holidayPause.outsideHoliday'))}
      isRoomOffered={(room) => getOpenHoliday(room) !== null}
    >
      <SurfacePanel>
        {form.startRows}
        {form.endRow}
      </SurfacePanel>
    </ActionFormSheet>
  );
}
