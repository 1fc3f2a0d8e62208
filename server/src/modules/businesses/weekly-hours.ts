import { z } from 'zod';
import type { WeeklyHours } from '../../db/schema/businesses.ts';
import type { LocalizedText } from '../../i18n/languages.ts';

const END_BEFORE_START_TEXT: LocalizedText = {
  en: 'The closing time must be after the opening time.',
  es: 'La hora de cierre debe ser posterior a la de apertura.',
  pt: 'O horário de fechamento deve ser depois do de abertura.',
  de: 'Das Ende muss nach dem Beginn liegen.',
};

const OVERLAP_TEXT: LocalizedText = {
  en: 'The hours of one day must not overlap.',
  es: 'Los horarios de un mismo día no pueden solaparse.',
  pt: 'Os horários de um mesmo dia não podem se sobrepor.',
  de: 'Die Zeiten eines Tages dürfen sich nicht überschneiden.',
};

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const intervalSchema = z
  .object({ weekday: z.int().min(0).max(6), startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine(({ startTime, endTime }) => startTime < endTime, {
    params: { text: END_BEFORE_START_TEXT },
  });

function hasOverlap(hours: WeeklyHours): boolean {
  return hours.some((first, index) =>
    hours
      .slice(index + 1)
      .some(
        (second) =>
          first.weekday === second.weekday &&
          first.startTime < second.endTime &&
          second.startTime < first.endTime,
      ),
  );
}

export const weeklyHoursSchema = z
  .array(intervalSchema)
  .max(28)
  .refine((hours) => !hasOverlap(hours), { params: { text: OVERLAP_TEXT } })
  .meta({ id: 'WeeklyHours' });
