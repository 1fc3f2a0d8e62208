/** A file on this phone. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** The pixel dimensions of an image. */
  width: number | null;
  height: number | null;
}

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction transferred, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface UploadRequest extends TransferOptions {
  url: string;
  fieldName: string;
}

interface DownloadRequest extends TransferOptions {
  url: string;
  /** Identifies the content, which never changes. */
  cacheKey: string;
  name: string;
}

type DownloadedFile = Pick<LocalFile, 'uri' | 'name' | 'mimeType'>;

/** The phone's file system, file transfers and share sheet. */
export interface DeviceFiles {
  getFileSize(uri: string): Promise<number>;
  /** Copies `uri` to storage that survives a restart and that the system does not purge. */
  saveFile(key: string, uri: string): Promise<void>;
  /** iOS moves the app's directories on an update, so callers persist the key and not the URI. */
  getSavedFileUri(key: string): Promise<string>;
  deleteSavedFile(key: string): Promise<void>;
  /** Sends a multipart POST. Resolves for every status, and rejects if no response arrives. */
  uploadFile(file: LocalFile, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Returns the URI of the cached copy, which it downloads first if there is none. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Deletes every downloaded file and cached image. */
  clearDownloads(): Promise<void>;
  /** Shows the share sheet. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Offers the file to the apps that can display it. */
  openFile(file: DownloadedFile): Promise<void>;
}
