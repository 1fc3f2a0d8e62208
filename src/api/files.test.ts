import { createStubDeviceFiles } from '../../test';
import { LOCAL_PDF } from '../../test/thread';
import type { UploadRequest } from '../services/deviceFiles';
import { getSessionToken, startSession } from '../stores/sessionStore';
import { downloadFile, uploadFile } from './files';

function startEndlessUpload(): Promise<UploadRequest> {
  return new Promise((resolve) => {
    void uploadFile(
      createStubDeviceFiles({
        uploadFile: (_file, request) => new Promise(() => resolve(request)),
      }),
      LOCAL_PDF,
    );
  });
}

function uploadWithResponse(status: number, body: string): Promise<unknown> {
  return uploadFile(
    createStubDeviceFiles({ uploadFile: () => Promise.resolve({ status, body }) }),
    LOCAL_PDF,
  );
}

describe('uploadFile', () => {
  beforeEach(() => jest.useFakeTimers());

  it('aborts after 15 s without progress', async () => {
    const { signal } = await startEndlessUpload();

    jest.advanceTimersByTime(15_000);

    expect(signal.aborted).toBe(true);
  });

  it('continues beyond 15 s while it makes progress', async () => {
    const { signal, onProgress } = await startEndlessUpload();

    jest.advanceTimersByTime(10_000);
    onProgress(0.5);
    jest.advanceTimersByTime(10_000);

    expect(signal.aborted).toBe(false);
  });

  it('does not start with a signal that is already aborted', async () => {
    const deviceFiles = { uploadFile: jest.fn() };
    const controller = new AbortController();
    controller.abort();

    await uploadFile(createStubDeviceFiles(deviceFiles), LOCAL_PDF, {
      signal: controller.signal,
    }).catch(() => undefined);

    expect(deviceFiles.uploadFile).not.toHaveBeenCalled();
  });

  it('rejects with the server’s reason', async () => {
    const body = { code: 'unsupported_file_type', message: 'Not this type.' };

    await expect(uploadWithResponse(415, JSON.stringify(body))).rejects.toMatchObject({
      status: 415,
      body,
    });
  });

  it('ends the session on a 401', async () => {
    startSession('expired-token');

    await uploadWithResponse(401, 'Unauthorized').catch(() => undefined);

    expect(getSessionToken()).toBeNull();
  });
});

describe('downloadFile', () => {
  it('rejects with a timeout after 15 s without progress', async () => {
    jest.useFakeTimers();
    const deviceFiles = createStubDeviceFiles({
      downloadFile: ({ signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    });
    const download = downloadFile(deviceFiles, { id: 'file-1', name: 'Prices.pdf' });

    jest.advanceTimersByTime(15_000);

    await expect(download).rejects.toMatchObject({ reason: 'timeout' });
  });
});
