import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer, renderScreen } from '../../../test';
import { createVisit, stubList } from '../../../test/booking';
import type { Visit } from '../../api/generated';
import { VisitsSheet } from './VisitsSheet';

async function openVisit(visit: Visit): Promise<void> {
  stubList('/customers/:id/visits', [visit]);
  await renderScreen(<VisitsSheet customer={visit.customer} isOpen onClose={jest.fn()} />);
  await userEvent.press(await screen.findByTestId('visit-row'));
}

it('shows the new status after a visit is marked', async () => {
  fakeServer.stubResponse('PATCH /visits/:id');
  await openVisit(createVisit());
  stubList('/customers/:id/visits', [createVisit({ status: 'confirmed' })]);

  await userEvent.press(await screen.findByText('Mark as confirmed'));

  await screen.findAllByText('Confirmed');
  expect(fakeServer.getRequests('PATCH /visits/:id')).toMatchObject([
    { body: { status: 'confirmed' } },
  ]);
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
