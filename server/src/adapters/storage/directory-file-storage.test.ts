import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDirectoryFileStorage } from './directory-file-storage.ts';
import type { FileStorage } from './file-storage.ts';

describe('directory file storage', () => {
  let storageDirectory: string;
  let storage: FileStorage;

  beforeEach(async () => {
    storageDirectory = await mkdtemp(join(tmpdir(), 'foyer-storage-'));
    storage = createDirectoryFileStorage(storageDirectory);
  });
  afterEach(() => rm(storageDirectory, { recursive: true }));

  it('reads an inclusive byte range', async () => {
    const { path } = await storage.writeFile('business-a', Readable.from(Buffer.from('abcdef')));

    expect(await text(await storage.openFile(path, { start: 1, end: 3 }))).toBe('bcd');
  });

  it('keeps nothing of a stream that fails', async () => {
    function* generateContent(): Generator<Buffer> {
      yield Buffer.from('abc');
      throw new Error('connection lost');
    }

    await expect(storage.writeFile('business-a', Readable.from(generateContent()))).rejects.toThrow(
      'connection lost',
    );

    expect(await readdir(join(storageDirectory, 'business-a'))).toEqual([]);
  });

  it('deletes the files of one business only', async () => {
    await storage.writeFile('business-a', Readable.from(Buffer.from('a')));
    await storage.writeFile('business-b', Readable.from(Buffer.from('b')));

    await storage.deleteBusinessFiles('business-a');

    expect(await readdir(storageDirectory)).toEqual(['business-b']);
  });
});
