import { screen, userEvent } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import { fakeServer, renderScreen } from '../../../test';
import { NotificationSettingsSection } from './NotificationSettingsSection';

function stubSettings(isPushAvailable: boolean): void {
  const preferences = {
    handoffs: true,
    unansweredMessages: true,
    visitChanges: true,
    channelErrors: true,
    messagePreviews: false,
  };
  fakeServer.stubResponse('GET /notifications/settings', { isPushAvailable, preferences });
}

it('explains how to enable a denied permission', async () => {
  const push = createFakePushService();
  push.permission = 'denied';
  stubSettings(true);

  await renderScreen(<NotificationSettingsSection />, { services: { push } });

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

it('saves a switched preference', async () => {
  stubSettings(true);
  fakeServer.stubResponse('PATCH /notifications/preferences');
  await renderScreen(<NotificationSettingsSection />);

  await userEvent.press(await screen.findByRole('switch', { name: 'Show message text' }));

  expect(fakeServer.getRequests('PATCH /notifications/preferences')).toMatchObject([
    { body: { messagePreviews: true } },
  ]);
});

it('says so when the server cannot send notifications', async () => {
  stubSettings(false);

  await renderScreen(<NotificationSettingsSection />);

  expect(await screen.findByText('Notifications aren’t set up yet')).toBeOnTheScreen();
});
