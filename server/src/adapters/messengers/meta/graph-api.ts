import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { HttpRequest } from '../../http-client.ts';
import type { WebhookRequest } from '../channel-adapter.ts';
import { isSameSecret } from '../credentials.ts';
import { MessengerError } from '../messenger.ts';
import { parseResult, requestJson } from '../platform-request.ts';

const graphErrorSchema = z.object({
  code: z.number(),
  error_subcode: z.number().optional(),
  message: z.string().optional(),
});
const errorResponseSchema = z.object({ error: graphErrorSchema });

export const successSchema = z.object({ success: z.literal(true) });

export type GraphError = z.infer<typeof graphErrorSchema>;

export interface GraphRequest extends HttpRequest {
  /** Sent as a bearer token. */
  accessToken?: string;
  query?: Record<string, string>;
}

export type CallGraph = <Result>(
  path: string,
  request: GraphRequest,
  resultSchema: z.ZodType<Result>,
) => Promise<Result>;

function classifyStatus(path: string, statusCode: number): MessengerError {
  const message = `Graph API path ${path} returned statusCode ${statusCode}`;
  if (statusCode === 429) return new MessengerError('transient', message);
  return new MessengerError(statusCode >= 500 ? 'unknown_outcome' : 'rejected', message);
}

/** `classifyError` returns null for a code that has no meaning of its own. */
export function createGraphClient(
  baseUrl: string,
  classifyError: (error: GraphError) => MessengerError | null,
): CallGraph {
  return async (path, { accessToken, query, headers, ...request }, resultSchema) => {
    const url = `${baseUrl}/${path}${query ? `?${new URLSearchParams(query).toString()}` : ''}`;
    const { statusCode, body } = await requestJson(url, {
      ...request,
      headers: { ...headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
    });
    if (statusCode === 200) return parseResult(resultSchema, body, `Graph API path ${path}`);

    const graphError = errorResponseSchema.safeParse(body).data?.error;
    const error = (graphError && classifyError(graphError)) ?? classifyStatus(path, statusCode);
    error.cause = graphError;
    throw error;
  };
}

export function isPermissionErrorCode(code: number): boolean {
  return code === 10 || (code >= 200 && code <= 299);
}

export function signWithAppSecret(content: string | Buffer, appSecret: string): string {
  return createHmac('sha256', appSecret).update(content).digest('hex');
}

export function hasValidSignature(
  { headers, rawBody }: WebhookRequest,
  appSecret: string,
): boolean {
  return isSameSecret(
    headers['x-hub-signature-256'],
    `sha256=${signWithAppSecret(rawBody, appSecret)}`,
  );
}

export function rejectDelete(): Promise<never> {
  return Promise.reject(
    new MessengerError('rejected', 'the Graph API cannot delete a sent message'),
  );
}
