import { z } from 'zod';
import type { ModelRequest } from '../../../src/adapters/model/language-model.ts';
import { REPLY_LANGUAGES, type ReplyLanguage } from '../../../src/i18n/languages.ts';

const businessSchema = z.object({
  address: z.string().optional(),
  openingHours: z.record(z.string(), z.string()).optional(),
});
const faqsSchema = z.array(z.object({ id: z.string(), question: z.string(), answer: z.string() }));
const customerSchema = z.object({ name: z.string(), hasPhone: z.boolean() });
const nowSchema = z.object({ date: z.string() });
const languageSchema = z.object({ code: z.enum(REPLY_LANGUAGES) });
const conversationSchema = z.array(
  z.object({ sender: z.string(), text: z.string(), isUnanswered: z.boolean().optional() }),
);

export interface ParsedReplyPrompt {
  business: z.infer<typeof businessSchema>;
  faqs: z.infer<typeof faqsSchema>;
  customer: z.infer<typeof customerSchema>;
  conversation: z.infer<typeof conversationSchema>;
  language: ReplyLanguage;
  /** `yyyy-MM-dd` in the business's time zone. */
  today: string;
  bookingText: string | null;
}

function readSection(prompt: string, tagName: string): string | null {
  return new RegExp(`^<${tagName}>([^]*?)</${tagName}>$`, 'm').exec(prompt)?.[1]?.trim() ?? null;
}

export function parseDataSection<Data>(
  prompt: string,
  tagName: string,
  schema: z.ZodType<Data>,
): Data {
  return schema.parse(JSON.parse(readSection(prompt, tagName) ?? 'null'));
}

/** The fake knows only what the prompts say, as a real model does. */
export function parseReplyPrompt({ systemPrompt, userPrompt }: ModelRequest): ParsedReplyPrompt {
  return {
    business: parseDataSection(systemPrompt, 'business', businessSchema),
    faqs: parseDataSection(systemPrompt, 'faqs', faqsSchema),
    customer: parseDataSection(userPrompt, 'customer', customerSchema),
    conversation: parseDataSection(userPrompt, 'conversation', conversationSchema),
    language: parseDataSection(userPrompt, 'reply_language', languageSchema).code,
    today: parseDataSection(userPrompt, 'now', nowSchema).date,
    bookingText: readSection(userPrompt, 'booking'),
  };
}
