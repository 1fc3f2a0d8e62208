import type { Module } from '../module.ts';
import { checkChannelJob, scheduleChannelChecksTask } from './health-checks.ts';
import { createLoginCallbackRouter } from './instagram-login.ts';
import { routes } from './routes.ts';

export const channelsModule: Module = {
  routes,
  createRouter: createLoginCallbackRouter,
  jobs: [checkChannelJob],
  periodicTasks: [scheduleChannelChecksTask],
};
