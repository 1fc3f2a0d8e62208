import { screen, waitFor } from '@testing-library/react-native';

import { fakeServer } from '../../../test';
import { pressButton, renderThread, THREAD_CHAT, typeMessage } from '../../../test/thread';
import { INDEFINITE_PAUSE_END } from '../../utils/chatPause';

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
