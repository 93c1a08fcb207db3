/** Entry `i` is the zone in which it is noon at `i`:00 UTC. None has daylight saving time. */
const NOON_TIME_ZONES = [
  'Pacific/Tarawa',
  'Pacific/Noumea',
  'Australia/Brisbane',
  'Asia/Seoul',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Dhaka',
  'Asia/Karachi',
  'Asia/Dubai',
  'Africa/Nairobi',
  'Africa/Johannesburg',
  'Africa/Lagos',
  'Africa/Abidjan',
  'Atlantic/Cape_Verde',
  'America/Noronha',
  'America/Montevideo',
  'America/La_Paz',
  'America/Lima',
  'America/Costa_Rica',
  'America/Phoenix',
  'Pacific/Pitcairn',
  'Pacific/Gambier',
  'Pacific/Honolulu',
  'Pacific/Pago_Pago',
];

const utcHour = new Date().getUTCHours();

/**
 * The default zone of homes and phones. A worker starts between 12:00 and 13:00 in it, hours away
 * from midnight and from the default program's boundaries at 08:30 and 17:00.
 */
export const TEST_TIME_ZONE = NOON_TIME_ZONES[utcHour];

/** One hour later in the day, for a home that is not in the phone's zone. */
export const OTHER_TIME_ZONE = NOON_TIME_ZONES.at(utcHour - 1)!;
