import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * Converts a typed phone number to E.164, or returns null if it cannot be one. A number without a
 * country code is read as a national number of the country that `timezone` belongs to.
 */
export function normalizePhone(text: string, timezone: string): string | null {
  const country = getCountryForTimezone(timezone)?.id;
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  // A number copied from a contacts app is wrapped in invisible direction marks.
  const visibleText = text.replaceAll(/\p{Cf}/gu, '').trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/^00/, '+'), defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
