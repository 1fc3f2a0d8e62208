import { z } from 'zod';
import { sendHttpRequest } from '../http-client.ts';
import {
  ModelError,
  type LanguageModel,
  type ModelCompletion,
  type ModelRequest,
} from './language-model.ts';

const MAX_OUTPUT_TOKENS = 1024;
const TEMPERATURE = 0.3;
/** An upper bound only: each caller passes a signal with a shorter deadline. */
const TIMEOUT_MS = 120_000;

export interface ModelSettings {
  /** The URL that precedes `/chat/completions`, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  name: string;
  apiKey?: string;
}

// The reasoning fields of a message (`reasoning`, `reasoning_content`) are dropped by omission.
const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const responseSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** A client of the chat-completions protocol, which llama.cpp, vLLM and Ollama serve. */
export function createChatCompletionsModel({
  baseUrl,
  name,
  apiKey,
}: ModelSettings): LanguageModel {
  const url = new URL(`${baseUrl.replace(/\/+$/, '')}/chat/completions`);
  const headers = apiKey ? { authorization: `Bearer ${apiKey}` } : undefined;

  async function requestCompletion(request: ModelRequest): Promise<ModelCompletion> {
    const { statusCode, body } = await sendHttpRequest(url, {
      method: 'POST',
      headers,
      json: buildRequestBody(name, request),
      timeoutMs: TIMEOUT_MS,
      signal: request.signal,
    });
    if (statusCode !== 200) {
      // An error body can quote the prompt, and with it customers' messages, so it is not logged.
      await body.dump();
      const kind = statusCode === 429 || statusCode >= 500 ? 'unavailable' : 'rejected';
      throw new ModelError(kind, `POST ${url.pathname} returned statusCode ${statusCode}`);
    }
    return parseResponse(await body.json());
  }

  return {
    async createCompletion(request) {
      try {
        return await requestCompletion(request);
      } catch (error) {
        request.signal.throwIfAborted();
        if (error instanceof ModelError) throw error;
        throw new ModelError('unavailable', `POST ${url.pathname} failed`, { cause: error });
      }
    },
  };
}

function buildRequestBody(modelName: string, request: ModelRequest): Record<string, unknown> {
  return {
    model: modelName,
    // One system turn and one user turn is an order that every chat template accepts.
    messages: [
      { role: 'system', content: request.systemPrompt },
      { role: 'user', content: request.userPrompt },
    ],
    max_tokens: MAX_OUTPUT_TOKENS,
    temperature: TEMPERATURE,
    response_format: { type: 'json_schema', json_schema: request.outputFormat },
  };
}

function parseResponse(body: unknown): ModelCompletion {
  const result = responseSchema.safeParse(body);
  if (!result.success) {
    throw new ModelError('invalid_output', 'response body is not a chat completion', {
      cause: result.error,
    });
  }
  const [choice] = result.data.choices;
  return { text: choice.message.content ?? '', isTruncated: choice.finish_reason === 'length' };
}
