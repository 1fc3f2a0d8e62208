import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { DeviceFiles } from './deviceFiles';

const SAVED_FILES_DIRECTORY = 'attachments';
const DOWNLOADS_DIRECTORY = 'downloads';

function getSavedFile(key: string): File {
  return new File(Paths.document, SAVED_FILES_DIRECTORY, key);
}

export const expoDeviceFiles: DeviceFiles = {
  getFileSize: (uri) => Promise.resolve(new File(uri).size),

  async saveFile(key, uri) {
    const savedFile = getSavedFile(key);
    savedFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(savedFile);
  },

  getSavedFileUri(key) {
    const { exists, uri } = getSavedFile(key);
    return exists
      ? Promise.resolve(uri)
      : Promise.reject(new Error(`no saved file has key ${key}`));
  },

  deleteSavedFile(key) {
    const savedFile = getSavedFile(key);
    if (savedFile.exists) {
      savedFile.delete();
    }
    return Promise.resolve();
  },

  uploadFile({ uri, mimeType }, { url, headers, fieldName, signal, onProgress }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session waits for connectivity instead of reporting its loss.
      sessionType: 'foreground',
      fieldName,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  },

  async downloadFile({ url, headers, cacheKey, name }) {
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY, cacheKey);
    const cachedFile = new File(directory, name);
    if (!cachedFile.exists) {
      directory.create({ intermediates: true, idempotent: true });
      // On Android a failed download leaves a partial file, which must not pass for the cached copy.
      const partialFile = new File(directory, 'partial');
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
      await partialFile.move(cachedFile, { overwrite: true });
    }
    return cachedFile.uri;
  },

  async clearDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY);
    if (directory.exists) {
      directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
