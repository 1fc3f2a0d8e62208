import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import type { ChannelAdapter, WebhookRequest } from '../channel-adapter.ts';
import { getCredential, isRefusal, isSameSecret } from '../credentials.ts';
import { sendInParts } from '../message-parts.ts';
import type { ChannelConnection, FileLimit, OutboundFile, OutboundMessage } from '../messenger.ts';
import {
  createGraphClient,
  hasValidSignature,
  rejectDelete,
  successSchema,
  type GraphRequest,
} from '../meta/graph-api.ts';
import { downloadMetaMedia } from '../meta/media-download.ts';
import { readSignedRequest, type SignedRequest } from '../meta/signed-request.ts';
import { optionalNameSchema, toLenientSchema } from '../payload.ts';
import { createUploadRequest } from '../platform-request.ts';
import { classifyInstagramError } from './instagram-errors.ts';
import {
  createInstagramLogin,
  fetchAccount,
  fetchLongLivedToken,
  type InstagramLogin,
  type InstagramLoginSettings,
} from './instagram-login.ts';
import { readInstagramAccountIds, readInstagramWebhook } from './instagram-webhook.ts';

/** A token lasts 60 days, and can be refreshed once it is a day old. */
const TOKEN_REFRESH_AGE_DAYS = 7;
const SUBSCRIBED_FIELDS = 'messages,messaging_postbacks,messaging_seen,message_edit';
const FILE_LIMITS: FileLimit[] = [
  { mimeTypes: ['image/jpeg', 'image/png'], maxSizeBytes: 8 * 1024 * 1024 },
  {
    mimeTypes: ['audio/aac', 'audio/mp4', 'audio/x-m4a', 'audio/wav', 'application/pdf'],
    maxSizeBytes: 25 * 1024 * 1024,
  },
];

const sentMessageSchema = z.object({ message_id: z.string() });
const senderActionSchema = z.object({});
const attachmentSchema = z.object({ attachment_id: z.string() });
const profileSchema = z.object({
  name: optionalNameSchema,
  username: optionalNameSchema,
  profile_pic: toLenientSchema(z.url()),
});

export interface InstagramSettings {
  apiUrl: string;
  graphApiVersion: string;
  /** Null if the server has no Instagram app. */
  login: InstagramLoginSettings | null;
  /** A webhook may be signed with any of these. */
  signingSecrets: string[];
  verifyToken: string | undefined;
  /** Meta has approved the app for the HUMAN_AGENT tag. */
  hasHumanAgentAccess: boolean;
}

/** All accounts share the webhook URL and the signing secret of the server's Instagram app. */
export interface InstagramAdapter extends ChannelAdapter {
  login: InstagramLogin | null;
  verifyHandshake(verifyToken: unknown): boolean;
  verifyAppWebhook(request: WebhookRequest): boolean;
  readAccountIds(payload: unknown): string[];
  /** Returns undefined unless Meta signed this deauthorization or data deletion request. */
  readSignedRequest(signedRequest: string): SignedRequest | undefined;
}

function getAttachmentType({ mimeType }: OutboundFile): string {
  if (mimeType.startsWith('image/')) return 'image';
  return mimeType.startsWith('audio/') ? 'audio' : 'file';
}

