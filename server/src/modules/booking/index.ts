import type { Module } from '../module.ts';
import { announceAiChangesTask } from './ai/announce-changes.ts';
import { recoverPendingVisitsTask } from './recover-visits.ts';
import { routes } from './routes.ts';
import { syncBookingTask } from './sync/sync-booking.ts';

export const bookingModule: Module = {
  routes,
  periodicTasks: [recoverPendingVisitsTask, announceAiChangesTask, syncBookingTask],
};
