import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, fakeServer, renderApp, setOnline } from '../../../test';
import { stubAssistantRoutes } from '../../../test/assistant';

beforeEach(stubAssistantRoutes);

async function pressSave(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

async function expectSavedConfig(body: object): Promise<void> {
  await waitFor(() => expect(fakeServer.getRequests('PATCH /assistant')).toMatchObject([{ body }]));
}

it('saves a tone as soon as it is chosen', async () => {
  await renderApp({ path: 'assistant' });

  await userEvent.press(await screen.findByText('Formal'));

  await expectSavedConfig({ tone: 'formal' });
});

it('returns a switch to its saved value when saving fails', async () => {
  fakeServer.stubTimeout('PATCH /assistant');
  await renderApp({ path: 'assistant' });

  await userEvent.press(await screen.findByRole('switch', { name: 'Answer customers' }));

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Answer customers' })).toBeChecked(),
  );
});

it('says that booking needs a calendar', async () => {
  await renderApp({ path: 'assistant' });

  expect(await screen.findByText('No calendar yet')).toBeOnTheScreen();
});

it('opens the calendar set-up from the missing calendar', async () => {
  await renderApp({ path: 'assistant' });

  await userEvent.press(await screen.findByText('No calendar yet'));

  expect(await screen.findByRole('header', { name: 'Calendar' })).toBeOnTheScreen();
});

it('is read-only offline', async () => {
  await renderApp({ path: 'assistant' });
  await screen.findByText('Formal');

  setOnline(false);

  expect(screen.getByRole('switch', { name: 'Answer customers' })).toBeDisabled();
});

it('says why it is read-only offline', async () => {
  await renderApp({ path: 'assistant' });
  await screen.findByText('Formal');

  setOnline(false);

  expect(screen.getByText(/Connect to make changes/)).toBeOnTheScreen();
});

it('offers staff no Behaviour tab', async () => {
  await renderApp({
    path: 'assistant?tab=behaviour',
    currentUser: createCurrentUser({ role: 'staff' }),
  });

  expect(await screen.findByText('Where can I park?')).toBeOnTheScreen();
  expect(screen.queryByText('Behaviour')).toBeNull();
});

it('keeps the default language selected', async () => {
  await renderApp({ path: 'assistant' });
  await userEvent.press(await screen.findByText('Languages'));

  await userEvent.press(await screen.findByRole('checkbox', { name: /English/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Spanish|Español/ }));
  await pressSave();

  await expectSavedConfig({ allowedLanguages: ['en'] });
});

it('saves typed handoff words without a press of Add', async () => {
  await renderApp({ path: 'handoff-keywords' });

  await userEvent.paste(await screen.findByLabelText('Word or phrase'), ' allergy, REFUND ,burn');
  await pressSave();

  await expectSavedConfig({ handoffKeywords: ['refund', 'allergy', 'burn'] });
});

it('refuses instructions over the limit without cutting them', async () => {
  await renderApp({ path: 'assistant-instructions' });

  await userEvent.paste(await screen.findByLabelText('Extra instructions'), 'a'.repeat(2001));
  await pressSave();

  expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
});

it('prefills the opening hours from the business type', async () => {
  const business = createBusiness({ type: 'clinic' });
  fakeServer.stubResponse('PATCH /business', business);
  await renderApp({ path: 'business-facts', currentUser: createCurrentUser({ business }) });
  await screen.findByText('We filled in typical hours');

  await pressSave();

  const openingHours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startTime: '08:00' }));
  await waitFor(() =>
    expect(fakeServer.getRequests('PATCH /business')).toMatchObject([{ body: { openingHours } }]),
  );
});
