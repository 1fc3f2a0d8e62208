import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import type { Chat } from '../../src/api/generated';
import { createAccount, type Account } from './accounts';
import type { Fixtures } from './fixtures';
import {
  connectTelegramBot,
  getChatByName,
  sendCustomerMessage,
  type SimulatedCustomer,
} from './simulator';

const LONG_PRESS_MS = 700;

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const SAMPLE_PHOTO = readSampleFile('colour-swatches.jpg', 'image/jpeg');
export const SAMPLE_PDF = readSampleFile('aftercare.pdf', 'application/pdf');
export const SAMPLE_VOICE_NOTE = readSampleFile('voice-note.ogg', 'audio/ogg');
export const OVERSIZED_PDF = {
  ...SAMPLE_PDF,
  buffer: Buffer.concat([SAMPLE_PDF.buffer], 20 * 1024 * 1024),
};

function readSampleFile(name: string, mimeType: string): PickedFile {
  return { name, mimeType, buffer: readFileSync(`server/dev/samples/${name}`) };
}

/** Signs up a business whose Telegram bot has one chat, with Ana Silva. */
export async function createAccountWithChat(): Promise<{
  account: Account;
  customer: SimulatedCustomer;
  chat: Chat;
}> {
  const account = await createAccount();
  const channel = await connectTelegramBot(account);
  const customer = await sendCustomerMessage(
    { channelId: channel.id, name: 'Ana Silva' },
    'Hello there',
  );
  return { account, customer, chat: await getChatByName(account, customer.name) };
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: LONG_PRESS_MS });
}

export async function sendText(page: Page, t: Fixtures['t'], text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('thread:composer.label'), exact: true }).fill(text);
  await page.getByRole('button', { name: t('ui:send'), exact: true }).click();
}

export async function attachFile(page: Page, t: Fixtures['t'], file: PickedFile): Promise<void> {
  const source = file.mimeType.startsWith('image/') ? 'photoLibrary' : 'documents';
  await page.getByRole('button', { name: t('thread:attach.button') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t(`thread:attach.sources.${source}`) }).click();
  await (await fileChooser).setFiles(file);
}
