import { addHours } from 'date-fns';

import type { Chat, Message } from '../api/generated';
import type { LocalFile } from '../services/deviceFiles';
import { isAcceptedMimeType, MAX_FILE_SIZE_BYTES } from './fileTypes';

export const MAX_MESSAGE_LENGTH = 4096;

type ChatChannel = Chat['channel'];

export type AttachmentError =
  | { type: 'tooLarge'; maxSizeBytes: number }
  | { type: 'empty' | 'unsupportedType' | 'unsupportedByChannel' };

/** Returns null if `channel` cannot delete messages. */
export function getDeleteWindowHours(channel: ChatChannel): number | null {
  return channel.supportsDelete ? channel.capabilities.deleteWindowHours : null;
}

function isStaffOrAi(sender: Message['sender']): boolean {
  return sender === 'staff' || sender === 'ai';
}

export function canDeleteMessage(
  message: Message,
  deleteWindowHours: number | null,
  now: Date,
): boolean {
  return (
    deleteWindowHours !== null &&
    isStaffOrAi(message.sender) &&
    (message.status === 'sent' || message.status === 'delivered') &&
    now < addHours(message.createdAt, deleteWindowHours)
  );
}

/** A message that certainly did not arrive can be removed on every channel. */
export function canDiscardMessage({ sender, status, failureCode }: Message): boolean {
  return isStaffOrAi(sender) && status === 'failed' && failureCode !== 'unknown_outcome';
}

/** Returns why `file` cannot be sent on `channel`, or null if it can. */
export function findAttachmentError(
  { mimeType, sizeBytes }: LocalFile,
  channel: ChatChannel,
): AttachmentError | null {
  const channelLimit = channel.capabilities.fileLimits.find(
    ({ mimeTypes }) => mimeTypes?.includes(mimeType) ?? true,
  );
  const maxSizeBytes = Math.min(MAX_FILE_SIZE_BYTES, channelLimit?.maxSizeBytes ?? Infinity);
  if (sizeBytes > maxSizeBytes) return { type: 'tooLarge', maxSizeBytes };
  if (sizeBytes === 0) return { type: 'empty' };
  if (!isAcceptedMimeType(mimeType)) return { type: 'unsupportedType' };
  if (!channelLimit) return { type: 'unsupportedByChannel' };
  return null;
}
