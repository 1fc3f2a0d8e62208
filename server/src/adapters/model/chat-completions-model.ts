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

/** The rest of an error body can quote customers' messages, so only its type is reported. */
const ERROR_TYPE_PATTERN = /"type":\s*"(\w{1,60})"/;

export interface ModelSettings {
  /** The URL that precedes `/chat/completions`, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  name: string;
  apiKey?: string;
  /**
   * Sent as `reasoning_effort`. The default is "none", because thinking would use up the deadline
   * and the output tokens. "omit" leaves the field out, for a server that rejects it.
   */
  reasoningEffort?: string;
}

// The reasoning fields of a message (`reasoning`, `reasoning_content`) are dropped by omission.
const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const responseSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** A client of the chat-completions protocol, which llama.cpp, vLLM and Ollama serve. */
export function createChatCompletionsModel(settings: ModelSettings): LanguageModel {
  const { baseUrl, apiKey } = settings;
  const url = new URL(`${baseUrl.replace(/\/+$/, '')}/chat/completions`);
  const headers = apiKey ? { authorization: `Bearer ${apiKey}` } : undefined;

  async function requestCompletion(request: ModelRequest): Promise<ModelCompletion> {
    const { statusCode, body } = await sendHttpRequest(url, {
      method: 'POST',
      headers,
      json: buildRequestBody(settings, request),
      timeoutMs: TIMEOUT_MS,
      signal: request.signal,
    });
    if (statusCode !== 200) {
      const errorType = ERROR_TYPE_PATTERN.exec(await body.text())?.[1] ?? 'unknown';
      const kind = statusCode === 429 || statusCode >= 500 ? 'unavailable' : 'rejected';
      throw new ModelError(
        kind,
        `POST ${url.pathname} returned statusCode ${statusCode} with error type ${errorType}`,
      );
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

function buildRequestBody(
  { name, reasoningEffort = 'none' }: ModelSettings,
  request: ModelRequest,
): Record<string, unknown> {
  return {
    model: name,
    // One system turn and one user turn is an order that every chat template accepts.
    messages: [
      { role: 'system', content: request.systemPrompt },
      { role: 'user', content: request.userPrompt },
    ],
    max_tokens: MAX_OUTPUT_TOKENS,
    temperature: TEMPERATURE,
    ...(reasoningEffort !== 'omit' && { reasoning_effort: reasoningEffort }),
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
