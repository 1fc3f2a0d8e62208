import { createHmac, randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Router, type Request } from 'express';
import { z } from 'zod';
import {
  createGraphRefusal,
  getBearerToken,
  getUploadedFile,
  handleSend,
  postWebhook,
  sendRefusal,
  sendStoredFile,
  type FakeRefusals,
  type FakeWebhookFormat,
} from './platform.ts';
import type { FakeAccount, FakeMessage, FakeStore } from './store.ts';

export const FAKE_INSTAGRAM_APP = {
  id: '990100200300',
  secret: 'fedcba9876543210fedcba9876543210',
  verifyToken: 'fake-verify-token',
};

const SEND_REFUSALS: FakeRefusals = {
  rejected: createGraphRefusal(100, 'Invalid parameter'),
  blocked: createGraphRefusal(551, "This person isn't available right now"),
  window_closed: createGraphRefusal(10, 'This message is sent outside of allowed window', 2534022),
  rate_limited: createGraphRefusal(613, 'Calls to this api have exceeded the rate limit'),
};

const codeExchangeSchema = z.object({
  client_secret: z.literal(FAKE_INSTAGRAM_APP.secret),
  code: z.string().regex(/^code-\d+$/),
});
const sendSchema = z.object({
  recipient: z.object({ id: z.string() }),
  message: z
    .object({
      text: z.string().default(''),
      attachment: z.object({ payload: z.object({ attachment_id: z.string() }) }).optional(),
    })
    .optional(),
});

export function createFakeLoginCode(accountId: string): string {
  return `code-${accountId}`;
}

export function getFakeAppScopedUserId(accountId: string): string {
  return `26${accountId}`;
}

/** The `signed_request` field of Meta's deauthorization and data deletion callbacks. */
export function createFakeSignedRequest(
  userId: string,
  issuedAt: Date | undefined,
  appSecret = FAKE_INSTAGRAM_APP.secret,
): string {
  const fields = {
    algorithm: 'HMAC-SHA256',
    issued_at: issuedAt && getUnixTime(issuedAt),
    user_id: userId,
  };
  const payload = Buffer.from(JSON.stringify(fields)).toString('base64url');
  return `${createHmac('sha256', appSecret).update(payload).digest('base64url')}.${payload}`;
}

function createToken(accountId: string): string {
  return `IGAA.${accountId}.${randomUUID()}`;
}

function getToken(request: Request): string {
  return typeof request.query.access_token === 'string'
    ? request.query.access_token
    : getBearerToken(request);
}

/** The Instagram API with Instagram Login. A login code and a token both contain their account's id. */
export function createFakeInstagramApi(store: FakeStore, format: FakeWebhookFormat): Router {
  const getAccount = (request: Request): FakeAccount =>
    store.getAccount(getToken(request).split('.')[1] ?? '');
  const router = Router();
  // An operator enters this URL in Meta's dashboard. The fake derives it from the login's redirect_uri.
  const webhookUrls = new Map<string, string>();

  async function echoSend(account: FakeAccount, message: FakeMessage): Promise<void> {
    const customer = { id: message.externalChatId, name: '' };
    await postWebhook(
      account,
      format,
      format.createMessagePayload(account, { message, customer, kind: 'text', fileId: '' }),
    );
  }

  router.get('/downloads/:fileId', (request, response) => {
    sendStoredFile(response, store.getFile(request.params.fileId));
  });
  router.post('/oauth/access_token', (request, response) => {
    const { data } = codeExchangeSchema.extend({ redirect_uri: z.url() }).safeParse(request.body);
    if (!data) {
      response.status(400).json({
        error_type: 'OAuthException',
        code: 400,
        error_message: 'Invalid authorization code',
      });
      return;
    }
    const accountId = data.code.replace('code-', '');
    webhookUrls.set(accountId, data.redirect_uri.replace(/\/login$/, ''));
    response.json({
      access_token: createToken(accountId),
      user_id: Number(accountId),
      permissions: ['instagram_business_basic', 'instagram_business_manage_messages'],
    });
  });

  router.use((request, response, next) => {
    const token = getToken(request);
    if (getAccount(request).isUnreachable) {
      response.sendStatus(502);
    } else if (!token.startsWith('IGAA.') || store.isRevoked(token)) {
      sendRefusal(response, createGraphRefusal(190, 'Error validating access token'));
    } else {
      next();
    }
  });
  router.get(['/access_token', '/refresh_access_token'], (request, response) => {
    const account = getAccount(request);
    account.token = createToken(account.id);
    response.json({ access_token: account.token, token_type: 'bearer', expires_in: 5_184_000 });
  });
  router.get('/:version/me', (request, response) => {
    const account = getAccount(request);
    response.json({
      id: getFakeAppScopedUserId(account.id),
      user_id: account.id,
      username: account.name || 'my.salon',
    });
  });
  router.get('/:version/:customerId', (request, response) => {
    const customer = getAccount(request).customers.find(
      ({ id }) => id === request.params.customerId,
    );
    const photoUrl =
      customer?.photo &&
      `http://${request.host}${request.baseUrl}/downloads/${store.addFile(customer.photo)}`;
    if (customer) {
      response.json({ name: customer.name, username: customer.handle, profile_pic: photoUrl });
    } else {
      sendRefusal(
        response,
        createGraphRefusal(230, 'User consent is required to access user profile'),
      );
    }
  });
  router.post('/:version/:accountId/subscribed_apps', (request, response) => {
    const account = getAccount(request);
    const url = webhookUrls.get(account.id);
    if (url) account.webhook = { url, secret: FAKE_INSTAGRAM_APP.secret };
    response.json({ success: true });
  });
  router.delete('/:version/:accountId/subscribed_apps', (request, response) => {
    getAccount(request).webhook = null;
    response.json({ success: true });
  });
  router.post('/:version/:accountId/message_attachments', (request, response) => {
    const file = getUploadedFile(request);
    if (file) response.json({ attachment_id: store.addFile(file) });
    else sendRefusal(response, SEND_REFUSALS.rejected);
  });
  router.post('/:version/:accountId/messages', async (request, response) => {
    const account = getAccount(request);
    const { recipient, message } = sendSchema.parse(request.body);
    if (!message) {
      response.json({ recipient_id: recipient.id });
    } else if (Buffer.byteLength(message.text) > 1000) {
      sendRefusal(response, SEND_REFUSALS.rejected);
    } else {
      await handleSend(store, response, {
        account,
        message: {
          externalChatId: recipient.id,
          text: message.text,
          file: message.attachment && store.getFile(message.attachment.payload.attachment_id),
        },
        hasWindow: true,
        refusals: SEND_REFUSALS,
        async createResult(sentMessage) {
          if (account.shouldEchoSends) await echoSend(account, sentMessage);
          return { recipient_id: recipient.id, message_id: sentMessage.externalMessageId };
        },
      });
    }
  });
  return router;
}
