import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fakeServer, renderApp } from '../../../test';
import { stubCalendar, stubList } from '../../../test/booking';
import { stubHardwareBack } from '../../../test/hardwareBack';

const DISCARD_QUESTION = 'Discard your changes?';

async function renderForm(name: string): Promise<void> {
  stubCalendar();
  stubList('/customers', []);
  await renderApp({ path: 'booking' });
  await userEvent.press(await screen.findByText('New customer'));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it.each(['Cancel', 'Close'])('asks before %s discards typed text', async (buttonName) => {
  await renderForm('Mia');

  await pressButton(buttonName);

  expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
});

it('asks before the hardware back button discards typed text', async () => {
  const { pressBack } = stubHardwareBack();
  await renderForm('Mia');

  await pressBack();

  expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
});

it('keeps the text on Keep editing', async () => {
  await renderForm('Mia');
  await pressButton('Cancel');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

it('returns to the customer list on Discard', async () => {
  await renderForm('Mia');
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(await screen.findByTestId('customer-picker')).toBeOnTheScreen();
});

it('returns to the customer list without asking when nothing was typed', async () => {
  await renderForm('');

  await pressButton('Cancel');

  expect(await screen.findByTestId('customer-picker')).toBeOnTheScreen();
});

it('continues to the booking once the customer is added', async () => {
  const customer = { id: 'customer-2', name: 'Mia', phone: null, chats: [] };
  fakeServer.stubResponse('POST /customers', customer);
  fakeServer.stubResponse('GET /customers/:id', customer);
  await renderForm('Mia');

  await pressButton('Add customer');

  expect(await screen.findByText('Book for Mia')).toBeOnTheScreen();
});
