import type { Module } from '../module.ts';
import { resolveEchoJob } from './echoes.ts';
import { applyPendingChangesTask } from './message-changes.ts';
import { createWebhookRouter } from './router.ts';

export const webhooksModule: Module = {
  createRouter: createWebhookRouter,
  jobs: [resolveEchoJob],
  periodicTasks: [applyPendingChangesTask],
};
