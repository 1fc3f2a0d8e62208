import { defineRoute, type Route } from '../../http/route.ts';
import { statisticsSchema } from './schemas.ts';
import { getStatistics } from './statistics.ts';

export const routes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/statistics',
    operationId: 'getStatistics',
    requiredRole: 'staff',
    response: statisticsSchema,
    handle: (dependencies, { session }) => getStatistics(dependencies, session.businessId),
  }),
];
