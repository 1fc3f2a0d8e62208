import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createStubDeviceFiles, fakeServer } from '../../test';
import { CHAT_ID, getSendRequestBodies, LOCAL_PDF, stubMessageSending } from '../../test/thread';
import type { DeviceFiles } from '../services/deviceFiles';
import {
  addOutboxEntry,
  getOutboxEntries,
  removeOutboxEntry,
  useOutboxStore,
  type OutboxEntry,
} from '../stores/outboxStore';
import { OUTBOX_RETRY_DELAY_MS, startOutboxSender } from './outboxSender';

const USER_ID = 'user-1';
const SEND_ROUTE = 'POST /chats/:id/messages';
const FILE_ID = crypto.randomUUID();
const ATTACHMENT = { ...LOCAL_PDF, key: 'saved-1' };
const UPLOAD_RESPONSE = {
  status: 201,
  body: JSON.stringify({ ...LOCAL_PDF, id: FILE_ID, durationMs: null }),
};

let stopSender: () => void;

function addEntry(body: string, overrides: Partial<OutboxEntry> = {}): string {
  const idempotencyKey = crypto.randomUUID();
  addOutboxEntry({
    idempotencyKey,
    userId: USER_ID,
    chatId: CHAT_ID,
    body,
    attachment: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  });
  return idempotencyKey;
}

async function startSender(deviceFiles: Partial<DeviceFiles> = {}): Promise<void> {
  stopSender = startOutboxSender(createStubDeviceFiles(deviceFiles), USER_ID);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  stubMessageSending();
});
afterEach(() => stopSender());

describe('outbox sender', () => {
  it('sends the entries composed offline in order on reconnect', async () => {
    onlineManager.setOnline(false);
    await startSender();
    ['First', 'Second', 'Third'].forEach((body) => addEntry(body));

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSendRequestBodies()).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
      { body: 'Third' },
    ]);
  });

  it('sends an entry that was stored before a restart', async () => {
    addEntry('First');
    const storedOutbox = String(await AsyncStorage.getItem('foyer.outbox'));
    useOutboxStore.setState({ entries: [] });
    await AsyncStorage.setItem('foyer.outbox', storedOutbox);

    await useOutboxStore.persist.rehydrate();
    await startSender();

    expect(getSendRequestBodies()).toMatchObject([{ body: 'First' }]);
  });

  it('repeats a request that timed out, with its key, before the next entry', async () => {
    fakeServer.stubTimeout(SEND_ROUTE);
    const idempotencyKey = addEntry('First');
    addEntry('Second');
    await startSender();

    stubMessageSending();
    await jest.advanceTimersByTimeAsync(OUTBOX_RETRY_DELAY_MS);

    expect(getSendRequestBodies()).toMatchObject([
      { idempotencyKey },
      { idempotencyKey },
      { body: 'Second' },
    ]);
  });

  it('keeps a refused entry with the server’s reason', async () => {
    fakeServer.stubError(SEND_ROUTE, 404, { code: 'not_found', message: 'No such chat.' });
    addEntry('First');

    await startSender();

    expect(getOutboxEntries(USER_ID)).toMatchObject([
      { body: 'First', failureMessage: 'No such chat.' },
    ]);
  });

  it('keeps an entry queued after a 401', async () => {
    fakeServer.stubError(SEND_ROUTE, 401);
    addEntry('First');

    await startSender();

    expect(getOutboxEntries(USER_ID)).toMatchObject([{ body: 'First', failureMessage: null }]);
  });

  it('never sends the entry of another user', async () => {
    addEntry('Private', { userId: 'user-2' });

    await startSender();

    expect(getSendRequestBodies()).toEqual([]);
  });

  describe('when the message of an uploaded attachment times out', () => {
    async function sendMessageTwice(): Promise<jest.Mock> {
      const uploadFile = jest.fn().mockResolvedValue(UPLOAD_RESPONSE);
      fakeServer.stubTimeout(SEND_ROUTE);
      addEntry('', { attachment: ATTACHMENT });
      await startSender({ uploadFile });
      await jest.advanceTimersByTimeAsync(OUTBOX_RETRY_DELAY_MS);
      return uploadFile;
    }

    it('repeats the message with the same fileId', async () => {
      await sendMessageTwice();

      expect(getSendRequestBodies()).toMatchObject([{ fileId: FILE_ID }, { fileId: FILE_ID }]);
    });

    it('does not upload the attachment again', async () => {
      const uploadFile = await sendMessageTwice();

      expect(uploadFile).toHaveBeenCalledTimes(1);
    });
  });

  it('holds back only its own chat during an upload', async () => {
    addEntry('', { attachment: ATTACHMENT });
    addEntry('Same chat');
    addEntry('Other chat', { chatId: 'chat-2' });

    await startSender({ uploadFile: () => new Promise(() => undefined) });

    expect(getSendRequestBodies()).toMatchObject([{ body: 'Other chat' }]);
  });

  it('aborts the upload of a removed entry', async () => {
    const onAbort = jest.fn();
    const idempotencyKey = addEntry('', { attachment: ATTACHMENT });
    await startSender({
      uploadFile: (_file, { signal }) =>
        new Promise(() => signal.addEventListener('abort', onAbort)),
    });

    removeOutboxEntry(idempotencyKey);

    expect(onAbort).toHaveBeenCalled();
  });

  it('deletes the saved attachment of a sent entry', async () => {
    const deleteSavedFile = jest.fn();
    addEntry('', { attachment: ATTACHMENT });

    await startSender({ uploadFile: () => Promise.resolve(UPLOAD_RESPONSE), deleteSavedFile });

    expect(deleteSavedFile).toHaveBeenCalledWith(ATTACHMENT.key);
  });
});
