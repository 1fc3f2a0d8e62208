import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderApp } from '../../../test';
import { HAIRCUT, stubCalendar } from '../../../test/booking';

it('creates a service from the values of all its fields', async () => {
  stubCalendar();
  fakeServer.stubResponse('POST /services', HAIRCUT);
  await renderApp({ path: 'calendar-setup' });
  await userEvent.press(await screen.findByText('Add a service'));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Gloss');
  await userEvent.press(screen.getByRole('radio', { name: '30 min' }));
  fireEvent.changeText(screen.getByLabelText('Price (optional)'), '35');
  await userEvent.press(screen.getByRole('checkbox', { name: /Nora/ }));
  await userEvent.press(screen.getByText('Save'));

  const body = { name: 'Gloss', durationMinutes: 30, price: 35, specialistIds: [] };
  await waitFor(() => expect(fakeServer.getRequests('POST /services')).toMatchObject([{ body }]));
});
