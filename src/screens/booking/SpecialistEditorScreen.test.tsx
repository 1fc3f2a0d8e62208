import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderApp } from '../../../test';
import { HAIRCUT, NORA, stubCalendar } from '../../../test/booking';

it('creates a specialist from the values of all its fields', async () => {
  stubCalendar();
  fakeServer.stubResponse('POST /specialists', NORA);
  await renderApp({ path: 'calendar-setup' });
  await userEvent.press(await screen.findByText('Add a specialist'));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ines');
  await userEvent.press(screen.getByRole('switch', { name: 'Tuesday' }));
  await userEvent.press(screen.getByText('Save'));

  const body = {
    name: 'Ines',
    serviceIds: [HAIRCUT.id],
    workingHours: [{ weekday: 1 }, { weekday: 2 }],
  };
  await waitFor(() =>
    expect(fakeServer.getRequests('POST /specialists')).toMatchObject([{ body }]),
  );
});
