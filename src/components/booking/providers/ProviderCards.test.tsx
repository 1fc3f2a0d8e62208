import { screen, userEvent, within } from '@testing-library/react-native';

import { fakeServer, renderScreen } from '../../../../test';
import { stubList } from '../../../../test/booking';
import type { Integration } from '../../../api/generated';
import { ProviderCards } from './ProviderCards';

const FAILING_PROVIDER: Integration = {
  id: 'integration-1',
  kind: 'booking',
  provider: 'easy_appointments',
  status: 'error',
  baseUrl: 'https://book.example.com',
  lastError: 'unauthorized',
  lastSyncAt: null,
  mismatchedTimezone: null,
};

beforeEach(() => stubList('/integrations', [FAILING_PROVIDER]));

it('offers no second calendar while one is connected', async () => {
  await renderScreen(<ProviderCards kind="booking" />);

  expect(
    await screen.findByText('To switch, disconnect Easy!Appointments first'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Connect')).toBeNull();
});

it('offers both calendars after a confirmed disconnect', async () => {
  fakeServer.stubResponse('DELETE /integrations/:id');
  await renderScreen(<ProviderCards kind="booking" />);
  await userEvent.press(await screen.findByText('Disconnect'));
  stubList('/integrations', [{ ...FAILING_PROVIDER, status: 'disconnected', lastError: null }]);

  await userEvent.press(within(screen.getByTestId('confirm-dialog')).getByText('Disconnect'));

  expect(await screen.findAllByText('Connect')).toHaveLength(2);
});
