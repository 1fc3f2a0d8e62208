import { z } from 'zod';
import type { ChannelAccount, ChannelAdapter } from '../channel-adapter.ts';
import { getCredential, isSameSecret } from '../credentials.ts';
import { sendInParts } from '../message-parts.ts';
import type {
  ChannelConnection,
  FileLimit,
  OutboundFile,
  OutboundMessage,
  OutboundTemplate,
} from '../messenger.ts';
import {
  createGraphClient,
  hasValidSignature,
  rejectDelete,
  successSchema,
} from '../meta/graph-api.ts';
import { downloadMetaMedia } from '../meta/media-download.ts';
import { createUploadRequest } from '../platform-request.ts';
import { getWebhookUrl, isForeignWebhook } from '../webhook-url.ts';
import { identifyWhatsAppAccount, type WhatsAppCredentials } from './whatsapp-account.ts';
import { classifyWhatsAppError } from './whatsapp-errors.ts';
import {
  fetchNumberState,
  registerPendingNumber,
  setNumberCallback,
  subscribeAppToMessages,
} from './whatsapp-number.ts';
import { createWhatsAppTemplateClient } from './whatsapp-templates.ts';
import { readWhatsAppWebhook } from './whatsapp-webhook.ts';

const FILE_LIMITS: FileLimit[] = [
  { mimeTypes: ['image/jpeg', 'image/png'], maxSizeBytes: 5 * 1024 * 1024 },
  {
    mimeTypes: ['audio/aac', 'audio/amr', 'audio/mpeg', 'audio/mp4', 'audio/x-m4a', 'audio/ogg'],
    maxSizeBytes: 16 * 1024 * 1024,
  },
  {
    mimeTypes: [
      'application/pdf',
      'text/plain',
      'application/msword',
      'application/vnd.ms-excel',
      'application/vnd.ms-powerpoint',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    ],
    maxSizeBytes: 100 * 1024 * 1024,
  },
];
const WHITESPACE_PATTERN = /\s+/g;

const objectIdSchema = z.object({ id: z.string() });
const sentMessageSchema = z.object({ messages: z.tuple([objectIdSchema]) });
const mediaSchema = z.object({ url: z.url() });

interface WhatsAppSettings {
  publicUrl: string;
  /** Includes the Graph API version. */
  apiUrl: string;
}

export interface WhatsAppAdapter extends ChannelAdapter {
  identifyAccount(credentials: WhatsAppCredentials): Promise<ChannelAccount>;
  verifyHandshake(connection: ChannelConnection, verifyToken: unknown): boolean;
}

function getMediaType(file: OutboundFile | undefined): 'image' | 'audio' | 'document' {
  if (file?.mimeType.startsWith('image/')) return 'image';
  return file?.mimeType.startsWith('audio/') ? 'audio' : 'document';
}

function toTemplateContent({ name, language, parameters }: OutboundTemplate): object {
  // WhatsApp refuses a parameter that is empty, or contains a line break, a tab or a run of spaces.
  const values = parameters.map((value) => ({
    type: 'text',
    text: value.replace(WHITESPACE_PATTERN, ' ').trim() || '-',
  }));
  return {
    name,
    language: { code: language },
    components: values.length > 0 ? [{ type: 'body', parameters: values }] : [],
  };
}

