import { defineRoute, type Route } from '../../http/route.ts';
import { createIssueReport } from './create-issue-report.ts';
import { createIssueReportRequestSchema, issueReportSchema } from './schemas.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/issues',
    operationId: 'createIssueReport',
    requiredRole: 'staff',
    body: createIssueReportRequestSchema,
    response: issueReportSchema,
    status: 201,
    handle: (dependencies, { session, body }) => createIssueReport(dependencies, session, body),
  }),
];
