import type { ActivityEntry } from '@/api/generated';
import type { Formatters } from '@/hooks/useFormatters';
import type { Translate } from '@/localization/types';
import { getMemberName } from '@/utils/members';

import { describeAction } from './describeAction';

type AutomaticSource = 'dial' | 'holiday' | 'geolocation';

const automaticSources: Partial<Record<ActivityEntry['kind'], AutomaticSource>> = {
  dialTurned: 'dial',
  windowOpened: 'dial',
  holidayStarted: 'holiday',
  holidayEnded: 'holiday',
  geoAwayStarted: 'geolocation',
  geoAwayEnded: 'geolocation',
  arrival: 'geolocation',
};

export function describeSource(
  { kind, author }: ActivityEntry,
  accountId: string | undefined,
  t: Translate,
): string {
  if (!author) return t(`history.activity.sources.${automaticSources[kind] ?? 'formerMember'}`);
  return author.id === accountId ? t('common.you') : getMemberName(author);
}

export function describeChange(entry: ActivityEntry, format: Formatters, t: Translate): string {
  const { kind, details } = entry;
  // One type holds the details of every kind, so a value that its kind always has is optional.
  const { minutes = 0, offsetC = 0 } = details;
  switch (kind) {
    case 'setpoint':
    case 'dialTurned':
    case 'eco': {
      const temperature = format.formatDegrees(details.setpointC ?? details.ecoSetpointC ?? 0);
      return t(`history.activity.changes.${kind}`, { temperature });
    }
    case 'mode':
      return describeModeChange(entry, format, t);
    case 'power':
      return t(`history.activity.changes.${details.powered ? 'poweredOn' : 'poweredOff'}`);
    case 'preheat':
      return t(`history.activity.changes.${details.preheatEnabled ? 'preheatOn' : 'preheatOff'}`);
    case 'windowPause':
      return t(
        `history.activity.changes.${details.windowPauseEnabled ? 'windowPauseOn' : 'windowPauseOff'}`,
      );
    case 'extend':
      return t('history.activity.changes.extend', { duration: format.formatDuration(minutes) });
    case 'offset':
      return t('history.activity.changes.offset', {
        difference: format.formatDegreeDifference(offsetC),
      });
    case 'holiday':
    case 'holidayStarted':
      return describeHoliday(kind, entry, format, t);
    case 'setback':
    case 'boost':
    case 'holidayPause':
    case 'dayProgram':
    case 'frostOnly':
    case 'endAction':
      return describeAction(entry, format, t);
    case 'overrideStarted':
      return t('history.activity.actions.started', { change: describeAction(entry, format, t) });
    case 'renamed':
      return t('history.activity.changes.renamed', {
        name: details.name ?? '',
        previousName: details.previousName ?? '',
      });
    default:
      return t(`history.activity.changes.${kind}`);
  }
}

function describeHoliday(
  kind: 'holiday' | 'holidayStarted',
  { details, occurredAt }: ActivityEntry,
  format: Formatters,
  t: Translate,
): string {
  const { action, antifreezeC = 0, startAt = occurredAt, endAt = occurredAt } = details;
  const change = t(`history.activity.changes.${kind}`, {
    start: format.formatDay(startAt, 'short'),
    end: format.formatDay(endAt, 'short'),
  });
  if (!action) return change;
  const temperature = format.formatDegrees(antifreezeC);
  return t(`history.activity.holidayActions.${action}`, { change, temperature });
}

function describeModeChange(entry: ActivityEntry, format: Formatters, t: Translate): string {
  const { mode = 'auto', manualReason, manualUntil, setpointC } = entry.details;
  const change = manualReason
    ? t(`actions.names.${manualReason}`)
    : t(`history.activity.changes.${mode}`);
  if (typeof setpointC !== 'number') return change;
  const temperature = format.formatDegrees(setpointC);
  if (!manualUntil) return t('history.activity.changes.withTarget', { change, temperature });
  const end = format.formatNearbyTime(manualUntil, entry.occurredAt);
  return t('history.activity.changes.withTargetAndEnd', { change, temperature, end });
}
