import { z } from 'zod';
import { timestampInputSchema, timestampSchema } from '../../http/schemas.ts';
import type { LocalizedText } from '../../i18n/languages.ts';
import { weeklyHoursSchema } from '../businesses/weekly-hours.ts';

/** Every service and specialist goes into the assistant's prompt. */
export const MAX_SERVICE_COUNT = 200;
export const MAX_SPECIALIST_COUNT = 50;

const END_BEFORE_START_TEXT: LocalizedText = {
  en: 'The end must be after the start.',
  es: 'El final debe ser posterior al inicio.',
  pt: 'O fim deve ser depois do início.',
  de: 'Das Ende muss nach dem Beginn liegen.',
};

/** Date arithmetic near the ends of the four-digit years would overflow. */
export function isSupportedYear(year: number): boolean {
  return year >= 2000 && year < 2200;
}

/** A day in the business's time zone. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => isSupportedYear(Number(date.slice(0, 4))));

const nameSchema = z.string().trim().min(1).max(80);

export const serviceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    durationMinutes: z.int(),
    price: z.number().nullable(),
  })
  .meta({ id: 'Service' });

export const serviceSuggestionSchema = z
  .object({ name: z.string(), durationMinutes: z.int() })
  .meta({ id: 'ServiceSuggestion' });

export const createServiceRequestSchema = z
  .object({
    name: nameSchema,
    durationMinutes: z.int().min(5).max(720),
    price: z.number().min(0).max(1_000_000_000).nullable().optional(),
    specialistIds: z
      .array(z.uuid())
      .max(MAX_SPECIALIST_COUNT)
      .optional()
      .meta({ description: 'Who offers the service. For a new service the default is everyone.' }),
  })
  .meta({ id: 'CreateServiceRequest' });

export const updateServiceRequestSchema = createServiceRequestSchema
  .partial()
  .meta({ id: 'UpdateServiceRequest' });

export const specialistSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    serviceIds: z.array(z.uuid()),
    workingHours: z.union([weeklyHoursSchema, z.null()]),
  })
  .meta({ id: 'Specialist' });

export const createSpecialistRequestSchema = z
  .object({
    name: nameSchema,
    serviceIds: z.array(z.uuid()).max(MAX_SERVICE_COUNT),
    workingHours: weeklyHoursSchema.optional(),
  })
  .meta({ id: 'CreateSpecialistRequest' });

export const updateSpecialistRequestSchema = createSpecialistRequestSchema
  .partial()
  .meta({ id: 'UpdateSpecialistRequest' });

export const timeOffSchema = z
  .object({
    id: z.uuid(),
    specialistId: z.uuid().nullable(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    note: z.string(),
  })
  .meta({ id: 'TimeOff' });

export const timeOffQuerySchema = z.object({ date: localDateSchema.optional() });

export const createTimeOffRequestSchema = z
  .object({
    specialistId: z
      .uuid()
      .nullable()
      .optional()
      .meta({ description: 'Null blocks the time for every specialist.' }),
    startsAt: timestampInputSchema,
    endsAt: timestampInputSchema,
    note: z.string().trim().max(200).optional(),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    params: { text: END_BEFORE_START_TEXT },
  })
  .meta({ id: 'CreateTimeOffRequest' });

export type ServiceView = z.infer<typeof serviceSchema>;
export type ServiceSuggestion = z.infer<typeof serviceSuggestionSchema>;
export type CreateServiceRequest = z.infer<typeof createServiceRequestSchema>;
export type UpdateServiceRequest = z.infer<typeof updateServiceRequestSchema>;
export type SpecialistView = z.infer<typeof specialistSchema>;
export type CreateSpecialistRequest = z.infer<typeof createSpecialistRequestSchema>;
export type UpdateSpecialistRequest = z.infer<typeof updateSpecialistRequestSchema>;
export type TimeOffView = z.infer<typeof timeOffSchema>;
export type CreateTimeOffRequest = z.infer<typeof createTimeOffRequestSchema>;
