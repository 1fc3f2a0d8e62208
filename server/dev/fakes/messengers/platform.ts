import { createHmac } from 'node:crypto';
import type { Request, Response } from 'express';
import { sendHttpRequest } from '../../../src/adapters/http-client.ts';
import type { MessageKind } from '../../../src/adapters/messengers/messenger.ts';
import type {
  FakeAccount,
  FakeCustomer,
  FakeFile,
  FakeMessage,
  FakeSendFailure,
  FakeStore,
  NewFakeMessage,
} from './store.ts';

/** The HTTP status and the body of a platform's refusal. */
export type FakeRefusal = [statusCode: number, body: object];
export type FakeRefusals = Record<Exclude<FakeSendFailure, 'connection_lost'>, FakeRefusal>;

export interface FakeWebhookMessage {
  message: FakeMessage;
  customer: FakeCustomer;
  kind: MessageKind;
  fileId: string;
}

/** How one channel kind reports messages to the server. */
export interface FakeWebhookFormat {
  createMessagePayload(account: FakeAccount, item: FakeWebhookMessage): unknown;
  createHeaders(secret: string, body: string): Record<string, string>;
}

export const SAMPLE_LOCATION = { latitude: 45.5231, longitude: -122.6765 };
export const SAMPLE_CONTACT = { name: 'Alex Rivera', phone: '+12025550188' };

export function createMetaHeaders(appSecret: string, body: string): Record<string, string> {
  return {
    'x-hub-signature-256': `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`,
  };
}

export function createGraphRefusal(code: number, message: string, subcode?: number): FakeRefusal {
  return [
    code === 190 ? 401 : 400,
    { error: { message, type: 'OAuthException', code, error_subcode: subcode } },
  ];
}

export function sendRefusal(response: Response, [statusCode, body]: FakeRefusal): void {
  response.status(statusCode).json(body);
}

export function getBearerToken(request: Request): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

export function getUploadedFile(request: Request): FakeFile | undefined {
  const upload = Array.isArray(request.files) ? request.files[0] : undefined;
  return upload && { name: upload.originalname, mimeType: upload.mimetype, content: upload.buffer };
}

export function sendStoredFile(response: Response, file: FakeFile | undefined): void {
  if (file) response.type(file.mimeType).send(file.content);
  else response.sendStatus(404);
}

/** Resolves with the server's HTTP status. A string `payload` is sent as it is. */
export async function postWebhook(
  account: FakeAccount,
  format: FakeWebhookFormat,
  payload: unknown,
): Promise<number> {
  if (!account.webhook) throw new Error(`fake account ${account.id} has no webhook`);
  const body = typeof payload === 'string' ? payload : JSON.stringify(payload);
  const headers = {
    'content-type': 'application/json',
    ...format.createHeaders(account.webhook.secret, body),
  };
  const response = await sendHttpRequest(account.webhook.url, { method: 'POST', headers, body });
  await response.body.dump();
  return response.statusCode;
}

interface FakeSend {
  account: FakeAccount;
  message: Omit<NewFakeMessage, 'sender'>;
  hasWindow: boolean;
  refusals: FakeRefusals;
  createResult(message: FakeMessage): object | Promise<object>;
}

export async function handleSend(
  store: FakeStore,
  response: Response,
  send: FakeSend,
): Promise<void> {
  const failure = store.takeSendFailure(send.account, send.message.externalChatId, send);
  if (failure && failure !== 'connection_lost') {
    sendRefusal(response, send.refusals[failure]);
    return;
  }
  const message = store.addMessage(send.account, { ...send.message, sender: 'server' });
  if (failure) response.destroy();
  else response.json(await send.createResult(message));
}
