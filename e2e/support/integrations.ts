import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

/** Presses a button that leaves the app, and returns the fake platform's page that it opens. */
export async function openPopup(page: Page, buttonName: string): Promise<Page> {
  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return popup;
}

/** The server's clock stays, because other tests share it. */
export async function advanceBrowserPastMessagingWindow(page: Page): Promise<void> {
  await page.clock.setSystemTime(addHours(new Date(), 25));
}
