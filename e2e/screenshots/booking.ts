import { connectIntegration, deleteService } from '../../src/api/generated';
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
import { createCalendar, getFakeCredentials } from '../support/booking';

defineScene('booking/no-slots', async ({ page, openApp, t }) => {
  const account = await signInAs('owner');
  await openApp(account, `/chats/${(await getChatByName(account, 'Sofia Alvarez')).id}`);
  await page.getByRole('button', { name: t('thread:header.visits'), exact: true }).click();
  await expect(page.getByTestId('visit-row').first()).toBeInViewport();
  await captureScreen(page, 'booking/visits');

  await page.getByRole('button', { name: t('booking:visits.book'), exact: true }).click();
  const serviceButton = page.getByRole('button', { name: /^Haircut and style/ });
  await expect(serviceButton).toBeInViewport();
  await captureScreen(page, 'booking/services');

  await serviceButton.click();
  await page
    .getByRole('radio', { name: t('booking:datePicker.closedDay', { date: '' }) })
    .first()
    .click();
  await expect(page.getByText(t('booking:form.noSlotsTitle'))).toBeVisible();
});

defineScene('booking/saving', async ({ page, openApp, t }) => {
  const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
  const otherCustomerId = await addCustomer('Tom Becker');
  await addCustomer('Sofia Alvarez', '+14155550123');
  await bookVisit(otherCustomerId, '11:00');
  await openApp(account, `/booking?date=${tomorrow}`);
  await expect(page.getByText('Sofia Alvarez')).toBeVisible();
  await captureScreen(page, 'booking/customer');

  await page.getByText('Sofia Alvarez').click();
  await page.getByRole('button', { name: /^Haircut/ }).click();
  await page.getByRole('radio', { name: 'Nora' }).click();
  await page.getByRole('button', { name: t('booking:datePicker.open') }).click();
  const selectedDay = page.getByRole('dialog').getByRole('radio', { checked: true });
  await expect(selectedDay).toBeInViewport();
  await captureScreen(page, 'booking/month-picker');

  await selectedDay.click();
  await page.getByTestId('slot').first().click();
  await captureScreen(page, 'booking/slots');

  await bookVisit(otherCustomerId, '09:00');
  const confirmButton = page.getByRole('button', { name: t('booking:form.confirm') });
  await confirmButton.click();
  await expect(page.getByText(t('booking:form.slotTakenTitle'))).toBeVisible();
  await captureScreen(page, 'booking/slot-taken');

  await stallRequests(page, '/visits');
  await page.getByTestId('slot').first().click();
  await confirmButton.click();
});

defineScene('booking/service-removed', async ({ page, openApp, t }) => {
  const { account, bookVisit } = await createCalendar();
  const { id: channelId } = await connectTelegramBot(account);
  await sendCustomerMessage({ channelId, name: 'Sofia Alvarez' }, 'Hello');
  const { customer } = await getChatByName(account, 'Sofia Alvarez');
  const visit = await bookVisit(customer.id, '11:00');
  await openApp(account, `/booking?visitId=${visit.id}`);
  await page.getByTestId('slot').first().click();
  await captureScreen(page, 'booking/move');

  await stallRequests(page, '/slots');
  await page.getByRole('radio', { name: 'Ines' }).click();
  await captureScreen(page, 'booking/slots-loading');

  await failRequests(page, '/slots');
  await page.getByRole('radio', { name: t('booking:form.anyone') }).click();
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
  await captureScreen(page, 'booking/slots-error');

  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.message'))).toBeVisible();
  await captureScreen(page, 'booking/offline');

  await deleteService({ client: account.client, path: { id: visit.serviceId } });
  await setOffline(page, false);
  await expect(page.getByText(t('booking:form.serviceRemovedTitle'))).toBeVisible();
});

defineScene('booking/calendar-disconnected', async ({ page, openApp, t }) => {
  await openApp((await createCalendar()).account, '/integrations');
  const card = page.getByTestId('provider-card-built_in_calendar');
  const disconnectLabel = t('integrations:actions.disconnect');
  await card.getByRole('button').click();
  await page.getByText(disconnectLabel, { exact: true }).click();
  const confirmButton = page
    .getByTestId('confirm-dialog')
    .getByRole('button', { name: disconnectLabel });
  await expect(confirmButton).toBeVisible();
  await captureScreen(page, 'booking/disconnect');

  await confirmButton.click();
  await card.getByText(t('integrations:actions.connect'), { exact: true }).click();
  await expect(page.getByText(t('booking:calendar.disconnectedTitle'))).toBeVisible();
});

defineScene('booking/visits-empty', async ({ page, openApp, t }) => {
  const { account, addCustomer } = await createCalendar();
  await openApp(account, `/customers/${await addCustomer('Mia Weber')}`);
  await page.getByRole('button', { name: t('customers:profile.visits'), exact: true }).click();
  await expect(page.getByRole('dialog').getByText(t('booking:visits.emptyTitle'))).toBeInViewport();
});

