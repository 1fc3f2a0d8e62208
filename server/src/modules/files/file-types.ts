export const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

/** The accepted MIME types. The first extension is appended to a name that has none of them. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string[]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/webp': ['.webp'],
  'image/gif': ['.gif'],
  'image/heic': ['.heic', '.heif'],
  'image/heif': ['.heif', '.heic'],
  'audio/mpeg': ['.mp3'],
  'audio/mp4': ['.m4a'],
  'audio/aac': ['.aac'],
  'audio/wav': ['.wav'],
  'audio/flac': ['.flac'],
  'audio/amr': ['.amr'],
  'audio/ogg': ['.ogg', '.oga', '.opus'],
  'application/pdf': ['.pdf'],
  'application/rtf': ['.rtf'],
  'application/msword': ['.doc'],
  'application/vnd.ms-excel': ['.xls'],
  'application/vnd.ms-powerpoint': ['.ppt'],
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['.docx'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['.xlsx'],
  'application/vnd.openxmlformats-officedocument.presentationml.presentation': ['.pptx'],
  'application/vnd.oasis.opendocument.text': ['.odt'],
  'application/vnd.oasis.opendocument.spreadsheet': ['.ods'],
  'application/vnd.oasis.opendocument.presentation': ['.odp'],
  'text/plain': ['.txt'],
  'text/csv': ['.csv'],
};

/** Returns an empty list for a mimeType that is not accepted. */
export function getExtensions(mimeType: string): string[] {
  return EXTENSIONS_BY_MIME_TYPE[mimeType] ?? [];
}

export function isAcceptedMimeType(mimeType: string): boolean {
  return getExtensions(mimeType).length > 0;
}
