import { screen } from '@testing-library/react-native';

import { createBusiness, createCurrentUser, renderScreen } from '../../../test';
import { stubList } from '../../../test/booking';
import { SandboxIntro } from './SandboxIntro';

async function renderWithOpeningHours(faqQuestions: string[]): Promise<void> {
  stubList(
    '/faqs',
    faqQuestions.map((question) => ({ id: question, question })),
  );
  const business = createBusiness({
    openingHours: [{ weekday: 1, startTime: '09:00', endTime: '18:00' }],
  });
  await renderScreen(<SandboxIntro onSelectQuestion={jest.fn()} />, {
    currentUser: createCurrentUser({ business }),
  });
}

it('keeps the booking sample when there are opening hours and several FAQs', async () => {
  await renderWithOpeningHours(['Where can I park?', 'How can I pay?']);
  await screen.findByText('Where can I park?');

  expect(screen.getByText('Can I book for tomorrow?')).toBeOnTheScreen();
});

it('offers the next FAQ when the first repeats the opening hours sample', async () => {
  await renderWithOpeningHours(['What are your opening hours?', 'How can I pay?']);

  expect(await screen.findByText('How can I pay?')).toBeOnTheScreen();
});
