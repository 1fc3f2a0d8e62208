import type { Database } from '../../db/database.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { loadContentRenderer } from './content.ts';
import { deleteInvalidTokens } from './devices.ts';
import { memberNotificationSchema, type MemberNotification } from './notification.ts';
import { listRecipients } from './recipients.ts';

export const sendNotificationJob = defineJob({
  name: 'send-notification',
  payloadSchema: memberNotificationSchema,
  // The last attempt is about 10 minutes after the event. A later push would be out of date.
  maxAttempts: 7,
  async run({ database, pushGateway, logger }, notification) {
    if (!pushGateway) return;
    const recipients = await listRecipients(database, notification);
    if (recipients.length === 0) return;
    const renderContent = await loadContentRenderer(database, notification);
    if (!renderContent) return;

    const failures = await pushGateway.sendMessages(
      recipients.map((recipient) => ({ ...recipient.device, ...renderContent(recipient) })),
    );
    await deleteInvalidTokens(database, failures);

    const reasons = failures
      .filter((failure) => !failure.isTokenInvalid)
      .map((failure) => failure.reason);
    if (reasons.length === 0) return;
    // A retry goes to every recipient, so it is made only if nobody was reached.
    if (failures.length === recipients.length) {
      throw new Error(`all ${recipients.length} pushes failed: ${reasons.join(', ')}`);
    }
    logger.warn({ event: notification.event, reasons }, 'some pushes failed');
  },
});

/** Enqueues a push to the business's members. Pass the transaction that stores the event. */
export function notifyMembers(database: Database, notification: MemberNotification): Promise<void> {
  return enqueueJob(database, sendNotificationJob, notification);
}
