import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, fakeServer, renderApp } from '../../../test';
import { createVisit, getFutureDate, stubCalendar, stubList } from '../../../test/booking';
import { addCalendarDays } from '../../utils/calendarDates';

const DATE = getFutureDate(5);

beforeEach(() => stubCalendar());

it("blocks a whole day from midnight to midnight in the business's zone", async () => {
  fakeServer.stubResponse('POST /time-off');
  const currentUser = createCurrentUser({
    role: 'staff',
    business: createBusiness({ timezone: 'America/Bogota' }),
  });
  await renderApp({ path: `block-time?date=${DATE}`, currentUser });

  await userEvent.press(await screen.findByLabelText('Whole days'));
  await userEvent.press(screen.getByLabelText('Block time'));

  const body = {
    startsAt: `${DATE}T05:00:00.000Z`,
    endsAt: `${addCalendarDays(DATE, 1)}T05:00:00.000Z`,
  };
  await waitFor(() => expect(fakeServer.getRequests('POST /time-off')).toMatchObject([{ body }]));
});

it('does not count a cancelled visit as affected', async () => {
  stubList('/visits', [createVisit(), createVisit({ id: 'visit-2', status: 'cancelled' })]);

  await renderApp({ path: `block-time?date=${DATE}` });

  expect(await screen.findByText('1 visit during this time')).toBeOnTheScreen();
});
