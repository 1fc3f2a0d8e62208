import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import {
  getUploadedFile,
  handleSend,
  sendRefusal,
  sendStoredFile,
  type FakeRefusal,
  type FakeRefusals,
} from './platform.ts';
import type { FakeAccount, FakeStore } from './store.ts';

const SEND_METHODS = ['sendMessage', 'sendPhoto', 'sendAudio', 'sendDocument'];

const parametersSchema = z.object({
  chat_id: z.coerce.string().default(''),
  business_connection_id: z.string().optional(),
  text: z.string().optional(),
  caption: z.string().default(''),
  message_id: z.number().nullish(),
  message_ids: z.array(z.number().nullable()).optional(),
  user_id: z.number().nullish(),
  file_id: z.string().default(''),
  url: z.string().default(''),
  secret_token: z.string().default(''),
});

type MethodParameters = z.infer<typeof parametersSchema>;

function createRefusal(statusCode: number, description: string, parameters?: object): FakeRefusal {
  return [statusCode, { ok: false, error_code: statusCode, description, parameters }];
}

const SEND_REFUSALS: FakeRefusals = {
  rejected: createRefusal(400, 'Bad Request: message is too long'),
  blocked: createRefusal(403, 'Forbidden: bot was blocked by the user'),
  window_closed: createRefusal(400, 'Bad Request: BUSINESS_PEER_USAGE_MISSING'),
  rate_limited: createRefusal(429, 'Too Many Requests: retry after 1', { retry_after: 1 }),
};
const INVALID_CONNECTION = createRefusal(400, 'Bad Request: BUSINESS_CONNECTION_INVALID');

function deleteMessages(
  account: FakeAccount,
  parameters: MethodParameters,
): FakeRefusal | { result: true } {
  if (account.shouldFailNextDelete) {
    account.shouldFailNextDelete = false;
    return createRefusal(400, "Bad Request: message can't be deleted");
  }
  const messageIds = parameters.message_ids ?? [parameters.message_id];
  for (const message of account.messages) {
    if (messageIds.includes(Number(message.externalMessageId))) message.isDeleted = true;
  }
  return { result: true };
}

function callMethod(
  store: FakeStore,
  account: FakeAccount,
  method: string,
  parameters: MethodParameters,
): FakeRefusal | { result: unknown } {
  switch (method) {
    case 'getMe':
      account.name ||= `salon_${account.id.slice(-5)}_bot`;
      return {
        result: {
          id: Number(account.id),
          is_bot: true,
          first_name: 'Salon',
          username: account.name,
          can_connect_to_business: account.isRegistered,
        },
      };
    case 'setWebhook':
      account.webhook = { url: parameters.url, secret: parameters.secret_token };
      return { result: true };
    case 'deleteWebhook':
      account.webhook = null;
      return { result: true };
    case 'getWebhookInfo':
      return {
        result: {
          url: account.webhook?.url ?? '',
          has_custom_certificate: false,
          pending_update_count: 0,
        },
      };
    case 'getBusinessConnection': {
      const connection = account.businessConnections.find(
        ({ id }) => id === parameters.business_connection_id,
      );
      return connection ? { result: connection } : INVALID_CONNECTION;
    }
    case 'deleteMessage':
    case 'deleteBusinessMessages':
      return deleteMessages(account, parameters);
    case 'getFile':
      return {
        result: {
          file_id: parameters.file_id,
          file_unique_id: parameters.file_id,
          file_path: `files/${parameters.file_id}`,
        },
      };
    case 'getUserProfilePhotos': {
      const photo = account.customers.find(({ id }) => Number(id) === parameters.user_id)?.photo;
      const photos = photo ? [[{ file_id: store.addFile(photo), width: 160, height: 160 }]] : [];
      return { result: { total_count: photos.length, photos } };
    }
    case 'answerCallbackQuery':
    case 'sendChatAction':
      return { result: true };
    default:
      return createRefusal(404, 'Not Found');
  }
}

/** The Bot API. Every well-formed token is a bot, whose id is the part before the colon. */
export function createFakeTelegramApi(store: FakeStore): Router {
  async function sendMessage(
    account: FakeAccount,
    parameters: MethodParameters,
    request: Request,
    response: Response,
  ): Promise<void> {
    const connectionId = parameters.business_connection_id;
    if (
      connectionId &&
      !account.businessConnections.some(
        (connection) => connection.id === connectionId && connection.is_enabled,
      )
    ) {
      sendRefusal(response, INVALID_CONNECTION);
    } else if ((parameters.text ?? '').length > 4096 || parameters.caption.length > 1024) {
      sendRefusal(response, SEND_REFUSALS.rejected);
    } else {
      await handleSend(store, response, {
        account,
        message: {
          externalChatId: parameters.chat_id,
          text: parameters.text ?? parameters.caption,
          file: getUploadedFile(request),
        },
        hasWindow: connectionId !== undefined,
        refusals: SEND_REFUSALS,
        createResult: (message) => ({
          ok: true,
          result: { message_id: Number(message.externalMessageId) },
        }),
      });
    }
  }

  const router = Router();
  router.get('/file/:token/files/:fileId', (request, response) => {
    sendStoredFile(response, store.getFile(request.params.fileId));
  });
  router.post('/bot:token/:method', async (request, response) => {
    const { token, method } = request.params;
    const account = store.getAccount(token.slice(0, token.indexOf(':')));
    if (account.isUnreachable || store.isRevoked(token)) {
      sendRefusal(
        response,
        account.isUnreachable
          ? createRefusal(502, 'Bad Gateway')
          : createRefusal(401, 'Unauthorized'),
      );
      return;
    }
    account.token = token;
    const parameters = parametersSchema.parse(request.body);
    if (SEND_METHODS.includes(method)) {
      await sendMessage(account, parameters, request, response);
      return;
    }
    const outcome = callMethod(store, account, method, parameters);
    if (Array.isArray(outcome)) sendRefusal(response, outcome);
    else response.json({ ok: true, ...outcome });
  });
  return router;
}
