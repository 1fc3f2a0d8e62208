import { z } from 'zod';

const optionalText = z.string().nullable().default(null);

/** The model's request. Its ids are the short ones of describeBookingContext, such as "S1". */
export const bookingActionSchema = z.object({
  type: z.enum(['find_slots', 'book', 'move', 'confirm', 'cancel']),
  serviceId: optionalText,
  specialistId: optionalText,
  /** yyyy-MM-dd in the business's zone. */
  date: optionalText,
  /** HH:mm in the business's zone. */
  time: optionalText,
  earliestTime: optionalText,
  slotId: optionalText,
  visitId: optionalText,
  customerName: optionalText,
  customerPhone: optionalText,
});

export type BookingAction = z.infer<typeof bookingActionSchema>;

export const bookingOfferSchema = z
  .object({
    type: z.enum(['book', 'move', 'cancel']),
    visitId: z.uuid().nullable(),
    slots: z
      .array(z.object({ serviceId: z.uuid(), specialistId: z.uuid(), startsAt: z.iso.datetime() }))
      .max(10),
  })
  .meta({ id: 'BookingOffer' });
