import type { Module } from '../module.ts';
import { sendNotificationJob } from './notify-members.ts';
import { routes } from './routes.ts';

export const notificationsModule: Module = { routes, jobs: [sendNotificationJob] };
