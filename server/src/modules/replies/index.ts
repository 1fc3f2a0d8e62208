import type { Module } from '../module.ts';
import { recoverRepliesTask } from './recover-replies.ts';

export const repliesModule: Module = { periodicTasks: [recoverRepliesTask] };
