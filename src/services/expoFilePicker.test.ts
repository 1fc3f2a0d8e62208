import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createExpoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 4032,
    height: 3024,
    release: jest.fn(),
    saveAsync: () => Promise.resolve({ uri: 'file:///converted.jpg', width: 2560, height: 1920 }),
  };
  const renderAsync = () => Promise.resolve(image);
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ renderAsync, resize: () => ({ renderAsync }), release: jest.fn() }),
    },
  };
});

const filePicker = createExpoFilePicker({ getFileSize: () => Promise.resolve(1000) });

function stubPhoto(fileName: string, mimeType: string): void {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: `file:///${fileName}`, fileName, mimeType, width: 4032, height: 3024 }],
  });
}

describe('file picker', () => {
  it('converts a HEIC photo to JPEG', async () => {
    stubPhoto('IMG_1.HEIC', 'image/heic');

    expect(await filePicker.pickFile('photoLibrary')).toMatchObject({
      file: { uri: 'file:///converted.jpg', name: 'IMG_1.jpg', mimeType: 'image/jpeg' },
    });
  });

  it('leaves a small PNG as it is', async () => {
    stubPhoto('screenshot.png', 'image/png');

    expect(await filePicker.pickFile('photoLibrary')).toMatchObject({
      file: { uri: 'file:///screenshot.png' },
    });
  });

  it('takes the type of a document from its extension', async () => {
    const asset = {
      uri: 'file:///cache/1',
      name: 'Memo.M4A',
      mimeType: 'audio/x-m4a',
      lastModified: 0,
    };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await filePicker.pickFile('documents')).toMatchObject({
      file: { mimeType: 'audio/mp4' },
    });
  });

  it('reports a denied camera permission', async () => {
    expect(await filePicker.pickFile('camera')).toEqual({ type: 'permissionDenied' });
  });
});
