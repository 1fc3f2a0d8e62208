import { z } from 'zod';
import { sanitizeText } from '../../text.ts';
import type { InboundMessage } from './messenger.ts';

/** Above every platform's own limit, so that only a malformed payload is truncated. */
const MAX_TEXT_LENGTH = 16_384;
const MAX_NAME_LENGTH = 255;

export type MessageContent = Pick<InboundMessage, 'kind' | 'text' | 'media'>;

export const UNSUPPORTED_CONTENT: MessageContent = { kind: 'unsupported', text: '' };

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Truncates first, because that can leave a lone surrogate. */
export function toStorableText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  return sanitizeText(text.slice(0, maxLength));
}

/** A field that reads as undefined when it is absent or malformed, so that its message survives. */
export function toLenientSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** An array without its malformed items. Any other value reads as an empty array. */
export function toLenientArraySchema<Output>(itemSchema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .array(toLenientSchema(itemSchema))
    .catch([])
    .transform((items) => items.filter((item) => item !== undefined))
    .default([]);
}

export const idSchema = z.union([z.string().regex(/^[!-~]{1,512}$/), z.int().transform(String)]);
export const optionalIdSchema = toLenientSchema(idSchema);
export const optionalTextSchema = toLenientSchema(
  z.string().transform((text) => toStorableText(text)),
);
export const optionalNameSchema = toLenientSchema(
  z.string().transform((name) => toStorableText(name, MAX_NAME_LENGTH).trim() || undefined),
);
export const optionalFlagSchema = toLenientSchema(z.boolean());
export const optionalNumberSchema = toLenientSchema(
  z.union([z.number(), z.string().transform(Number)]),
);

/** Returns `now` for a time that is absent, invalid or in the future. */
export function toSentAt(
  timestamp: number | undefined,
  unit: 'seconds' | 'milliseconds',
  now: Date,
): Date {
  const timeMs = (timestamp ?? 0) * (unit === 'seconds' ? 1000 : 1);
  return timeMs > 0 && timeMs <= now.getTime() ? new Date(timeMs) : now;
}

const INTERNATIONAL_PHONE_PATTERN = /^\+?([1-9]\d{6,14})$/;

/** Platforms give verified numbers with the country code, with or without "+". */
export function toE164(phone: string | undefined): string | null {
  const digits = phone?.match(INTERNATIONAL_PHONE_PATTERN)?.[1];
  return digits ? `+${digits}` : null;
}

export function joinNonEmptyParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function describeLocation(location: {
  latitude: number;
  longitude: number;
  name?: string;
  address?: string;
}): MessageContent {
  return {
    kind: 'location',
    text: joinNonEmptyParts(
      [location.name, location.address, `${location.latitude}, ${location.longitude}`],
      '\n',
    ),
  };
}
