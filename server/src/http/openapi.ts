import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Route } from './route.ts';
import { errorResponseSchema } from './schemas.ts';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function describeRequestBody({ body, uploadField }: Route): ZodRequestBody | undefined {
  if (uploadField) {
    const schema = z.object({ [uploadField]: z.string().meta({ format: 'binary' }) });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, status = 200 }: Route): RouteConfig['responses'] {
  if (!response) return { '2XX': { description: 'Success' } };
  return {
    [status]: { description: 'Success', content: { 'application/json': { schema: response } } },
  };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    'x-required-role': route.requiredRole,
    security: route.requiredRole === 'public' ? [] : [{ session: [] }],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[], eventSchema: z.ZodType): OpenApiDocument {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    { type: 'schema', schema: eventSchema },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Foyer API',
      version: '1.0.0',
      description:
        'The WebSocket at /events takes the same bearer header and sends one ServerEvent per frame.',
    },
  });
}
