import { expect, test as base, type ConsoleMessage } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { SERVER_URL_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../dev/storageKeys';
import { resources } from '../../src/i18n/resources';
import type { Account } from './accounts';
import { APP_URL, SERVER_URL } from './environment';

/** Errors and warnings that the browser or a library's web version prints, and a phone does not. */
const THIRD_PARTY_MESSAGE_PREFIXES = [
  // Chromium logs every refused or interrupted request.
  'Failed to load resource',
  'WebSocket connection to',
  // sonner-native animates a toast with worklets, which Reanimated cannot run in a browser.
  "[Reanimated] Couldn't load entering/exiting animation",
  // @expo/react-native-action-sheet asks for the native driver, which react-native-web lacks.
  'Animated: `useNativeDriver` is not supported',
];

const BLANK_PAGE_PATH = '/blank';

export interface Fixtures {
  /** Loads the app at a deep link path, signed in as `account` or signed out. */
  openApp: (account: Pick<Account, 'token'> | null, path?: string) => Promise<void>;
  /** Translates a key such as `common:actions.save` into the browser's language. */
  t: TFunction<(keyof typeof resources.en)[]>;
  /** Uncaught errors and console errors and warnings. The test fails if there is any at its end. */
  unexpectedMessages: string[];
}

function isUnexpectedMessage(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !THIRD_PARTY_MESSAGE_PREFIXES.some((prefix) => message.text().startsWith(prefix))
  );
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

  unexpectedMessages: [
    async ({ page }, use) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (isUnexpectedMessage(message)) {
          messages.push(message.text());
        }
      });
      await use(messages);
      expect(messages, 'errors and warnings in the browser console').toEqual([]);
    },
    { auto: true },
  ],
});
