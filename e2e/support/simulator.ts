import { randomBytes, randomInt } from 'node:crypto';

import axios from 'axios';

import { connectChannel, listChats, type Channel, type Chat } from '../../src/api/generated';
import type { Account } from './accounts';
import { SERVER_URL } from './environment';

export interface SimulatedCustomer {
  channelId: string;
  /** The customer's id on the fake platform. Without it the simulator creates a new customer. */
  id?: string;
  name: string;
  phone?: string;
  language?: string;
}

interface CustomerMessage {
  text?: string;
  kind?: string;
  /** `content` is base64. */
  file?: { name: string; mimeType: string; content: string };
}

interface PlatformMessage extends Record<string, unknown> {
  text: string;
}

const simulatorApi = axios.create({ baseURL: `${SERVER_URL}/simulator/api` });

/** The fake Telegram accepts any token of this shape. */
export function createBotToken(): string {
  return `${randomInt(1e9, 1e10)}:AAF${randomBytes(16).toString('hex')}`;
}

export async function connectTelegramBot({ client }: Account): Promise<Channel> {
  return (
    await connectChannel({ client, body: { kind: 'telegram_bot', botToken: createBotToken() } })
  ).data;
}

/** The fake WhatsApp derives the phone number id from the account id, and has one app secret. */
export function createWhatsAppCredentials(): Record<
  'accessToken' | 'phoneNumberId' | 'businessAccountId' | 'appSecret',
  string
> {
  const businessAccountId = String(randomInt(1e9, 1e10));
  return {
    accessToken: `EAA${randomBytes(16).toString('hex')}`,
    phoneNumberId: `${businessAccountId}1`,
    businessAccountId,
    appSecret: '0123456789abcdef0123456789abcdef',
  };
}

export async function connectWhatsApp({ client }: Account): Promise<Channel> {
  return (
    await connectChannel({ client, body: { kind: 'whatsapp', ...createWhatsAppCredentials() } })
  ).data;
}

/** Resolves once the server has acknowledged the webhook. Pass the result to write again. */
export async function sendCustomerMessage(
  { channelId, ...customer }: SimulatedCustomer,
  message: string | CustomerMessage,
): Promise<SimulatedCustomer> {
  const content = typeof message === 'string' ? { text: message } : message;
  const { data } = await simulatorApi.post<{ customer: { id: string } }>('/messages', {
    channelId,
    customer,
    ...content,
  });
  return { channelId, ...customer, id: data.customer.id };
}

/** Returns the chat as the fake platform has it, with the messages of both sides. */
export async function getPlatformMessages({
  channelId,
  id,
}: SimulatedCustomer): Promise<PlatformMessage[]> {
  const { data } = await simulatorApi.get<{ messages: PlatformMessage[] }>('/conversation', {
    params: { channelId, customerId: id },
  });
  return data.messages;
}

/** Returns the lines of text that the simulator shows under a control. */
export async function getSimulatorControlLines(controlId: string): Promise<string[]> {
  const { data: controls } = await simulatorApi.get<{ id: string; lines: string[] }[]>('/controls');
  return controls.find(({ id }) => id === controlId)?.lines ?? [];
}

export async function setSimulatorControl(
  controlId: string,
  value: string,
  channelId?: string,
): Promise<void> {
  await simulatorApi.post(`/controls/${controlId}`, { value, channelId });
}

export async function getChatByName({ client }: Account, customerName: string): Promise<Chat> {
  const { data } = await listChats({ client, query: { search: customerName } });
  const chat = data.items.find(({ customer }) => customer.name === customerName);
  if (!chat) {
    throw new Error(`No chat has customerName ${customerName}`);
  }
  return chat;
}
