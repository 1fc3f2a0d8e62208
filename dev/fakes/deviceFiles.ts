import axios from 'axios';

import type { DeviceFiles } from '../../src/services/deviceFiles';

const SAVED_FILES_CACHE = 'foyer.dev.savedFiles';
const DOWNLOADS_CACHE = 'foyer.dev.downloads';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function saveToDownloads({ uri, name }: { uri: string; name: string }): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** Keeps files in the browser's Cache Storage, and shares or opens a file by downloading it. */
export function createFakeDeviceFiles(): DeviceFiles {
  return {
    getFileSize: async (uri) => (await readBlob(uri)).size,

    async saveFile(key, uri) {
      const cache = await caches.open(SAVED_FILES_CACHE);
      await cache.put(`/${key}`, new Response(await readBlob(uri)));
    },

    async getSavedFileUri(key) {
      const response = await caches.match(`/${key}`, { cacheName: SAVED_FILES_CACHE });
      if (!response) {
        throw new Error(`no saved file has key ${key}`);
      }
      return URL.createObjectURL(await response.blob());
    },

    async deleteSavedFile(key) {
      const cache = await caches.open(SAVED_FILES_CACHE);
      await cache.delete(`/${key}`);
    },

    async uploadFile(file, { url, headers, fieldName, signal, onProgress }) {
      const form = new FormData();
      form.append(fieldName, await readBlob(file.uri), file.name);
      const response = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { status: response.status, body: response.data };
    },

    async downloadFile({ url, headers, cacheKey }) {
      const cache = await caches.open(DOWNLOADS_CACHE);
      const cachedResponse = await cache.match(`/${cacheKey}`);
      if (cachedResponse) {
        return URL.createObjectURL(await cachedResponse.blob());
      }
      const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
      await cache.put(`/${cacheKey}`, new Response(data));
      return URL.createObjectURL(data);
    },

    async clearDownloads() {
      await caches.delete(DOWNLOADS_CACHE);
    },

    shareFile: saveToDownloads,
    openFile: saveToDownloads,
  };
}
