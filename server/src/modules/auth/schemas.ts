import { z } from 'zod';
import { businessNameSchema } from '../businesses/schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email())
  .meta({ format: 'email' });

export const newPasswordSchema = z.string().min(8).max(200);
export const currentPasswordSchema = z.string().min(1).max(200);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, businessName: businessNameSchema })
  .meta({ id: 'SignUpRequest' });

export const signInRequestSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInRequest' });

export const newSessionSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'NewSession' });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
