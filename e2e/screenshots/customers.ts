import { createCustomer, updateChat, updateCustomer } from '../../src/api/generated';
import {
  captureScreen,
  connectTelegramBot,
  createAccount,
  defineScene,
  expect,
  failRequests,
  getChatByName,
  sendCustomerMessage,
  setOffline,
  signInAs,
  stallRequests,
  test,
} from '../support';
import { createCalendar } from '../support/booking';

test('customers/profile', async ({ page, openApp, t }) => {
  const account = await signInAs('owner');
  const chat = await getChatByName(account, 'Sofia Alvarez');
  const dialog = page.getByTestId('confirm-dialog');
  await openApp(account, `/customers/${chat.customer.id}?chatId=${chat.id}`);
  await expect(page.getByRole('heading', { name: 'Sofia Alvarez' })).toBeVisible();
  await captureScreen(page, 'customers/profile');

  await page.getByRole('button', { name: t('customers:hide.action') }).click();
  await expect(dialog).toBeVisible();
  await captureScreen(page, 'customers/hide-confirmation');

  await dialog.getByRole('button', { name: t('common:actions.cancel') }).click();
  await captureScreen(page, 'customers/profile-options');

  await page.getByRole('button', { name: t('customers:link.action') }).click();
  const targetRow = page.getByTestId('customer-picker').getByText('Dana Okafor');
  await expect(targetRow).toBeVisible();
  await captureScreen(page, 'customers/link');

  await targetRow.click();
  await expect(dialog).toBeVisible();
  await captureScreen(page, 'customers/link-confirmation');
});

test('customers/editor', async ({ page, openApp, t }) => {
  const account = await signInAs('owner');
  const { customer } = await getChatByName(account, 'Sofia Alvarez');
  await openApp(account, `/customers/${customer.id}/edit`);
  await page.getByLabel(t('customers:fields.tags'), { exact: true }).fill('VIP');
  await captureScreen(page, 'customers/editor');

  await page.getByLabel(t('customers:fields.phone'), { exact: true }).fill('555');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(page.getByText(/\+\d[\d ]+\.$/)).toBeVisible();
  await captureScreen(page, 'customers/editor-invalid');

  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner')).last()).toBeVisible();
  await captureScreen(page, 'customers/editor-offline');
});

defineScene('customers/hidden-chat', async ({ page, openApp, t }) => {
  const account = await createAccount();
  const { id: channelId } = await connectTelegramBot(account);
  await sendCustomerMessage({ channelId, name: 'Aunt Rosa' }, 'Dinner on Sunday?');
  const { id, customer } = await getChatByName(account, 'Aunt Rosa');
  await updateChat({ client: account.client, path: { id }, body: { isHidden: true } });

  await openApp(account, `/customers/${customer.id}?chatId=${id}`);
  await expect(page.getByText(t('chats:hidden.title'))).toBeVisible();
});

test('customers/extreme-content', async ({ page, openApp, t }) => {
  const account = await createAccount();
  const { client } = account;
  const name = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';
  const { data: customer } = await createCustomer({
    client,
    body: { name, phone: '+4915123456789' },
  });
  await updateCustomer({
    client,
    path: { id: customer.id },
    body: {
      notes: 'Любить чай 🍵\nحساسية من اللاتكس',
      tags: ['Haarverlängerungsstammkundin', 'VIP 🌸'],
    },
  });
  await openApp(account, `/customers/${customer.id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await captureScreen(page, 'customers/extreme-content');

  await setOffline(page, true);
  await page.getByText(t('customers:link.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'customers/profile-offline');
});

defineScene('customers/loading', async ({ page, openApp }) => {
  await stallRequests(page, '/customers/:id');
  await openApp(await signInAs('owner'), '/customers/any');
  await expect(page.getByTestId('customer-profile')).toBeVisible();
});

defineScene('customers/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/customers/:id');
  await openApp(await signInAs('owner'), '/customers/any');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

test('customers/editor-saving', async ({ page, openApp, t }) => {
  const account = await signInAs('owner');
  const { customer } = await getChatByName(account, 'Sofia Alvarez');
  await openApp(account, `/customers/${customer.id}/edit`);
  await page.getByLabel(t('customers:fields.notes'), { exact: true }).fill('Oat milk');
  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
  await captureScreen(page, 'customers/editor-unsaved');

  await page.getByRole('button', { name: t('ui:unsavedChanges.keepEditing') }).click();
  await stallRequests(page, '/customers/:id');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await captureScreen(page, 'customers/editor-saving');
});

test('customers/picker', async ({ page, openApp, t }) => {
  const searchField = page.getByPlaceholder(t('customers:picker.search'));
  await openApp((await createCalendar()).account, '/booking');
  await expect(page.getByText(t('customers:picker.empty'))).toBeVisible();
  await captureScreen(page, 'customers/picker-empty');

  await searchField.fill('Mia');
  await expect(page.getByText(t('customers:picker.noResults', { search: 'Mia' }))).toBeVisible();
  await captureScreen(page, 'customers/picker-no-results');

  await page.getByRole('button', { name: t('customers:picker.newCustomer') }).click();
  await captureScreen(page, 'customers/new');

  await page.getByLabel(t('customers:fields.name'), { exact: true }).clear();
  await page.getByRole('button', { name: t('customers:picker.addCustomer') }).click();
  await expect(page.getByText(t('common:validation.required'))).toBeVisible();
  await captureScreen(page, 'customers/new-invalid');

  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
  await captureScreen(page, 'customers/new-unsaved');
});
