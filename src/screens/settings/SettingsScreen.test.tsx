import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import {
  createCurrentUser,
  fakeServer,
  renderApp,
  setOnline,
  TEST_SESSION_TOKEN,
} from '../../../test';
import { createTestServices } from '../../../test/testServices';
import { useOutboxStore } from '../../stores/outboxStore';

it('offers staff no business settings or account deletion', async () => {
  await renderApp({ path: 'settings', currentUser: createCurrentUser({ role: 'staff' }) });

  await screen.findByText('Change password');

  expect(screen.queryByText(/Delete account|time zone/)).toBeNull();
});

it('switches the interface language at once', async () => {
  await renderApp({ path: 'settings' });

  await userEvent.press(await screen.findByText('Language'));
  await userEvent.press(await screen.findByText('Español'));

  expect(await screen.findByText('Cambiar contraseña')).toBeOnTheScreen();
});

it('warns about unsent messages before signing out', async () => {
  await renderApp({ path: 'settings' });
  act(() => {
    useOutboxStore.setState({
      entries: [
        {
          idempotencyKey: 'key-1',
          userId: 'user-1',
          chatId: 'chat-1',
          createdAt: '2027-01-14T12:00:00Z',
          body: 'See you at 3',
          attachment: null,
          fileId: null,
          failureMessage: 'Not sent',
        },
      ],
    });
  });

  await userEvent.press(await screen.findByText('Sign out'));

  expect(
    screen.getByText('1 message hasn’t been sent yet. Signing out deletes it.'),
  ).toBeOnTheScreen();
});

describe('signing out offline', () => {
  async function signOutOffline(): Promise<void> {
    await renderApp({ path: 'settings' });
    setOnline(false);
    await userEvent.press(await screen.findByText('Sign out'));
    await userEvent.press(within(screen.getByTestId('confirm-dialog')).getByText('Sign out'));
  }

  it('shows Sign in at once', async () => {
    await signOutOffline();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('revokes the session on reconnect', async () => {
    fakeServer.stubResponse('POST /auth/signout');
    await signOutOffline();
    await screen.findByLabelText('Email');

    setOnline(true);

    await waitFor(() =>
      expect(fakeServer.getRequests('POST /auth/signout')).toMatchObject([
        { headers: { Authorization: `Bearer ${TEST_SESSION_TOKEN}` } },
      ]),
    );
  });

  it('revokes only the earlier session at a later launch with a new one', async () => {
    fakeServer.stubResponse('POST /auth/signout');
    await createTestServices().signedOutTokenStorage.writeToken('earlier-token');

    await renderApp({ path: 'settings' });

    await waitFor(() =>
      expect(fakeServer.getRequests('POST /auth/signout')).toMatchObject([
        { headers: { Authorization: 'Bearer earlier-token' } },
      ]),
    );
  });
});
