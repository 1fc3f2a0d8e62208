import { z } from 'zod';
import { issueCategory } from '../../db/schema/issues.ts';

export const createIssueReportRequestSchema = z
  .object({
    category: z.enum(issueCategory.enumValues).meta({ id: 'IssueCategory' }),
    text: z.string().trim().min(10).max(2000),
    screenshotFileId: z.uuid().nullish(),
    appVersion: z.string().max(100).optional(),
    device: z.string().max(200).optional(),
    logs: z.string().max(30_000).optional(),
  })
  .meta({ id: 'CreateIssueReportRequest' });

export const issueReportSchema = z.object({ id: z.uuid() }).meta({ id: 'IssueReport' });

export type CreateIssueReportRequest = z.infer<typeof createIssueReportRequestSchema>;
