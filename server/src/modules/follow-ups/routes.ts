import { defineRoute, type Route } from '../../http/route.ts';
import { createPageSchema, idParamsSchema, toSinglePage } from '../../http/schemas.ts';
import { getApproval, requestApproval } from './approvals.ts';
import { getFollowUpOptions } from './editor-options.ts';
import { listJobs } from './job-views.ts';
import { createRule, deleteRule, listRules, updateRule } from './rules.ts';
import {
  approvalSchema,
  createRuleRequestSchema,
  jobSchema,
  jobsQuerySchema,
  optionsSchema,
  quietHoursSchema,
  ruleSchema,
  updateRuleRequestSchema,
} from './schemas.ts';
import { getQuietHours, setQuietHours } from './settings.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/follow-up-rules',
    operationId: 'listFollowUpRules',
    requiredRole: 'owner',
    response: createPageSchema(ruleSchema),
    handle: async ({ database }, { session }) =>
      toSinglePage(await listRules(database, session.businessId)),
  }),
  defineRoute({
    method: 'post',
    path: '/follow-up-rules',
    operationId: 'createFollowUpRule',
    requiredRole: 'owner',
    body: createRuleRequestSchema,
    response: ruleSchema,
    status: 201,
    handle: (dependencies, { session, body }) => createRule(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/follow-up-rules/:id',
    operationId: 'updateFollowUpRule',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: updateRuleRequestSchema,
    response: ruleSchema,
    handle: (dependencies, { session, params, body }) =>
      updateRule(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/follow-up-rules/:id',
    operationId: 'deleteFollowUpRule',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      deleteRule(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/follow-up-rules/:id/approval',
    operationId: 'getFollowUpApproval',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: approvalSchema,
    handle: (dependencies, { session, params }) =>
      getApproval(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/follow-up-rules/:id/approval',
    operationId: 'requestFollowUpApproval',
    requiredRole: 'owner',
    params: idParamsSchema,
    response: approvalSchema,
    handle: (dependencies, { session, params }) =>
      requestApproval(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/follow-up-options',
    operationId: 'getFollowUpOptions',
    requiredRole: 'owner',
    response: optionsSchema,
    handle: (dependencies, { session }) => getFollowUpOptions(dependencies, session.businessId),
  }),
  defineRoute({
    method: 'get',
    path: '/quiet-hours',
    operationId: 'getQuietHours',
    requiredRole: 'owner',
    response: quietHoursSchema,
    handle: ({ database }, { session }) => getQuietHours(database, session.businessId),
  }),
  defineRoute({
    method: 'put',
    path: '/quiet-hours',
    operationId: 'setQuietHours',
    requiredRole: 'owner',
    body: quietHoursSchema,
    response: quietHoursSchema,
    handle: (dependencies, { session, body }) =>
      setQuietHours(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/follow-up-jobs',
    operationId: 'listFollowUpJobs',
    requiredRole: 'staff',
    query: jobsQuerySchema,
    response: createPageSchema(jobSchema),
    handle: ({ database }, { session, query }) => listJobs(database, session.businessId, query),
  }),
];
