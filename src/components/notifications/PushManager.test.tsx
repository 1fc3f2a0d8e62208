import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import { createBusiness, createCurrentUser, fakeServer, renderApp } from '../../../test';
import {
  CHAT_ID,
  createMessage,
  renderThread,
  stubMessageList,
  THREAD_CHAT,
} from '../../../test/thread';
import { updatePreferences } from '../../stores/preferencesStore';

function getRegisteredDevices(): unknown[] {
  return fakeServer.getRequests('POST /device-tokens').map(({ body }) => body);
}

beforeEach(() => {
  fakeServer.stubResponse('POST /device-tokens');
  fakeServer.stubResponse('GET /chats/:id', THREAD_CHAT);
  stubMessageList([createMessage(1, { body: 'Is keratin safe?' })]);
});

it('does not ask for permission during onboarding', async () => {
  const push = createFakePushService();

  await renderApp({
    services: { push },
    currentUser: createCurrentUser({ business: createBusiness({ onboardingStep: 'business' }) }),
  });
  await screen.findByRole('button', { name: 'Continue' });

  expect(push.permission).toBe('requestable');
});

it('asks for permission after onboarding and registers the token', async () => {
  const push = createFakePushService();

  await renderApp({ services: { push } });

  await waitFor(() =>
    expect(getRegisteredDevices()).toEqual([{ token: push.issuedTokens[0], platform: 'ios' }]),
  );
});

it('does not ask for permission again at a later launch', async () => {
  const push = createFakePushService();
  updatePreferences({ hasRequestedPushPermission: true });

  await renderApp({ path: 'settings', services: { push } });
  await screen.findByRole('button', { name: 'Turn on notifications' });

  expect(push.permission).toBe('requestable');
});

it('registers a token that the platform replaced', async () => {
  const push = createFakePushService();
  await renderApp({ services: { push } });
  await waitFor(() => expect(getRegisteredDevices()).toHaveLength(1));

  act(() => push.rotateToken());

  await waitFor(() =>
    expect(getRegisteredDevices()[1]).toMatchObject({ token: push.issuedTokens[1] }),
  );
});

it('opens the chat of a tapped notification', async () => {
  const push = createFakePushService();
  await renderApp({ services: { push } });
  await screen.findByLabelText('Foyer');

  act(() => push.tapNotification({ screen: 'chat', chatId: CHAT_ID }));

  expect(await screen.findByText('Is keratin safe?')).toBeOnTheScreen();
});

it('opens the chat of the notification that started the app', async () => {
  const push = createFakePushService();
  push.tapNotification({ screen: 'chat', chatId: CHAT_ID });

  await renderApp({ services: { push } });

  expect(await screen.findByText('Is keratin safe?')).toBeOnTheScreen();
});

it('suppresses only the notifications of the open chat', async () => {
  const push = createFakePushService();

  await renderThread({ services: { push } });

  expect(push.emitNotification({ screen: 'chat', chatId: CHAT_ID })).toBe(false);
  expect(push.emitNotification({ screen: 'chat', chatId: 'another-chat' })).toBe(true);
});

it('dismisses the notifications of an opened chat that has no unread message', async () => {
  const push = createFakePushService();

  await renderThread({ services: { push } });

  await waitFor(() => expect(push.dismissedChatIds).toEqual([CHAT_ID]));
});
