import { z } from 'zod';

import {
  zCreateServiceRequest,
  zCreateSpecialistRequest,
  zCreateTimeOffRequest,
  zWeeklyHours,
} from '../../../api/generated/zod.gen';
import { i18n } from '../../../i18n';
import { toInstant, toWholeDaysPeriod, type Period } from '../../../utils/calendarDates';
import { parsePrice } from '../../../utils/parsePrice';
import { trimInput } from '../../../utils/trimInput';
import { isValidWeeklyHours } from '../../../utils/weeklyHours';

const priceFieldSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : parsePrice(text)))
  .refine((price) => zCreateServiceRequest.shape.price.safeParse(price).success, {
    error: () => i18n.t('booking:services.invalidPrice'),
  });

export const serviceFormSchema = zCreateServiceRequest.required().extend({
  name: trimInput(zCreateServiceRequest.shape.name),
  price: priceFieldSchema,
});

export const specialistFormSchema = zCreateSpecialistRequest.extend({
  name: trimInput(zCreateSpecialistRequest.shape.name),
  // WeeklyHoursEditor shows the reason beside the day concerned.
  workingHours: zWeeklyHours.refine(isValidWeeklyHours),
});

export const setupFormSchema = specialistFormSchema
  .omit({ serviceIds: true })
  .extend({ serviceNames: z.array(z.string()) });

const periodFieldsSchema = z.object({
  isAllDay: z.boolean(),
  firstDate: z.string(),
  lastDate: z.string(),
  startTime: z.string(),
  endTime: z.string(),
});

export type PeriodFieldValues = z.infer<typeof periodFieldsSchema>;

export const timeOffFormSchema = zCreateTimeOffRequest
  .pick({ specialistId: true, note: true })
  .required()
  .extend({ periodFields: periodFieldsSchema });

/** Returns null if the end is not after the start. */
export function getTimeOffPeriod(
  { isAllDay, firstDate, lastDate, startTime, endTime }: PeriodFieldValues,
  timeZone: string,
): Period | null {
  const period = isAllDay
    ? toWholeDaysPeriod({ firstDate, lastDate }, timeZone)
    : {
        from: toInstant(firstDate, startTime, timeZone),
        to: toInstant(firstDate, endTime, timeZone),
      };
  return period.from < period.to ? period : null;
}
