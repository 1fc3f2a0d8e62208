import type { Module } from '../module.ts';
import { deleteUnusedFilesTask } from './delete-files.ts';
import { downloadMediaJob } from './download-media.ts';
import { routes } from './routes.ts';

export const filesModule: Module = {
  routes,
  jobs: [downloadMediaJob],
  periodicTasks: [deleteUnusedFilesTask],
};
