import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { checkCredential, getCredential } from '../credentials.ts';
import type { ChannelConnection } from '../messenger.ts';
import { successSchema, type CallGraph } from '../meta/graph-api.ts';

const WEBHOOK_OBJECT = 'whatsapp_business_account';

const numberStateSchema = z.object({
  status: z.string().optional(),
  webhook_configuration: z.object({ phone_number: z.string().optional() }).optional(),
});
const subscriptionsSchema = z.object({
  data: z.array(
    z.object({ object: z.string(), fields: z.array(z.object({ name: z.string() })).default([]) }),
  ),
});

/** `webhookUrl` is empty if the number has no callback of its own. */
export async function fetchNumberState(
  callGraph: CallGraph,
  connection: ChannelConnection,
): Promise<{ status: string | undefined; webhookUrl: string }> {
  const request = {
    accessToken: getCredential(connection, 'accessToken'),
    query: { fields: 'status,webhook_configuration' },
  };
  const state = await callGraph(connection.externalAccountId, request, numberStateSchema);
  return { status: state.status, webhookUrl: state.webhook_configuration?.phone_number ?? '' };
}

/**
 * Meta's dashboards add and verify a number, but only the API registers it. Registration sets a
 * two-step verification PIN, which is not stored: WhatsApp Manager replaces it without the old one.
 */
export async function registerPendingNumber(
  callGraph: CallGraph,
  connection: ChannelConnection,
): Promise<void> {
  const { status } = await fetchNumberState(callGraph, connection);
  if (status !== 'PENDING') return;
  const json = { messaging_product: 'whatsapp', pin: String(randomInt(100_000, 1_000_000)) };
  const registration = callGraph(
    `${connection.externalAccountId}/register`,
    { method: 'POST', accessToken: getCredential(connection, 'accessToken'), json },
    successSchema,
  );
  await checkCredential(registration, 'registration_refused');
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

  const { appId } = connection.credentials;
  if (!appId) return;
  const appToken = `${appId}|${getCredential(connection, 'appSecret')}`;
  const subscriptions = await callGraph(
    `${appId}/subscriptions`,
    { accessToken: appToken },
    subscriptionsSchema,
  );
  const subscription = subscriptions.data.find(({ object }) => object === WEBHOOK_OBJECT);
  if (subscription?.fields.some(({ name }) => name === 'messages')) return;

  const json = {
    object: WEBHOOK_OBJECT,
    callback_url: webhookUrl,
    verify_token: getCredential(connection, 'verifyToken'),
    fields: 'messages,smb_message_echoes',
  };
  await callGraph(
    `${appId}/subscriptions`,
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
