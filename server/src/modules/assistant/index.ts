import type { Module } from '../module.ts';
import { deleteExpiredFaqUsesTask } from './faqs/faq-usage.ts';
import { faqRoutes } from './faqs/routes.ts';
import { suggestFaqJob } from './faqs/suggest-faq-job.ts';
import { routes } from './routes.ts';

export const assistantModule: Module = {
  routes: [...routes, ...faqRoutes],
  jobs: [suggestFaqJob],
  periodicTasks: [deleteExpiredFaqUsesTask],
};
