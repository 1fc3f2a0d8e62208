import { screen } from '@testing-library/react-native';

import { createCurrentUser, fakeServer, renderApp, setOnline } from '../../../test';
import {
  pressButton,
  renderThread,
  selectMenuOption,
  stubMessageList,
  THREAD_CHAT,
  typeMessage,
} from '../../../test/thread';
import { updateDraft } from '../../stores/draftsStore';
import { addOutboxEntry } from '../../stores/outboxStore';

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
