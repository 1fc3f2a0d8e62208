import { buffer } from 'node:stream/consumers';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { MailAttachment } from '../../adapters/mail/mailer.ts';
import { users } from '../../db/schema/auth.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { issueReports, type IssueReport } from '../../db/schema/issues.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../jobs/job.ts';
import { openStoredFile } from '../files/open-stored-file.ts';

async function loadAttachments(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage'>,
  { logs, screenshotFileId }: IssueReport,
): Promise<MailAttachment[]> {
  const attachments: MailAttachment[] = [];
  if (logs) {
    attachments.push({
      filename: 'app-log.txt',
      contentType: 'text/plain',
      content: Buffer.from(logs),
    });
  }
  if (screenshotFileId) {
    const file = await openStoredFile(dependencies, screenshotFileId);
    attachments.push({
      filename: file.name,
      contentType: file.mimeType,
      content: await buffer(file.content),
    });
  }
  return attachments;
}

/** Without SMTP_URL and SUPPORT_EMAIL, a report is only stored and its mailedAt stays null. */
export const mailIssueReportJob = defineJob({
  name: 'mail-issue-report',
  payloadSchema: z.object({ reportId: z.uuid() }),
  async run(dependencies, { reportId }) {
    const { clock, database, logger, mailer, settings } = dependencies;
    if (!mailer || !settings.supportEmail) {
      logger.warn(
        { reportId },
        'issue report was stored but not mailed: SMTP_URL or SUPPORT_EMAIL is unset',
      );
      return;
    }

    const [row] = await database
      .select({ report: issueReports, businessName: businesses.name, reporterEmail: users.email })
      .from(issueReports)
      .innerJoin(businesses, eq(businesses.id, issueReports.businessId))
      .leftJoin(users, eq(users.id, issueReports.userId))
      .where(and(eq(issueReports.id, reportId), isNull(issueReports.mailedAt)));
    if (!row) return;

    const { report, businessName, reporterEmail } = row;
    await mailer.sendMail({
      to: settings.supportEmail,
      replyTo: reporterEmail ?? undefined,
      subject: `Foyer issue (${report.category}) from ${businessName}`,
      text: [
        report.text,
        '',
        `Report: ${report.id}`,
        `Business: ${report.businessId}`,
        `App version: ${report.appVersion ?? 'unknown'}`,
        `Device: ${report.device ?? 'unknown'}`,
      ].join('\n'),
      attachments: await loadAttachments(dependencies, report),
    });
    await database
      .update(issueReports)
      .set({ mailedAt: clock.now() })
      .where(eq(issueReports.id, reportId));
  },
});
