import moment from 'moment-timezone';

/** "America/New_York" is "New York". */
export const timezonePlace = (timezone: string) => timezone.replace(/.*\//, '').replace(/_/g, ' ');

/** The given zones, then those of every country by place name. Obsolete aliases are left out. */
export function listTimezones(first: string[]): string[] {
  const rest = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country))
    .sort((one, other) => (timezonePlace(one) < timezonePlace(other) ? -1 : 1));
  return [...new Set([...first, ...rest])];
}
