import type { Module } from '../module.ts';
import { deleteFailedJobsTask, purgeBusinessJob } from './purge-business.ts';
import { routes } from './routes.ts';

export const accountModule: Module = {
  routes,
  jobs: [purgeBusinessJob],
  periodicTasks: [deleteFailedJobsTask],
};
