import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import type { ChannelAccount } from '../../adapters/messengers/channel-adapter.ts';
import type { InstagramLogin } from '../../adapters/messengers/instagram/instagram-login.ts';
import { channelAuthorizations } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRequestLanguage } from '../../http/language.ts';
import { parseInput } from '../../http/validation.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import { createInstagramUnavailableError, createLoginExpiredError } from './errors.ts';

const LOGIN_LIFETIME_MINUTES = 15;

const callbackQuerySchema = z
  .object({ state: z.string(), code: z.string().optional() })
  .catch({ state: '' });

type LoginDependencies = Pick<Dependencies, 'database' | 'clock' | 'messengers'>;

function getLogin({ messengers }: LoginDependencies): InstagramLogin {
  if (!messengers.instagram.login) throw createInstagramUnavailableError();
  return messengers.instagram.login;
}

function isOpenLogin(state: string, now: Date): SQL | undefined {
  return and(
    eq(channelAuthorizations.stateHash, hashToken(state)),
    gt(channelAuthorizations.expiresAt, now),
  );
}

export async function startInstagramLogin(
  dependencies: LoginDependencies,
  businessId: string,
  request: { returnUrl: string },
): Promise<{ authorizationUrl: string }> {
  const { database, clock } = dependencies;
  const login = getLogin(dependencies);
  const { returnUrl } = parseInput(
    z.object({ returnUrl: z.string().refine((url) => login.isAllowedReturnUrl(url)) }),
    request,
  );

  const state = generateToken();
  await database
    .delete(channelAuthorizations)
    .where(lte(channelAuthorizations.expiresAt, clock.now()));
  await database.insert(channelAuthorizations).values({
    stateHash: hashToken(state),
    businessId,
    returnUrl,
    expiresAt: addMinutes(clock.now(), LOGIN_LIFETIME_MINUTES),
  });
  return { authorizationUrl: login.createAuthorizationUrl(state) };
}

/**
 * Instagram returns the browser here, and this passes the code on to the app. The app redeems it
 * with its session, so a login link sent to somebody else cannot capture that person's account.
 */
export function createLoginCallbackRouter({ database, clock }: LoginDependencies): Router {
  return Router().get('/webhooks/instagram/login', async (request, response) => {
    const { state, code } = callbackQuerySchema.parse(request.query);
    const [authorization] = await database
      .select()
      .from(channelAuthorizations)
      .where(isOpenLogin(state, clock.now()));
    if (!authorization) {
      response
        .status(400)
        .type('text')
        .send(createLoginExpiredError().text[getRequestLanguage(request)]);
      return;
    }
    const appUrl = new URL(authorization.returnUrl);
    appUrl.searchParams.set('state', state);
    if (code) appUrl.searchParams.set('code', code);
    // A login in a pop-up window reports back through its opener, which this header would detach.
    response.removeHeader('cross-origin-opener-policy');
    response.redirect(appUrl.href);
  });
}

export async function finishInstagramLogin(
  dependencies: LoginDependencies,
  businessId: string,
  { code, state }: { code: string; state: string },
): Promise<ChannelAccount> {
  const login = getLogin(dependencies);
  const now = dependencies.clock.now();
  const [authorization] = await dependencies.database
    .delete(channelAuthorizations)
    .where(and(isOpenLogin(state, now), eq(channelAuthorizations.businessId, businessId)))
    .returning();
  if (!authorization) throw createLoginExpiredError();
  return login.identifyAccount(code, now);
}
