import type { Module } from '../module.ts';
import { syncCrms } from './sync-crms.ts';

export const crmModule: Module = {
  periodicTasks: [{ name: 'sync-crms', intervalMs: 5_000, run: syncCrms }],
};
