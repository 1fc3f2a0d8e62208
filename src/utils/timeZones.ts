import { rawTimeZones } from '@vvo/tzdb';

interface TimeZoneOption {
  value: string;
  label: string;
  description?: string;
  keywords?: string;
}

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/**
 * Lists time zones by city. One option always has the value `selectedTimeZone`, which may be an
 * alias that a phone reports, such as Asia/Calcutta. Hermes has no Intl.supportedValuesOf.
 */
export function getTimeZoneOptions(selectedTimeZone: string): TimeZoneOption[] {
  const selectedZone =
    rawTimeZones.find((zone) => zone.name === selectedTimeZone) ??
    rawTimeZones.find((zone) => zone.group.includes(selectedTimeZone));
  const options: TimeZoneOption[] = rawTimeZones.map((zone) => ({
    value: zone === selectedZone ? selectedTimeZone : zone.name,
    label: getCityName(zone.name),
    description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
    keywords: [zone.alternativeName, ...zone.group.map(getCityName)].join(' '),
  }));
  if (!selectedZone) {
    options.push({ value: selectedTimeZone, label: getCityName(selectedTimeZone) });
  }
  return options.sort((first, second) => (first.label < second.label ? -1 : 1));
}
