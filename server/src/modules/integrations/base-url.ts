/** The part of a pasted address that names a page or the API rather than the site. */
const PAGE_PATH_PATTERN = /(\/index\.php(\/.*)?|\/api\/v1(\/.*)?|\/+)$/;
const SITE_PREFIX_PATTERN = /^https?:\/\/(www\.)?/;

/** Returns the site's address without a trailing slash, or null if `text` is not a web address. */
export function normalizeBaseUrl(text: string): string | null {
  const address = text.includes('://') ? text : `https://${text}`;
  if (!URL.canParse(address)) return null;
  const { protocol, origin, pathname } = new URL(address);
  if (protocol !== 'https:' && protocol !== 'http:') return null;
  return origin + pathname.replace(PAGE_PATH_PATTERN, '');
}

/** A change of the protocol or of a leading "www." does not make another site. */
export function isSameSite(firstBaseUrl: string, secondBaseUrl: string): boolean {
  return (
    firstBaseUrl.replace(SITE_PREFIX_PATTERN, '') === secondBaseUrl.replace(SITE_PREFIX_PATTERN, '')
  );
}
