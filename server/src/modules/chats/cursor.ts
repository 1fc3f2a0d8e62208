import { z } from 'zod';
import { timestampInputSchema } from '../../http/schemas.ts';

/** The sort key of the chat list, which is in descending order. */
export interface ChatKey {
  lastMessageAt: Date;
  id: string;
}

/** A search lists the chats that match by `customer` before those that match by `message`. */
export interface ChatPosition extends ChatKey {
  section: 'customer' | 'message';
}

export function formatCursor({ section, lastMessageAt, id }: ChatPosition): string {
  return [section, lastMessageAt.toISOString(), id].join('_');
}

export const cursorSchema = z
  .string()
  .transform((cursor): unknown => cursor.split('_'))
  .pipe(z.tuple([z.enum(['customer', 'message']), timestampInputSchema, z.uuid()]))
  .transform(([section, lastMessageAt, id]): ChatPosition => ({ section, lastMessageAt, id }))
  .meta({ type: 'string' });
