import { Router } from 'express';
import { z } from 'zod';
import { createFakeLoginCode } from './instagram-api.ts';
import { createNumericId, type FakeStore } from './store.ts';
import { attachBot, openBotLink } from './telegram-updates.ts';

const formSchema = z.object({ action: z.string(), username: z.string().default('') });
const loginQuerySchema = z.object({ redirect_uri: z.url(), state: z.string() });
const botLinkQuerySchema = z.object({ start: z.string() });

/** No argument comes from a request. The form posts to the page's own URL. */
function renderPage(
  title: string,
  text: string,
  actions: Record<string, string> = {},
  fields = '',
): string {
  const buttons = Object.entries(actions).map(
    ([action, label]) => `<button name="action" value="${action}">${label}</button>`,
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>
<style>body{font:17px/1.5 system-ui;max-width:22rem;margin:15vh auto;padding:0 1rem}button,input{box-sizing:border-box;display:block;width:100%;margin:.5rem 0;padding:.8rem;font:inherit}</style>
<h1>${title}</h1><p>${text}</p><form method="post">${fields}${buttons.join('')}</form></html>`;
}

/** The pages on which a developer does what an owner would do inside Telegram or Instagram. */
export function createFakePages(store: FakeStore): Router {
  const router = Router();

  router.get('/instagram', (_request, response) => {
    const usernameField = `<label>Username<input name="username" value="salon.${createNumericId().slice(-5)}"></label>`;
    response.send(
      renderPage(
        'Fake Instagram',
        'Foyer asks to read and answer your messages. To reconnect an account, enter its username.',
        { allow: 'Allow', cancel: 'Cancel' },
        usernameField,
      ),
    );
  });
  router.post('/instagram', (request, response) => {
    const { redirect_uri: redirectUrl, state } = loginQuerySchema.parse(request.query);
    const query = new URLSearchParams({ state });
    const { action, username } = formSchema.parse(request.body);
    const account = store.findAccountByName(username) ?? store.getAccount(createNumericId());
    account.name = username;
    if (action === 'allow') query.set('code', createFakeLoginCode(account.id));
    else query.set('error', 'access_denied');
    // redirect_uri has the dev server's loopback address, which a phone cannot reach.
    response.redirect(`${new URL(redirectUrl).pathname}?${query.toString()}`);
  });

  router.get('/telegram/:username', (request, response) => {
    if (request.query.start) {
      response.send(
        renderPage('Fake Telegram', 'This is the chat with your bot.', { start: 'Start' }),
      );
    } else {
      response.send(renderPage('Fake Telegram', 'Use the simulator to write as a customer.'));
    }
  });
  router.post('/telegram/:username', async (request, response) => {
    const account = store.findAccountByName(request.params.username);
    if (!account) {
      response.sendStatus(404);
    } else if (formSchema.parse(request.body).action === 'start') {
      await openBotLink(account, botLinkQuerySchema.parse(request.query).start);
      response.send(
        renderPage('Fake Telegram', 'These are your chat automation settings.', {
          attach: 'Add the bot to my account',
        }),
      );
    } else {
      await attachBot(account);
      response.send(renderPage('Fake Telegram', 'The bot is added. Go back to Foyer.'));
    }
  });
  return router;
}
