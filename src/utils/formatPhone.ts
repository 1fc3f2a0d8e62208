import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups the digits of an E.164 number: +1 415 555 0134. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
