import { z } from 'zod';
import {
  ModelError,
  type LanguageModel,
  type ModelCompletion,
  type ModelRequest,
} from '../../adapters/model/language-model.ts';

// Some chat templates put the opening tag in the prompt, so only the closing tag is required.
const LEADING_REASONING_PATTERN = /^[^]*<\/think(?:ing)?>/i;
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/gi;

export function createOutputFormat(name: string, schema: z.ZodType): ModelRequest['outputFormat'] {
  return { name, schema: z.toJSONSchema(schema) };
}

function parseCompletion<Output>(
  { text, isTruncated }: ModelCompletion,
  schema: z.ZodType<Output>,
): Output {
  if (isTruncated) {
    throw new ModelError('invalid_output', 'model output was truncated at the token limit');
  }

  const json = text.replace(LEADING_REASONING_PATTERN, '').trim().replace(CODE_FENCE_PATTERN, '');
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new ModelError('invalid_output', 'model output does not match the output schema', {
      cause: error,
    });
  }
}

/** Returns the model's output as validated by schema. A transient failure is retried once. */
export async function requestStructuredOutput<Output>(
  languageModel: LanguageModel,
  request: ModelRequest,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const requestOutput = async (): Promise<Output> =>
    parseCompletion(await languageModel.createCompletion(request), schema);

  try {
    return await requestOutput();
  } catch (error) {
    if (error instanceof ModelError && error.kind !== 'rejected') return requestOutput();
    throw error;
  }
}
