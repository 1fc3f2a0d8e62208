import type { ChannelKind, MessageKind } from '../../../src/adapters/messengers/messenger.ts';
import { postWebhook, type FakeWebhookFormat } from './platform.ts';
import {
  createNumericId,
  type FakeAccount,
  type FakeCustomer,
  type FakeFile,
  type FakeMessage,
  type FakeSendFailure,
  type FakeStore,
  type FakeTemplate,
} from './store.ts';

/** A row of `channels` satisfies this. */
export interface FakeChannel {
  kind: ChannelKind;
  externalAccountId: string;
}

export interface FakeMessageInput {
  customer: FakeCustomer;
  text?: string;
  file?: FakeFile;
  /** Defaults to `text`, or to what the MIME type of `file` suggests. */
  kind?: MessageKind;
}

export interface FakeDelivery extends FakeMessage {
  /** Posts the same webhook again, as a platform does after a lost acknowledgement. */
  redeliver: () => Promise<void>;
}

/** Plays the customer, the owner and the platform, in the same way on every channel kind. */
export interface FakeMessengerDriver {
  /** Resolves once the server has acknowledged the webhook. */
  sendAsCustomer(channel: FakeChannel, input: FakeMessageInput): Promise<FakeDelivery>;
  /** The owner types in the messenger's own app. A Telegram bot has no such app. */
  sendAsOwner(channel: FakeChannel, input: FakeMessageInput): Promise<FakeDelivery>;
  /** Signs and posts any payload, and resolves with the HTTP status. */
  postWebhook(channel: FakeChannel, payload: unknown): Promise<number>;
  /** What the server sent, oldest first: to one customer, or to all. */
  getSentMessages(channel: FakeChannel, externalChatId?: string): FakeMessage[];
  /** Both directions of one chat, oldest first. */
  getChatMessages(channel: FakeChannel, externalChatId: string): FakeMessage[];
  getAccount(channel: FakeChannel): FakeAccount;
  /** Persists changes that were made directly to an account. */
  saveState(): void;
  failNextSend(channel: FakeChannel, failure?: FakeSendFailure): void;
  failNextDelete(channel: FakeChannel): void;
  setTokenRevoked(channel: FakeChannel, isRevoked: boolean): void;
  setUnreachable(channel: FakeChannel, isUnreachable: boolean): void;
  /** Ends the review of every pending template. */
  reviewTemplates(channel: FakeChannel, status: FakeTemplate['status']): void;
}

export function createFakeCustomer(
  kind: ChannelKind,
  overrides: Partial<FakeCustomer> = {},
): FakeCustomer {
  return {
    id: kind === 'whatsapp' ? `US.${createNumericId()}` : createNumericId(),
    name: 'Ana Silva',
    ...overrides,
  };
}

function getDefaultKind(file: FakeFile | undefined): MessageKind {
  if (!file) return 'text';
  if (file.mimeType.startsWith('audio/ogg')) return 'voice';
  return (
    (['image', 'audio', 'video'] as const).find((kind) => file.mimeType.startsWith(kind)) ??
    'document'
  );
}

export function createFakeMessengerDriver(
  store: FakeStore,
  formats: Record<ChannelKind, FakeWebhookFormat>,
): FakeMessengerDriver {
  const getAccount = (channel: FakeChannel): FakeAccount =>
    store.getAccount(channel.externalAccountId);

  function updateAccount(channel: FakeChannel, changes: Partial<FakeAccount>): void {
    Object.assign(getAccount(channel), changes);
    store.save();
  }

  async function deliverMessage(
    channel: FakeChannel,
    sender: 'customer' | 'owner',
    { customer, text = '', file, kind = getDefaultKind(file) }: FakeMessageInput,
  ): Promise<FakeDelivery> {
    const account = getAccount(channel);
    const format = formats[channel.kind];
    const message = store.addMessage(account, { externalChatId: customer.id, sender, text, file });
    updateAccount(channel, {
      customers: [...account.customers.filter(({ id }) => id !== customer.id), customer],
    });
    const payload = format.createMessagePayload(account, {
      message,
      customer,
      kind,
      fileId: file ? store.addFile(file) : createNumericId(),
    });

    async function postPayload(): Promise<void> {
      const statusCode = await postWebhook(account, format, payload);
      if (statusCode !== 200) {
        throw new Error(`webhook of kind ${channel.kind} returned statusCode ${statusCode}`);
      }
    }
    await postPayload();
    return { ...message, redeliver: postPayload };
  }

  return {
    getAccount,
    saveState() {
      store.save();
    },
    sendAsCustomer: (channel, input) => deliverMessage(channel, 'customer', input),
    sendAsOwner: (channel, input) => deliverMessage(channel, 'owner', input),
    postWebhook: (channel, payload) =>
      postWebhook(getAccount(channel), formats[channel.kind], payload),
    getSentMessages: (channel, externalChatId) =>
      getAccount(channel).messages.filter(
        (message) =>
          message.sender === 'server' &&
          (externalChatId === undefined || message.externalChatId === externalChatId),
      ),
    getChatMessages: (channel, externalChatId) =>
      getAccount(channel).messages.filter((message) => message.externalChatId === externalChatId),
    failNextSend(channel, failure = 'rejected') {
      updateAccount(channel, {
        nextSendFailures: [...getAccount(channel).nextSendFailures, failure],
      });
    },
    failNextDelete(channel) {
      updateAccount(channel, { shouldFailNextDelete: true });
    },
    setTokenRevoked(channel, isRevoked) {
      updateAccount(channel, { revokedTokens: isRevoked ? [getAccount(channel).token] : [] });
    },
    setUnreachable(channel, isUnreachable) {
      updateAccount(channel, { isUnreachable });
    },
    reviewTemplates(channel, status) {
      updateAccount(channel, {
        templates: getAccount(channel).templates.map((template) =>
          template.status === 'PENDING' ? { ...template, status } : template,
        ),
      });
    },
  };
}
