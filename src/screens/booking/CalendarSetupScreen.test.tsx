import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer, renderScreen } from '../../../test';
import { HAIRCUT, NORA, stubCalendar, stubList } from '../../../test/booking';
import { CalendarSetupScreen } from './CalendarSetupScreen';

it('creates no service twice when the set-up is repeated after a failure', async () => {
  stubCalendar({ provider: null, status: 'disconnected' });
  stubList('/services/suggestions', [HAIRCUT]);
  stubList('/services', []);
  stubList('/specialists', []);
  fakeServer.stubResponse('POST /integrations');
  fakeServer.stubResponse('POST /services', HAIRCUT);
  fakeServer.stubTimeout('POST /specialists');
  await renderScreen(<CalendarSetupScreen />);
  await userEvent.press(await screen.findByText('Create my calendar'));
  await screen.findByText(/taking too long/);
  stubList('/services', [HAIRCUT]);
  fakeServer.stubResponse('POST /specialists', NORA);

  await userEvent.press(screen.getByText('Create my calendar'));

  await screen.findByText('Your calendar is ready');
  expect(fakeServer.getRequests('POST /services')).toHaveLength(1);
});

it('offers no editing of services that Easy!Appointments manages', async () => {
  stubCalendar({ provider: 'easy_appointments' });

  await renderScreen(<CalendarSetupScreen />);

  expect(await screen.findByText('Haircut')).toBeOnTheScreen();
  expect(screen.queryByText('Add a service')).toBeNull();
});

it('reconnects a disconnected calendar without a second set-up', async () => {
  stubCalendar({ provider: null, status: 'disconnected' });
  stubList('/integrations', [{ provider: 'built_in_calendar', status: 'disconnected' }]);
  fakeServer.stubResponse('POST /integrations');
  await renderScreen(<CalendarSetupScreen />);
  const reconnectButton = await screen.findByText('Reconnect');
  stubCalendar();

  await userEvent.press(reconnectButton);

  expect(await screen.findByText('Add a service')).toBeOnTheScreen();
});
