import type { Module } from '../module.ts';
import { handOffOverdueChatsTask, recoverRepliesTask } from './recover-replies.ts';

export const repliesModule: Module = {
  periodicTasks: [handOffOverdueChatsTask, recoverRepliesTask],
};
