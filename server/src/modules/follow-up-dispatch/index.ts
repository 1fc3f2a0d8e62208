import type { Module } from '../module.ts';
import { enqueueDueFollowUps, sendFollowUpJob } from './dispatch.ts';

/** Separate from follow-ups, which booking imports, because sending a reminder calls booking. */
export const followUpDispatchModule: Module = {
  jobs: [sendFollowUpJob],
  periodicTasks: [{ name: 'enqueue-due-follow-ups', intervalMs: 5_000, run: enqueueDueFollowUps }],
};
