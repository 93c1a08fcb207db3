import moment from 'moment';

import type { ActivityEntry } from '@/api/generated';
import type { Formatters } from '@/hooks/useFormatters';
import type { Translate } from '@/localization/types';
import { getActionName } from '@/utils/actionAppearance';

/** Describes an entry that saves, starts or ends an override or Frost only. */
export function describeAction(entry: ActivityEntry, format: Formatters, t: Translate): string {
  const { kind, occurredAt, details } = entry;
  if (kind === 'frostOnly') return t('actions.names.frostOnly');
  const { actionKind, reason, setpointC, weekday = 0 } = details;
  const { startAt = occurredAt, endAt = occurredAt } = details;
  // The room had lost the action before this command reached it.
  if (!actionKind) return t('history.activity.changes.geoAwayEnded');

  const name =
    actionKind === 'dayProgram'
      ? t('actions.runsAs', {
          day: format.formatDay(startAt, 'short'),
          weekday: format.formatWeekday(weekday),
        })
      : t(`actions.names.${getActionName({ kind: actionKind, reason: reason ?? null })}`);
  const isPlanned = moment(startAt).isAfter(occurredAt);
  if (kind === 'endAction') {
    return t(`history.activity.actions.${isPlanned ? 'cancelled' : 'ended'}`, { change: name });
  }
  if (actionKind === 'dayProgram') return name;

  const change =
    typeof setpointC === 'number'
      ? t('history.activity.changes.withTarget', {
          change: name,
          temperature: format.formatDegrees(setpointC),
        })
      : name;
  return t(`history.activity.actions.${isPlanned ? 'between' : 'until'}`, {
    change,
    start: format.formatNearbyTime(startAt, occurredAt),
    end: format.formatNearbyTime(endAt, occurredAt),
  });
}
