import type { Page } from '@playwright/test';

import { connectIntegration, createService, createSpecialist } from '../src/api/generated';
import {
  connectTelegramBot,
  createAccount,
  expect,
  getChatByName,
  SERVER_URL,
  test,
  type Account,
} from './support';

async function createSalonWithCalendar(): Promise<Account> {
  const account = await createAccount({ type: 'salon', timezone: 'America/Los_Angeles' });
  const { client } = account;
  await connectIntegration({ client, body: { provider: 'built_in_calendar' } });
  const { data: service } = await createService({
    client,
    body: { name: 'Haircut', durationMinutes: 45 },
  });
  await createSpecialist({ client, body: { name: 'Nora', serviceIds: [service.id] } });
  return account;
}

async function sendAndExpectReply(
  simulator: Page,
  text: string,
  expectedReply: RegExp,
): Promise<void> {
  const messageField = simulator.getByRole('textbox', { name: 'Message' });
  await messageField.fill(text);
  await messageField.press('Enter');
  await expect(messageField).toBeEmpty();
  await expect(simulator.getByLabel('Conversation').getByRole('listitem').last()).toHaveText(
    expectedReply,
  );
}

test('a customer books, moves and cancels in the simulator, and the thread shows each change', async ({
  page,
  context,
  openApp,
  t,
}) => {
  const account = await createSalonWithCalendar();
  const channel = await connectTelegramBot(account);
  const simulator = await context.newPage();
  await simulator.goto(`${SERVER_URL}/simulator/`);
  await simulator.locator('#channel').selectOption(channel.id);
  await simulator.getByRole('textbox', { name: 'Name' }).fill('Ana');
  const visitCard = page.getByTestId('visit-card').last();

  await test.step('books', async () => {
    await sendAndExpectReply(
      simulator,
      'Can I book a haircut on Friday afternoon?',
      /2\. Friday.*1:45\sPM/,
    );
    await sendAndExpectReply(simulator, 'The second one', /your name and phone number/);
    await sendAndExpectReply(
      simulator,
      'Ana Silva, (415) 555-0123',
      /You're booked: Haircut with Nora on Friday.*1:45\sPM/,
    );
    await openApp(account, `/chats/${(await getChatByName(account, 'Ana Silva')).id}`);
    await expect(visitCard).toContainText(/Haircut with Nora.*Fri.*1:45/);
  });

  await test.step('moves', async () => {
    await sendAndExpectReply(
      simulator,
      'Can you move it to Saturday at 11?',
      /Shall I move your visit/,
    );
    await sendAndExpectReply(simulator, 'Yes', /has been moved.*Saturday.*11:00\sAM/);
    await expect(visitCard).toContainText(/Sat.*11:00/);
  });

  await test.step('cancels', async () => {
    await sendAndExpectReply(simulator, 'Please cancel my visit', /Shall I cancel it/);
    await sendAndExpectReply(simulator, 'Yes', /Your visit is cancelled/);
    await expect(visitCard).toContainText(t('booking:status.cancelled'));
  });
});
