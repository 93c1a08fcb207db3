import type { Thermostat } from '@/api/generated';

export type DisplayedBand = Thermostat['todayBands'][number] & {
  /** A band is inactive when it is over, or overridden for all of its remaining time. */
  phase: 'inactive' | 'current' | 'upcoming';
};

/** Returns when the band or override in force ends, or null if it has no end. */
function getCurrentSettingEnd(thermostat: Thermostat): string | null {
  if (!thermostat.powered) return null;
  if (thermostat.mode === 'auto') return thermostat.currentBand.endsAt;
  if (thermostat.mode === 'holiday') return thermostat.holiday?.endAt ?? null;
  return thermostat.mode === 'tempManual' ? thermostat.manualUntil : null;
}

/** Returns today's bands, with the start of the next one delayed by an extension or override. */
export function listDisplayedBands(thermostat: Thermostat): DisplayedBand[] {
  const { mode, currentBand, todayBands, asOf } = thermostat;
  const settingEnd = getCurrentSettingEnd(thermostat);

  return todayBands.map((band, index) => {
    if (settingEnd === null) return { ...band, phase: 'inactive' };
    // After midnight, an extended band of yesterday shares its index with one that has not started.
    const hasStarted = Date.parse(band.startsAt) <= Date.parse(asOf);
    if (mode === 'auto' && index === currentBand.index && hasStarted) {
      return { ...band, setpointC: currentBand.setpointC, endsAt: settingEnd, phase: 'current' };
    }
    if (Date.parse(band.endsAt) <= Date.parse(settingEnd)) return { ...band, phase: 'inactive' };
    const isDelayed = Date.parse(band.startsAt) < Date.parse(settingEnd);
    return { ...band, startsAt: isDelayed ? settingEnd : band.startsAt, phase: 'upcoming' };
  });
}
