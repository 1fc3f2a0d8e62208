import { z } from 'zod';
import { role } from '../../db/schema/auth.ts';
import { businessType, onboardingStep } from '../../db/schema/businesses.ts';
import { interfaceLanguageSchema, replyLanguageSchema } from '../../http/schemas.ts';
import { weeklyHoursSchema } from './weekly-hours.ts';

// Intl.supportedValuesOf omits aliases that phones report, such as Europe/Kyiv.
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const businessNameSchema = z.string().trim().min(1).max(100);
export const userNameSchema = z.string().trim().min(1).max(60);
export const roleSchema = z.enum(role.enumValues).meta({ id: 'Role' });

const businessTypeSchema = z.enum(businessType.enumValues).meta({ id: 'BusinessType' });
const onboardingStepSchema = z.enum(onboardingStep.enumValues).meta({ id: 'OnboardingStep' });

export const businessSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    type: businessTypeSchema,
    timezone: z.string(),
    defaultLanguage: replyLanguageSchema,
    address: z.string().nullable(),
    openingHours: z.union([weeklyHoursSchema, z.null()]),
    currency: z.string().nullable(),
    onboardingStep: onboardingStepSchema,
  })
  .meta({ id: 'Business' });

export const updateBusinessRequestSchema = z
  .object({
    name: businessNameSchema,
    type: businessTypeSchema,
    timezone: z
      .string()
      .trim()
      .regex(/^[A-Z][\w/+-]*$/)
      .refine(isTimeZone),
    defaultLanguage: replyLanguageSchema,
    address: z.string().trim().max(300).nullable(),
    openingHours: z.union([weeklyHoursSchema, z.null()]),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
    onboardingStep: onboardingStepSchema,
  })
  .partial()
  .meta({ id: 'UpdateBusinessRequest' });

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string(),
    language: interfaceLanguageSchema,
    role: roleSchema,
    business: businessSchema,
  })
  .meta({ id: 'CurrentUser' });

export const updateCurrentUserRequestSchema = z
  .object({ name: userNameSchema, language: interfaceLanguageSchema })
  .partial()
  .meta({ id: 'UpdateCurrentUserRequest' });

export type UpdateBusinessRequest = z.infer<typeof updateBusinessRequestSchema>;
export type CurrentUser = z.infer<typeof currentUserSchema>;
export type UpdateCurrentUserRequest = z.infer<typeof updateCurrentUserRequestSchema>;
