import { randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStorage } from './file-storage.ts';

/** Keeps each file at storageDirectory/<businessId>/<random id>. No user input reaches a path. */
export function createDirectoryFileStorage(storageDirectory: string): FileStorage {
  return {
    async writeFile(businessId, content) {
      const path = `${businessId}/${randomUUID()}`;
      const absolutePath = join(storageDirectory, path);
      await mkdir(join(storageDirectory, businessId), { recursive: true });
      const handle = await open(absolutePath, 'wx', 0o600);
      const output = handle.createWriteStream({ flush: true });
      try {
        await pipeline(content, output);
      } catch (error) {
        await rm(absolutePath, { force: true });
        throw error;
      }
      return { path, sizeBytes: output.bytesWritten };
    },

    async openFile(path, range) {
      const handle = await open(join(storageDirectory, path));
      return handle.createReadStream(range);
    },

    async deleteFile(path) {
      await rm(join(storageDirectory, path), { force: true });
    },

    async deleteBusinessFiles(businessId) {
      await rm(join(storageDirectory, businessId), { recursive: true, force: true });
    },
  };
}
