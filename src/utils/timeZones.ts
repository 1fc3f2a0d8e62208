import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

import type { InterfaceLanguage } from '../i18n/languages';
import { TIME_ZONE_NAMES } from '../i18n/timeZoneNames';

interface TimeZoneOption {
  value: string;
  label: string;
  description?: string;
  keywords?: string;
}

function getEnglishCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function describeTimeZone(
  zone: RawTimeZone,
  language: InterfaceLanguage,
): Omit<TimeZoneOption, 'value'> {
  const { cities, countries } = TIME_ZONE_NAMES[language];
  const countryName = countries[zone.countryCode] ?? zone.countryName;
  // Further cities, which are in English, only help to tell the zones of one country apart.
  const isOnlyZoneOfCountry = !rawTimeZones.some(
    (other) => other !== zone && other.countryCode === zone.countryCode,
  );
  return {
    label: cities[zone.name] ?? getEnglishCityName(zone.name),
    description: isOnlyZoneOfCountry
      ? countryName
      : `${countryName} · ${zone.mainCities.join(', ')}`,
    keywords: [
      zone.countryName,
      zone.alternativeName,
      ...zone.mainCities,
      ...zone.group.map(getEnglishCityName),
    ].join(' '),
  };
}

/**
 * Lists time zones by city. One option always has the value `selectedTimeZone`, which may be an
 * alias that a phone reports, such as Asia/Calcutta. Hermes has no Intl.supportedValuesOf.
 */
export function getTimeZoneOptions(
  selectedTimeZone: string,
  language: InterfaceLanguage,
): TimeZoneOption[] {
  const selectedZone =
    rawTimeZones.find((zone) => zone.name === selectedTimeZone) ??
    rawTimeZones.find((zone) => zone.group.includes(selectedTimeZone));
  const options: TimeZoneOption[] = rawTimeZones.map((zone) => ({
    value: zone === selectedZone ? selectedTimeZone : zone.name,
    ...describeTimeZone(zone, language),
  }));
  if (!selectedZone) {
    options.push({ value: selectedTimeZone, label: getEnglishCityName(selectedTimeZone) });
  }
  const collator = new Intl.Collator(language);
  return options.sort((first, second) => collator.compare(first.label, second.label));
}
