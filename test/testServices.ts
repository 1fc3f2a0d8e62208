import { createFakePushService } from '../dev/fakes/pushService';
import { createFakeTokenStorage } from '../dev/fakes/tokenStorage';
import type { DeviceFiles } from '../src/services/deviceFiles';
import type { Services } from '../src/services/services';
import { TEST_SERVER_URL } from './fakeServer';

export function createStubDeviceFiles(overrides: Partial<DeviceFiles> = {}): DeviceFiles {
  return {
    getFileSize: () => Promise.resolve(0),
    saveFile: () => Promise.resolve(),
    getSavedFileUri: (key) => Promise.resolve(`file:///documents/${key}`),
    deleteSavedFile: () => Promise.resolve(),
    uploadFile: () => Promise.reject(new Error('uploadFile is not stubbed')),
    downloadFile: ({ name }) => Promise.resolve(`file:///cache/${name}`),
    clearDownloads: () => Promise.resolve(),
    openFile: () => Promise.resolve(),
    shareFile: () => Promise.resolve(),
    ...overrides,
  };
}

export function createTestServices(): Omit<Services, 'openSocket'> {
  return {
    serverUrl: TEST_SERVER_URL,
    tokenStorage: createFakeTokenStorage('sessionToken'),
    signedOutTokenStorage: createFakeTokenStorage('signedOutToken'),
    crashReporter: { reportError: jest.fn() },
    deviceFiles: createStubDeviceFiles(),
    filePicker: { pickFile: () => Promise.resolve({ type: 'cancelled' }) },
    push: createFakePushService(),
  };
}
