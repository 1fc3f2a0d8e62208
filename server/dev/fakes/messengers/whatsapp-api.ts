import { createHmac } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { sendHttpRequest } from '../../../src/adapters/http-client.ts';
import { renderTemplateBody } from '../../../src/adapters/messengers/template-body.ts';
import {
  createGraphRefusal,
  getBearerToken,
  getUploadedFile,
  handleSend,
  sendRefusal,
  sendStoredFile,
  type FakeRefusals,
} from './platform.ts';
import type { FakeStore } from './store.ts';

export const FAKE_WHATSAPP_APP_SECRET = '0123456789abcdef0123456789abcdef';
export const FAKE_TEMPORARY_TOKEN = 'EAAtemporary';
const APP_ID = '700100200300';
const HANDSHAKE_REFUSAL = createGraphRefusal(2200, 'Callback verification failed');

const SEND_REFUSALS: FakeRefusals = {
  rejected: createGraphRefusal(131009, 'Parameter value is not valid'),
  blocked: createGraphRefusal(131026, 'Message undeliverable'),
  window_closed: createGraphRefusal(131047, 'Re-engagement message'),
  rate_limited: createGraphRefusal(130429, 'Rate limit hit'),
};

const mediaSchema = z
  .object({ id: z.string(), caption: z.string().max(1024).optional() })
  .optional();
const sendSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  to: z.string().optional(),
  recipient: z.string().optional(),
  text: z.object({ body: z.string().max(4096) }).optional(),
  image: mediaSchema,
  audio: mediaSchema,
  document: mediaSchema,
  template: z
    .object({
      name: z.string(),
      language: z.object({ code: z.string() }),
      components: z.array(z.object({ parameters: z.array(z.object({ text: z.string() })) })),
    })
    .optional(),
});
const templateSchema = z.object({
  name: z.string(),
  language: z.string(),
  components: z.tuple([z.object({ text: z.string() })]),
});
const subscriptionSchema = z.object({ callback_url: z.string(), verify_token: z.string() });
const registrationSchema = z.object({ pin: z.string().regex(/^\d{6}$/) });
const callbackSchema = z.object({
  webhook_configuration: z.object({
    override_callback_uri: z.string(),
    verify_token: z.string().default(''),
  }),
});

/** Every business account has one number, whose id is the account's id followed by 1. */
export function getFakePhoneNumberId(businessAccountId: string): string {
  return `${businessAccountId}1`;
}

async function passesHandshake(url: string, verifyToken: string): Promise<boolean> {
  const query = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.verify_token': verifyToken,
    'hub.challenge': '1158201444',
  });
  const response = await sendHttpRequest(`${url}?${query.toString()}`);
  return (await response.body.text()) === query.get('hub.challenge');
}

function createTokenCheck(store: FakeStore): RequestHandler {
  return (request, response, next) => {
    const token = getBearerToken(request);
    const isValid =
      (token.startsWith('EAA') && !store.isRevoked(token)) ||
      token === `${APP_ID}|${FAKE_WHATSAPP_APP_SECRET}`;
    const proof = request.query.appsecret_proof;
    if (store.findAccountByToken(token)?.isUnreachable) {
      response.sendStatus(502);
    } else if (!isValid) {
      sendRefusal(response, createGraphRefusal(190, 'Invalid OAuth access token'));
    } else if (
      proof &&
      proof !== createHmac('sha256', FAKE_WHATSAPP_APP_SECRET).update(token).digest('hex')
    ) {
      sendRefusal(
        response,
        createGraphRefusal(100, 'Invalid appsecret_proof provided in the API argument'),
      );
    } else {
      next();
    }
  };
}

