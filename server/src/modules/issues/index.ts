import type { Module } from '../module.ts';
import { mailIssueReportJob } from './mail-issue-report.ts';
import { routes } from './routes.ts';

export const issuesModule: Module = { routes, jobs: [mailIssueReportJob] };
