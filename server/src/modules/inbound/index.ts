import type { Module } from '../module.ts';
import { enqueueProfileFetchesTask } from './enqueue-profile-fetches.ts';

export const inboundModule: Module = { periodicTasks: [enqueueProfileFetchesTask] };
