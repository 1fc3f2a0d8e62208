import type { Module } from '../module.ts';
import { createInstagramCallbackRouter } from './instagram-callbacks.ts';
import { deleteFailedJobsTask, purgeBusinessJob } from './purge-business.ts';
import { routes } from './routes.ts';

export const accountModule: Module = {
  routes,
  createRouter: createInstagramCallbackRouter,
  jobs: [purgeBusinessJob],
  periodicTasks: [deleteFailedJobsTask],
};
