import { expect } from '@playwright/test';

import { getSimulatorControlLines } from './simulator';

async function findLatestMail(recipient: string): Promise<string> {
  const mails = await getSimulatorControlLines('mail');
  return mails.find((mail) => mail.startsWith(`To ${recipient}:`)) ?? '';
}

/** Waits until the latest mail to `recipient` matches `pattern`, and returns the matched text. */
export async function waitForMailText(recipient: string, pattern: RegExp): Promise<string> {
  await expect.poll(() => findLatestMail(recipient)).toMatch(pattern);
  return pattern.exec(await findLatestMail(recipient))?.[0] ?? '';
}
