import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { padFile } from '../../../test/messages.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { CHANNEL_KINDS } from '../../adapters/messengers/messenger.ts';
import { files } from '../../db/schema/files.ts';
import { downloadMediaJob } from './download-media.ts';
import { MAX_FILE_SIZE_BYTES } from './file-types.ts';

async function runAllAttempts(server: TestServer): Promise<void> {
  for (let attempt = 0; attempt < Number(downloadMediaJob.maxAttempts); attempt++) {
    await server.retryFailedJobs();
  }
}

describe('downloadMediaJob', () => {
  it.for(CHANNEL_KINDS)(
    'attaches a photo that arrives on %s to its message',
    async (kind, { server, owner }) => {
      const chat = await createChat(server, await connectChannel(server, owner.businessId, kind));

      await chat.postCustomerMessage({ file: SAMPLE_FILES.image });
      await server.runPendingJobs();

      const [file] = await server.database.select().from(files);
      const [message] = await chat.loadMessages();
      expect(file).toMatchObject({ id: message?.fileId, mimeType: 'image/jpeg' });
    },
  );

  it('stores an Ogg Opus voice note as MP3 only', async ({ server, chat }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.voice });
    await server.runPendingJobs();

    expect(await server.database.select().from(files)).toMatchObject([{ mimeType: 'audio/mpeg' }]);
  });

  it('keeps the length of a converted voice note', async ({ server, chat }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.voice });
    await server.runPendingJobs();

    const [file] = await server.database.select().from(files);
    expect(Math.round(Number(file?.durationMs) / 1000)).toBe(6);
  });

  it('marks a file over the limit as refused', async ({ server, chat }) => {
    await chat.postCustomerMessage({
      file: padFile(SAMPLE_FILES.document, MAX_FILE_SIZE_BYTES + 1),
    });
    await server.runPendingJobs();

    expect((await chat.loadMessages())[0]).toMatchObject({ mediaStatus: 'refused', fileId: null });
  });

  it('downloads the file once an unreachable platform is back', async ({ server, chat }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.document });
    server.fakes.messengers.setUnreachable(chat.channel, true);
    await server.runPendingJobs();

    server.fakes.messengers.setUnreachable(chat.channel, false);
    await server.retryFailedJobs();

    expect(await server.database.select().from(files)).toMatchObject([{ name: 'aftercare.pdf' }]);
  });

  it('marks the file as failed after the last attempt', async ({ server, chat }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.document });
    server.fakes.messengers.setUnreachable(chat.channel, true);

    await runAllAttempts(server);

    expect((await chat.loadMessages())[0]).toMatchObject({ mediaStatus: 'failed' });
  });

  it('stores the file once when two members retry a failed download', async ({
    server,
    owner,
    staff,
    chat,
  }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.document });
    server.fakes.messengers.setUnreachable(chat.channel, true);
    await runAllAttempts(server);
    server.fakes.messengers.setUnreachable(chat.channel, false);
    const [message] = await chat.loadMessages();
    const path = `/messages/${String(message?.id)}/retry`;

    await Promise.all([owner.api.post(path).expect(200), staff.api.post(path).expect(200)]);
    await server.runPendingJobs();

    expect(await server.database.select().from(files)).toMatchObject([{ name: 'aftercare.pdf' }]);
  });
});
