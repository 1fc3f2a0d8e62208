import type { Readable } from 'node:stream';

export const CHANNEL_KINDS = [
  'telegram_bot',
  'telegram_business',
  'whatsapp',
  'instagram',
] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

/** Account ids are unique within a platform. Both Telegram kinds share one. */
export const PLATFORMS = ['telegram', 'whatsapp', 'instagram'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const MESSAGE_KINDS = [
  'text',
  'image',
  'document',
  'audio',
  'voice',
  'video',
  'sticker',
  'location',
  'contact',
  'story_mention',
  'unsupported',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const CHANNEL_ERROR_CODES = [
  'token_revoked',
  'permission_missing',
  'account_detached',
  'account_restricted',
  'payment_required',
  'webhook_replaced',
  'unreachable',
] as const;
export type ChannelErrorCode = (typeof CHANNEL_ERROR_CODES)[number];

/**
 * - `channel_error`: nothing can be sent on the channel until the owner acts.
 * - `recipient_unreachable`: this customer blocked the business or has no account.
 * - `window_closed`: the messaging window of this chat has ended.
 * - `transient`: the platform did not process the request, so a retry is safe.
 * - `unknown_outcome`: the platform may have processed the request, so a retry may duplicate it.
 * - `rejected`: the platform refused this request for another reason.
 */
export const MESSENGER_ERROR_KINDS = [
  'channel_error',
  'recipient_unreachable',
  'window_closed',
  'transient',
  'unknown_outcome',
  'rejected',
] as const;
export type MessengerErrorKind = (typeof MESSENGER_ERROR_KINDS)[number];

interface MessengerErrorOptions extends ErrorOptions {
  channelErrorCode?: ChannelErrorCode;
  retryAfterMs?: number;
}

export class MessengerError extends Error {
  override readonly name = 'MessengerError';
  readonly kind: MessengerErrorKind;
  /** Set when `kind` is `channel_error`. */
  readonly channelErrorCode?: ChannelErrorCode;
  /** The delay that the platform asked for, when `kind` is `transient`. */
  readonly retryAfterMs?: number;

  constructor(kind: MessengerErrorKind, message: string, options: MessengerErrorOptions = {}) {
    super(message, options);
    this.kind = kind;
    this.channelErrorCode = options.channelErrorCode;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export interface FileLimit {
  /** Exact MIME types, or null for every type. */
  mimeTypes: string[] | null;
  maxSizeBytes: number;
}

export interface MessengerCapabilities {
  /** How long a sent message can be deleted; null if the platform has no delete API. */
  deleteWindowHours: number | null;
  /** How long after the customer's last message free text is accepted; null for no limit. */
  messagingWindowHours: number | null;
  /** The same window for messages that a person wrote. */
  staffMessagingWindowHours: number | null;
  /** Approved templates are accepted after the messaging window has closed. */
  supportsTemplates: boolean;
  /** The first matching entry applies. A file that matches none cannot be sent. */
  fileLimits: FileLimit[];
}

/** Stored encrypted. Only the adapter that created them interprets the keys. */
export type ChannelCredentials = Record<string, string>;

export interface ChannelConnection {
  channelId: string;
  kind: ChannelKind;
  externalAccountId: string;
  credentials: ChannelCredentials;
}

/** JSON-serializable, so that a job can carry it to `downloadMedia`. */
export interface MediaReference {
  /** The platform's file id or URL. */
  id: string;
  fileName: string | null;
  mimeType: string | null;
}

export interface MessageSender {
  name: string | null;
  /** The username, without "@". */
  handle: string | null;
  /** In E.164 format, and only if the platform verified that it belongs to the sender. */
  phone: string | null;
  /** The language tag of the sender's messenger app. */
  languageHint: string | null;
}

export interface InboundMessage {
  externalChatId: string;
  /** Unique within the chat. */
  externalMessageId: string;
  sentAt: Date;
  kind: MessageKind;
  /** The text, caption or summary, possibly empty. Well-formed and free of NUL characters. */
  text: string;
  media?: MediaReference;
  isStartCommand: boolean;
  /** The customer of the chat, also in an echo. */
  sender: MessageSender;
}

export interface OutboundFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

export interface OutboundTemplate {
  name: string;
  language: string;
  /** The values of the body's placeholders, in order. */
  parameters: string[];
}

export interface OutboundMessage {
  /** Our message id. Platforms that report statuses return it with them. */
  messageId: string;
  externalChatId: string;
  /** The caption when `file` is set. Ignored when `template` is set. */
  text: string;
  file?: OutboundFile;
  template?: OutboundTemplate;
  isWrittenByStaff: boolean;
}

export interface SentMessage {
  externalMessageId: string;
  /** The ids of the further parts of a message that was split to fit the platform's limits. */
  externalPartIds: string[];
}

export interface DownloadedMedia {
  /** The caller limits the size, and must consume or destroy the stream. */
  stream: Readable;
  mimeType: string | null;
}

export interface CustomerProfile {
  name: string | null;
  handle: string | null;
  /** Pass to `downloadMedia`. */
  photo: MediaReference | null;
}

/** Every method that calls the platform rejects with a `MessengerError`. */
export interface Messenger {
  platform: Platform;
  capabilities: MessengerCapabilities;
  sendMessage(connection: ChannelConnection, message: OutboundMessage): Promise<SentMessage>;
  /** `externalMessageId` is the customer's message that is being answered. */
  showTyping(
    connection: ChannelConnection,
    target: { externalChatId: string; externalMessageId: string | null },
  ): Promise<void>;
  /** `externalMessageIds` holds the message's `externalMessageId` and its `externalPartIds`. */
  deleteMessage(
    connection: ChannelConnection,
    target: { externalChatId: string; externalMessageIds: string[] },
  ): Promise<void>;
  downloadMedia(connection: ChannelConnection, media: MediaReference): Promise<DownloadedMedia>;
  fetchProfile(connection: ChannelConnection, externalChatId: string): Promise<CustomerProfile>;
}
