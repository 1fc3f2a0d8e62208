import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { Router, type RequestHandler } from 'express';
import multer from 'multer';
import type { MessengerSettings } from '../../../src/adapters/messengers/index.ts';
import type { Clock } from '../../../src/clock.ts';
import { listenOnPort } from '../../../src/http/listen.ts';
import { createFakeMessengerDriver, type FakeMessengerDriver } from './driver.ts';
import { createFakeInstagramApi, FAKE_INSTAGRAM_APP } from './instagram-api.ts';
import { createInstagramFormat } from './instagram-webhooks.ts';
import { createFakePages } from './pages.ts';
import { createFakeStore } from './store.ts';
import { createFakeTelegramApi } from './telegram-api.ts';
import { telegramBotFormat, telegramBusinessFormat } from './telegram-updates.ts';
import { createFakeWhatsAppApi } from './whatsapp-api.ts';
import { whatsappFormat } from './whatsapp-webhooks.ts';

interface FakeMessengersOptions {
  clock: Clock;
  /** Defaults to a free port. */
  port?: number;
  /** Keeps accounts and messages across restarts. */
  stateFile?: string;
  /** Where the caller mounts `pages`, so that a phone can open them. Defaults to the loopback server. */
  pagesUrl?: string;
}

export interface FakeMessengers extends FakeMessengerDriver {
  /** Points the real adapters at these fakes. */
  settings: Omit<MessengerSettings, 'publicUrl'>;
  pages: Router;
  close(): Promise<void>;
}

/** Serves the Telegram, WhatsApp and Instagram APIs on one loopback port. */
export async function startFakeMessengers({
  clock,
  port = 0,
  stateFile,
  pagesUrl,
}: FakeMessengersOptions): Promise<FakeMessengers> {
  const store = createFakeStore(clock, stateFile);
  const app = express();
  const server = createServer({ keepAliveTimeout: 120_000 }, app);
  const baseUrl = `http://127.0.0.1:${await listenOnPort(server, port, '127.0.0.1')}`;

  const saveAfterResponse: RequestHandler = (_request, response, next) => {
    response.once('close', () => {
      store.save();
    });
    next();
  };
  const instagramFormat = createInstagramFormat(`${baseUrl}/instagram`);
  const pages = Router().use(express.urlencoded(), saveAfterResponse, createFakePages(store));
  app.use('/pages', pages);
  app.use(
    express.json(),
    express.urlencoded(),
    multer({ defParamCharset: 'utf8' }).any(),
    saveAfterResponse,
  );
  app.use('/telegram', createFakeTelegramApi(store));
  app.use('/whatsapp', createFakeWhatsAppApi(store));
  app.use('/instagram', createFakeInstagramApi(store, instagramFormat));

  return {
    ...createFakeMessengerDriver(store, {
      telegram_bot: telegramBotFormat,
      telegram_business: telegramBusinessFormat,
      whatsapp: whatsappFormat,
      instagram: instagramFormat,
    }),
    pages,
    settings: {
      telegramApiUrl: `${baseUrl}/telegram`,
      telegramLinkUrl: `${pagesUrl ?? `${baseUrl}/pages`}/telegram`,
      whatsappApiUrl: `${baseUrl}/whatsapp`,
      instagramApiUrl: `${baseUrl}/instagram`,
      instagramAuthorizeUrl: `${pagesUrl ?? `${baseUrl}/pages`}/instagram`,
      instagramAppId: FAKE_INSTAGRAM_APP.id,
      instagramAppSecret: FAKE_INSTAGRAM_APP.secret,
      instagramVerifyToken: FAKE_INSTAGRAM_APP.verifyToken,
      // Expo Go and the browser preview have their own link schemes.
      appUrlSchemes: ['foyer', 'foyer-dev', 'exp', 'http'],
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
