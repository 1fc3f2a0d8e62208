import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  createCurrentUser,
  createStubDeviceFiles,
  fakeServer,
  renderApp,
  setOnline,
} from '../../../test';
import {
  createMessage,
  LOCAL_PDF,
  pressButton,
  renderThread,
  selectMenuOption,
  stubMessageList,
  THREAD_CHAT,
  typeMessage,
} from '../../../test/thread';
import type { Message } from '../../api/generated';
import { updateDraft } from '../../stores/draftsStore';
import { addOutboxEntry } from '../../stores/outboxStore';
import { INDEFINITE_PAUSE_END } from '../../utils/chatPause';

const STAFF_MESSAGE = createMessage(1, { sender: 'staff', staffName: 'Ines', status: 'sent' });

async function deleteStaffMessage(): Promise<void> {
  fireEvent(screen.getByText(STAFF_MESSAGE.body), 'longPress');
  await selectMenuOption('Delete');
  fireEvent.press(within(await screen.findByTestId('confirm-dialog')).getByText('Delete'));
}

describe('messages', () => {
  it.each<[RegExp, Partial<Message>]>([
    [/^AI · /, { sender: 'ai' }],
    [/^Ines · /, STAFF_MESSAGE],
    [/^Follow-up · /, { sender: 'system', purpose: 'follow_up' }],
    [/^Sticker$/, { kind: 'sticker' }],
    [/Couldn’t be loaded/, { kind: 'image', mediaStatus: 'failed' }],
    [/Too large/, { kind: 'document', mediaStatus: 'refused' }],
    [
      /customer can’t be reached/,
      { sender: 'staff', status: 'failed', failureCode: 'recipient_unreachable' },
    ],
  ])('labels a message with %s', async (label, values) => {
    await renderThread({ messages: [createMessage(1, values)] });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('applies a customer’s edit', async () => {
    const { emitServerEvent } = await renderThread();

    emitServerEvent({
      type: 'message.updated',
      message: createMessage(1, { body: 'Friday instead' }),
    });

    await waitFor(() =>
      expect(screen.getByTestId('message-row')).toHaveTextContent(/Friday instead/),
    );
  });

  it('repeats the failed download of a customer’s file', async () => {
    const message = createMessage(1, { kind: 'image', mediaStatus: 'failed' });
    fakeServer.stubResponse('POST /messages/:id/retry', { ...message, mediaStatus: 'downloading' });
    await renderThread({ messages: [message] });

    await pressButton('Load again');

    await screen.findByText('Loading…');
    expect(fakeServer.getRequests('POST /messages/:id/retry')).toHaveLength(1);
  });

  it('expands the label of an AI reply to the FAQs that it used', async () => {
    const sources = { faqs: [{ id: 'faq-1', question: 'Do you have parking?' }], actions: [] };
    await renderThread({ messages: [createMessage(1, { sender: 'ai', sources })] });

    await pressButton(/used 1 FAQ/);

    expect(screen.getByText('Do you have parking?')).toBeOnTheScreen();
  });

  it('offers a received document to other apps', async () => {
    const openFile = jest.fn().mockResolvedValue(undefined);
    const file = { ...LOCAL_PDF, id: 'file-1', durationMs: null };
    await renderThread({
      messages: [createMessage(1, { kind: 'document', file })],
      services: { deviceFiles: createStubDeviceFiles({ openFile }) },
    });

    await pressButton('Open Prices.pdf');

    await waitFor(() =>
      expect(openFile).toHaveBeenCalledWith({
        uri: 'file:///cache/Prices.pdf',
        name: 'Prices.pdf',
        mimeType: 'application/pdf',
      }),
    );
  });
});

describe('message menu', () => {
  it('copies the text', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderThread();

    fireEvent(screen.getByText('Text 1'), 'longPress');
    await selectMenuOption('Copy');

    await screen.findByText('Copied');
    expect(setString).toHaveBeenCalledWith('Text 1');
  });

  it('shows "Message deleted" once the server confirms', async () => {
    fakeServer.stubResponse('DELETE /messages/:id', {
      ...STAFF_MESSAGE,
      status: 'deleted',
      body: '',
    });
    await renderThread({ messages: [STAFF_MESSAGE] });

    await deleteStaffMessage();

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it('removes a message that the messenger refused', async () => {
    fakeServer.stubResponse('POST /messages/:id/discard', { ...STAFF_MESSAGE, status: 'deleted' });
    await renderThread({
      messages: [{ ...STAFF_MESSAGE, status: 'failed', failureCode: 'rejected' }],
    });

    fireEvent(screen.getByText(STAFF_MESSAGE.body), 'longPress');
    await selectMenuOption('Don’t send');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  describe('when the deletion fails', () => {
    beforeEach(async () => {
      fakeServer.stubError('DELETE /messages/:id', 502, {
        code: 'delete_failed',
        message: 'Could not delete.',
      });
      await renderThread({ messages: [STAFF_MESSAGE] });
    });

    it('shows the reason', async () => {
      await deleteStaffMessage();

      expect(await screen.findByText('Could not delete.')).toBeOnTheScreen();
    });

    it('keeps the message', async () => {
      await deleteStaffMessage();

      await screen.findByText('Could not delete.');
      expect(screen.getByText(STAFF_MESSAGE.body)).toBeOnTheScreen();
    });
  });
});

describe('AI controls', () => {
  it('pauses the AI for the chosen time', async () => {
    fakeServer.stubResponse('PATCH /chats/:id', THREAD_CHAT);
    await renderThread();

    await pressButton('AI on');
    await pressButton(/^2 hours/);

    await waitFor(() =>
      expect(fakeServer.getRequests('PATCH /chats/:id')).toMatchObject([
        { body: { aiPauseMinutes: 120 } },
      ]),
    );
  });

  it('shows the AI as waiting during a handoff', async () => {
    await renderThread({ chat: { needsHuman: true } });

    expect(screen.getByRole('button', { name: 'AI waiting' })).toBeOnTheScreen();
  });

  it('shows the AI as inactive in a hidden chat', async () => {
    await renderThread({ chat: { isHidden: true } });

    expect(screen.getByRole('button', { name: 'AI inactive' })).toBeOnTheScreen();
  });

  it('shows the AI as inactive while the channel is disconnected', async () => {
    await renderThread({ chat: { channel: { ...THREAD_CHAT.channel, status: 'disconnected' } } });

    expect(screen.getByRole('button', { name: 'AI inactive' })).toBeOnTheScreen();
  });

  it('shows the AI as inactive in a hidden chat that is also paused', async () => {
    await renderThread({ chat: { isHidden: true, aiPausedUntil: INDEFINITE_PAUSE_END } });

    expect(screen.getByRole('button', { name: 'AI inactive' })).toBeOnTheScreen();
  });

  it('offers no pause while the AI is inactive', async () => {
    await renderThread({ chat: { isHidden: true } });

    await pressButton('AI inactive');

    expect(await screen.findByText('AI is inactive in this chat')).toBeOnTheScreen();
    expect(screen.queryByText('30 minutes')).toBeNull();
  });

  it('names a pause under the customer’s name', async () => {
    await renderThread({ chat: { aiPausedUntil: INDEFINITE_PAUSE_END } });

    expect(screen.getByText('Telegram · AI paused')).toBeOnTheScreen();
  });

  it('removes the reason for a handoff when the chat is handed back', async () => {
    fakeServer.stubResponse('PATCH /chats/:id', THREAD_CHAT);
    await renderThread({ chat: { needsHuman: true, handoffReason: 'uncertain' } });
    const reason = screen.getByText('The AI wasn’t sure how to answer.');

    await pressButton('Hand back to AI');

    await waitFor(() => expect(reason).not.toBeOnTheScreen());
  });

  it('says after a staff reply that the AI will answer the next message', async () => {
    await renderThread();

    typeMessage('On my way');
    await pressButton('Send');

    await screen.findByLabelText('Sent');
    expect(screen.getByText('The AI will answer the next message.')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('restores the draft of this chat', async () => {
    updateDraft(createCurrentUser().id, THREAD_CHAT.id, { body: 'For Sofia' });
    updateDraft(createCurrentUser().id, 'chat-2', { body: 'For someone else' });

    await renderThread();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('For Sofia');
  });

  it('shows a message composed offline as waiting', async () => {
    await renderThread();
    setOnline(false);

    typeMessage('On my way');
    await pressButton('Send');

    expect(await screen.findByTestId('outbox-row')).toHaveTextContent(
      /On my way.*Sends when you’re online/,
    );
  });

  it('hides the unsent message of another user', async () => {
    addOutboxEntry({
      idempotencyKey: 'key-1',
      userId: 'another-user',
      chatId: THREAD_CHAT.id,
      body: 'Private',
      attachment: null,
      createdAt: new Date().toISOString(),
    });

    await renderThread();

    expect(screen.queryByText('Private')).toBeNull();
  });

  it('puts the AI’s draft in the composer', async () => {
    fakeServer.stubResponse('POST /chats/:id/draft', { text: 'We open at 9.' });
    await renderThread();

    await pressButton('Draft a reply with AI');

    expect(await screen.findByDisplayValue('We open at 9.')).toBeOnTheScreen();
  });

  it('refers staff to the owner while the channel is not connected', async () => {
    const channel = { ...THREAD_CHAT.channel, status: 'error' };
    fakeServer.stubResponse('GET /chats/:id', { ...THREAD_CHAT, channel });
    stubMessageList([]);

    await renderApp({
      path: `chats/${THREAD_CHAT.id}`,
      currentUser: createCurrentUser({ role: 'staff' }),
    });

    expect(await screen.findByText(/^Ask the owner to reconnect/)).toBeOnTheScreen();
  });

  it('names the limit of a text that is too long', async () => {
    await renderThread();

    typeMessage('a'.repeat(4097));

    expect(
      screen.getByText('This message has 4,097 characters. You can send up to 4,096.'),
    ).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is not allowed', async () => {
    await renderThread({
      services: { filePicker: { pickFile: () => Promise.resolve({ type: 'permissionDenied' }) } },
    });

    await pressButton('Attach a file');
    await selectMenuOption('Take a photo');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
