import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoDeviceFiles } from './expoDeviceFiles';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class ExistingPath {
    readonly exists = true;
    readonly contentUri = 'content://foyer/Prices.pdf';
    readonly uri: string;

    constructor(...segments: (string | ExistingPath)[]) {
      this.uri = segments
        .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
        .join('/');
    }
  }
  return { Directory: ExistingPath, File: ExistingPath, Paths: { cache: 'file:///cache' } };
});

const PDF = { uri: 'file:///cache/Prices.pdf', name: 'Prices.pdf', mimeType: 'application/pdf' };

beforeEach(() => jest.mocked(shareAsync).mockClear());

describe('downloadFile', () => {
  it('replaces the characters that Android rejects in a file URI', async () => {
    const uri = await expoDeviceFiles.downloadFile({
      url: 'https://foyer.example/files/file-1',
      headers: {},
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      cacheKey: 'file-1',
      name: 'Счёт[1]|final.pdf',
    });

    expect(uri).toBe('file:///cache/downloads/file-1/Счёт_1__final.pdf');
  });
});

describe('openFile', () => {
  it('starts a viewer with read access on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await expoDeviceFiles.openFile(PDF);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://foyer/Prices.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it('shows the share sheet on Android if no viewer is installed', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));

    await expoDeviceFiles.openFile(PDF);

    expect(shareAsync).toHaveBeenCalledWith(PDF.uri, expect.anything());
  });

  it('shows the share sheet on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await expoDeviceFiles.openFile(PDF);

    expect(shareAsync).toHaveBeenCalledWith(PDF.uri, expect.anything());
  });
});
