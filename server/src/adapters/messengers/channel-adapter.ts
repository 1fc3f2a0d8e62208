import type { IncomingHttpHeaders } from 'node:http';
import type {
  ChannelConnection,
  ChannelCredentials,
  ChannelErrorCode,
  InboundMessage,
  Messenger,
  MessengerError,
} from './messenger.ts';

/** The platform account that a set of credentials belongs to. */
export interface ChannelAccount {
  externalAccountId: string;
  /** The id by which Meta's callbacks name an Instagram account. */
  appScopedUserId?: string;
  accountName: string;
  shareUrl: string | null;
  credentials: ChannelCredentials;
}

export type CredentialsErrorCode =
  | 'invalid_token'
  | 'temporary_token'
  | 'registration_refused'
  | 'invalid_app_secret'
  | 'unknown_business_account'
  | 'unknown_phone_number'
  | 'permission_missing'
  | 'business_mode_disabled';

/** The platform answered, and refused what the owner entered. */
export class CredentialsError extends Error {
  override readonly name = 'CredentialsError';
  readonly code: CredentialsErrorCode;

  constructor(code: CredentialsErrorCode, options?: ErrorOptions) {
    super(`credentials refused with code ${code}`, options);
    this.code = code;
  }
}

/** What the platform reports about a channel. An absent field is unchanged. */
export interface ChannelState {
  status: 'connecting' | 'connected' | 'error';
  /** Set when `status` is `error`. */
  errorCode?: ChannelErrorCode;
  credentials?: ChannelCredentials;
  appScopedUserId?: string;
  supportsDelete?: boolean;
  accountName?: string;
  shareUrl?: string | null;
}

export interface HealthCheckConnection extends ChannelConnection {
  /** The stored value. While it is null, Instagram's health check fetches it. */
  appScopedUserId: string | null;
}

/** What the owner still has to do inside the messenger while a channel is `connecting`. */
export interface ChannelSetup {
  botUsername: string;
  /** The single-use link that proves the owner's identity; null after it was used. */
  verificationUrl: string | null;
}

/** The further files of one platform message have the ids "<id>#1", "<id>#2" and so on. */
export const ATTACHMENT_ID_SEPARATOR = '#';

export interface ExternalMessageKey {
  externalChatId: string;
  externalMessageId: string;
}

/** Our own message id where the platform returns it, since a status can precede the send's response. */
export type SentMessageKey = ExternalMessageKey | { messageId: string; externalMessageId: string };

/** `unknown` is a person or this server: the platform does not tell them apart. */
export type EchoAuthor = 'person' | 'automation' | 'unknown';

export interface IdentityChange {
  previousChatId: string;
  previousPhone: string | null;
  externalChatId: string;
  phone: string | null;
}

export type WebhookEvent =
  | { type: 'message'; message: InboundMessage }
  | { type: 'echo'; message: InboundMessage; author: EchoAuthor }
  | { type: 'edit'; key: ExternalMessageKey; text: string }
  | { type: 'unsend'; key: ExternalMessageKey }
  | { type: 'delivered'; key: SentMessageKey }
  | { type: 'failed'; key: SentMessageKey; error: MessengerError }
  | { type: 'identity_change'; change: IdentityChange }
  | { type: 'state_change'; state: ChannelState };

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
}

export const TEMPLATE_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type TemplateStatus = (typeof TEMPLATE_STATUSES)[number];

export interface MessageTemplate {
  name: string;
  /** The platform's language code, such as `pt_BR`. */
  language: string;
  status: TemplateStatus;
  /** Placeholders are `{{1}}`, `{{2}}` and so on. */
  body: string;
  parameterCount: number;
}

export interface TemplateDraft {
  /** Lowercase letters, digits and underscores. */
  name: string;
  /** An ISO 639-1 code. */
  language: string;
  category: 'utility' | 'marketing';
  body: string;
  /** One sample value per placeholder, for the platform's review. */
  exampleParameters: string[];
}

export interface TemplateClient {
  listTemplates(connection: ChannelConnection): Promise<MessageTemplate[]>;
  createTemplate(connection: ChannelConnection, draft: TemplateDraft): Promise<MessageTemplate>;
}

/** A messenger together with its channel's life cycle and webhook. */
export interface ChannelAdapter extends Messenger {
  /** Directs the account's webhook to this server. */
  activate(connection: ChannelConnection): Promise<ChannelState>;
  /** Removes the webhook, unless another service has replaced it. */
  deactivate(connection: ChannelConnection): Promise<void>;
  /** Tests the credentials, renews them if they are due, and repairs a lost webhook. */
  checkHealth(connection: HealthCheckConnection, now: Date): Promise<ChannelState>;
  verifyWebhook(connection: ChannelConnection, request: WebhookRequest): boolean;
  /** Accepts any JSON value, and skips the items that are malformed or belong to another account. */
  readWebhook(connection: ChannelConnection, payload: unknown, now: Date): Promise<WebhookEvent[]>;
  getSetup?(connection: ChannelConnection): ChannelSetup;
  /** Present if `capabilities.supportsTemplates` is true. */
  templates?: TemplateClient;
}
