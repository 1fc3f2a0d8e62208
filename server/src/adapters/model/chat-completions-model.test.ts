import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnPort } from '../../http/listen.ts';
import { createChatCompletionsModel, type ModelSettings } from './chat-completions-model.ts';
import type { LanguageModel, ModelRequest } from './language-model.ts';

const REQUEST: ModelRequest = {
  systemPrompt: 'Rules',
  userPrompt: 'Conversation',
  outputFormat: { name: 'reply', schema: { type: 'object' } },
  signal: new AbortController().signal,
};

interface ModelServer {
  model: LanguageModel;
  requests: { url?: string; headers: IncomingHttpHeaders; body: unknown }[];
}

type Responder = (response: ServerResponse) => void;

async function startModelServer(
  respond: Responder,
  settings: Partial<ModelSettings> = {},
): Promise<ModelServer> {
  const requests: ModelServer['requests'] = [];
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      requests.push({ url: request.url, headers: request.headers, body });
      respond(response);
    });
  });
  const port = await listenOnPort(server, 0, '127.0.0.1');
  onTestFinished(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return {
    model: createChatCompletionsModel({
      baseUrl: `http://127.0.0.1:${port}/v1/`,
      name: 'local-model',
      ...settings,
    }),
    requests,
  };
}

function respondWithChoice(message: object, finishReason: string | null = 'stop'): Responder {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return (response) =>
    response.end(JSON.stringify({ object: 'chat.completion', choices: [choice] }));
}

describe('createChatCompletionsModel', () => {
  it('posts one system turn, one user turn and the output schema', async () => {
    const { model, requests } = await startModelServer(respondWithChoice({ content: '{}' }));

    await model.createCompletion(REQUEST);

    expect(requests[0]?.url).toBe('/v1/chat/completions');
    expect(requests[0]?.body).toEqual({
      model: 'local-model',
      messages: [
        { role: 'system', content: 'Rules' },
        { role: 'user', content: 'Conversation' },
      ],
      max_tokens: 1024,
      temperature: 0.3,
      reasoning_effort: 'none',
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', schema: { type: 'object' } },
      },
    });
  });

  it.for([
    { apiKey: 'secret', authorization: 'Bearer secret' },
    { apiKey: undefined, authorization: undefined },
  ])('sends authorization $authorization for apiKey $apiKey', async ({ apiKey, authorization }) => {
    const { model, requests } = await startModelServer(respondWithChoice({ content: '{}' }), {
      apiKey,
    });

    await model.createCompletion(REQUEST);

    expect(requests.map(({ headers }) => headers.authorization)).toEqual([authorization]);
  });

  it('sends no reasoning_effort for reasoningEffort "omit"', async () => {
    const { model, requests } = await startModelServer(respondWithChoice({ content: '{}' }), {
      reasoningEffort: 'omit',
    });

    await model.createCompletion(REQUEST);

    expect(requests[0]?.body).not.toHaveProperty('reasoning_effort');
  });

  it.for(['reasoning', 'reasoning_content'])('discards the %s field', async (fieldName) => {
    const { model } = await startModelServer(
      respondWithChoice({ content: '{}', [fieldName]: 'Let me think.' }),
    );

    expect(await model.createCompletion(REQUEST)).toEqual({ text: '{}', isTruncated: false });
  });

  it.for([
    { finishReason: 'length', isTruncated: true },
    { finishReason: null, isTruncated: false },
  ])(
    'maps finish_reason $finishReason to isTruncated $isTruncated',
    async ({ finishReason, isTruncated }) => {
      const { model } = await startModelServer(respondWithChoice({ content: null }, finishReason));

      expect(await model.createCompletion(REQUEST)).toEqual({ text: '', isTruncated });
    },
  );

  it.for([
    { statusCode: 400, kind: 'rejected' },
    { statusCode: 401, kind: 'rejected' },
    { statusCode: 429, kind: 'unavailable' },
    { statusCode: 503, kind: 'unavailable' },
  ])('classifies status $statusCode as $kind', async ({ statusCode, kind }) => {
    const { model } = await startModelServer((response) => response.writeHead(statusCode).end());

    await expect(model.createCompletion(REQUEST)).rejects.toMatchObject({ kind });
  });

  it('reports the type of an error without its message', async () => {
    const error = { message: 'Text of a customer', type: 'exceed_context_size_error' };
    const { model } = await startModelServer((response) =>
      response.writeHead(400).end(JSON.stringify({ error })),
    );

    await expect(model.createCompletion(REQUEST)).rejects.toMatchObject({
      message:
        'POST /v1/chat/completions returned statusCode 400 with error type exceed_context_size_error',
    });
  });

  it('classifies a dropped connection as unavailable', async () => {
    const { model } = await startModelServer((response) => response.destroy());

    await expect(model.createCompletion(REQUEST)).rejects.toMatchObject({ kind: 'unavailable' });
  });

  it('classifies a response without choices as invalid output', async () => {
    const { model } = await startModelServer((response) => response.end('{"choices":[]}'));

    await expect(model.createCompletion(REQUEST)).rejects.toMatchObject({ kind: 'invalid_output' });
  });

  it('rejects with the abort reason while the server is still generating', async () => {
    const controller = new AbortController();
    const reason = new Error('deadline exceeded');
    const { model } = await startModelServer(() => {
      controller.abort(reason);
    });

    await expect(model.createCompletion({ ...REQUEST, signal: controller.signal })).rejects.toBe(
      reason,
    );
  });
});
