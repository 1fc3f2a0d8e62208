import type { Module } from '../module.ts';
import { deleteExpiredRateLimitsTask } from './rate-limits.ts';
import { routes } from './routes.ts';
import { deleteExpiredSessionsTask } from './sessions.ts';

export const authModule: Module = {
  routes,
  periodicTasks: [deleteExpiredRateLimitsTask, deleteExpiredSessionsTask],
};
