import { z } from 'zod';
import { sanitizeText } from '../../../text.ts';
import { bookingActionSchema } from '../../booking/ai/booking-action.ts';
import { createOutputFormat } from '../structured-output.ts';

/** Leaves room for the greeting and the offered times in a message of 4,096 characters. */
const MAX_REPLY_LENGTH = 3000;

/** Reasoning tags, tool calls and chat template tokens. */
const MODEL_MARKUP_PATTERN = /<\/?(think|thinking|tool_call|function)\b|<\|\w+\|>|\[TOOL_CALLS]/i;

// A model generates the fields in this order, so it selects its sources before it writes the reply.
const outputFieldsSchema = z.object({
  faqIds: z.array(z.string()).default([]),
  isUncertain: z.boolean(),
  action: bookingActionSchema.nullable().default(null),
  reply: z.string(),
});

export const replyOutputSchema = outputFieldsSchema
  .extend({ reply: z.string().overwrite(sanitizeText).trim().max(MAX_REPLY_LENGTH) })
  .refine(({ reply }) => !MODEL_MARKUP_PATTERN.test(reply), 'reply contains model markup')
  .refine(
    ({ reply, isUncertain, action }) => reply !== '' || isUncertain || action !== null,
    'reply is empty',
  );

export type ReplyOutput = z.infer<typeof replyOutputSchema>;

export const BOOKING_REPLY_FORMAT = createOutputFormat('reply', outputFieldsSchema);
export const TEXT_REPLY_FORMAT = createOutputFormat(
  'reply',
  outputFieldsSchema.extend({ action: z.null() }),
);
