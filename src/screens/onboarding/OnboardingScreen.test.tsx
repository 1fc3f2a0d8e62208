import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, fakeServer, renderScreen } from '../../../test';
import type { OnboardingStep } from '../../api/generated';
import { OnboardingScreen } from './OnboardingScreen';

async function renderStep(onboardingStep: OnboardingStep): Promise<void> {
  fakeServer.stubResponse('PATCH /business', createBusiness());
  fakeServer.stubResponse('GET /channels', { items: [], nextCursor: null, unavailableKinds: [] });
  await renderScreen(<OnboardingScreen />, {
    currentUser: createCurrentUser({ business: createBusiness({ onboardingStep }) }),
  });
}

it('saves a time zone found by a search without accents', async () => {
  await renderStep('business');

  await userEvent.press(screen.getByLabelText(/^Time zone:/));
  fireEvent.changeText(screen.getByLabelText('Search'), 'brasilia');
  await userEvent.press(screen.getByText('Sao Paulo'));
  await userEvent.press(screen.getByText('Continue'));

  await screen.findByText('Skip');
  expect(fakeServer.getRequests('PATCH /business')).toMatchObject([
    { body: { timezone: 'America/Sao_Paulo' } },
  ]);
});

it.each(['Back', 'Skip'])('asks before %s discards a typed WhatsApp value', async (buttonName) => {
  await renderStep('channel');
  await userEvent.press(await screen.findByRole('button', { name: 'Connect WhatsApp' }));
  await userEvent.press(await screen.findByText('Continue'));
  fireEvent.changeText(screen.getByLabelText('App secret'), 'abc123');

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('previews the selected tone', async () => {
  await renderStep('tone');

  await userEvent.press(screen.getByText('Concise'));

  expect(screen.getByText('Yes, 9 to 6.')).toBeOnTheScreen();
});

it('saves the selected tone', async () => {
  fakeServer.stubResponse('PATCH /assistant', {});
  await renderStep('tone');

  await userEvent.press(screen.getByText('Formal'));
  await userEvent.press(screen.getByText('Finish'));

  await waitFor(() =>
    expect(fakeServer.getRequests('PATCH /assistant')).toMatchObject([
      { body: { tone: 'formal' } },
    ]),
  );
});

it('does not finish when the tone was not saved', async () => {
  fakeServer.stubTimeout('PATCH /assistant');
  await renderStep('tone');

  await userEvent.press(screen.getByText('Finish'));

  await screen.findByText(/taking too long/);
  expect(fakeServer.getRequests('PATCH /business')).toEqual([]);
});
