import { z } from 'zod';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '../auth/schemas.ts';

export const resetCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'ResetCodeRequest' });

export const resetPasswordRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().trim().min(1).max(50),
    password: newPasswordSchema,
  })
  .meta({ id: 'ResetPasswordRequest' });

export const changePasswordRequestSchema = z
  .object({ password: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
