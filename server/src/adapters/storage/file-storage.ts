import type { Readable } from 'node:stream';

/** Byte offsets. Both ends are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredContent {
  /** Locates the content for the other methods. Only the storage interprets it. */
  path: string;
  sizeBytes: number;
}

/** Holds the content of files. Their names and types are rows of the files table. */
export interface FileStorage {
  /** Stores all of content, or nothing if the stream fails. */
  writeFile(businessId: string, content: AsyncIterable<Uint8Array>): Promise<StoredContent>;
  openFile(path: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if path no longer exists. */
  deleteFile(path: string): Promise<void>;
  deleteBusinessFiles(businessId: string): Promise<void>;
}
