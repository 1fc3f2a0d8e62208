import { z } from 'zod';

const visitChangeSchema = z.enum(['booked', 'moved', 'confirmed', 'cancelled']);

/** An event that members are told about. It is stored as a job payload, so times are ISO 8601. */
export const memberNotificationSchema = z.discriminatedUnion('event', [
  z.object({
    event: z.enum(['handoff', 'handoff_reminder', 'unanswered_message', 'send_failed']),
    businessId: z.string(),
    chatId: z.string(),
  }),
  z.object({
    event: z.literal('visit_change'),
    businessId: z.string(),
    chatId: z.string(),
    change: visitChangeSchema,
    serviceName: z.string(),
    startsAt: z.string(),
  }),
  z.object({ event: z.literal('channel_error'), businessId: z.string(), channelId: z.string() }),
]);

export type MemberNotification = z.infer<typeof memberNotificationSchema>;
export type VisitChange = z.infer<typeof visitChangeSchema>;
