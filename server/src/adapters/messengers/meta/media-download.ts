import { MessengerError, type DownloadedMedia } from '../messenger.ts';
import { requestFile, toDownloadedMedia } from '../platform-request.ts';

const MEDIA_HOST_SUFFIXES = ['.fbsbx.com', '.fbcdn.net', '.cdninstagram.com', '.whatsapp.net'];
const MAX_REDIRECT_COUNT = 3;

interface MediaDownload {
  url: string;
  /** The configured Graph API address, whose origin is trusted too. */
  apiUrl: string;
  mimeType: string | null;
  headers?: Record<string, string>;
}

export function isMetaMediaUrl(url: URL, apiUrl: string): boolean {
  if (url.origin === new URL(apiUrl).origin) return true;
  return (
    url.protocol === 'https:' && MEDIA_HOST_SUFFIXES.some((suffix) => url.hostname.endsWith(suffix))
  );
}

/** `url` comes from a payload, so it and every redirect must stay on Meta's media hosts. */
export async function downloadMetaMedia({
  url,
  apiUrl,
  mimeType,
  headers,
}: MediaDownload): Promise<DownloadedMedia> {
  let currentUrl = new URL(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (!isMetaMediaUrl(currentUrl, apiUrl)) {
      throw new MessengerError(
        'rejected',
        `media host ${currentUrl.host} is not in MEDIA_HOST_SUFFIXES`,
      );
    }
    const response = await requestFile(currentUrl.href, headers);
    const { location } = response.headers;
    if (typeof location !== 'string') return toDownloadedMedia(response, mimeType);
    await response.body.dump();
    currentUrl = new URL(location, currentUrl);
  }
  throw new MessengerError(
    'rejected',
    `media download exceeded MAX_REDIRECT_COUNT ${MAX_REDIRECT_COUNT}`,
  );
}
