import moment from 'moment-timezone';

import type { PhoneSettings } from '../phoneSettings';
import { createTranslate } from '../createTranslate';
import type { Instant } from './dateFormatters';
import { getFormattingLocale, getNumberFormat } from './intlFormats';

/** More rooms than this are abbreviated to the first `ABBREVIATED_NAME_COUNT` and a count. */
export const MAX_NAMED_ROOM_COUNT = 8;
const ABBREVIATED_NAME_COUNT = 3;

// Hermes has no Intl.RelativeTimeFormat, DurationFormat or ListFormat, so these use the catalogs.
export function createQuantityFormatters(settings: PhoneSettings) {
  const t = createTranslate(settings.language);

  function formatNumber(value: number, maximumFractionDigits = 0) {
    return getNumberFormat(getFormattingLocale(settings), { maximumFractionDigits }).format(value);
  }

  function formatPercent(percent: number) {
    const format = getNumberFormat(getFormattingLocale(settings), { style: 'percent' });
    return format.format(percent / 100);
  }

  function formatDistance(meters: number) {
    return meters < 1000
      ? t('common.units.meters', { distance: formatNumber(meters) })
      : t('common.units.kilometers', { distance: formatNumber(meters / 1000, 2) });
  }

  function formatDuration(totalMinutes: number) {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return t('common.units.minutes', { minutes });
    if (minutes === 0) return t('common.units.hours', { hours: formatNumber(hours) });
    return t('common.units.hoursAndMinutes', { hours: formatNumber(hours), minutes });
  }

  function formatRelativeTime(pastInstant: Instant, now: Instant) {
    for (const unit of ['days', 'hours', 'minutes'] as const) {
      const count = moment.utc(now).diff(moment.utc(pastInstant), unit);
      if (count > 0) return t(`common.relativeTime.${unit}Ago`, { count });
    }
    return t('common.relativeTime.justNow');
  }

  function formatList(items: string[]) {
    const lastItem = items.at(-1) ?? '';
    if (items.length < 2) return lastItem;
    const leadingItems = items.slice(0, -1).join(t('common.list.separator'));
    return t('common.list.withLastItem', { items: leadingItems, lastItem });
  }

  /** "Den, Hall and Study", "Den, Hall, Study and 97 more" */
  function formatRoomNames(rooms: { name: string }[]) {
    const names = rooms.map(({ name }) => name);
    if (names.length <= MAX_NAMED_ROOM_COUNT) return formatList(names);
    return t('common.list.withMoreRooms', {
      items: names.slice(0, ABBREVIATED_NAME_COUNT).join(t('common.list.separator')),
      more: names.length - ABBREVIATED_NAME_COUNT,
    });
  }

  return {
    formatDistance,
    formatDuration,
    formatList,
    formatNumber,
    formatPercent,
    formatRelativeTime,
    formatRoomNames,
  };
}
