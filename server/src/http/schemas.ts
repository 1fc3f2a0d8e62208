import { z } from 'zod';
import { INTERFACE_LANGUAGES, REPLY_LANGUAGES } from '../i18n/languages.ts';

export const MAX_PAGE_SIZE = 100;

export const idParamsSchema = z.object({ id: z.uuid() });

/** A Date in a response, written as ISO 8601. */
export const timestampSchema = z.date();

/** An ISO 8601 time in a request, parsed to a Date within the range that PostgreSQL accepts. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999);

export const booleanQuerySchema = z.stringbool().meta({ type: 'boolean' });

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .meta({ type: 'integer' });

export const interfaceLanguageSchema = z
  .enum(INTERFACE_LANGUAGES)
  .meta({ id: 'InterfaceLanguage' });
export const replyLanguageSchema = z.enum(REPLY_LANGUAGES).meta({ id: 'ReplyLanguage' });

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Wraps a list that is small enough to be returned whole. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
