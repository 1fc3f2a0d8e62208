import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { it } from '../../../test/fixtures.ts';
import { uploadFile } from '../../../test/messages.ts';
import { issueReports } from '../../db/schema/issues.ts';

const REPORT = { category: 'bug', text: 'The list is not current' };

describe('POST /issues', () => {
  it.for([
    { length: 9, expectedStatus: 400 },
    { length: 10, expectedStatus: 201 },
    { length: 2000, expectedStatus: 201 },
    { length: 2001, expectedStatus: 400 },
  ])(
    'answers $expectedStatus for $length characters after trimming',
    async ({ length, expectedStatus }, { staff }) => {
      await staff.api
        .post('/issues')
        .send({ ...REPORT, text: `  ${'a'.repeat(length)}\n` })
        .expect(expectedStatus);
    },
  );

  it('stores the report with its author', async ({ server, staff }) => {
    await staff.api
      .post('/issues')
      .send({ ...REPORT, appVersion: '1.0.0', device: 'Pixel 8' })
      .expect(201);

    expect(await server.database.select().from(issueReports)).toMatchObject([
      { ...REPORT, userId: staff.userId, appVersion: '1.0.0', device: 'Pixel 8' },
    ]);
  });

  it('mails the operator, with replies going to the author', async ({ server, staff }) => {
    await staff.api.post('/issues').send(REPORT).expect(201);
    await server.runPendingJobs();

    expect(server.fakes.mailer.sentMails).toMatchObject([
      { to: 'support@foyer.example', replyTo: staff.email },
    ]);
  });

  it('attaches the log and the screenshot', async ({ server, staff }) => {
    const screenshotFileId = await uploadFile(staff, SAMPLE_FILES.image);

    await staff.api
      .post('/issues')
      .send({ ...REPORT, screenshotFileId, logs: 'socket closed' })
      .expect(201);
    await server.runPendingJobs();

    const contents = server.fakes.mailer.sentMails[0]?.attachments?.map(({ content }) => content);
    expect(contents).toEqual([Buffer.from('socket closed'), SAMPLE_FILES.image.content]);
  });

  it('mails the report once the mail server is reachable again', async ({ server, staff }) => {
    server.fakes.mailer.isReachable = false;
    await staff.api.post('/issues').send(REPORT).expect(201);
    await server.runPendingJobs();

    server.fakes.mailer.isReachable = true;
    await server.retryFailedJobs();

    expect(server.fakes.mailer.sentMails).toHaveLength(1);
  });
});
