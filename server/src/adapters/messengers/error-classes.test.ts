import { describe, expect, it } from 'vitest';
import { classifyInstagramError } from './instagram/instagram-errors.ts';
import type { MessengerError } from './messenger.ts';
import { classifyTelegramError } from './telegram/telegram-api.ts';
import { classifyWhatsAppError } from './whatsapp/whatsapp-errors.ts';

function getErrorClass(error: MessengerError | null): string | undefined {
  return error?.channelErrorCode ?? error?.kind;
}

describe('Telegram', () => {
  it.each([
    [401, 'Unauthorized', 'token_revoked'],
    [400, 'Bad Request: BUSINESS_CONNECTION_INVALID', 'account_detached'],
    [403, 'Forbidden: bot was blocked by the user', 'recipient_unreachable'],
    [400, 'Bad Request: BUSINESS_PEER_INVALID', 'recipient_unreachable'],
    [400, 'Bad Request: BUSINESS_PEER_USAGE_MISSING', 'window_closed'],
    [429, 'Too Many Requests', 'transient'],
    [400, 'Bad Request: message is too long', 'rejected'],
    [502, 'Bad Gateway', 'unknown_outcome'],
  ])('classifies %i "%s" as %s', (statusCode, description, expectedClass) => {
    expect(
      getErrorClass(classifyTelegramError('sendMessage', statusCode, { ok: false, description })),
    ).toBe(expectedClass);
  });

  it('passes on the delay of a rate limit', () => {
    expect(
      classifyTelegramError('sendMessage', 429, { ok: false, parameters: { retry_after: 7 } })
        .retryAfterMs,
    ).toBe(7000);
  });
});

describe('WhatsApp', () => {
  it.each([
    [[0, 190], 'token_revoked'],
    [[3, 10, 200, 299], 'permission_missing'],
    [[368, 131031], 'account_restricted'],
    [[131042], 'payment_required'],
    [[131026, 131050], 'recipient_unreachable'],
    [[131047], 'window_closed'],
    [[4, 80007, 130429, 131016, 131056, 131057], 'transient'],
    [[100, 131009], undefined],
  ])('classifies codes %j as %s', (codes, expectedClass) => {
    expect(codes.map((code) => getErrorClass(classifyWhatsAppError({ code })))).toEqual(
      codes.map(() => expectedClass),
    );
  });
});

describe('Instagram', () => {
  it.each([
    [190, undefined, 'token_revoked'],
    [10, undefined, 'permission_missing'],
    [200, undefined, 'permission_missing'],
    [551, undefined, 'recipient_unreachable'],
    [10, 2018108, 'recipient_unreachable'],
    [200, 1545041, 'recipient_unreachable'],
    [10, 2534022, 'window_closed'],
    [10, 2018278, 'window_closed'],
    [2, undefined, 'transient'],
    [4, undefined, 'transient'],
    [17, undefined, 'transient'],
    [613, undefined, 'transient'],
  ])('classifies code %i with subcode %s as %s', (code, subcode, expectedClass) => {
    expect(getErrorClass(classifyInstagramError({ code, error_subcode: subcode }))).toBe(
      expectedClass,
    );
  });
});
