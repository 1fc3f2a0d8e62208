import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { Linking } from 'react-native';

import { createBusiness, createCurrentUser, fakeServer, renderApp } from '../../../test';
import { createVisit, NORA, stubCalendar, stubList } from '../../../test/booking';

beforeEach(() => stubCalendar());

it('sums the answered chats of the week', async () => {
  const days = [
    { date: '2027-01-13', aiOnlyChatCount: 50, staffChatCount: 6 },
    { date: '2027-01-14', aiOnlyChatCount: 30, staffChatCount: 0 },
  ];
  fakeServer.stubResponse('GET /statistics', {
    days,
    aiVisitCount: 3,
    medianReplyDurationMs: 3800,
  });

  await renderApp({ path: 'today' });

  expect(await screen.findByText('86')).toBeOnTheScreen();
});

it('shows a visit at the time of the business, not of the phone', async () => {
  stubList('/visits', [createVisit({ startsAt: '2099-01-15T05:00:00.000Z' })]);

  await renderApp({
    path: 'today',
    currentUser: createCurrentUser({ business: createBusiness({ timezone: 'Asia/Kathmandu' }) }),
  });

  expect(await screen.findByText('10:45')).toBeOnTheScreen();
});

it('shows a visit that is booked elsewhere while the screen is open', async () => {
  const { emitServerEvent } = await renderApp({ path: 'today' });
  await screen.findByText('No visits on this day');

  stubList('/visits', [createVisit()]);
  emitServerEvent({ type: 'resource.changed', resource: 'visits' });

  expect(await screen.findByText('Sofia Alvarez')).toBeOnTheScreen();
});

it("lists only the chosen specialist's visits", async () => {
  const otherCustomer = { id: 'customer-2', name: 'Mia Weber', phone: null };
  stubList('/specialists', [NORA, { ...NORA, id: 'ines', name: 'Ines' }]);
  stubList('/visits', [
    createVisit(),
    createVisit({ id: 'visit-2', specialistId: 'ines', customer: otherCustomer }),
  ]);
  await renderApp({ path: 'today' });

  await userEvent.press(await screen.findByLabelText('Whose visits?'));
  await userEvent.press(await screen.findByText('Ines'));

  expect(await screen.findByTestId('agenda-visit')).toHaveTextContent(/Mia Weber/);
});

it('completes all ended visits in one tap', async () => {
  stubList('/visits/unmarked', [createVisit({ id: 'first' }), createVisit({ id: 'second' })]);
  fakeServer.stubResponse('POST /visits/complete');
  await renderApp({ path: 'today' });

  await userEvent.press(await screen.findByText('Complete all'));

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /visits/complete')).toMatchObject([
      { body: { visitIds: ['first', 'second'] } },
    ]),
  );
});

it('offers a call when the reminder cannot be sent', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  stubList('/visits', [createVisit({ isReminderUndeliverable: true })]);
  await renderApp({ path: 'today' });

  await userEvent.press(await screen.findByLabelText('Call Sofia Alvarez'));

  expect(openUrl).toHaveBeenCalledWith('tel:+14155550123');
});

it.each([
  ['They have no chat with you.', null],
  ['Foyer can’t reach them by message.', 'chat-1'],
])('explains an undeliverable reminder with "%s" when chatId is %s', async (reason, chatId) => {
  stubList('/visits', [createVisit({ isReminderUndeliverable: true, chatId })]);

  await renderApp({ path: 'today' });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

it('opens the customer editor from an undeliverable reminder without a phone number', async () => {
  const customer = { id: 'customer-2', name: 'Mia Weber', phone: null };
  stubList('/visits', [createVisit({ isReminderUndeliverable: true, customer })]);
  fakeServer.stubResponse('GET /customers/:id', { ...customer, notes: '', tags: [] });
  await renderApp({ path: 'today' });
  await userEvent.press(await screen.findByTestId('agenda-visit'));

  await userEvent.press(await screen.findByText('Add a phone number'));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mia Weber');
});

it('refers staff to the owner while there is no calendar', async () => {
  stubCalendar({ provider: null, status: 'disconnected' });

  await renderApp({ path: 'today', currentUser: createCurrentUser({ role: 'staff' }) });

  expect(await screen.findByText(/Ask the owner/)).toBeOnTheScreen();
  expect(screen.queryByText('Set up my calendar')).toBeNull();
});

it('hides the day strip when there is neither a calendar nor a visit', async () => {
  stubCalendar({ provider: null, status: 'disconnected' });

  await renderApp({ path: 'today' });
  await screen.findByText('Set up my calendar');

  expect(screen.queryAllByLabelText('Choose a date')).toEqual([]);
});

it('keeps the day strip for the past visits of a disconnected calendar', async () => {
  const startsAt = subDays(new Date(), 7).toISOString();
  stubCalendar({ provider: null, status: 'disconnected' });
  fakeServer.stubResponse('GET /visits', ({ query: { from = '' } }) => ({
    items: from <= startsAt ? [createVisit({ startsAt })] : [],
    nextCursor: null,
  }));

  await renderApp({ path: 'today' });
  await screen.findByText('Set up my calendar');

  expect(await screen.findByRole('button', { name: 'Choose a date' })).toBeOnTheScreen();
});
