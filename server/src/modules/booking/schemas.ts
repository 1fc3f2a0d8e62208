import { z } from 'zod';
import { VISIT_SOURCES, VISIT_STATUSES } from '../../db/schema/booking.ts';
import { CONNECTION_STATUSES } from '../../db/schema/channels.ts';
import { INTEGRATION_PROVIDERS } from '../../db/schema/integrations.ts';
import { timestampInputSchema, timestampSchema } from '../../http/schemas.ts';
import { weeklyHoursSchema } from '../businesses/weekly-hours.ts';
import { isSupportedYear, localDateSchema } from '../calendar/schemas.ts';

/** Large enough that one day of a business fits on a page. */
export const VISIT_PAGE_SIZE = 200;
const MAX_POLICY_MINUTES = 14 * 24 * 60;

export const integrationProviderSchema = z
  .enum(INTEGRATION_PROVIDERS)
  .meta({ id: 'IntegrationProvider' });
const visitStatusSchema = z.enum(VISIT_STATUSES).meta({ id: 'VisitStatus' });

export const visitSchema = z
  .object({
    id: z.uuid(),
    customer: z.object({ id: z.uuid(), name: z.string(), phone: z.string().nullable() }),
    chatId: z.uuid().nullable().meta({ description: 'The chat in which the customer wrote last.' }),
    serviceId: z.uuid(),
    serviceName: z.string(),
    specialistId: z.uuid(),
    specialistName: z.string(),
    price: z.number().nullable(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    status: visitStatusSchema,
    bookedBy: z.enum(VISIT_SOURCES),
    isEditable: z.boolean().meta({
      description:
        'False while the visit’s provider is disconnected: it cannot be moved or cancelled.',
    }),
    isReminderUndeliverable: z.boolean(),
  })
  .meta({ id: 'Visit' });

const customerNoticeSchema = z
  .enum(['sent', 'unreachable', 'skipped'])
  .meta({ id: 'CustomerNotice' });
export const changedVisitSchema = z
  .object({ ...visitSchema.shape, customerNotice: customerNoticeSchema })
  .meta({ id: 'ChangedVisit' });

/** The cursor is the id of the previous page's last visit. */
export const visitPageQuerySchema = z.object({ cursor: z.uuid().optional() });

export const visitPeriodQuerySchema = visitPageQuerySchema
  .extend({
    from: timestampInputSchema,
    to: timestampInputSchema,
    specialistId: z.uuid().optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'] });

const notifyCustomerSchema = z.boolean().default(true);

export const moveVisitRequestSchema = z
  .object({
    specialistId: z.uuid(),
    startsAt: timestampInputSchema.refine((startsAt) => isSupportedYear(startsAt.getUTCFullYear())),
    notifyCustomer: notifyCustomerSchema,
  })
  .meta({ id: 'MoveVisitRequest' });

export const createVisitRequestSchema = z
  .object({
    customerId: z.uuid(),
    serviceId: z.uuid(),
    ...moveVisitRequestSchema.shape,
    idempotencyKey: z.uuid().optional(),
  })
  .meta({ id: 'CreateVisitRequest' });

export const cancelVisitRequestSchema = z
  .object({ notifyCustomer: notifyCustomerSchema })
  .meta({ id: 'CancelVisitRequest' });
export const updateVisitRequestSchema = z
  .object({ status: z.enum(VISIT_STATUSES).exclude(['cancelled']) })
  .meta({ id: 'UpdateVisitRequest' });
export const completeVisitsRequestSchema = z
  .object({ visitIds: z.array(z.uuid()).max(VISIT_PAGE_SIZE) })
  .meta({ id: 'CompleteVisitsRequest' });

export const slotQuerySchema = z.object({
  serviceId: z.uuid(),
  date: localDateSchema,
  specialistId: z.uuid().optional(),
  visitId: z.uuid().optional().meta({ description: 'The visit that is being moved.' }),
});

const slotSchema = z
  .object({ startsAt: timestampSchema, specialistId: z.uuid() })
  .meta({ id: 'Slot' });

export const slotListSchema = z
  .object({
    items: z.array(slotSchema).meta({ description: 'One item per start time and specialist.' }),
    nextCursor: z.string().nullable(),
    nextAvailableDate: z.iso
      .date()
      .nullable()
      .meta({ description: 'Set if the day has no slot and a later day nearby has one.' }),
  })
  .meta({ id: 'SlotList' });

const bookingPolicySchema = z.object({
  minimumNoticeMinutes: z.int().min(0).max(MAX_POLICY_MINUTES),
  cancellationCutoffMinutes: z.int().min(0).max(MAX_POLICY_MINUTES),
});

export const bookingSettingsSchema = z
  .object({
    provider: z.enum(INTEGRATION_PROVIDERS).nullable(),
    status: z.enum(CONNECTION_STATUSES),
    defaultWorkingHours: weeklyHoursSchema,
    ...bookingPolicySchema.shape,
  })
  .meta({ id: 'BookingSettings' });

export const updateBookingSettingsRequestSchema = bookingPolicySchema
  .partial()
  .meta({ id: 'UpdateBookingSettingsRequest' });

export type VisitView = z.infer<typeof visitSchema>;
export type CustomerNotice = z.infer<typeof customerNoticeSchema>;
export type ChangedVisitView = z.infer<typeof changedVisitSchema>;
export type VisitPeriodQuery = z.infer<typeof visitPeriodQuerySchema>;
export type CreateVisitRequest = z.infer<typeof createVisitRequestSchema>;
export type MoveVisitRequest = z.infer<typeof moveVisitRequestSchema>;
export type CancelVisitRequest = z.infer<typeof cancelVisitRequestSchema>;
export type UpdateVisitRequest = z.infer<typeof updateVisitRequestSchema>;
export type SlotListQuery = z.infer<typeof slotQuerySchema>;
export type SlotList = z.infer<typeof slotListSchema>;
export type BookingPolicy = z.infer<typeof bookingPolicySchema>;
export type BookingSettings = z.infer<typeof bookingSettingsSchema>;
