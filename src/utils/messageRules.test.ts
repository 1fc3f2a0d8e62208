import { createMessage, LOCAL_PDF, THREAD_CHAT } from '../../test/thread';
import type { Message } from '../api/generated';
import { canDeleteMessage, canDiscardMessage, findAttachmentError } from './messageRules';

const MEGABYTE = 1024 * 1024;

describe('canDeleteMessage', () => {
  const now = new Date('2027-01-14T12:00:00Z');
  const deletable = createMessage(1, {
    sender: 'staff',
    status: 'sent',
    createdAt: '2027-01-12T12:00:01Z',
  });

  it.each<[Partial<Message>, boolean]>([
    [{ sender: 'staff' }, true],
    [{ sender: 'ai' }, true],
    [{ sender: 'customer' }, false],
    [{ sender: 'system' }, false],
    [{ status: 'pending' }, false],
    [{ createdAt: '2027-01-12T12:00:00Z' }, false],
  ])('for %j is %s', (values, expected) => {
    expect(canDeleteMessage({ ...deletable, ...values }, 48, now)).toBe(expected);
  });

  it('is false on a channel without a delete window', () => {
    expect(canDeleteMessage(deletable, null, now)).toBe(false);
  });
});

describe('canDiscardMessage', () => {
  const refused = createMessage(1, { sender: 'staff', status: 'failed', failureCode: 'rejected' });

  it.each<[Partial<Message>, boolean]>([
    [{ sender: 'ai' }, true],
    [{ sender: 'system' }, false],
    [{ status: 'pending' }, false],
    [{ failureCode: 'unknown_outcome' }, false],
  ])('for %j is %s', (values, expected) => {
    expect(canDiscardMessage({ ...refused, ...values })).toBe(expected);
  });
});

describe('findAttachmentError', () => {
  const fileLimits = [
    { mimeTypes: ['image/png'], maxSizeBytes: 5 * MEGABYTE },
    { mimeTypes: ['application/pdf'], maxSizeBytes: 100 * MEGABYTE },
  ];
  const channel = {
    ...THREAD_CHAT.channel,
    capabilities: { ...THREAD_CHAT.channel.capabilities, fileLimits },
  };

  it.each([
    [{ sizeBytes: 16 * MEGABYTE }, null],
    [{ sizeBytes: 16 * MEGABYTE + 1 }, { type: 'tooLarge', maxSizeBytes: 16 * MEGABYTE }],
    [
      { sizeBytes: 6 * MEGABYTE, mimeType: 'image/png' },
      { type: 'tooLarge', maxSizeBytes: 5 * MEGABYTE },
    ],
    [{ sizeBytes: 0 }, { type: 'empty' }],
    [{ mimeType: 'video/mp4' }, { type: 'unsupportedType' }],
    [{ mimeType: 'text/csv' }, { type: 'unsupportedByChannel' }],
  ])('for %j is %j', (values, expected) => {
    expect(findAttachmentError({ ...LOCAL_PDF, ...values }, channel)).toEqual(expected);
  });
});
