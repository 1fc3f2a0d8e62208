import type { Module } from '../module.ts';
import { expirePausesTask, mergeSearchKeysTask, remindOfHandoffsTask } from './periodic-tasks.ts';
import { routes } from './routes.ts';

export const chatsModule: Module = {
  routes,
  periodicTasks: [expirePausesTask, mergeSearchKeysTask, remindOfHandoffsTask],
};
