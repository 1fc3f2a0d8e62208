import type { TestServer } from './test-server.ts';

/** Returns the invitation or reset code in the most recent mail. */
export function getMailedCode({ fakes }: TestServer): string {
  const text = fakes.mailer.sentMails.at(-1)?.text ?? '';
  const code = /^(\d{8}|\w{5}-\w{5})$/m.exec(text)?.[0];
  if (!code) throw new Error(`no code in the latest mail text "${text}"`);
  return code;
}
