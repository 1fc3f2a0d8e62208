import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeServer, renderApp, setOnline } from '../../../test';
import { createVisit, getFutureDate, NORA, stubCalendar, stubList } from '../../../test/booking';

const BOOKING_PATH = 'booking?customerId=customer-1';

function stubSlots(times: string[], nextAvailableDate: string | null = null): void {
  const items = times.map((time) => ({
    startsAt: `2099-01-15T${time}:00.000Z`,
    specialistId: NORA.id,
  }));
  fakeServer.stubResponse('GET /slots', { items, nextCursor: null, nextAvailableDate });
}

async function renderWithSelectedSlot(): Promise<void> {
  stubSlots(['10:00']);
  await renderApp({ path: BOOKING_PATH });
  await userEvent.press(await screen.findByTestId('slot'));
}

beforeEach(() => {
  stubCalendar();
  fakeServer.stubResponse('GET /customers/:id', {
    ...createVisit().customer,
    chats: [{ id: 'chat-1' }],
  });
});

it('books without a message when the switch is turned off', async () => {
  fakeServer.stubResponse('POST /visits', { ...createVisit(), customerNotice: 'skipped' });
  await renderWithSelectedSlot();

  await userEvent.press(screen.getByLabelText('Tell Sofia by message'));
  await userEvent.press(screen.getByText('Confirm booking'));

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /visits')).toMatchObject([
      { body: { notifyCustomer: false } },
    ]),
  );
});

describe('when the chosen slot is unavailable', () => {
  beforeEach(async () => {
    fakeServer.stubError('POST /visits', 409, { code: 'slot_unavailable', message: 'Taken' });
    await renderWithSelectedSlot();
    stubSlots(['11:30']);
  });

  it('refetches the slots', async () => {
    await userEvent.press(screen.getByText('Confirm booking'));

    expect(await screen.findByText(/^11:30/)).toBeOnTheScreen();
  });

  it('says that the time was taken', async () => {
    await userEvent.press(screen.getByText('Confirm booking'));

    expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  });

  it('tells a screen reader that the time was taken', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await userEvent.press(screen.getByText('Confirm booking'));

    await waitFor(() =>
      expect(announceSpy).toHaveBeenCalledWith(expect.stringContaining('That time was just taken')),
    );
  });
});

it('repeats the same request after a timeout, so that it cannot book twice', async () => {
  fakeServer.stubTimeout('POST /visits');
  await renderWithSelectedSlot();
  await userEvent.press(screen.getByText('Confirm booking'));
  await screen.findByText(/taking too long/);

  await userEvent.press(screen.getByText('Confirm booking'));

  await waitFor(() => expect(fakeServer.getRequests('POST /visits')).toHaveLength(2));
  const [firstRequest, secondRequest] = fakeServer.getRequests('POST /visits');
  expect(firstRequest?.body).toHaveProperty('idempotencyKey');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('keeps the idempotency key when the chosen time is pressed again', async () => {
  fakeServer.stubTimeout('POST /visits');
  await renderWithSelectedSlot();
  await userEvent.press(screen.getByText('Confirm booking'));
  await screen.findByText(/taking too long/);

  await userEvent.press(screen.getByTestId('slot'));
  await userEvent.press(screen.getByText('Confirm booking'));

  await waitFor(() => expect(fakeServer.getRequests('POST /visits')).toHaveLength(2));
  const [firstRequest, secondRequest] = fakeServer.getRequests('POST /visits');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('explains why a visit of a deleted service cannot be moved', async () => {
  fakeServer.stubResponse(
    'GET /visits/visit-1',
    createVisit({ serviceId: 'deleted', serviceName: 'Perm' }),
  );

  await renderApp({ path: 'booking?visitId=visit-1' });

  expect(await screen.findByText(/Nobody offers Perm any more/)).toBeOnTheScreen();
});

it('opens on the first day with a free slot when no date is requested', async () => {
  const nextAvailableDate = getFutureDate(3);
  stubSlots([], nextAvailableDate);

  await renderApp({ path: BOOKING_PATH });

  await waitFor(() =>
    expect(fakeServer.getRequests('GET /slots').at(-1)?.query.date).toBe(nextAvailableDate),
  );
});

it('jumps from a requested day that is full to the next free one', async () => {
  const nextAvailableDate = getFutureDate(3);
  stubSlots([], nextAvailableDate);
  await renderApp({ path: `${BOOKING_PATH}&date=${getFutureDate(2)}` });

  await userEvent.press(await screen.findByText(/^Next free/));

  await waitFor(() =>
    expect(fakeServer.getRequests('GET /slots').at(-1)?.query.date).toBe(nextAvailableDate),
  );
});

it('cannot confirm while offline', async () => {
  await renderWithSelectedSlot();

  setOnline(false);

  expect(screen.getByLabelText('Confirm booking')).toBeDisabled();
});

it('cannot add a customer while offline', async () => {
  stubList('/customers', []);
  await renderApp({ path: 'booking' });
  await userEvent.press(await screen.findByText('New customer'));

  setOnline(false);

  expect(screen.getByLabelText('Add customer')).toBeDisabled();
});

it('asks who the visit is for when a service can be booked', async () => {
  stubList('/customers', []);

  await renderApp({ path: 'booking' });

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});

it('has a general title while there is no calendar', async () => {
  stubCalendar({ provider: null, status: 'disconnected' });

  await renderApp({ path: 'booking' });
  await screen.findByText('No calendar yet');

  expect(screen.getByRole('header', { name: 'Book a visit' })).toBeOnTheScreen();
});

it('has a general title while there is no service', async () => {
  stubList('/services', []);

  await renderApp({ path: 'booking' });
  await screen.findByText('Nothing to book yet');

  expect(screen.getByRole('header', { name: 'Book a visit' })).toBeOnTheScreen();
});
