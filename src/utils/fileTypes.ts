/** The server enforces the same size and types by content. */
export const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['wav', 'audio/wav'],
  ['flac', 'audio/flac'],
  ['amr', 'audio/amr'],
  ['ogg', 'audio/ogg'],
  ['oga', 'audio/ogg'],
  ['opus', 'audio/ogg'],
  ['pdf', 'application/pdf'],
  ['rtf', 'application/rtf'],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation'],
  ['odt', 'application/vnd.oasis.opendocument.text'],
  ['ods', 'application/vnd.oasis.opendocument.spreadsheet'],
  ['odp', 'application/vnd.oasis.opendocument.presentation'],
  ['txt', 'text/plain'],
  ['csv', 'text/csv'],
]);

const ACCEPTED_MIME_TYPES = new Set(MIME_TYPES_BY_EXTENSION.values());

/** The audio formats that both iOS and Android play. */
const PLAYABLE_MIME_TYPES = new Set([
  'audio/mpeg',
  'audio/mp4',
  'audio/aac',
  'audio/wav',
  'audio/flac',
]);

/** Returns the extension in lower case without its dot, or an empty string. */
export function getExtension(name: string): string {
  return /\.([a-z0-9]+)$/i.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** Prefers the extension, because pickers report one type under several names, or none. */
export function resolveMimeType(name: string, reportedMimeType: string | undefined): string {
  return MIME_TYPES_BY_EXTENSION.get(getExtension(name)) ?? reportedMimeType ?? UNKNOWN_MIME_TYPE;
}

export function isAcceptedMimeType(mimeType: string): boolean {
  return ACCEPTED_MIME_TYPES.has(mimeType);
}

export function isImage(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function isPlayableAudio(mimeType: string): boolean {
  return PLAYABLE_MIME_TYPES.has(mimeType);
}