defineScene('booking/block-days', async ({ page, openApp, t }) => {
  const { account, tomorrow, addCustomer, bookVisit } = await createCalendar();
  await bookVisit(await addCustomer('Dana Okafor'), '09:00');
  await bookVisit(await addCustomer('Elif Kaya'), '14:00');
  await openApp(account, `/block-time?date=${tomorrow}`);
  await expect(page.getByText(t('booking:timeOff.noVisits'))).toBeVisible();
  await captureScreen(page, 'booking/block-time');

  await page.getByRole('switch', { name: t('booking:timeOff.allDay') }).click();
  await expect(page.getByTestId('visit-row')).toHaveCount(2);
});

defineScene('booking/specialist-deletion', async ({ page, openApp, t }) => {
  await openApp(await createAccount({ type: 'salon', currency: 'USD' }), '/calendar-setup');
  const submitButton = page.getByRole('button', { name: t('booking:setup.submit') });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'booking/calendar-setup');

  await page.getByRole('textbox', { name: t('booking:setup.specialist') }).fill('Nora');
  await submitButton.click();
  const addServiceButton = page.getByRole('button', { name: t('booking:services.add') });
  await expect(addServiceButton).toBeVisible();
  await expect(page.getByText(t('booking:setup.done'))).toBeHidden();
  await captureScreen(page, 'booking/calendar');

  await addServiceButton.click();
  const priceField = page.getByLabel(t('booking:services.price'));
  const saveButton = page.getByRole('button', { name: t('common:actions.save') });
  await priceField.fill('4,5,6');
  await saveButton.click();
  await expect(page.getByText(t('booking:services.invalidPrice'))).toBeVisible();
  await captureScreen(page, 'booking/service-invalid');

  await page.getByLabel(t('booking:calendar.name'), { exact: true }).fill('Bridal styling');
  await priceField.fill('120,50');
  await saveButton.click();
  await expect(saveButton).toBeHidden();
  await page.getByText(t('booking:rules.hint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking/calendar-rules');

  await page.getByRole('button', { name: /^Nora/ }).click();
  await expect(saveButton).toBeInViewport();
  await captureScreen(page, 'booking/specialist');

  await page.getByRole('button', { name: t('common:actions.delete'), exact: true }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

defineScene('booking/connect-refused', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/integrations');
  const crmCard = page.getByTestId('provider-card-espocrm');
  await crmCard.scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking/provider-cards');

  await crmCard.getByRole('button').click();
  await page
    .getByLabel(t('booking:connect.addressLabel'))
    .fill((await getFakeCredentials('crm')).baseUrl);
  await page.getByLabel(t('booking:connect.keyLabel'), { exact: true }).fill('wrong-key');
  await page.getByRole('button', { name: t('integrations:actions.connect'), exact: true }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
});

defineScene('booking/connect', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/providers/easy_appointments');
  await expect(page.getByLabel(t('booking:connect.addressLabel'))).toBeVisible();
});

defineScene('booking/calendar-external', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/calendar-setup');
  await expect(page.getByText(t('booking:calendar.externalTitle'))).toBeVisible();
});

test('booking/visits-loading', async ({ page, openApp, t }) => {
  const { account, addCustomer } = await createCalendar();
  const profilePath = `/customers/${await addCustomer('Mia Weber')}`;
  const visitsButton = page.getByRole('button', {
    name: t('customers:profile.visits'),
    exact: true,
  });
  await stallRequests(page, '/customers/:id/visits');
  await openApp(account, profilePath);
  await visitsButton.click();
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeInViewport();
  await captureScreen(page, 'booking/visits-loading');

  await failRequests(page, '/customers/:id/visits');
  await openApp(account, profilePath);
  await visitsButton.click();
  await expect(page.getByRole('dialog').getByText(t('ui:errorTitle'))).toBeInViewport();
  await captureScreen(page, 'booking/visits-error');
});

test('booking/time-picker', async ({ page, openApp, t }) => {
  const { account, tomorrow } = await createCalendar();
  await openApp(account, `/block-time?date=${tomorrow}`);
  await page.getByRole('button', { name: t('booking:timeOff.until') }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio').nth(9).click();
  await captureScreen(page, 'booking/time-picker');

  await sheet.getByRole('button').click();
  await expect(page.getByText(t('booking:timeOff.endBeforeStart'))).toBeVisible();
  await expect(sheet).toBeHidden();
  await captureScreen(page, 'booking/block-time-invalid');
});

test('booking/calendar-loading', async ({ page, openApp, t }) => {
  const { account } = await createCalendar();
  await stallRequests(page, '/services');
  await openApp(account, '/calendar-setup');
  await expect(page.getByRole('heading', { name: t('booking:calendar.title') })).toBeVisible();
  await captureScreen(page, 'booking/calendar-loading');

  await failRequests(page, '/services');
  await openApp(account, '/calendar-setup');
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
  await captureScreen(page, 'booking/calendar-error');
});

test('booking/no-calendar', async ({ page, openApp, t }) => {
  const account = await createAccount();
  await openApp(account, '/booking');
  await expect(page.getByText(t('booking:noCalendar.title'))).toBeVisible();
  await captureScreen(page, 'booking/no-calendar');

  await connectIntegration({ client: account.client, body: { provider: 'built_in_calendar' } });
  await expect(page.getByText(t('booking:noCalendar.noServicesTitle'))).toBeVisible();
  await captureScreen(page, 'booking/no-services');
});
