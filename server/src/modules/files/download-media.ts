import { parse } from 'node:path/posix';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { MessengerError, type MediaReference } from '../../adapters/messengers/messenger.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { findActiveChannel, type ActiveChannel } from '../channels/connections.ts';
import { deleteFileIfUnused } from './delete-files.ts';
import { openStoredFile } from './open-stored-file.ts';
import type { FileView } from './schemas.ts';
import { storeFile } from './store-file.ts';
import { transcodeOpusToMp3 } from './transcode-opus.ts';

/** Returns the original if it cannot be converted, since another app may still play it. */
async function replaceWithMp3(
  dependencies: Dependencies,
  businessId: string,
  original: FileView,
): Promise<FileView> {
  const { content } = await openStoredFile(dependencies, original.id);
  try {
    const converted = await storeFile(dependencies, {
      businessId,
      name: parse(original.name).name,
      content: transcodeOpusToMp3(content),
    });
    await deleteFileIfUnused(dependencies, original.id);
    return converted;
  } catch (error) {
    dependencies.logger.warn({ err: error, fileId: original.id }, 'conversion to MP3 failed');
    return original;
  } finally {
    content.destroy();
  }
}

async function storeMedia(
  dependencies: Dependencies,
  { channel: { businessId }, adapter, connection }: ActiveChannel,
  media: MediaReference,
  defaultName: string,
): Promise<FileView> {
  const { stream } = await adapter.downloadMedia(connection, media);
  // The stream can fail before storeFile starts to read it. The read then rejects with that error.
  stream.on('error', (error) => {
    dependencies.logger.debug({ err: error }, 'media stream failed');
  });
  try {
    const file = await storeFile(dependencies, {
      businessId,
      name: media.fileName ?? defaultName,
      content: stream,
    });
    return file.mimeType === 'audio/ogg'
      ? await replaceWithMp3(dependencies, businessId, file)
      : file;
  } finally {
    stream.destroy();
  }
}

/** The platform refused the download, or storeFile refused the size or type. */
function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof ApiError || (error instanceof MessengerError && error.kind === 'rejected')
  );
}

async function finishDownload(
  dependencies: Dependencies,
  messageId: string,
  outcome: Pick<typeof messages.$inferInsert, 'mediaStatus' | 'fileId' | 'failedMedia'>,
): Promise<void> {
  const [message] = await dependencies.database
    .update(messages)
    .set(outcome)
    .where(and(eq(messages.id, messageId), eq(messages.mediaStatus, 'downloading')))
    .returning({ id: messages.id, businessId: messages.businessId });
  if (message) {
    dependencies.events.publish({ type: 'message.updated', ...message });
  } else if (outcome.fileId) {
    // The customer unsent the message during the download.
    await deleteFileIfUnused(dependencies, outcome.fileId);
  }
}

/** Copies the media of a message with mediaStatus `downloading` from the platform to our storage. */
export const downloadMediaJob = defineJob({
  name: 'download-media',
  payloadSchema: z.object({
    messageId: z.uuid(),
    media: z.object({
      id: z.string(),
      fileName: z.string().nullable(),
      mimeType: z.string().nullable(),
    }),
  }),
  maxAttempts: 6,
  async run(dependencies, { messageId, media }, { isLastAttempt }) {
    const [source] = await dependencies.database
      .select({ kind: messages.kind, channelId: chats.channelId })
      .from(messages)
      .innerJoin(chats, eq(chats.id, messages.chatId))
      .where(and(eq(messages.id, messageId), eq(messages.mediaStatus, 'downloading')));
    if (!source) return;
    const activeChannel = await findActiveChannel(dependencies, source.channelId);
    const failure = { mediaStatus: 'failed', failedMedia: media } as const;
    if (!activeChannel) return finishDownload(dependencies, messageId, failure);

    try {
      const file = await storeMedia(dependencies, activeChannel, media, source.kind);
      await finishDownload(dependencies, messageId, { mediaStatus: null, fileId: file.id });
    } catch (error) {
      if (!isLastAttempt && !isPermanentFailure(error)) throw error;
      dependencies.logger.warn({ err: error, messageId }, 'media download failed');
      await finishDownload(
        dependencies,
        messageId,
        isPermanentFailure(error) ? { mediaStatus: 'refused' } : failure,
      );
    }
  },
});

/** Repeats a failed download. It does nothing to a message with another mediaStatus. */
export async function restartDownload(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  { id, businessId, failedMedia }: Message,
): Promise<void> {
  if (failedMedia === null) return;
  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(messages)
      .set({ mediaStatus: 'downloading', failedMedia: null })
      .where(and(eq(messages.id, id), eq(messages.mediaStatus, 'failed')));
    if (rowCount === 1) {
      await enqueueJob(transaction, downloadMediaJob, { messageId: id, media: failedMedia });
    }
  });
  events.publish({ type: 'message.updated', businessId, id });
}
