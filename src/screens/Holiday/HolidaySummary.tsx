import Plane from 'lucide-react-native/icons/plane';
import PowerOff from 'lucide-react-native/icons/power-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import moment, { type MomentInput } from 'moment-timezone';
import { View } from 'react-native';

import type { Holiday, Thermostat } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import { styles } from './Holiday.styles';

interface HolidaySummaryProps {
  /** Undefined for a home with no holiday. */
  thermostat: Thermostat | undefined;
  timeZone: string;
  now: number;
}

const actionIcons = { off: PowerOff, antifreeze: Snowflake };

function getModeAfterHoliday({ storedMode, manualUntil }: Thermostat, { endAt }: Holiday) {
  return storedMode === 'tempManual' && !moment(manualUntil).isAfter(endAt) ? 'auto' : storedMode;
}

/** Counts dates, so that the result agrees with the date that is shown beside it. */
function countCalendarDays(start: MomentInput, end: MomentInput, timeZone: string): number {
  const getDate = (instant: MomentInput) => moment.tz(instant, timeZone).startOf('day');
  return Math.round(getDate(end).diff(getDate(start), 'days', true));
}

/** Describes the saved holiday, never the draft. */
export function HolidaySummary({ thermostat, timeZone, now }: HolidaySummaryProps) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const holiday = thermostat && getOpenHoliday(thermostat);
  const isActive = holiday?.status === 'active';

  function describeCountdown({ startAt, endAt }: Holiday) {
    const instant = isActive ? endAt : startAt;
    const remaining = moment.duration(moment(instant).diff(now));
    if (remaining.asDays() >= 1) {
      const count = countCalendarDays(now, instant, timeZone);
      return t(isActive ? 'holiday.summary.daysLeft' : 'holiday.summary.startsInDays', { count });
    }
    const duration = format.formatDuration(Math.max(1, remaining.asMinutes()));
    return t(isActive ? 'holiday.summary.timeLeft' : 'holiday.summary.startsInTime', { duration });
  }

  function describeEnd(room: Thermostat, openHoliday: Holiday) {
    if (!room.powered) return t('holiday.summary.poweredOff');
    return t('holiday.summary.resumes', {
      mode: t(`thermostat.modes.${getModeAfterHoliday(room, openHoliday)}`),
      day: format.formatDay(openHoliday.endAt, 'long'),
      time: format.formatClockTime(openHoliday.endAt),
    });
  }

  return (
    <GradientPanel
      gradient={!thermostat || (thermostat.online && thermostat.powered) ? 'holiday' : 'flat'}
      style={styles.summary}
    >
      <View style={styles.summaryHeader}>
        <AppIcon icon={holiday ? actionIcons[holiday.action] : Plane} size={34} />
        {holiday && (
          <StatusBadge
            label={t(
              holiday.paused
                ? 'actions.names.holidayPause'
                : `holiday.summary.${isActive ? 'active' : 'scheduled'}`,
            )}
          />
        )}
      </View>
      <AppText variant="title">
        {holiday ? describeCountdown(holiday) : t('holiday.summary.unplannedTitle')}
      </AppText>
      <AppText variant="secondary">
        {thermostat && holiday
          ? describeEnd(thermostat, holiday)
          : t('holiday.summary.unplannedMessage')}
      </AppText>
    </GradientPanel>
  );
}
