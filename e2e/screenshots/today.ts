import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { createFollowUpRule, createTimeOff } from '../../src/api/generated';
import {
  captureScreen,
  createAccount,
  defineScene,
  expect,
  failRequests,
  setOffline,
  setSimulatorControl,
  signInAs,
  stallRequests,
  test,
} from '../support';
import { createCalendar } from '../support/booking';

/** The card starts collapsed in a short window and expanded otherwise. */
async function expandStatistics(page: Page): Promise<void> {
  const toggle = page.getByTestId('statistics-card').getByRole('button').first();
  if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
}

defineScene('today/offline', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/today');
  await expect(page.getByTestId('agenda-visit').first()).toBeVisible();
  await expect(page.getByTestId('statistics-card').getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'today/day');

  await expandStatistics(page);
  await expect(page.getByText(t('today:statistics.aiOnly'), { exact: true })).toBeVisible();
  await page.getByTestId('statistics-card').getByRole('button').last().click();
  await captureScreen(page, 'today/statistics');

  await page.getByRole('button', { name: t('today:statistics.title') }).click();
  await page.getByRole('button', { name: t('today:specialistFilter') }).click();
  const specialistOption = page.getByRole('dialog').getByText('Nora');
  await expect(specialistOption).toBeInViewport();
  await captureScreen(page, 'today/specialist-filter');

  await specialistOption.click();
  await expect(specialistOption).toBeHidden();
  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner')).last()).toBeVisible();
});

defineScene('today/cancelled-unreachable', async ({ page, openApp, t }) => {
  const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
  const { client } = account;
  const firstVisit = await bookVisit(
    await addCustomer('Hannah Lindqvist-Abernathy', '+14155550123'),
    '10:00',
  );
  const secondVisit = await bookVisit(await addCustomer('Мария Иванова'), '13:00');
  await createTimeOff({
    client,
    body: { startsAt: firstVisit.endsAt, endsAt: secondVisit.startsAt, note: 'Colour training' },
  });
  await createFollowUpRule({
    client,
    body: { trigger: 'reminder', hours: 1, template: 'See you at {time}!', enabled: true },
  });
  await openApp(account, `/today?date=${tomorrow}`);
  await expect(page.getByText(t('booking:visit.noReminder')).first()).toBeVisible();
  await captureScreen(page, 'today/blocked-time-and-reminders');

  await page.getByRole('button', { name: /Colour training/ }).click();
  await captureScreen(page, 'today/unblock');

  await page.getByRole('button', { name: t('common:actions.cancel'), exact: true }).click();
  await page.getByTestId('agenda-visit').first().click();
  const cancelButton = page.getByRole('button', { name: t('booking:visit.cancel') });
  await expect(page.getByText(t('booking:markAs.confirmed'))).toBeInViewport();
  await captureScreen(page, 'today/visit');

  await cancelButton.click();
  await expect(page.getByRole('button', { name: t('booking:cancel.keep') })).toBeInViewport();
  await captureScreen(page, 'today/cancel');

  await cancelButton.click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

test('today/unmarked', async ({ page, openApp, t }) => {
  const { account, addCustomer, bookVisit } = await createCalendar();
  const visits = [
    await bookVisit(await addCustomer('Dana Okafor'), '09:00'),
    await bookVisit(await addCustomer('Elif Kaya'), '11:00'),
  ];
  // The server refuses to book in the past, and moving its clock would affect every later scene.
  const items = visits.map((visit) => ({
    ...visit,
    startsAt: subDays(visit.startsAt, 2),
    endsAt: subDays(visit.endsAt, 2),
  }));
  await page.route('**/visits/unmarked', (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await openApp(account, '/today');
  await expect(page.getByText(t('today:empty.title'))).toBeVisible();
  await captureScreen(page, 'today/empty-day');

  await page.getByRole('button', { name: t('today:add') }).click();
  await expect(page.getByText(t('today:blockTime'))).toBeInViewport();
  await captureScreen(page, 'today/add-menu');

  await page.getByText(t('today:blockTime')).click();
  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await page.getByRole('button', { name: t('today:unmarked.title', { count: 2 }) }).click();
  await expect(page.getByTestId('visit-row').last()).toBeInViewport();
  await captureScreen(page, 'today/unmarked');
});

defineScene('today/no-calendar', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/today');
  await expect(page.getByText(t('booking:noCalendar.title'))).toBeVisible();
});

defineScene('today/loading', async ({ page, openApp }) => {
  await stallRequests(page, '/(statistics|visits|visits/unmarked)');
  await openApp(await signInAs('owner'), '/today');
  await expandStatistics(page);
});

defineScene('today/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/(statistics|visits|visits/unmarked)');
  await openApp(await signInAs('owner'), '/today');
  await expandStatistics(page);
  await expect(page.getByText(t('today:statistics.loadFailed'))).toBeVisible();
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
});

test.describe('while the booking system is down', () => {
  async function syncBookingSystem(mode: string): Promise<void> {
    await setSimulatorControl('booking-system', mode);
    await setSimulatorControl('booking-sync', 'run');
  }

  test.beforeEach(() => syncBookingSystem('down'));
  test.afterEach(() => syncBookingSystem('normal'));

  defineScene('booking/provider-cards-error', async ({ page, openApp, t }) => {
    await openApp(await signInAs('owner'), '/today');
    await expect(page.getByText(t('today:providerError.title'))).toBeVisible();
    await captureScreen(page, 'today/provider-error');

    await page.getByRole('button', { name: t('today:providerError.action'), exact: true }).click();
    await page.getByTestId('provider-card-espocrm').scrollIntoViewIfNeeded();
  });
});

test('today/staff', async ({ page, openApp, t }) => {
  await openApp(await signInAs('staff'), '/today');
  await expect(page.getByTestId('agenda-visit').first()).toBeInViewport();
  await captureScreen(page, 'today/staff');

  await page.getByTestId('agenda-visit').last().click();
  await setOffline(page, true);
  await expect(page.getByText(t('booking:visit.offline'))).toBeInViewport();
  await captureScreen(page, 'today/visit-offline');
});
