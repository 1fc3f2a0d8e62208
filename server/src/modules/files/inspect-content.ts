import { extname } from 'node:path/posix';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromStream } from 'file-type';
import { imageSize } from 'image-size';
import { parseStream } from 'music-metadata';
import type { FileStorage, StoredContent } from '../../adapters/storage/file-storage.ts';
import { isAcceptedMimeType } from './file-types.ts';

interface ContentProperties {
  mimeType: string;
  width?: number;
  height?: number;
  durationMs?: number;
}

// A JPEG's dimensions follow its EXIF thumbnail and colour profile.
const HEADER_SIZE_BYTES = 256 * 1024;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
const FIRST_TRANSPOSED_EXIF_ORIENTATION = 5;

/** Plain text has no signature. */
const TEXT_MIME_TYPES: Record<string, string> = { '.txt': 'text/plain', '.csv': 'text/csv' };

/** These formats share the signature of the Compound File Binary container. */
const LEGACY_OFFICE_MIME_TYPES: Record<string, string> = {
  '.doc': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.ppt': 'application/vnd.ms-powerpoint',
};

/** Recorders write audio with a video brand, so MP4 is audio unless it has a video track. */
const MIME_TYPE_ALIASES: Record<string, string> = {
  'audio/ogg; codecs=opus': 'audio/ogg',
  'audio/x-m4a': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/3gpp': 'audio/mp4',
  'image/apng': 'image/png',
};

/** Identifies stored content by its bytes. Returns null for a type that is not accepted. */
export async function inspectContent(
  fileStorage: FileStorage,
  { path, sizeBytes }: StoredContent,
  name: string,
): Promise<ContentProperties | null> {
  const extension = extname(name).toLowerCase();
  const header = await buffer(
    await fileStorage.openFile(path, { start: 0, end: HEADER_SIZE_BYTES - 1 }),
  );
  const textMimeType = TEXT_MIME_TYPES[extension];
  if (textMimeType && isPlainText(header)) return { mimeType: textMimeType };

  const mimeType = await detectMimeType(await fileStorage.openFile(path), extension);
  if (!mimeType || !isAcceptedMimeType(mimeType)) return null;
  if (mimeType.startsWith('image/')) return inspectImage(header, mimeType);
  if (mimeType.startsWith('audio/')) {
    return inspectAudio(await fileStorage.openFile(path), mimeType, sizeBytes);
  }
  return { mimeType };
}

function isPlainText(header: Buffer): boolean {
  return UTF16_BYTE_ORDER_MARKS.includes(header.toString('hex', 0, 2)) || !header.includes(0);
}

async function detectMimeType(content: Readable, extension: string): Promise<string | undefined> {
  try {
    const fileType = await fileTypeFromStream(content);
    if (!fileType) return undefined;
    if (fileType.ext === 'cfb') return LEGACY_OFFICE_MIME_TYPES[extension];
    return MIME_TYPE_ALIASES[fileType.mime] ?? fileType.mime;
  } catch {
    // file-type rejects a truncated or malformed container.
    return undefined;
  } finally {
    content.destroy();
  }
}

function inspectImage(header: Buffer, mimeType: string): ContentProperties {
  try {
    const { width, height, orientation = 1 } = imageSize(header);
    if (Math.max(width, height) > MAX_POSTGRES_INTEGER) return { mimeType };
    const isTransposed = orientation >= FIRST_TRANSPOSED_EXIF_ORIENTATION;
    return isTransposed ? { mimeType, width: height, height: width } : { mimeType, width, height };
  } catch {
    // The dimensions lie beyond the header. The app then reserves a square for the image.
    return { mimeType };
  }
}

async function inspectAudio(
  content: Readable,
  mimeType: string,
  sizeBytes: number,
): Promise<ContentProperties | null> {
  try {
    const { format } = await parseStream(
      content,
      { mimeType, size: sizeBytes },
      { duration: true, skipCovers: true },
    );
    if (format.hasVideo) return null;
    if (!format.duration) return { mimeType };
    return {
      mimeType,
      durationMs: Math.min(Math.round(format.duration * 1000), MAX_POSTGRES_INTEGER),
    };
  } catch {
    // The signature matched, but the content is not playable audio.
    return null;
  } finally {
    content.destroy();
  }
}
