import { fireEvent, screen, within } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createCurrentUser, fakeServer, renderApp, renderScreen, setOnline } from '../../../test';
import { pressButton, renderThread, selectMenuOption, THREAD_CHAT } from '../../../test/thread';
import type { Channel, ChannelKind } from '../../api/generated';
import { ChannelErrorBanner } from '../../components/integrations/ChannelErrorBanner';
import { TemplateSheet } from '../../components/integrations/TemplateSheet';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const BOT: Channel = {
  ...THREAD_CHAT.channel,
  accountName: '@juniper_bot',
  shareUrl: 'https://t.me/juniper_bot',
  lastError: null,
  lastErrorAt: null,
};
const REVOKED_BOT: Channel = { ...BOT, status: 'error', lastError: 'token_revoked' };

function stubChannels(items: Channel[], unavailableKinds: ChannelKind[] = []): void {
  fakeServer.stubResponse('GET /channels', { items, nextCursor: null, unavailableKinds });
}

describe('Integrations', () => {
  it('explains a channel error as soon as the server reports it', async () => {
    stubChannels([BOT]);
    const { emitServerEvent } = await renderApp({ path: 'integrations' });
    await screen.findByText('Connected');

    emitServerEvent({ type: 'channel.status', channel: REVOKED_BOT });

    expect(await screen.findByText(/Telegram signed Foyer out/)).toBeOnTheScreen();
  });

  it('offers no Connect for Instagram when the server has no Instagram app', async () => {
    stubChannels([], ['instagram']);

    await renderApp({ path: 'integrations' });

    expect(
      await screen.findByText(/Instagram isn’t set up on this Foyer server/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect Instagram' })).toBeNull();
  });

  it('disconnects a channel after a confirmation', async () => {
    stubChannels([BOT]);
    fakeServer.stubResponse('DELETE /channels/:id', { ...BOT, status: 'disconnected' });
    await renderApp({ path: 'integrations' });

    await pressButton('More options for Telegram bot');
    await selectMenuOption('Disconnect');
    fireEvent.press(
      within(await screen.findByTestId('confirm-dialog')).getByRole('button', {
        name: 'Disconnect',
      }),
    );

    expect(await screen.findByRole('button', { name: 'Connect Telegram bot' })).toBeOnTheScreen();
  });

  it('disables Connect while offline', async () => {
    stubChannels([]);
    await renderApp({ path: 'integrations' });
    await screen.findByText('WhatsApp');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect WhatsApp' })).toBeDisabled();
  });
});

describe('a connect guide', () => {
  async function submitRefusedToken(): Promise<void> {
    stubChannels([]);
    fakeServer.stubError('POST /channels', 422, {
      code: 'invalid_token',
      message: 'Refused.',
      fieldErrors: { botToken: 'Telegram doesn’t know this code.' },
    });
    await renderApp({ path: 'integrations/connect/telegram_bot' });

    fireEvent.changeText(await screen.findByLabelText('Code from BotFather'), '123:abc');
    await pressButton('Connect');
  }

  it('shows why a token was refused', async () => {
    await submitRefusedToken();

    expect(await screen.findByText('Telegram doesn’t know this code.')).toBeOnTheScreen();
  });

  it('keeps a refused token', async () => {
    await submitRefusedToken();
    await screen.findByText('Telegram doesn’t know this code.');

    expect(screen.getByLabelText('Code from BotFather')).toHaveDisplayValue('123:abc');
  });

  it('resumes an unfinished Telegram account at the steps inside Telegram', async () => {
    stubChannels([{ ...BOT, kind: 'telegram_business', status: 'connecting' }]);
    fakeServer.stubResponse('GET /channels/:id/setup', {
      botUsername: 'helper_bot',
      verificationUrl: null,
    });

    await renderApp({ path: 'integrations/connect/telegram_business' });

    expect(await screen.findByRole('button', { name: 'Copy @helper_bot' })).toBeOnTheScreen();
  });

  it('states WhatsApp’s conditions before it asks for anything', async () => {
    stubChannels([]);

    await renderApp({ path: 'integrations/connect/whatsapp' });

    expect(await screen.findByText('The number leaves the WhatsApp app')).toBeOnTheScreen();
    expect(screen.getByText('Meta charges for messages')).toBeOnTheScreen();
    expect(screen.getByText('A new number gets a PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Access token')).toBeNull();
  });

  it('redeems the code that the Instagram login returns by deep link', async () => {
    stubChannels([]);
    fakeServer.stubResponse('POST /channels/instagram-login', {
      authorizationUrl: 'https://instagram.example/login',
    });
    fakeServer.stubResponse('POST /channels', { ...BOT, kind: 'instagram' });
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValue({ type: 'success', url: 'foyer://instagram-login?state=s1&code=c1#_' });
    await renderApp({ path: 'integrations/connect/instagram' });

    await pressButton('Continue with Instagram');

    expect(await screen.findByText('Instagram is connected')).toBeOnTheScreen();
    expect(fakeServer.getRequests('POST /channels')).toMatchObject([
      { body: { kind: 'instagram', code: 'c1', state: 's1' } },
    ]);
  });
});

it('asks staff to tell the owner about a channel error', async () => {
  stubChannels([REVOKED_BOT]);

  await renderScreen(<ChannelErrorBanner />, { currentUser: createCurrentUser({ role: 'staff' }) });

  expect(await screen.findByText(/Please tell the owner/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull();
});

it('offers no template in a closed chat of a channel without templates', async () => {
  await renderThread({ chat: { messagingWindowClosesAt: '2020-01-01T00:00:00.000Z' } });

  expect(screen.getByText(/once they write to you/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a message' })).toBeNull();
});

it('suggests a template in the business’s language, not the owner’s', async () => {
  const owner = createCurrentUser({ language: 'en' });
  fakeServer.stubResponse('GET /channels/:id/templates', { items: [], nextCursor: null });

  await renderScreen(
    <TemplateSheet channelId={BOT.id} onSelect={jest.fn()} onClose={jest.fn()} />,
    {
      currentUser: { ...owner, business: { ...owner.business, defaultLanguage: 'es' } },
    },
  );

  expect(await screen.findByText(/Hola/)).toBeOnTheScreen();
});
