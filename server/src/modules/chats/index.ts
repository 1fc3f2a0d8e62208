import type { Module } from '../module.ts';
import { expirePausesTask, remindOfHandoffsTask } from './periodic-tasks.ts';
import { routes } from './routes.ts';

export const chatsModule: Module = {
  routes,
  periodicTasks: [expirePausesTask, remindOfHandoffsTask],
};
