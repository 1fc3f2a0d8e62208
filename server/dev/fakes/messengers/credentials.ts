import { randomBytes } from 'node:crypto';
import type { WhatsAppCredentials } from '../../../src/adapters/messengers/whatsapp/whatsapp-account.ts';
import { createNumericId } from './store.ts';
import { FAKE_WHATSAPP_APP_SECRET, getFakePhoneNumberId } from './whatsapp-api.ts';

/** Passing the id of an existing bot gives that bot a new token. */
export function createFakeBotToken(botId = createNumericId()): string {
  return `${botId}:AAF${randomBytes(16).toString('hex')}`;
}

export function createFakeWhatsAppCredentials(
  businessAccountId = createNumericId(),
): WhatsAppCredentials {
  return {
    accessToken: `EAA${randomBytes(16).toString('hex')}`,
    phoneNumberId: getFakePhoneNumberId(businessAccountId),
    businessAccountId,
    appSecret: FAKE_WHATSAPP_APP_SECRET,
  };
}
