import { files } from '../../db/schema/files.ts';

/** The selection that yields a `FileView`. */
export const fileViewColumns = {
  id: files.id,
  name: files.name,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
  width: files.width,
  height: files.height,
  durationMs: files.durationMs,
};
