import moment from 'moment-timezone';

export function formatUtcOffset(timeZone: string): string {
  return moment.tz(timeZone).format('[UTC]Z');
}

/** Returns "New York" for America/New_York, and the offset for a zone that names no city. */
export function getTimeZoneCity(timeZone: string): string {
  // The sign in a name such as Etc/GMT+5 is the opposite of the zone's offset.
  if (timeZone.startsWith('Etc/')) return formatUtcOffset(timeZone);
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_/.'’-]/g, '')
    .toLowerCase();
}

/** Lists the zones whose name contains `query`: `pinnedZones` first, then the others by city. */
export function searchTimeZones(query: string, pinnedZones: string[]): string[] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country))
    .sort((first, second) => (getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1));
  const searchText = normalizeSearchText(query);
  return [...new Set([...pinnedZones, ...countryZones])].filter((timeZone) =>
    normalizeSearchText(timeZone).includes(searchText),
  );
}
