import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderApp } from '../../../test';
import { THREAD_CHAT } from '../../../test/thread';
import type { Customer } from '../../api/generated';

const CUSTOMER: Customer = {
  ...THREAD_CHAT.customer,
  phone: '+14155550142',
  isPhoneVerified: true,
  notes: '',
  tags: ['Regular'],
  areFollowUpsEnabled: true,
  chats: [],
};

async function saveField(label: string, text: string): Promise<void> {
  fakeServer.stubResponse('GET /customers/:id', CUSTOMER);
  await renderApp({ path: `customers/${CUSTOMER.id}/edit` });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function getSavedChanges(): unknown[] {
  return fakeServer.getRequests('PATCH /customers/:id').map(({ body }) => body);
}

beforeEach(() => fakeServer.stubResponse('PATCH /customers/:id', CUSTOMER));

it('saves only the edited field', async () => {
  await saveField('Notes', 'Oat milk');

  await waitFor(() => expect(getSavedChanges()).toEqual([{ notes: 'Oat milk' }]));
});

it('saves a tag that was typed but not yet added', async () => {
  await saveField('Tags', ' VIP ');

  await waitFor(() => expect(getSavedChanges()).toEqual([{ tags: ['Regular', 'VIP'] }]));
});

describe('when the server refuses the phone number', () => {
  beforeEach(() =>
    fakeServer.stubError('PATCH /customers/:id', 400, {
      code: 'invalid_phone',
      message: 'Invalid',
      fieldErrors: { phone: 'Enter the whole number.' },
    }),
  );

  it('shows the reason', async () => {
    await saveField('Phone', '555');

    expect(await screen.findByText('Enter the whole number.')).toBeOnTheScreen();
  });

  it('keeps the typed number', async () => {
    await saveField('Phone', '555');

    await screen.findByText('Enter the whole number.');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555');
  });
});
