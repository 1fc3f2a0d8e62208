import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getCustomerView } from './customer-view.ts';
import { createCustomer, linkCustomer, updateCustomer } from './customers.ts';
import { listCustomers } from './list-customers.ts';
import {
  customerChangesSchema,
  customerLinkSchema,
  customerListQuerySchema,
  customerPageSchema,
  customerSchema,
  newCustomerSchema,
} from './schemas.ts';

export const routes = [
  defineRoute({
    method: 'get',
    path: '/customers',
    operationId: 'listCustomers',
    requiredRole: 'staff',
    query: customerListQuerySchema,
    response: customerPageSchema,
    handle: (dependencies, { session, query }) =>
      listCustomers(dependencies, session.businessId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/customers',
    operationId: 'createCustomer',
    requiredRole: 'staff',
    body: newCustomerSchema,
    response: customerSchema,
    status: 201,
    handle: (dependencies, { session, body }) =>
      createCustomer(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/:id',
    operationId: 'getCustomer',
    requiredRole: 'staff',
    params: idParamsSchema,
    response: customerSchema,
    handle: (dependencies, { session, params }) =>
      getCustomerView(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/customers/:id',
    operationId: 'updateCustomer',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: customerChangesSchema,
    response: customerSchema,
    handle: (dependencies, { session, params, body }) =>
      updateCustomer(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/customers/:id/link',
    operationId: 'linkCustomer',
    requiredRole: 'staff',
    params: idParamsSchema,
    body: customerLinkSchema,
    response: customerSchema,
    handle: (dependencies, { session, params, body }) =>
      linkCustomer(dependencies, session.businessId, params.id, body.targetCustomerId),
  }),
];
