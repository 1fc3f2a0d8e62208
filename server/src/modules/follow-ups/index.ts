import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Module } from '../module.ts';
import { deleteOldCancelledJobs } from './no-reply-jobs.ts';
import { refreshPendingTemplates } from './platform-templates.ts';
import { routes } from './routes.ts';
import { rescheduleStaleRules } from './stale-rules.ts';

export const followUpsModule: Module = {
  routes,
  periodicTasks: [
    { name: 'reschedule-stale-rules', intervalMs: millisecondsInMinute, run: rescheduleStaleRules },
    {
      name: 'refresh-pending-templates',
      intervalMs: 5 * millisecondsInMinute,
      run: refreshPendingTemplates,
    },
    {
      name: 'delete-old-cancelled-follow-ups',
      intervalMs: 6 * millisecondsInHour,
      run: ({ database, clock }) => deleteOldCancelledJobs(database, clock.now()),
    },
  ],
};
