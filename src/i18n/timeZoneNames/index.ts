import type { InterfaceLanguage } from '../languages';
import de from './de.json';
import es from './es.json';
import pt from './pt.json';

interface TimeZoneNames {
  /** By IANA time zone. */
  cities: Partial<Record<string, string>>;
  /** By ISO 3166-1 alpha-2 code. */
  countries: Partial<Record<string, string>>;
}

/**
 * The exemplar cities and territories of Unicode CLDR 48 (see LICENSE) that differ from the English
 * names in @vvo/tzdb. They are bundled because Hermes has no Intl.DisplayNames.
 */
export const TIME_ZONE_NAMES: Record<InterfaceLanguage, TimeZoneNames> = {
  en: { cities: {}, countries: {} },
  de,
  es,
  pt,
};