/** The WhatsApp Cloud API, through the owner's own Meta app. */
export function createWhatsAppAdapter({ publicUrl, apiUrl }: WhatsAppSettings): WhatsAppAdapter {
  const callGraph = createGraphClient(apiUrl, classifyWhatsAppError);

  function postToMessages<Result>(
    connection: ChannelConnection,
    fields: object,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const json = { messaging_product: 'whatsapp', ...fields };
    return callGraph(
      `${connection.externalAccountId}/messages`,
      { method: 'POST', accessToken: getCredential(connection, 'accessToken'), json },
      resultSchema,
    );
  }

  async function sendContent(
    connection: ChannelConnection,
    { externalChatId, messageId }: OutboundMessage,
    type: string,
    content: object,
  ): Promise<string> {
    // A business-scoped user id contains a dot; any other chat id is a phone number.
    const address = externalChatId.includes('.')
      ? { recipient: externalChatId }
      : { to: externalChatId };
    const { messages } = await postToMessages(
      connection,
      { ...address, type, [type]: content, biz_opaque_callback_data: messageId },
      sentMessageSchema,
    );
    return messages[0].id;
  }

  async function sendFile(
    connection: ChannelConnection,
    message: OutboundMessage,
    file: OutboundFile,
    caption: string,
  ): Promise<string> {
    const mimeType = file.mimeType === 'audio/x-m4a' ? 'audio/mp4' : file.mimeType;
    const upload = createUploadRequest({ messaging_product: 'whatsapp', type: mimeType }, 'file', {
      ...file,
      mimeType,
    });
    const { id } = await callGraph(
      `${connection.externalAccountId}/media`,
      { ...upload, accessToken: getCredential(connection, 'accessToken') },
      objectIdSchema,
    );
    const type = getMediaType(file);
    return sendContent(connection, message, type, {
      id,
      ...(caption && { caption }),
      ...(type === 'document' && { filename: file.name }),
    });
  }

  return {
    platform: 'whatsapp',
    capabilities: {
      deleteWindowHours: null,
      messagingWindowHours: 24,
      staffMessagingWindowHours: 24,
      supportsTemplates: true,
      fileLimits: FILE_LIMITS,
    },
    templates: createWhatsAppTemplateClient(callGraph),

    identifyAccount: (credentials) => identifyWhatsAppAccount(callGraph, credentials),

    async activate(connection) {
      const webhookUrl = getWebhookUrl(publicUrl, 'whatsapp', connection);
      // Subscribing comes first, so that a webhook that Meta cannot verify leaves the number as it is.
      await subscribeAppToMessages(callGraph, connection, webhookUrl);
      await registerPendingNumber(callGraph, connection);
      await setNumberCallback(callGraph, connection, webhookUrl);
      return { status: 'connected' };
    },

    // The business account stays subscribed, because its other numbers may be in use.
    async deactivate(connection) {
      const { webhookUrl } = await fetchNumberState(callGraph, connection);
      if (isForeignWebhook(webhookUrl, connection)) return;
      await setNumberCallback(callGraph, connection, '');
    },

    async checkHealth(connection) {
      const { status, webhookUrl } = await fetchNumberState(callGraph, connection);
      if (status === 'BANNED') return { status: 'error', errorCode: 'account_restricted' };
      if (status === 'PENDING') return { status: 'error', errorCode: 'permission_missing' };
      if (isForeignWebhook(webhookUrl, connection)) {
        return { status: 'error', errorCode: 'webhook_replaced' };
      }
      const expectedUrl = getWebhookUrl(publicUrl, 'whatsapp', connection);
      if (webhookUrl !== expectedUrl) {
        await subscribeAppToMessages(callGraph, connection, expectedUrl);
        await setNumberCallback(callGraph, connection, expectedUrl);
      }
      return { status: 'connected' };
    },

    verifyHandshake: (connection, verifyToken) =>
      isSameSecret(verifyToken, getCredential(connection, 'verifyToken')),
    verifyWebhook: (connection, request) =>
      hasValidSignature(request, getCredential(connection, 'appSecret')),
    readWebhook: (connection, payload, now) =>
      Promise.resolve(readWhatsAppWebhook(connection.externalAccountId, payload, now)),

    async sendMessage(connection, message) {
      if (message.template) {
        const content = toTemplateContent(message.template);
        const externalMessageId = await sendContent(connection, message, 'template', content);
        return { externalMessageId, externalPartIds: [] };
      }
      return sendInParts(message, {
        textLimit: { maxSize: 4096, unit: 'characters' },
        maxCaptionLength: getMediaType(message.file) === 'audio' ? 0 : 1024,
        sendText: (body) => sendContent(connection, message, 'text', { body }),
        sendFile: (file, caption) => sendFile(connection, message, file, caption),
      });
    },

    async showTyping(connection, { externalMessageId }) {
      if (externalMessageId === null) return;
      await postToMessages(
        connection,
        { status: 'read', message_id: externalMessageId, typing_indicator: { type: 'text' } },
        successSchema,
      );
    },

    deleteMessage: rejectDelete,

    async downloadMedia(connection, media) {
      const accessToken = getCredential(connection, 'accessToken');
      const { url } = await callGraph(
        encodeURIComponent(media.id),
        { accessToken, query: { phone_number_id: connection.externalAccountId } },
        mediaSchema,
      );
      return downloadMetaMedia({
        url,
        apiUrl,
        mimeType: media.mimeType,
        headers: { authorization: `Bearer ${accessToken}` },
      });
    },

    // The Cloud API has no profile call; the name arrives with every message.
    fetchProfile: () => Promise.resolve({ name: null, handle: null, photo: null }),
  };
}
