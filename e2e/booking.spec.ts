import { addCalendarDays } from '../src/utils/calendarDates';
import {
  connectTelegramBot,
  connectWhatsApp,
  createAccount,
  expect,
  getChatByName,
  getPlatformMessages,
  sendCustomerMessage,
  test,
  type SimulatedCustomer,
} from './support';
import { connectBookingSite, createCalendar, getFakeCredentials } from './support/booking';

const PHONE = '+14155550123';

test('Acceptance check 9: the Visits modal lists visits', async ({ page, openApp }) => {
  const account = await createAccount();
  const { id: channelId } = await connectWhatsApp(account);
  await sendCustomerMessage(
    { channelId, id: PHONE.slice(1), phone: PHONE, name: 'Sofia Alvarez' },
    'Hello',
  );
  const chat = await getChatByName(account, 'Sofia Alvarez');
  const today = new Date().toISOString().slice(0, 10);
  await connectBookingSite(account, PHONE, [
    { start: `${addCalendarDays(today, 3)} 10:00:00`, status: 'Confirmed' },
    { start: `${addCalendarDays(today, 10)} 15:00:00`, status: 'Booked' },
  ]);
  await openApp(account, `/chats/${chat.id}`);

  await page.getByRole('button', { name: 'Visits', exact: true }).click();

  const visitRows = page.getByRole('dialog', { name: 'Sofia’s visits' }).getByTestId('visit-row');
  await expect(visitRows).toHaveText([
    /Haircut and style.*10:00\sAM · Nora.*Confirmed/,
    /Haircut and style.*3:00\sPM · Nora.*Booked/,
  ]);
  await expect(visitRows.last()).toBeInViewport({ ratio: 1 });
});

test.describe('a visit booked from a chat', () => {
  let customer: SimulatedCustomer;

  test.beforeEach(async ({ page, openApp }) => {
    const { account } = await createCalendar();
    const { id: channelId } = await connectTelegramBot(account);
    customer = await sendCustomerMessage({ channelId, name: 'Sofia Alvarez' }, 'Hello');
    await openApp(account, `/chats/${(await getChatByName(account, 'Sofia Alvarez')).id}`);

    await page.getByRole('button', { name: 'Visits', exact: true }).click();
    await page.getByRole('button', { name: 'Book', exact: true }).click();
    await page.getByRole('button', { name: /Balayage/ }).click();
    await page.getByRole('radio', { name: 'Ines' }).click();
    await page.getByRole('button', { name: 'Choose a date' }).click();
    await page.getByRole('button', { name: 'Next month' }).click();
    await page.getByRole('button', { name: 'Next month' }).click();
    await page.getByRole('dialog').getByRole('radio', { name: / 20$/ }).click();
    await page.getByRole('radio', { name: /^10:00\sAM/ }).click();
    await page.getByRole('button', { name: 'Confirm booking' }).click();
  });

  test('appears as a card in the thread', async ({ page }) => {
    await expect(page.getByTestId('visit-card')).toContainText(
      /Balayage with Ines.* 20 · 10:00\sAM/,
    );
  });

  test('is announced to the customer', async () => {
    await expect
      .poll(async () => (await getPlatformMessages(customer)).at(-1)?.text)
      .toMatch(/Balayage with Ines.* 20.*10:00/i);
  });
});

test.describe('a visit booked for a new customer without a chat', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const { account, tomorrow } = await createCalendar();
    await openApp(account, `/today?date=${tomorrow}`);

    await page.getByRole('button', { name: 'Book a visit' }).click();
    await page.getByRole('button', { name: 'New customer' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Mia Weber');
    await page.getByLabel('Phone', { exact: true }).fill(PHONE);
    await page.getByRole('button', { name: 'Add customer' }).click();
    await page.getByRole('button', { name: /Haircut/ }).click();
    await page.getByRole('radio', { name: /^11:00\sAM/ }).click();
    await page.getByRole('button', { name: 'Confirm booking' }).click();
  });

  test('offers a call', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Call Mia' })).toBeVisible();
  });

  test('appears in Today', async ({ page }) => {
    await expect(page.getByTestId('agenda-visit')).toContainText('Mia Weber');
  });
});

test('a customer who was picked by mistake can be replaced', async ({ page, openApp }) => {
  const { account, addCustomer } = await createCalendar();
  await addCustomer('Mia Weber');
  await addCustomer('Tom Becker');
  await openApp(account, '/booking');
  await page.getByText('Mia Weber').click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByText('Tom Becker').click();

  await expect(page.getByRole('heading', { name: 'Book for Tom' })).toBeVisible();
});

test.describe('a slot that was taken meanwhile', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
    await openApp(
      account,
      `/booking?customerId=${await addCustomer('Mia Weber')}&date=${tomorrow}`,
    );
    await page.getByRole('button', { name: /Haircut/ }).click();
    await page.getByRole('radio', { name: 'Nora' }).click();
    await page.getByRole('radio', { name: /^9:00\sAM/ }).click();

    await bookVisit(await addCustomer('Tom Becker'), '09:00');
    await page.getByRole('button', { name: 'Confirm booking' }).click();
  });

  test('is explained', async ({ page }) => {
    await expect(page.getByText('That time was just taken')).toBeVisible();
  });

  test('is no longer offered', async ({ page }) => {
    await expect(page.getByTestId('slot').first()).toHaveText(/10:00\sAM/);
  });
});

test('a visit is moved from Today', async ({ page, openApp }) => {
  const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
  await bookVisit(await addCustomer('Mia Weber'), '09:00');
  await openApp(account, `/today?date=${tomorrow}`);

  await page.getByTestId('agenda-visit').click();
  await page.getByRole('button', { name: 'Move to another time' }).click();
  await page.getByRole('radio', { name: /^1:00\sPM/ }).click();
  await page.getByRole('button', { name: 'Confirm new time' }).click();

  await expect(page.getByText('1:00', { exact: true })).toBeVisible();
});

test('a visit in the time being blocked is cancelled from there', async ({ page, openApp }) => {
  const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
  await bookVisit(await addCustomer('Mia Weber'), '12:00');
  await openApp(account, `/block-time?date=${tomorrow}`);

  await page.getByRole('button', { name: /Mia Weber/ }).click();
  await page.getByRole('button', { name: 'Cancel visit' }).click();
  await page
    .getByRole('dialog', { name: 'Cancel Mia’s visit?' })
    .getByRole('button', { name: 'Cancel visit' })
    .click();

  await expect(page.getByText('No visits during this time')).toBeVisible();
});

test('an owner sets up the built-in calendar from its defaults in two taps', async ({
  page,
  openApp,
}) => {
  await openApp(await createAccount({ type: 'salon' }), '/today');

  await page.getByRole('button', { name: 'Set up my calendar' }).click();
  await page.getByRole('button', { name: 'Create my calendar' }).click();

  await expect(page.getByRole('button', { name: /^Haircut/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tue, Wed, Thu, Fri, Sat/ })).toBeVisible();
});

test('an owner connects the CRM with an address copied from the browser', async ({
  page,
  openApp,
}) => {
  const { baseUrl, apiKey } = await getFakeCredentials('crm');
  await openApp(await createAccount(), '/integrations');

  await page.getByRole('button', { name: 'Connect EspoCRM' }).click();
  await page.getByLabel('Web address').fill(` ${baseUrl}/#Contact `);
  await page.getByLabel('Key', { exact: true }).fill(apiKey);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByTestId('provider-card-espocrm')).toContainText('Connected');
});
