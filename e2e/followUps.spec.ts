import {
  createFollowUpRule,
  listFollowUpJobs,
  listFollowUpRules,
  setQuietHours,
  updateAssistantConfig,
} from '../src/api/generated';
import {
  connectTelegramBot,
  connectWhatsApp,
  createAccount,
  expect,
  getChatByName,
  sendCustomerMessage,
  setSimulatorControl,
  test,
} from './support';

test('Acceptance check 10: a customer reply cancels the no-reply follow-up', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const { client } = account;
  await updateAssistantConfig({ client, body: { isEnabled: false } });
  const channel = await connectTelegramBot(account);
  const customer = await sendCustomerMessage(
    { channelId: channel.id, name: 'Lena Park' },
    'Hello!',
  );
  const chat = await getChatByName(account, 'Lena Park');
  const listJobs = async () =>
    (await listFollowUpJobs({ client, query: { chatId: chat.id } })).data.items;

  await openApp(account, '/follow-ups');
  await page.getByRole('button', { name: 'Add a follow-up' }).click();
  await page.getByRole('radio', { name: 'No reply' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('1');
  await page.getByRole('button', { name: 'Save and turn on' }).click();
  await expect(page.getByTestId('rule-no_reply')).toContainText('After 1 hour without a reply');

  await page.goto(`/chats/${chat.id}`);
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Would Friday suit you?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect.poll(listJobs).toMatchObject([{ state: 'scheduled' }]);

  await sendCustomerMessage(customer, 'Friday is great');

  await expect.poll(listJobs).toMatchObject([{ state: 'cancelled', reason: 'customer_replied' }]);
});

test('a due follow-up appears in the open chat, marked as a follow-up', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const { client } = account;
  await setQuietHours({ client, body: { startTime: '00:00', endTime: '00:00' } });
  await createFollowUpRule({
    client,
    body: { trigger: 'no_reply', hours: 1, template: 'Still there, {customer}?' },
  });
  const channel = await connectTelegramBot(account);
  await sendCustomerMessage({ channelId: channel.id, name: 'Lena Park' }, 'Hello!');
  await expect.poll(async () => (await listFollowUpJobs({ client })).data.items).toHaveLength(1);
  await openApp(account, `/chats/${(await getChatByName(account, 'Lena Park')).id}`);

  await setSimulatorControl('clock', '60');

  await expect(page.getByText(/^Follow-up ·/)).toBeInViewport();
});

test('switching on a ready rule creates it', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account, '/follow-ups');

  await page.getByRole('switch', { name: 'Visit reminder' }).click();

  await expect
    .poll(async () => (await listFollowUpRules({ client: account.client })).data.items)
    .toMatchObject([{ trigger: 'reminder', hours: 24, enabled: true }]);
});

test("the editor shows WhatsApp's approval of a submitted text", async ({ page, openApp }) => {
  const account = await createAccount();
  const channel = await connectWhatsApp(account);
  await openApp(account, '/follow-up-editor');
  await page.getByRole('button', { name: 'Send for approval' }).click();
  await expect(page.getByText('WhatsApp is reviewing this text')).toBeVisible();

  await setSimulatorControl('review-templates', 'approve', channel.id);

  await expect(page.getByText('WhatsApp approved this text')).toBeVisible();
});
