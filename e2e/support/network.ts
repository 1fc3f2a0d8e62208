import type { Page } from '@playwright/test';

import { SERVER_URL } from './environment';

/** Matches the server's URLs whose path fits `pathPattern`, such as `/chats/:id/messages`. */
export function matchServerPath(pathPattern: string): (url: URL) => boolean {
  const pattern = new RegExp(`^${pathPattern.replace(/:\w+/g, '[^/]+')}$`);
  return (url) => url.origin === SERVER_URL && pattern.test(url.pathname);
}

/** Leaves the matching requests unanswered, for a loading or saving state. */
export async function stallRequests(page: Page, pathPattern: string): Promise<void> {
  await page.route(matchServerPath(pathPattern), () => undefined);
}

/** Answers the matching requests with a 503, for an error state. */
export async function failRequests(page: Page, pathPattern: string): Promise<void> {
  await page.route(matchServerPath(pathPattern), (route) => route.fulfill({ status: 503 }));
}

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  // NetInfo listens only to this event, which Chromium's offline emulation does not always send.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}
