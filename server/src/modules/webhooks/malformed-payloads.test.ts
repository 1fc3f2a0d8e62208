import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { createInstagramFormat } from '../../../dev/fakes/messengers/instagram-webhooks.ts';
import {
  telegramBotFormat,
  telegramBusinessFormat,
} from '../../../dev/fakes/messengers/telegram-updates.ts';
import { whatsappFormat } from '../../../dev/fakes/messengers/whatsapp-webhooks.ts';
import { createChatOnNewChannel } from '../../../test/channels.ts';
import type { TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import type { TestServer } from '../../../test/test-server.ts';
import {
  CHANNEL_KINDS,
  MESSAGE_KINDS,
  type MessageKind,
} from '../../adapters/messengers/messenger.ts';

const MARKER = 'replaced-value';

/** JSON texts, including some that JSON.stringify cannot produce. Undefined removes the field. */
const replacementArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    'null',
    '""',
    '"a\\u0000b"',
    '"\\ud800"',
    '1e999',
    '-1e300',
    '99999999999999999999',
    '"__proto__"',
  ),
  fc.constantFrom(
    `"${'x'.repeat(50_000)}"`,
    `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
    `${'{"text":'.repeat(20_000)}0${'}'.repeat(20_000)}`,
  ),
  fc.json({ stringUnit: 'binary' }),
);

function createPayload(
  { fakes, clock }: TestServer,
  { channel, fakeCustomer: customer }: TestChat,
  kind: MessageKind,
  externalMessageId: string,
): unknown {
  const formats = {
    telegram_bot: telegramBotFormat,
    telegram_business: telegramBusinessFormat,
    whatsapp: whatsappFormat,
    instagram: createInstagramFormat(fakes.messengers.settings.instagramApiUrl ?? ''),
  };
  const message = {
    externalChatId: customer.id,
    externalMessageId,
    sender: 'customer',
    text: 'Hi',
    sentAt: clock.now().toISOString(),
    isDeleted: false,
  } as const;
  return formats[channel.kind].createMessagePayload(fakes.messengers.getAccount(channel), {
    message,
    customer,
    kind,
    fileId: '1',
  });
}

/** Serializes payload with one of its values, counted depth first, replaced by replacementJson. */
function replaceValue(
  payload: unknown,
  valueIndex: number,
  replacementJson: string | undefined,
): string {
  let valueCount = 0;
  JSON.stringify(payload, (_key, value: unknown) => {
    valueCount++;
    return value;
  });
  // Index 0 is the payload itself.
  let remainingCount = 1 + (valueIndex % (valueCount - 1));
  const json = JSON.stringify(payload, (_key, value: unknown) =>
    remainingCount-- === 0 ? replacementJson && MARKER : value,
  );
  return json.replace(`"${MARKER}"`, () => replacementJson ?? '');
}

describe.for(CHANNEL_KINDS)('the %s webhook', (channelKind) => {
  it(
    'acknowledges a message with any one value corrupted, and keeps the chat working',
    { timeout: 120_000 },
    async ({ server, owner }) => {
      const chat = await createChatOnNewChannel(server, owner, channelKind);
      let messageCount = 0;

      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...MESSAGE_KINDS),
          fc.noBias(fc.nat(1000)),
          replacementArbitrary,
          async (kind, valueIndex, replacementJson) => {
            const body = replaceValue(
              createPayload(server, chat, kind, String(++messageCount)),
              valueIndex,
              replacementJson,
            );

            expect(await server.fakes.messengers.postWebhook(chat.channel, body)).toBe(200);
          },
        ),
        { seed: 4, numRuns: 250, endOnFailure: true },
      );
      await chat.postCustomerMessage('Still there?');

      expect(await chat.loadMessages()).toContainEqual(
        expect.objectContaining({ body: 'Still there?' }),
      );
    },
  );

  it('stores text that contains a NUL byte and a lone surrogate', async ({ server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, channelKind);

    await chat.postCustomerMessage('a\0b\ud800');

    expect((await chat.loadMessages())[0]).toMatchObject({ body: 'ab\ufffd' });
  });

  it('acknowledges a signed body that is not a JSON object', async ({ server, owner }) => {
    const { channel } = await createChatOnNewChannel(server, owner, channelKind);

    const statusCodes = await Promise.all(
      ['', '{', 'null', '[]'].map((body) => server.fakes.messengers.postWebhook(channel, body)),
    );

    expect(statusCodes).toEqual([200, 200, 200, 200]);
  });
});

it.for(['not-a-uuid', '00000000-0000-4000-8000-000000000000'])(
  'acknowledges a webhook for the unknown channel %s',
  async (channelId, { api }) => {
    const response = await api.post(`/webhooks/telegram/${channelId}`).send({ update_id: 1 });

    expect(response.status).toBe(200);
  },
);
