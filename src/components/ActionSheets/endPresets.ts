import moment from 'moment-timezone';

const PRESET_COUNT = 3;
const TODAY_HOURS = [17, 19, 23];
const TOMORROW_HOURS = [8, 12, 17];
const MIN_DURATION_MINUTES = 15;

/** Lists the next usual times of return after `start`. */
export function listReturnTimes(start: string | number, timeZone: string): string[] {
  const today = moment.tz(start, timeZone).startOf('day');
  return [
    ...TODAY_HOURS.map((hour) => today.clone().hour(hour)),
    ...TOMORROW_HOURS.map((hour) => today.clone().add(1, 'day').hour(hour)),
  ]
    .filter((time) => time.diff(start, 'minutes') >= MIN_DURATION_MINUTES)
    .slice(0, PRESET_COUNT)
    .map((time) => time.toISOString());
}

/** Lists `endAt` and the times one and two hours after it. */
export function listLaterTimes(endAt: string): string[] {
  return Array.from({ length: PRESET_COUNT }, (_, hourCount) =>
    moment.utc(endAt).add(hourCount, 'hours').toISOString(),
  );
}
