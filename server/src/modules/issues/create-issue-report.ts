import { getOnlyRow } from '../../db/queries.ts';
import { issueReports } from '../../db/schema/issues.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { consumeRateLimit, type RateLimit } from '../auth/rate-limits.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { getBusinessFile } from '../files/find-file.ts';
import { mailIssueReportJob } from './mail-issue-report.ts';
import type { CreateIssueReportRequest } from './schemas.ts';

const REPORT_LIMIT: RateLimit = { name: 'issue-report', maxAttempts: 20, windowMinutes: 60 };

export async function createIssueReport(
  dependencies: Pick<Dependencies, 'database' | 'pool'>,
  { businessId, userId }: Session,
  values: CreateIssueReportRequest,
): Promise<{ id: string }> {
  await consumeRateLimit(dependencies, REPORT_LIMIT, userId);
  return dependencies.database.transaction(async (transaction) => {
    if (values.screenshotFileId) {
      await getBusinessFile(transaction, businessId, values.screenshotFileId);
    }
    const report = getOnlyRow(
      await transaction
        .insert(issueReports)
        .values({ ...values, businessId, userId })
        .returning({ id: issueReports.id }),
    );
    await enqueueJob(transaction, mailIssueReportJob, { reportId: report.id });
    return report;
  });
}
