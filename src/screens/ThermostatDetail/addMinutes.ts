import moment from 'moment';

/** Adds elapsed time, so the result does not depend on a time zone. */
export function addMinutes(instant: moment.MomentInput, minutes: number): Date {
  return moment.utc(instant).add(minutes, 'minutes').toDate();
}