export function createInstagramAdapter(settings: InstagramSettings): InstagramAdapter {
  const { apiUrl, graphApiVersion, hasHumanAgentAccess } = settings;
  const callGraph = createGraphClient(`${apiUrl}/${graphApiVersion}`, classifyInstagramError);
  const verifyAppWebhook = (request: WebhookRequest): boolean =>
    settings.signingSecrets.some((secret) => hasValidSignature(request, secret));

  function callAccountEdge<Result>(
    connection: ChannelConnection,
    edge: string,
    request: GraphRequest,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    return callGraph(
      `${connection.externalAccountId}/${edge}`,
      { method: 'POST', ...request, accessToken: getCredential(connection, 'accessToken') },
      resultSchema,
    );
  }

  async function subscribeAccount(connection: ChannelConnection): Promise<void> {
    await callAccountEdge(
      connection,
      'subscribed_apps',
      { query: { subscribed_fields: SUBSCRIBED_FIELDS } },
      successSchema,
    );
  }

  async function sendContent(
    connection: ChannelConnection,
    { externalChatId, isWrittenByStaff }: OutboundMessage,
    content: object,
  ): Promise<string> {
    const tagFields = isWrittenByStaff &&
      hasHumanAgentAccess && { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };
    const sentMessage = await callAccountEdge(
      connection,
      'messages',
      { json: { recipient: { id: externalChatId }, message: content, ...tagFields } },
      sentMessageSchema,
    );
    return sentMessage.message_id;
  }

  async function sendFile(
    connection: ChannelConnection,
    message: OutboundMessage,
    file: OutboundFile,
  ): Promise<string> {
    const type = getAttachmentType(file);
    const upload = createUploadRequest(
      { message: JSON.stringify({ attachment: { type, payload: { is_reusable: true } } }) },
      'filedata',
      file,
    );
    const payload = await callAccountEdge(
      connection,
      'message_attachments',
      upload,
      attachmentSchema,
    );
    return sendContent(connection, message, { attachment: { type, payload } });
  }

  return {
    platform: 'instagram',
    capabilities: {
      deleteWindowHours: null,
      messagingWindowHours: 24,
      staffMessagingWindowHours: hasHumanAgentAccess ? 7 * 24 : 24,
      supportsTemplates: false,
      fileLimits: FILE_LIMITS,
    },
    login: settings.login && createInstagramLogin(apiUrl, graphApiVersion, settings.login),

    async activate(connection) {
      await subscribeAccount(connection);
      return { status: 'connected' };
    },

    async deactivate(connection) {
      await callAccountEdge(connection, 'subscribed_apps', { method: 'DELETE' }, successSchema);
    },

    async checkHealth(connection, now) {
      // Meta unsubscribes an account after an hour of failed deliveries.
      await subscribeAccount(connection);
      const tokenAgeDays = differenceInDays(now, getCredential(connection, 'tokenIssuedAt'));
      const isRefreshDue = tokenAgeDays >= TOKEN_REFRESH_AGE_DAYS;
      if (!isRefreshDue && connection.appScopedUserId !== null) return { status: 'connected' };

      const accessToken = getCredential(connection, 'accessToken');
      // The username can change, and a channel from the first release has no appScopedUserId.
      const { appScopedUserId, accountName, shareUrl } = await fetchAccount(callGraph, accessToken);
      const query = { grant_type: 'ig_refresh_token', access_token: accessToken };
      const credentials = isRefreshDue
        ? await fetchLongLivedToken(apiUrl, 'refresh_access_token', query, now)
        : undefined;
      return { status: 'connected', appScopedUserId, accountName, shareUrl, credentials };
    },

    verifyHandshake: (verifyToken) =>
      settings.verifyToken !== undefined && isSameSecret(verifyToken, settings.verifyToken),
    verifyAppWebhook,
    verifyWebhook: (_connection, request) => verifyAppWebhook(request),
    readAccountIds: readInstagramAccountIds,
    readSignedRequest: (signedRequest) => readSignedRequest(signedRequest, settings.signingSecrets),
    readWebhook: (connection, payload, now) =>
      Promise.resolve(readInstagramWebhook(connection.externalAccountId, payload, now)),

    sendMessage: (connection, message) =>
      sendInParts(message, {
        textLimit: { maxSize: 1000, unit: 'bytes' },
        maxCaptionLength: 0,
        sendText: (text) => sendContent(connection, message, { text }),
        sendFile: (file) => sendFile(connection, message, file),
      }),

    async showTyping(connection, { externalChatId }) {
      await callAccountEdge(
        connection,
        'messages',
        { json: { recipient: { id: externalChatId }, sender_action: 'typing_on' } },
        senderActionSchema,
      );
    },

    deleteMessage: rejectDelete,

    downloadMedia: (_connection, media) =>
      downloadMetaMedia({ url: media.id, apiUrl, mimeType: media.mimeType }),

    async fetchProfile(connection, externalChatId) {
      const request = {
        accessToken: getCredential(connection, 'accessToken'),
        query: { fields: 'name,username,profile_pic' },
      };
      try {
        const profile = await callGraph(encodeURIComponent(externalChatId), request, profileSchema);
        const photoUrl = profile.profile_pic;
        return {
          name: profile.name ?? null,
          handle: profile.username ?? null,
          photo: photoUrl ? { id: photoUrl, fileName: null, mimeType: null } : null,
        };
      } catch (error) {
        if (!isRefusal(error)) throw error;
        // Instagram withholds some profiles with a permission code, which is not a channel error.
        return { name: `Instagram #${externalChatId.slice(-4)}`, handle: null, photo: null };
      }
    },
  };
}
