import { expect, test as base } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { SERVER_URL_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../dev/storageKeys';
import { resources } from '../../src/i18n/resources';
import type { Account } from './accounts';
import { APP_URL, SERVER_URL } from './environment';

// Chromium logs these itself for every refused or interrupted request.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

const BLANK_PAGE_PATH = '/blank';

export interface Fixtures {
  /** Loads the app at a deep link path, signed in as `account` or signed out. */
  openApp: (account: Pick<Account, 'token'> | null, path?: string) => Promise<void>;
  /** Translates a key such as `common:actions.save` into the browser's language. */
  t: TFunction<(keyof typeof resources.en)[]>;
  /** The test fails if this is not empty at its end. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  async openApp({ page }, use) {
    // Without Metro's sockets, a source edit does not reload the page during a test.
    await page.routeWebSocket(
      (url) => url.host === new URL(APP_URL).host,
      () => undefined,
    );
    await page.route(BLANK_PAGE_PATH, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );

    await use(async (account, path = '/') => {
      await page.goto(BLANK_PAGE_PATH);
      await page.evaluate(
        ({ tokenKey, token, serverUrlKey, serverUrl }) => {
          localStorage.clear();
          sessionStorage.setItem(serverUrlKey, serverUrl);
          if (token) {
            localStorage.setItem(tokenKey, token);
          }
        },
        {
          tokenKey: TOKEN_STORAGE_KEY,
          token: account?.token,
          serverUrlKey: SERVER_URL_STORAGE_KEY,
          serverUrl: SERVER_URL,
        },
      );
      await page.goto(path);
    });
  },

  async t({ locale }, use) {
    const i18n = createInstance();
    await i18n.init({
      resources,
      lng: locale,
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    });
    await use(i18n.t);
  },

  consoleErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
