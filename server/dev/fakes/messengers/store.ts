import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Clock } from '../../../src/clock.ts';

const MESSAGING_WINDOW_MS = 24 * 60 * 60 * 1000;

/** `connection_lost` delivers the message and then drops the connection without a response. */
export const FAKE_SEND_FAILURES = [
  'rejected',
  'blocked',
  'window_closed',
  'rate_limited',
  'connection_lost',
] as const;
export type FakeSendFailure = (typeof FAKE_SEND_FAILURES)[number];

export interface FakeCustomer {
  /** Becomes the chat's `externalChatId`. Telegram needs digits. */
  id: string;
  name: string;
  handle?: string;
  /** In E.164 format. Only WhatsApp reveals it. */
  phone?: string;
  language?: string;
  /** The profile photo on Telegram and Instagram. Kept in memory only. */
  photo?: FakeFile;
}

export interface FakeFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

export interface FakeMessage {
  externalChatId: string;
  externalMessageId: string;
  /** `server` is a send through the API; `owner` is typed in the messenger's own app. */
  sender: 'customer' | 'server' | 'owner';
  text: string;
  file?: { name: string; mimeType: string; sizeBytes: number };
  templateName?: string;
  sentAt: string;
  isDeleted: boolean;
}

export interface FakeTemplate {
  name: string;
  language: string;
  status: 'PENDING' | 'APPROVED' | 'REJECTED';
  body: string;
}

export interface FakeBusinessConnection {
  id: string;
  user: { id: number; is_bot: false; first_name: string; username: string };
  is_enabled: boolean;
  rights: { can_reply?: boolean; can_delete_sent_messages?: boolean };
}

export interface FakeAccount {
  id: string;
  /** The username, or the display phone number on WhatsApp. */
  name: string;
  /** The token of the latest accepted request. */
  token: string;
  revokedTokens: string[];
  webhook: { url: string; secret: string } | null;
  isUnreachable: boolean;
  /** Telegram: the bot has business mode. WhatsApp: the number is registered for the Cloud API. */
  isRegistered: boolean;
  /** WhatsApp's two-step verification PIN. */
  pin?: string;
  shouldEchoSends: boolean;
  shouldFailNextDelete: boolean;
  nextSendFailures: FakeSendFailure[];
  customers: FakeCustomer[];
  messages: FakeMessage[];
  templates: FakeTemplate[];
  businessConnections: FakeBusinessConnection[];
}

export type NewFakeMessage = Pick<
  FakeMessage,
  'externalChatId' | 'sender' | 'text' | 'templateName'
> & { file?: FakeFile };

export interface FakeStore {
  clock: Clock;
  /** Creates the account on first use. */
  getAccount(id: string): FakeAccount;
  findAccountByToken(token: string): FakeAccount | undefined;
  findAccountByName(name: string): FakeAccount | undefined;
  isRevoked(token: string): boolean;
  addMessage(account: FakeAccount, message: NewFakeMessage): FakeMessage;
  /** Returns the failure that the next send to the chat meets, if any. */
  takeSendFailure(
    account: FakeAccount,
    externalChatId: string,
    options: { hasWindow: boolean },
  ): FakeSendFailure | undefined;
  /** File contents are kept in memory only. */
  addFile(file: FakeFile): string;
  getFile(fileId: string): FakeFile | undefined;
  save(): void;
}

export function createNumericId(): string {
  return String(randomInt(1_000_000_000, 10_000_000_000));
}

function loadAccounts(stateFile: string | undefined): FakeAccount[] {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-return -- only `save` writes this file.
  return stateFile && existsSync(stateFile) ? JSON.parse(readFileSync(stateFile, 'utf8')) : [];
}

export function createFakeStore(clock: Clock, stateFile: string | undefined): FakeStore {
  const accounts = new Map(loadAccounts(stateFile).map((account) => [account.id, account]));
  const files = new Map<string, FakeFile>();

  return {
    clock,

    getAccount(id) {
      const account = accounts.get(id) ?? {
        id,
        name: '',
        token: '',
        revokedTokens: [],
        webhook: null,
        isUnreachable: false,
        isRegistered: true,
        shouldEchoSends: false,
        shouldFailNextDelete: false,
        nextSendFailures: [],
        customers: [],
        messages: [],
        templates: [],
        businessConnections: [],
      };
      accounts.set(id, account);
      return account;
    },

    findAccountByToken: (token) =>
      [...accounts.values()].find((account) => account.token === token),
    findAccountByName: (name) =>
      [...accounts.values()].findLast((account) => account.name === name),
    isRevoked: (token) =>
      [...accounts.values()].some((account) => account.revokedTokens.includes(token)),

    addMessage(account, { file, ...fields }) {
      const message: FakeMessage = {
        ...fields,
        ...(file && {
          file: { name: file.name, mimeType: file.mimeType, sizeBytes: file.content.length },
        }),
        externalMessageId: String(1_000_000 + account.messages.length),
        sentAt: clock.now().toISOString(),
        isDeleted: false,
      };
      account.messages.push(message);
      return message;
    },

    takeSendFailure(account, externalChatId, { hasWindow }) {
      const lastCustomerMessage = account.messages.findLast(
        (message) => message.externalChatId === externalChatId && message.sender === 'customer',
      );
      const isWindowClosed =
        hasWindow &&
        lastCustomerMessage &&
        clock.now().getTime() - Date.parse(lastCustomerMessage.sentAt) > MESSAGING_WINDOW_MS;
      return isWindowClosed ? 'window_closed' : account.nextSendFailures.shift();
    },

    addFile(file) {
      const fileId = createNumericId();
      files.set(fileId, file);
      return fileId;
    },

    getFile: (fileId) => files.get(fileId),

    save() {
      if (!stateFile) return;
      mkdirSync(path.dirname(stateFile), { recursive: true });
      writeFileSync(
        stateFile,
        JSON.stringify([...accounts.values()], (key, value: unknown) =>
          key === 'photo' ? undefined : value,
        ),
      );
    },
  };
}
