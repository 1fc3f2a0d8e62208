import { randomInt } from 'node:crypto';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { CredentialsError, type ChannelAccount } from '../channel-adapter.ts';
import { checkCredential, createRandomSecret, getCredential } from '../credentials.ts';
import type { ChannelConnection } from '../messenger.ts';
import { signWithAppSecret, successSchema, type CallGraph } from '../meta/graph-api.ts';

const REQUIRED_PERMISSIONS = ['whatsapp_business_messaging', 'whatsapp_business_management'];
const WEBHOOK_OBJECT = 'whatsapp_business_account';

const permissionsSchema = z.object({
  data: z.array(z.object({ permission: z.string(), status: z.string() })),
});
const phoneNumbersSchema = z.object({
  data: z.array(z.object({ id: z.string(), display_phone_number: z.string() })),
});
const phoneStatusSchema = z.object({ status: z.string().optional() });
const appSchema = z.object({ id: z.string().optional() });
const subscriptionsSchema = z.object({
  data: z.array(
    z.object({ object: z.string(), fields: z.array(z.object({ name: z.string() })).default([]) }),
  ),
});

export interface WhatsAppCredentials {
  accessToken: string;
  phoneNumberId: string;
  businessAccountId: string;
  appSecret: string;
}

/** The ids become URL path segments and the token a header value. */
function checkFormat({ accessToken, phoneNumberId, businessAccountId }: WhatsAppCredentials): void {
  if (!/^\d+$/.test(phoneNumberId)) throw new CredentialsError('unknown_phone_number');
  if (!/^\d+$/.test(businessAccountId)) throw new CredentialsError('unknown_business_account');
  if (!/^[!-~]+$/.test(accessToken)) throw new CredentialsError('invalid_token');
}

/** Each request adds one credential, so that a refusal identifies the wrong one. */
export async function identifyWhatsAppAccount(
  callGraph: CallGraph,
  input: WhatsAppCredentials,
): Promise<ChannelAccount> {
  checkFormat(input);
  const { accessToken, phoneNumberId, businessAccountId, appSecret } = input;

  const permissions = await checkCredential(
    callGraph('me/permissions', { accessToken }, permissionsSchema),
    'invalid_token',
  );
  const grantedPermissions = permissions.data
    .filter(({ status }) => status === 'granted')
    .map(({ permission }) => permission);
  if (!REQUIRED_PERMISSIONS.every((permission) => grantedPermissions.includes(permission)))
    throw new CredentialsError('permission_missing');

  const query = { appsecret_proof: signWithAppSecret(accessToken, appSecret) };
  await checkCredential(
    callGraph('me/permissions', { accessToken, query }, permissionsSchema),
    'invalid_app_secret',
  );

  const phoneNumbers = await checkCredential(
    callGraph(`${businessAccountId}/phone_numbers`, { accessToken }, phoneNumbersSchema),
    'unknown_business_account',
  );
  const phoneNumber = phoneNumbers.data.find(({ id }) => id === phoneNumberId);
  if (!phoneNumber) throw new CredentialsError('unknown_phone_number');

  const digits = phoneNumber.display_phone_number.replace(/\D/g, '');
  return {
    externalAccountId: phoneNumberId,
    accountName: parsePhoneNumberFromString(`+${digits}`)?.formatInternational() ?? `+${digits}`,
    shareUrl: `https://wa.me/${digits}`,
    credentials: { accessToken, businessAccountId, appSecret, verifyToken: createRandomSecret() },
  };
}

export async function fetchPhoneStatus(
  callGraph: CallGraph,
  connection: ChannelConnection,
): Promise<string | undefined> {
  const request = {
    accessToken: getCredential(connection, 'accessToken'),
    query: { fields: 'status' },
  };
  const { status } = await callGraph(connection.externalAccountId, request, phoneStatusSchema);
  return status;
}

/**
 * Meta's dashboards add and verify a number, but only the API registers it. Registration sets a
 * two-step verification PIN, which the owner can replace in WhatsApp Manager.
 */
export async function registerPendingNumber(
  callGraph: CallGraph,
  connection: ChannelConnection,
): Promise<void> {
  if ((await fetchPhoneStatus(callGraph, connection)) !== 'PENDING') return;
  const json = { messaging_product: 'whatsapp', pin: String(randomInt(100_000, 1_000_000)) };
  await callGraph(
    `${connection.externalAccountId}/register`,
    { method: 'POST', accessToken: getCredential(connection, 'accessToken'), json },
    successSchema,
  );
}

/** A number's callback only receives the fields that its Meta app subscribes to. */
export async function subscribeAppToMessages(
  callGraph: CallGraph,
  connection: ChannelConnection,
  webhookUrl: string,
): Promise<void> {
  const accessToken = getCredential(connection, 'accessToken');
  await callGraph(
    `${getCredential(connection, 'businessAccountId')}/subscribed_apps`,
    { method: 'POST', accessToken },
    successSchema,
  );

  const app = await callGraph('app', { accessToken }, appSchema);
  if (!app.id) return;
  const appToken = `${app.id}|${getCredential(connection, 'appSecret')}`;
  const subscriptions = await callGraph(
    `${app.id}/subscriptions`,
    { accessToken: appToken },
    subscriptionsSchema,
  );
  if (
    subscriptions.data.some(
      ({ object, fields }) =>
        object === WEBHOOK_OBJECT && fields.some(({ name }) => name === 'messages'),
    )
  )
    return;

  const json = {
    object: WEBHOOK_OBJECT,
    callback_url: webhookUrl,
    verify_token: getCredential(connection, 'verifyToken'),
    fields: 'messages,smb_message_echoes',
  };
  await callGraph(
    `${app.id}/subscriptions`,
    { method: 'POST', accessToken: appToken, json },
    successSchema,
  );
}

/** An empty `webhookUrl` removes the number's callback. */
export async function setNumberCallback(
  callGraph: CallGraph,
  connection: ChannelConnection,
  webhookUrl: string,
): Promise<void> {
  const configuration = {
    override_callback_uri: webhookUrl,
    ...(webhookUrl && { verify_token: getCredential(connection, 'verifyToken') }),
  };
  await callGraph(
    connection.externalAccountId,
    {
      method: 'POST',
      accessToken: getCredential(connection, 'accessToken'),
      json: { webhook_configuration: configuration },
    },
    successSchema,
  );
}
