import moment from 'moment';

import type { BandPeriod, Thermostat } from '@/api/generated';

import { getStoredSetback } from '../Setback/setbackPlan';

export interface DisplayedBand extends BandPeriod {
  /** A band is inactive when it is over, or overridden for all of its remaining time. */
  phase: 'inactive' | 'current' | 'upcoming';
}

interface Interval {
  startAt: string;
  endAt: string;
}

/** Returns when the band or override in force ends, or null if it has no end. */
function getCurrentSettingEnd(thermostat: Thermostat): string | null {
  if (!thermostat.powered) return null;
  if (thermostat.mode === 'auto') return thermostat.currentBand.endsAt;
  if (thermostat.mode === 'holiday') return thermostat.holiday?.endAt ?? null;
  // While a step is pending its end is unknown, and the later bands should not flicker off.
  return thermostat.mode === 'tempManual'
    ? (thermostat.manualUntil ?? thermostat.currentBand.endsAt)
    : null;
}

function listScheduledOverrides({ manualFrom, manualUntil, holiday }: Thermostat): Interval[] {
  const overrides: Interval[] = [];
  if (manualFrom && manualUntil) overrides.push({ startAt: manualFrom, endAt: manualUntil });
  if (holiday?.status === 'scheduled') overrides.push(holiday);
  return overrides.sort((left, right) => moment(left.startAt).diff(right.startAt));
}

function getDelayedStart(band: BandPeriod, settingEnd: string, overrides: Interval[]): string {
  let startsAt = moment(band.startsAt).isBefore(settingEnd) ? settingEnd : band.startsAt;
  for (const { startAt, endAt } of overrides) {
    if (moment(startsAt).isBetween(startAt, endAt, undefined, '[)')) startsAt = endAt;
  }
  return startsAt;
}

/** A setback or geo-away never adds heat, so neither overrides a `band` that is cooler than it. */
function omitWarmerSetbacks(thermostat: Thermostat, band: BandPeriod): Thermostat {
  const { mode, manualFrom, ecoSetpointC } = thermostat;
  const setback = getStoredSetback(thermostat);
  const isBelowSetback = setback !== null && band.setpointC < setback.setpointC;
  const isBelowModeSetpoint =
    (mode === 'tempManual' && isBelowSetback) ||
    (mode === 'geoAway' && band.setpointC < ecoSetpointC);
  return {
    ...thermostat,
    mode: isBelowModeSetpoint ? 'auto' : mode,
    manualFrom: isBelowSetback ? null : manualFrom,
  };
}

function getDisplayedBand(thermostat: Thermostat, band: BandPeriod): DisplayedBand {
  const { mode, currentBand } = thermostat;
  const settingEnd = getCurrentSettingEnd(thermostat);
  if (settingEnd === null) return { ...band, phase: 'inactive' };
  if (mode === 'auto' && moment(band.startsAt).isSame(currentBand.startsAt)) {
    return { ...currentBand, phase: 'current' };
  }
  const startsAt = getDelayedStart(band, settingEnd, listScheduledOverrides(thermostat));
  return moment(startsAt).isBefore(band.endsAt)
    ? { ...band, startsAt, phase: 'upcoming' }
    : { ...band, phase: 'inactive' };
}

/** Returns today's bands, each starting when the thermostat will in fact follow it. */
export function listDisplayedBands(thermostat: Thermostat): DisplayedBand[] {
  return thermostat.todayBands.map((band) =>
    getDisplayedBand(omitWarmerSetbacks(thermostat, band), band),
  );
}
