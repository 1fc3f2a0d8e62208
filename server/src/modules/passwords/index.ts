import type { Module } from '../module.ts';
import { routes } from './routes.ts';
import { sendResetCodeJob } from './send-reset-code.ts';

export const passwordsModule: Module = { routes, jobs: [sendResetCodeJob] };
