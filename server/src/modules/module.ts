import type { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { PeriodicTask } from '../jobs/periodic-task.ts';

/** What a module contributes to the running server. */
export interface Module {
  routes?: Route[];
  /** For callers other than the app, whose requests are not described in the OpenAPI file. */
  createRouter?: (dependencies: Dependencies) => Router;
  jobs?: Job[];
  periodicTasks?: PeriodicTask[];
}
