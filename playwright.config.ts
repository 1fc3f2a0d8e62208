import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  APP_PORT,
  APP_URL,
  findChromiumPath,
  SERVER_PORT,
  USES_RUNNING_SERVERS,
} from './e2e/support/environment';

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    command: `expo export --platform web dev && sirv dev/dist --single --quiet --port ${APP_PORT}`,
    url: APP_URL,
    timeout: 900_000,
  },
  {
    command: 'node --import tsx dev/e2e-main.ts',
    cwd: 'server',
    env: { HOST: '127.0.0.1', PORT: String(SERVER_PORT), APP_URL: `${APP_URL}/` },
    wait: { stdout: /Ready on port/ },
    timeout: 180_000,
  },
];

const screenshotProject = { testDir: 'e2e/screenshots', testMatch: '*.ts' };

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  forbidOnly: Boolean(process.env.CI),
  // The simulator's clock and failure switches apply to the whole server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: USES_RUNNING_SERVERS ? undefined : webServer,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    { name: 'light', ...screenshotProject, use: { deviceScaleFactor: 2 } },
    { name: 'dark', ...screenshotProject, use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    {
      name: 'de-small',
      ...screenshotProject,
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 568 } },
    },
  ],
});
