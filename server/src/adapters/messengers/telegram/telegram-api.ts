import type { ApiMethods } from '@grammyjs/types';
import { z } from 'zod';
import type { HttpRequest } from '../../http-client.ts';
import { MessengerError, type OutboundFile } from '../messenger.ts';
import { createUploadRequest, parseResult, requestJson } from '../platform-request.ts';

type Methods = ApiMethods<never>;
type MethodName = keyof Methods;

const responseSchema = z
  .object({
    ok: z.boolean(),
    result: z.unknown().optional(),
    description: z.string().optional(),
    parameters: z.object({ retry_after: z.number().optional() }).optional(),
  })
  .catch({ ok: false });

export const ignoredResultSchema = z.unknown();

export interface TelegramBot {
  apiUrl: string;
  botToken: string;
}

export function classifyTelegramError(
  method: MethodName,
  statusCode: number,
  { description = '', parameters }: z.infer<typeof responseSchema>,
): MessengerError {
  const message = `Telegram ${method} returned statusCode ${statusCode}: ${description}`;
  if (statusCode === 401) {
    return new MessengerError('channel_error', message, { channelErrorCode: 'token_revoked' });
  }
  if (description.includes('BUSINESS_CONNECTION_INVALID')) {
    return new MessengerError('channel_error', message, { channelErrorCode: 'account_detached' });
  }
  if (description.includes('BUSINESS_PEER_USAGE_MISSING')) {
    return new MessengerError('window_closed', message);
  }
  if (
    statusCode === 403 ||
    description.includes('BUSINESS_PEER_INVALID') ||
    description.includes('chat not found')
  ) {
    return new MessengerError('recipient_unreachable', message);
  }
  if (statusCode === 429) {
    return new MessengerError('transient', message, {
      retryAfterMs: (parameters?.retry_after ?? 1) * 1000,
    });
  }
  return new MessengerError(
    statusCode >= 400 && statusCode < 500 ? 'rejected' : 'unknown_outcome',
    message,
  );
}

async function sendRequest<Result>(
  { apiUrl, botToken }: TelegramBot,
  method: MethodName,
  request: HttpRequest,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const { statusCode, body } = await requestJson(`${apiUrl}/bot${botToken}/${method}`, request);
  const response = responseSchema.parse(body);
  if (!response.ok) throw classifyTelegramError(method, statusCode, response);
  return parseResult(resultSchema, response.result, `Telegram ${method}`);
}

export function callTelegram<Method extends MethodName, Result>(
  bot: TelegramBot,
  method: Method,
  parameters: Parameters<Methods[Method]>[0],
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  return sendRequest(bot, method, { method: 'POST', json: parameters ?? {} }, resultSchema);
}

export function uploadToTelegram<Result>(
  bot: TelegramBot,
  upload: {
    method: MethodName;
    fields: Record<string, string>;
    fileField: string;
    file: OutboundFile;
  },
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  return sendRequest(
    bot,
    upload.method,
    createUploadRequest(upload.fields, upload.fileField, upload.file),
    resultSchema,
  );
}
