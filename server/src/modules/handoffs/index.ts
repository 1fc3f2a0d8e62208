import type { Module } from '../module.ts';
import { reportFailedSendsTask } from './report-failed-sends.ts';

export const handoffsModule: Module = { periodicTasks: [reportFailedSendsTask] };
