import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderScreen, setOnline } from '../../../test';
import { createVisit, stubList } from '../../../test/booking';
import type { RenderedApp } from '../../../test/render';
import type { Visit } from '../../api/generated';
import { VisitsSheet } from './VisitsSheet';

async function openVisit(visit: Visit): Promise<RenderedApp> {
  stubList('/customers/:id/visits', [visit]);
  const app = await renderScreen(
    <VisitsSheet customer={visit.customer} isOpen onClose={jest.fn()} />,
  );
  await userEvent.press(await screen.findByTestId('visit-row'));
  return app;
}

it('shows the new status after a visit is marked', async () => {
  fakeServer.stubResponse('PATCH /visits/:id');
  await openVisit(createVisit());
  stubList('/customers/:id/visits', [createVisit({ status: 'confirmed' })]);

  await userEvent.press(await screen.findByText('Mark as confirmed'));

  expect(await screen.findAllByText('Confirmed')).not.toHaveLength(0);
});

it('sends the status that a visit is marked with', async () => {
  fakeServer.stubResponse('PATCH /visits/:id');
  await openVisit(createVisit());

  await userEvent.press(await screen.findByText('Mark as confirmed'));

  await waitFor(() =>
    expect(fakeServer.getRequests('PATCH /visits/:id')).toMatchObject([
      { body: { status: 'confirmed' } },
    ]),
  );
});

it('says why a cancellation failed', async () => {
  fakeServer.stubError('POST /visits/:id/cancel', 424, {
    code: 'booking_provider_unavailable',
    message: 'The calendar is down.',
  });
  await openVisit(createVisit());
  await userEvent.press(await screen.findByText('Cancel visit'));

  await userEvent.press(await screen.findByLabelText('Cancel visit'));

  expect(await screen.findByText('The calendar is down.')).toBeOnTheScreen();
});

it('cannot move a visit whose calendar is disconnected', async () => {
  await openVisit(createVisit({ isEditable: false }));

  expect(await screen.findByText(/calendar is disconnected/)).toBeOnTheScreen();
  expect(screen.queryByText('Move to another time')).toBeNull();
});

it('shows that an open visit was cancelled elsewhere', async () => {
  const { emitServerEvent } = await openVisit(createVisit());
  await screen.findByText('Move to another time');

  fakeServer.stubResponse('GET /visits/:id', createVisit({ status: 'cancelled' }));
  emitServerEvent({ type: 'resource.changed', resource: 'visits' });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('cannot confirm a cancellation while offline', async () => {
  await openVisit(createVisit());
  await userEvent.press(await screen.findByText('Cancel visit'));

  setOnline(false);

  await waitFor(() => expect(screen.getByLabelText('Cancel visit')).toBeDisabled());
});
