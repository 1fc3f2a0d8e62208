import { expect, it } from 'vitest';
import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from './config.ts';

const environment = {
  ...DEV_SETTINGS,
  DATABASE_URL: 'postgres://localhost/foyer',
  PUBLIC_URL: 'https://foyer.example',
  STORAGE_DIRECTORY: 'files',
};

it('names a missing setting', () => {
  expect(() => parseConfig({ ...environment, PUBLIC_URL: undefined })).toThrow(
    'PUBLIC_URL: is required',
  );
});

it('treats a blank model address as missing', () => {
  expect(() => parseConfig({ ...environment, MODEL_BASE_URL: ' ' })).toThrow(
    'MODEL_BASE_URL: is required',
  );
});

it('refuses an encryption key of the wrong size', () => {
  expect(() => parseConfig({ ...environment, ENCRYPTION_KEY: 'c2hvcnQ=' })).toThrow(
    'ENCRYPTION_KEY: expected 32 bytes',
  );
});

it('removes the trailing slash of an address', () => {
  expect(parseConfig({ ...environment, PUBLIC_URL: 'https://foyer.example/' }).PUBLIC_URL).toBe(
    'https://foyer.example',
  );
});
