import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Role } from '../db/schema/auth.ts';
import type { Dependencies } from '../dependencies.ts';
import type { InterfaceLanguage } from '../i18n/languages.ts';
import type { Session } from './session.ts';

/** `staff` admits every member. `public` needs no session. */
export type RequiredRole = Role | 'public';

export interface RouteInput<Params, Query, Body, RouteSession> {
  params: Params;
  query: Query;
  body: Body;
  session: RouteSession;
  /** From Accept-Language. */
  language: InterfaceLanguage;
  request: Request;
  response: Response;
}

export interface Route<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
  Access extends RequiredRole = RequiredRole,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** The function's name in the generated client. */
  operationId: string;
  requiredRole: Access;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** A JSON body. Without it the request stream is left for the handler to read. */
  body?: z.ZodType<Body>;
  /** Documents a multipart body with one file in this field. */
  uploadField?: string;
  /** Without it the response is 204, unless the handler has started a response of its own. */
  response?: z.ZodType<Result>;
  /** The success status of a route with `response`. The default is 200. */
  status?: number;
  handle(
    dependencies: Dependencies,
    input: RouteInput<Params, Query, Body, Access extends Role ? Session : undefined>,
  ): Promise<NoInfer<Result>> | NoInfer<Result>;
}

/** One declaration gives a route its access check, validation, types and OpenAPI entry. */
export function defineRoute<Params, Query, Body, Result, Access extends RequiredRole>(
  route: Route<Params, Query, Body, Result, Access>,
): Route {
  return route;
}
