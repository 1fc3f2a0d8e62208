import type { LocalFile } from './deviceFiles';

export type FileSource = 'camera' | 'photoLibrary' | 'documents';

export type PickResult =
  { type: 'picked'; file: LocalFile } | { type: 'cancelled' } | { type: 'permissionDenied' };

export interface FilePicker {
  /** Opens the system's picker, and asks for permission first if `source` needs it. */
  pickFile(source: FileSource): Promise<PickResult>;
}
