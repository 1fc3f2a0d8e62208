import { act, screen, userEvent, within } from '@testing-library/react-native';

import { createCurrentUser, renderApp, setOnline } from '../../../test';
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

it('signs out offline after a second confirmation', async () => {
  await renderApp({ path: 'settings' });
  await userEvent.press(await screen.findByText('Sign out'));
  setOnline(false);

  await userEvent.press(within(screen.getByTestId('confirm-dialog')).getByText('Sign out'));
  await userEvent.press(await screen.findByText('Sign out anyway'));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
