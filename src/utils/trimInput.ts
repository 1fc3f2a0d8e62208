import { z } from 'zod';

/** Trims a string before `schema` checks it, as the server does. OpenAPI cannot express that step. */
export function trimInput(schema: z.ZodType<string, string>): z.ZodType<string, string> {
  return z.string().trim().pipe(schema);
}
