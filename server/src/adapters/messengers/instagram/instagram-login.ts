import { z } from 'zod';
import { CredentialsError, type ChannelAccount } from '../channel-adapter.ts';
import { checkCredential } from '../credentials.ts';
import type { ChannelCredentials } from '../messenger.ts';
import { createGraphClient, type CallGraph } from '../meta/graph-api.ts';
import { idSchema, optionalIdSchema } from '../payload.ts';
import { classifyInstagramError } from './instagram-errors.ts';

const MESSAGING_SCOPE = 'instagram_business_manage_messages';

const tokenSchema = z.object({
  access_token: z.string(),
  permissions: z.union([z.string(), z.array(z.string())]).optional(),
});
/** Meta documents the token inside `data`; clients in use read it from the top level. */
const codeExchangeSchema = z.union([
  tokenSchema,
  z.object({ data: z.tuple([tokenSchema]) }).transform(({ data }) => data[0]),
]);
const accountSchema = z.object({ id: optionalIdSchema, user_id: idSchema, username: z.string() });

export interface InstagramLoginSettings {
  appId: string;
  appSecret: string;
  authorizeUrl: string;
  /** The origin that exchanges a login code for a token. */
  oauthApiUrl: string;
  redirectUrl: string;
  /** The URL schemes of the app links that may receive a login code. */
  appUrlSchemes: string[];
}

export interface InstagramLogin {
  isAllowedReturnUrl(returnUrl: string): boolean;
  createAuthorizationUrl(state: string): string;
  identifyAccount(code: string, now: Date): Promise<ChannelAccount>;
}

/** Token endpoints have no version in their path. Both of them return a token that lasts 60 days. */
export async function fetchLongLivedToken(
  apiUrl: string,
  path: 'access_token' | 'refresh_access_token',
  query: Record<string, string>,
  now: Date,
): Promise<ChannelCredentials & { accessToken: string }> {
  const token = await createGraphClient(apiUrl, classifyInstagramError)(
    path,
    { query },
    tokenSchema,
  );
  return { accessToken: token.access_token, tokenIssuedAt: now.toISOString() };
}

export async function fetchAccount(
  callGraph: CallGraph,
  accessToken: string,
): Promise<Omit<ChannelAccount, 'credentials'>> {
  const account = await callGraph(
    'me',
    { accessToken, query: { fields: 'id,user_id,username' } },
    accountSchema,
  );
  return {
    externalAccountId: account.user_id,
    appScopedUserId: account.id,
    accountName: `@${account.username}`,
    shareUrl: `https://ig.me/m/${account.username}`,
  };
}

export function createInstagramLogin(
  apiUrl: string,
  graphApiVersion: string,
  settings: InstagramLoginSettings,
): InstagramLogin {
  const callOauthApi = createGraphClient(settings.oauthApiUrl, classifyInstagramError);
  const callGraph = createGraphClient(`${apiUrl}/${graphApiVersion}`, classifyInstagramError);
  const clientFields = { client_id: settings.appId, redirect_uri: settings.redirectUrl };

  async function exchangeCode(code: string): Promise<string> {
    const body = new URLSearchParams({
      ...clientFields,
      client_secret: settings.appSecret,
      grant_type: 'authorization_code',
      code,
    }).toString();
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const token = await checkCredential(
      callOauthApi('oauth/access_token', { method: 'POST', headers, body }, codeExchangeSchema),
      'invalid_token',
    );
    // The login page lets the owner switch off access to messages.
    if (token.permissions && !token.permissions.includes(MESSAGING_SCOPE)) {
      throw new CredentialsError('permission_missing');
    }
    return token.access_token;
  }

  return {
    isAllowedReturnUrl: (returnUrl) =>
      URL.canParse(returnUrl) &&
      settings.appUrlSchemes.some((scheme) => returnUrl.startsWith(`${scheme}://`)),

    createAuthorizationUrl(state) {
      const query = new URLSearchParams({
        ...clientFields,
        response_type: 'code',
        scope: `instagram_business_basic,${MESSAGING_SCOPE}`,
        state,
      });
      return `${settings.authorizeUrl}?${query.toString()}`;
    },

    async identifyAccount(code, now) {
      const query = {
        grant_type: 'ig_exchange_token',
        client_secret: settings.appSecret,
        access_token: await exchangeCode(code),
      };
      const credentials = await fetchLongLivedToken(apiUrl, 'access_token', query, now);
      return { ...(await fetchAccount(callGraph, credentials.accessToken)), credentials };
    },
  };
}
