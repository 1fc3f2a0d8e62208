import { CHAT_ID, createMessage } from '../../../test/thread';
import type { Message } from '../../api/generated';
import { buildThreadRows } from './threadRows';

function createMessageAt(
  sequence: number,
  localTime: string,
  overrides: Partial<Message> = {},
): Message {
  return createMessage(sequence, { createdAt: new Date(localTime).toISOString(), ...overrides });
}

describe('buildThreadRows', () => {
  it('starts a day at local midnight', () => {
    const messages = [
      createMessageAt(1, '2027-01-13T09:00'),
      createMessageAt(2, '2027-01-13T23:59'),
      createMessageAt(3, '2027-01-14T00:01'),
    ];

    expect(buildThreadRows(messages, []).map((row) => row.isFirstOfDay)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('groups a sender’s messages until a gap of five minutes', () => {
    const messages = [
      createMessageAt(1, '2027-01-14T09:00'),
      createMessageAt(2, '2027-01-14T09:04'),
      createMessageAt(3, '2027-01-14T09:09'),
    ];

    expect(buildThreadRows(messages, [])).toMatchObject([
      { isLastInGroup: false },
      { isLastInGroup: true },
      { isLastInGroup: true },
    ]);
  });

  it('omits an outbox entry whose message has arrived', () => {
    const message = createMessage(1, { idempotencyKey: 'key-1' });
    const entry = {
      idempotencyKey: 'key-1',
      userId: 'user-1',
      chatId: CHAT_ID,
      body: message.body,
      createdAt: message.createdAt,
      attachment: null,
      fileId: null,
      failureMessage: null,
    };

    expect(buildThreadRows([message], [entry])).toMatchObject([{ type: 'message' }]);
  });
});
