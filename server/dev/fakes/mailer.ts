import type { Mail, Mailer } from '../../src/adapters/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
  isReachable: boolean;
}

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    sentMails: [],
    isReachable: true,
    sendMail(mail) {
      if (!mailer.isReachable) return Promise.reject(new Error('fake mail server is unreachable'));
      mailer.sentMails.push(mail);
      return Promise.resolve();
    },
  };
  return mailer;
}
