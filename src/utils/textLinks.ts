import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { find } from 'linkifyjs';

interface TextSegment {
  text: string;
  /** Set for a web address, an email address or a phone number. */
  url?: string;
}

// Text comes from customers, so it must not open files or other apps' deep links.
const ALLOWED_URL = /^(https?|mailto):/i;

/** Splits `text` at its links. `regionCode` interprets phone numbers that have no country code. */
export function splitTextAtLinks(text: string, regionCode: string | null): TextSegment[] {
  const defaultCountry =
    regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const webLinks = find(text, { defaultProtocol: 'https' })
    .filter(({ href }) => ALLOWED_URL.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const phoneLinks = findPhoneNumbersInText(text, { defaultCountry }).map(
    ({ startsAt, endsAt, number }) => ({ start: startsAt, end: endsAt, url: number.getURI() }),
  );

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, url } of [...webLinks, ...phoneLinks].sort(
    (first, second) => first.start - second.start,
  )) {
    // Skips a phone number inside a web address.
    if (start >= offset) {
      segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url });
      offset = end;
    }
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