function addAccountRoutes(router: Router, store: FakeStore): void {
  router.get('/me/permissions', (_request, response) => {
    response.json({
      data: ['whatsapp_business_messaging', 'whatsapp_business_management'].map((permission) => ({
        permission,
        status: 'granted',
      })),
    });
  });
  router.get('/debug_token', (request, response) => {
    const isTemporary = request.query.input_token === FAKE_TEMPORARY_TOKEN;
    const expiresAt = isTemporary ? getUnixTime(addDays(store.clock.now(), 1)) : 0;
    response.json({ data: { app_id: APP_ID, is_valid: true, expires_at: expiresAt } });
  });
  router.get(`/${APP_ID}/subscriptions`, (_request, response) => {
    response.json({ data: [] });
  });
  router.post(`/${APP_ID}/subscriptions`, async (request, response) => {
    const { callback_url: url, verify_token: verifyToken } = subscriptionSchema.parse(request.body);
    if (await passesHandshake(url, verifyToken)) response.json({ success: true });
    else sendRefusal(response, HANDSHAKE_REFUSAL);
  });
  router.post('/:businessAccountId/subscribed_apps', (_request, response) => {
    response.json({ success: true });
  });
  router.get('/:businessAccountId/phone_numbers', (request, response) => {
    const account = store.getAccount(getFakePhoneNumberId(request.params.businessAccountId));
    account.token = getBearerToken(request);
    response.json({
      data: [
        {
          id: account.id,
          display_phone_number: account.name || '+1 415-555-0134',
          verified_name: 'Salon',
        },
      ],
    });
  });
  router.post('/:phoneNumberId/register', (request, response) => {
    const account = store.getAccount(request.params.phoneNumberId);
    const { pin } = registrationSchema.parse(request.body);
    if (account.pin !== undefined && account.pin !== pin) {
      sendRefusal(response, createGraphRefusal(133005, 'Two step verification PIN Mismatch'));
      return;
    }
    account.pin = pin;
    account.isRegistered = true;
    response.json({ success: true });
  });
  router.post('/:phoneNumberId', async (request, response) => {
    const { override_callback_uri: url, verify_token: verifyToken } = callbackSchema.parse(
      request.body,
    ).webhook_configuration;
    if (url && !(await passesHandshake(url, verifyToken))) {
      sendRefusal(response, HANDSHAKE_REFUSAL);
      return;
    }
    store.getAccount(request.params.phoneNumberId).webhook = url
      ? { url, secret: FAKE_WHATSAPP_APP_SECRET }
      : null;
    response.json({ success: true });
  });
}

function addTemplateRoutes(router: Router, store: FakeStore): void {
  router.get('/:businessAccountId/message_templates', (request, response) => {
    const { templates } = store.getAccount(getFakePhoneNumberId(request.params.businessAccountId));
    response.json({
      data: templates.map(({ body, ...template }) => ({
        ...template,
        components: [{ type: 'BODY', text: body }],
      })),
    });
  });
  router.post('/:businessAccountId/message_templates', (request, response) => {
    const { templates } = store.getAccount(getFakePhoneNumberId(request.params.businessAccountId));
    const { name, language, components } = templateSchema.parse(request.body);
    if (templates.some((template) => template.name === name && template.language === language)) {
      sendRefusal(
        response,
        createGraphRefusal(100, 'Content in this language already exists', 2388024),
      );
      return;
    }
    templates.push({ name, language, status: 'PENDING', body: components[0].text });
    response.json({ id: String(templates.length), status: 'PENDING', category: 'UTILITY' });
  });
}

function addMessageRoutes(router: Router, store: FakeStore): void {
  router.post('/:phoneNumberId/messages', async (request, response) => {
    const account = store.getAccount(request.params.phoneNumberId);
    const send = sendSchema.parse(request.body);
    const externalChatId = send.recipient ?? send.to;
    if (externalChatId === undefined) {
      response.json({ success: true });
      return;
    }
    const template = account.templates.find(
      ({ name, language, status }) =>
        name === send.template?.name &&
        language === send.template.language.code &&
        status === 'APPROVED',
    );
    if (send.template && !template) {
      sendRefusal(
        response,
        createGraphRefusal(132001, 'Template name does not exist in the translation'),
      );
      return;
    }
    const media = send.image ?? send.audio ?? send.document;
    const parameters = send.template?.components[0]?.parameters.map(({ text }) => text) ?? [];
    const text = template
      ? renderTemplateBody(template.body, parameters)
      : (send.text?.body ?? media?.caption ?? '');
    await handleSend(store, response, {
      account,
      message: {
        externalChatId,
        text,
        file: media && store.getFile(media.id),
        templateName: template?.name,
      },
      hasWindow: !template,
      refusals: SEND_REFUSALS,
      createResult: (message) => ({
        messaging_product: 'whatsapp',
        messages: [{ id: message.externalMessageId }],
      }),
    });
  });
  router.post('/:phoneNumberId/media', (request, response) => {
    const file = getUploadedFile(request);
    if (file) response.json({ id: store.addFile(file) });
    else sendRefusal(response, SEND_REFUSALS.rejected);
  });
  router.get('/downloads/:fileId', (request, response) => {
    sendStoredFile(response, store.getFile(request.params.fileId));
  });
  router.get('/:objectId', (request, response) => {
    const { objectId } = request.params;
    if (request.query.fields === undefined) {
      response.json({
        id: objectId,
        url: `http://${request.host}${request.baseUrl}/downloads/${objectId}`,
      });
      return;
    }
    const { isRegistered, webhook } = store.getAccount(objectId);
    response.json({
      id: objectId,
      status: isRegistered ? 'CONNECTED' : 'PENDING',
      webhook_configuration: { phone_number: webhook?.url },
    });
  });
}

/** The Cloud API. Every token that starts with "EAA" is valid until it is revoked. */
export function createFakeWhatsAppApi(store: FakeStore): Router {
  const router = Router().use(createTokenCheck(store));
  addAccountRoutes(router, store);
  addTemplateRoutes(router, store);
  addMessageRoutes(router, store);
  return Router().use('/:version', router);
}
