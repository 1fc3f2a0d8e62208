import { existsSync } from 'node:fs';
import path from 'node:path';

export const APP_PORT = 8091;
export const SERVER_PORT = 4020;

export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const SERVER_URL = process.env.E2E_SERVER_URL ?? `http://localhost:${SERVER_PORT}`;
export const USES_RUNNING_SERVERS = Boolean(process.env.E2E_APP_URL && process.env.E2E_SERVER_URL);

const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_FILE_NAMES.flatMap((fileName) =>
    directories.map((directory) => path.join(directory, fileName)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(`None of ${CHROMIUM_FILE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return chromiumPath;
}
