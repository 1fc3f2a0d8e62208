import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DeviceFiles } from './deviceFiles';

const SAVED_FILES_DIRECTORY = 'attachments';
const DOWNLOADS_DIRECTORY = 'downloads';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

// expo-file-system can leave these unencoded in a file's URI, which java.net.URI then rejects.
const UNSAFE_NAME_CHARACTERS = /[[\]^|{}<>"`]/g;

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

  async downloadFile({ url, headers, cacheKey, name, signal, onProgress }) {
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY, cacheKey);
    const cachedFile = new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '_'));
    if (!cachedFile.exists) {
      directory.create({ intermediates: true, idempotent: true });
      // On Android a failed download leaves a partial file, which must not pass for the cached copy.
      const partialFile = new File(directory, randomUUID());
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
      });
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

  async openFile(file) {
    // The share sheet lists viewers on iOS, but on Android only the apps that send or store files.
    if (Platform.OS !== 'android') {
      return expoDeviceFiles.shareFile(file);
    }
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No installed app displays mimeType.
      await expoDeviceFiles.shareFile(file);
    }
  },
};
