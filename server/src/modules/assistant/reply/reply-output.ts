import { z } from 'zod';
import { sanitizeText } from '../../../text.ts';
import { bookingActionSchema } from '../../booking/ai/booking-action.ts';
import { createOutputFormat } from '../structured-output.ts';

// Together they leave room for the offered times in a message of 4,096 characters.
const MAX_REPLY_LENGTH = 3000;
const MAX_TRANSLATED_GREETING_LENGTH = 500;

/** Stops a small model that repeats an id until it reaches the token limit. */
const MAX_CITED_FAQ_COUNT = 10;

/** Reasoning tags, tool calls and chat template tokens. */
const MODEL_MARKUP_PATTERN = /<\/?(think|thinking|tool_call|function)\b|<\|\w+\|>|\[TOOL_CALLS]/i;

/** Messages are sent as plain text, so the customer would see Markdown's bold markers. */
const customerTextSchema = z
  .string()
  .overwrite((text) => sanitizeText(text).replaceAll('**', ''))
  .trim()
  .refine((text) => !MODEL_MARKUP_PATTERN.test(text), 'text contains model markup');

// A model generates the fields in this order, so it selects its sources before it writes the reply.
// String lengths are not part of the format, because a grammar would cut the text off mid-sentence.
const formatSchema = z.object({
  faqIds: z.array(z.string()).max(MAX_CITED_FAQ_COUNT),
  isUncertain: z.boolean(),
  action: bookingActionSchema.nullable(),
  reply: z.string(),
  translatedGreeting: z.string(),
});

export const BOOKING_REPLY_FORMAT = createOutputFormat('reply', formatSchema);
export const TEXT_REPLY_FORMAT = createOutputFormat(
  'reply',
  formatSchema.extend({ action: z.null() }),
);

/** Also accepts the output of a server that does not enforce the format and omits empty fields. */
export const replyOutputSchema = z
  .object({
    faqIds: z.array(z.string()).catch([]),
    isUncertain: z.boolean(),
    action: bookingActionSchema.nullable().default(null),
    reply: customerTextSchema.max(MAX_REPLY_LENGTH).default(''),
    translatedGreeting: customerTextSchema.max(MAX_TRANSLATED_GREETING_LENGTH).catch(''),
  })
  .refine(
    ({ reply, isUncertain, action }) => reply !== '' || isUncertain || action !== null,
    'reply is empty',
  );

export type ReplyOutput = z.infer<typeof replyOutputSchema>;

export const EMPTY_REPLY_OUTPUT: ReplyOutput = {
  faqIds: [],
  isUncertain: false,
  action: null,
  reply: '',
  translatedGreeting: '',
};
