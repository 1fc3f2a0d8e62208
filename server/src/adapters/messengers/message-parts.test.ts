import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { sendInParts, splitText, type PartSender } from './message-parts.ts';
import { MessengerError } from './messenger.ts';

const message = { messageId: 'm1', externalChatId: '1', isWrittenByStaff: true };
const file = { name: 'a.pdf', mimeType: 'application/pdf', content: Buffer.from('%PDF') };
const sender: PartSender = {
  textLimit: { maxSize: 20, unit: 'characters' },
  maxCaptionLength: 5,
  sendText: (text) => Promise.resolve(`text:${text}`),
  sendFile: (_file, caption) => Promise.resolve(`file:${caption}`),
};

describe('splitText', () => {
  it('prefers the end of a sentence to a later space', () => {
    expect(
      splitText('We open at nine. Do come by early.', { maxSize: 24, unit: 'characters' }),
    ).toEqual(['We open at nine.', 'Do come by early.']);
  });

  it('keeps an emoji sequence in one part', () => {
    expect(splitText('👩‍👩‍👧👩‍👩‍👧', { maxSize: 25, unit: 'bytes' })).toEqual(['👩‍👩‍👧', '👩‍👩‍👧']);
  });

  it('keeps every part within the byte limit and loses only whitespace', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 50, maxLength: 300 }), (text) => {
        const parts = splitText(text, { maxSize: 40, unit: 'bytes' });

        expect(
          parts.filter((part) => Buffer.byteLength(part) > 40 || !part.isWellFormed()),
        ).toEqual([]);
        expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 1 },
    );
  });
});

describe('sendInParts', () => {
  it('sends short text as the caption of its file', async () => {
    expect(await sendInParts({ ...message, text: 'Hi', file }, sender)).toEqual({
      externalMessageId: 'file:Hi',
      externalPartIds: [],
    });
  });

  it('sends text over the caption limit after its file', async () => {
    expect(await sendInParts({ ...message, text: 'Our price list', file }, sender)).toEqual({
      externalMessageId: 'file:',
      externalPartIds: ['text:Our price list'],
    });
  });

  it('does not report a partly sent message as safe to retry', async () => {
    const sendText = vi.fn().mockRejectedValue(new MessengerError('transient', 'rate limit'));

    await expect(
      sendInParts({ ...message, text: 'Our price list', file }, { ...sender, sendText }),
    ).rejects.toMatchObject({ kind: 'unknown_outcome' });
  });
});
