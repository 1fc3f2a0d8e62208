import { defineRoute, type Route } from '../../http/route.ts';
import { createPageSchema, idParamsSchema, toSinglePage } from '../../http/schemas.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { loadBusinessCatalog } from './catalog.ts';
import { listServiceSuggestions } from './defaults.ts';
import {
  createServiceRequestSchema,
  createSpecialistRequestSchema,
  createTimeOffRequestSchema,
  serviceSchema,
  serviceSuggestionSchema,
  specialistSchema,
  timeOffQuerySchema,
  timeOffSchema,
  updateServiceRequestSchema,
  updateSpecialistRequestSchema,
} from './schemas.ts';
import { archiveService, createService, toServiceView, updateService } from './services.ts';
import {
  archiveSpecialist,
  createSpecialist,
  toSpecialistView,
  updateSpecialist,
} from './specialists.ts';
import { createTimeOff, deleteTimeOff, listTimeOff } from './time-off.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/services',
    operationId: 'listServices',
    requiredRole: 'staff',
    response: createPageSchema(serviceSchema),
    async handle({ database }, { session }) {
      const { services } = await loadBusinessCatalog(database, session.businessId);
      return toSinglePage(services.map(toServiceView));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/services/suggestions',
    operationId: 'listServiceSuggestions',
    requiredRole: 'owner',
    response: createPageSchema(serviceSuggestionSchema),
    async handle({ database }, { session, language }) {
      const { type } = await getBusiness(database, session.businessId);
      return toSinglePage(listServiceSuggestions(type, language));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/services',
    operationId: 'createService',
    requiredRole: 'owner',
    body: createServiceRequestSchema,
    response: serviceSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      createService(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/services/:id',
    operationId: 'updateService',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: updateServiceRequestSchema,
    response: serviceSchema,
    handle: (dependencies, { session, params, body }) =>
      updateService(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/services/:id',
    operationId: 'deleteService',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      archiveService(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/specialists',
    operationId: 'listSpecialists',
    requiredRole: 'staff',
    response: createPageSchema(specialistSchema),
    async handle({ database }, { session }) {
      const { specialists } = await loadBusinessCatalog(database, session.businessId);
      return toSinglePage(specialists.map(toSpecialistView));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/specialists',
    operationId: 'createSpecialist',
    requiredRole: 'owner',
    body: createSpecialistRequestSchema,
    response: specialistSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      createSpecialist(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/specialists/:id',
    operationId: 'updateSpecialist',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: updateSpecialistRequestSchema,
    response: specialistSchema,
    handle: (dependencies, { session, params, body }) =>
      updateSpecialist(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/specialists/:id',
    operationId: 'deleteSpecialist',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      archiveSpecialist(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/time-off',
    operationId: 'listTimeOff',
    requiredRole: 'staff',
    query: timeOffQuerySchema,
    response: createPageSchema(timeOffSchema),
    handle: async (dependencies, { session, query }) =>
      toSinglePage(await listTimeOff(dependencies, session.businessId, query.date)),
  }),
  defineRoute({
    method: 'post',
    path: '/time-off',
    operationId: 'createTimeOff',
    requiredRole: 'staff',
    body: createTimeOffRequestSchema,
    response: timeOffSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      createTimeOff(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/time-off/:id',
    operationId: 'deleteTimeOff',
    requiredRole: 'staff',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      deleteTimeOff(dependencies, session.businessId, params.id),
  }),
];
