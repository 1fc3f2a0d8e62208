import { addMinutes, isEqual } from 'date-fns';
import { compareStarts } from '../../../adapters/booking/period.ts';
import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { toInstant, toLocalDate } from '../../../zoned-time.ts';
import { createHandoff, createSlotOffer } from './booking-replies.ts';
import type { BookingContext, BookingOutcome, ServiceSlot, SlotSearch } from './booking-types.ts';
import { OFFERED_SLOT_COUNT } from './find-slots.ts';
import { OFFER_TEXTS } from './offer-texts.ts';

export interface ReplyOptions {
  language: ReplyLanguage;
  /** The model's answer to the customer's other questions. It may be empty. */
  modelReply: string;
}

export interface SlotRequest extends SlotSearch {
  /** How much of `from` the customer has named. */
  precision: 'time' | 'date' | 'none';
}

export function isWithinMinimumNotice({ now, policy }: BookingContext, startsAt: Date): boolean {
  return startsAt >= now && startsAt < addMinutes(now, policy.minimumNoticeMinutes);
}

function selectClosestSlots(slots: ServiceSlot[], instant: Date): ServiceSlot[] {
  const getDistanceMs = ({ startsAt }: ServiceSlot): number =>
    Math.abs(startsAt.getTime() - instant.getTime());
  return slots
    .toSorted((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, OFFERED_SLOT_COUNT)
    .sort(compareStarts);
}

/** Spreads the choice over the first day with free slots, instead of three adjacent times. */
function selectSpreadSlots(slots: ServiceSlot[], timezone: string): ServiceSlot[] {
  const dates = slots.map(({ startsAt }) => toLocalDate(startsAt, timezone));
  const firstDaySlotCount = dates.filter((date) => date === dates[0]).length;
  const step = Math.max(Math.floor(firstDaySlotCount / OFFERED_SLOT_COUNT), 1);
  return slots.filter((_slot, index) => index % step === 0).slice(0, OFFERED_SLOT_COUNT);
}

/** Offers the requested time if it is free, and otherwise three others. */
export async function offerSlots(
  context: BookingContext,
  { precision, ...search }: SlotRequest,
  { language, modelReply }: ReplyOptions,
): Promise<BookingOutcome> {
  const { timezone } = context.business;
  const requestedDate = toLocalDate(search.from, timezone);

  function createOffer(slots: ServiceSlot[], isAsRequested: boolean): BookingOutcome {
    const introduction = [modelReply, isAsRequested ? '' : OFFER_TEXTS[language].timeUnavailable];
    return createSlotOffer(
      { slots, movedVisit: search.movedVisit, introduction },
      { language, timezone },
    );
  }

  if (precision !== 'time') {
    const slots = selectSpreadSlots(await context.findSlots(search), timezone);
    return createOffer(
      slots,
      precision === 'none' ||
        slots.some(({ startsAt }) => toLocalDate(startsAt, timezone) === requestedDate),
    );
  }

  if (isWithinMinimumNotice(context, search.from)) return createHandoff('booking_cutoff');
  const slots = await context.findSlots({
    ...search,
    from: toInstant(requestedDate, '00:00', timezone),
  });
  const exactSlot = slots.find(({ startsAt }) => isEqual(startsAt, search.from));
  return exactSlot
    ? createOffer([exactSlot], true)
    : createOffer(selectClosestSlots(slots, search.from), false);
}
