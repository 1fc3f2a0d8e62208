import { defineRoute, type Route } from '../../http/route.ts';
import { createPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { getBookingSettings, updateBookingSettings } from './booking-settings.ts';
import { rethrowAsApiError } from './errors.ts';
import {
  bookingSettingsSchema,
  cancelVisitRequestSchema,
  changedVisitSchema,
  completeVisitsRequestSchema,
  createVisitRequestSchema,
  moveVisitRequestSchema,
  slotListSchema,
  slotQuerySchema,
  updateBookingSettingsRequestSchema,
  updateVisitRequestSchema,
  visitPageQuerySchema,
  visitPeriodQuerySchema,
  visitSchema,
} from './schemas.ts';
import { listDaySlots } from './slots.ts';
import {
  bookVisitAsStaff,
  cancelVisitAsStaff,
  completeEndedVisits,
  moveVisitAsStaff,
  setVisitStatus,
} from './staff-actions.ts';
import {
  getVisitView,
  listCustomerVisits,
  listPeriodVisits,
  listUnmarkedVisits,
} from './visit-views.ts';

const visitPageSchema = createPageSchema(visitSchema);

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/booking/settings',
    operationId: 'getBookingSettings',
    requiredRole: 'staff',
    response: bookingSettingsSchema,
    handle: ({ database }, { session }) => getBookingSettings(database, session.businessId),
  }),
  defineRoute({
    method: 'patch',
    path: '/booking/settings',
    operationId: 'updateBookingSettings',
    requiredRole: 'owner',
    body: updateBookingSettingsRequestSchema,
    response: bookingSettingsSchema,
    handle: (dependencies, { session, body }) =>
      updateBookingSettings(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/slots',
    operationId: 'listSlots',
    requiredRole: 'staff',
    query: slotQuerySchema,
    response: slotListSchema,
    handle: (dependencies, { session, query }) =>
      listDaySlots(dependencies, session.businessId, query).catch(rethrowAsApiError),
  }),
  defineRoute({
    method: 'get',
    path: '/visits',
    operationId: 'listVisits',
    requiredRole: 'staff',
    query: visitPeriodQuerySchema,
    response: visitPageSchema,
    handle: (dependencies, { session, query }) =>
      listPeriodVisits(dependencies, session.businessId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/visits/unmarked',
    operationId: 'listUnmarkedVisits',
    requiredRole: 'staff',
    query: visitPageQuerySchema,
    response: visitPageSchema,
    handle: (dependencies, { session, query }) =>
      listUnmarkedVisits(dependencies, session.businessId, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/:id/visits',
    operationId: 'listCustomerVisits',
    requiredRole: 'staff',
    params: idParamsSchema,
    query: visitPageQuerySchema,
    response: visitPageSchema,
    handle: (dependencies, { session, params, query }) =>
      listCustomerVisits(dependencies, session.businessId, params.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/visits/:id',
    operationId: 'getVisit',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: visitSchema,
    handle: (dependencies, { session, params }) =>
      getVisitView(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/visits',
    operationId: 'createVisit',
    requiredRole: 'staff',
    body: createVisitRequestSchema,
    response: changedVisitSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      bookVisitAsStaff(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/move',
    operationId: 'moveVisit',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: moveVisitRequestSchema,
    response: changedVisitSchema,
    handle: (dependencies, { session, params, body }) =>
      moveVisitAsStaff(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/cancel',
    operationId: 'cancelVisit',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: cancelVisitRequestSchema,
    response: changedVisitSchema,
    handle: (dependencies, { session, params, body }) =>
      cancelVisitAsStaff(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/visits/:id',
    operationId: 'updateVisit',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: updateVisitRequestSchema,
    response: visitSchema,
    handle: (dependencies, { session, params, body }) =>
      setVisitStatus(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/complete',
    operationId: 'completeVisits',
    requiredRole: 'staff',
    body: completeVisitsRequestSchema,
    handle: (dependencies, { session, body }) =>
      completeEndedVisits(dependencies, session.businessId, body.visitIds),
  }),
];
