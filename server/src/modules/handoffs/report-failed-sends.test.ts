import { expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { registerDevice } from '../../../test/notifications.ts';
import { postStaffMessage } from '../../../test/messages.ts';
import { reportFailedSendsTask } from './report-failed-sends.ts';

it('pushes a failed staff message once', async ({ server, staff, channel, chat }) => {
  await registerDevice(staff);
  server.fakes.messengers.failNextSend(channel, 'rejected');
  await postStaffMessage(staff, chat, { body: 'Hello' });
  await server.runPendingJobs();

  await server.runPeriodicTasks([reportFailedSendsTask, reportFailedSendsTask]);

  expect(server.fakes.pushGateway.sentMessages).toMatchObject([{ target: { chatId: chat.id } }]);
});
