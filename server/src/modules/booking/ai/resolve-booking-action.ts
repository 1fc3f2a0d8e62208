import { addMinutes } from 'date-fns';
import { BookingProviderError } from '../../../adapters/booking/booking-provider.ts';
import { normalizePhone } from '../../../phone.ts';
import { sanitizeText } from '../../../text.ts';
import { toInstant, toLocalDate } from '../../../zoned-time.ts';
import { timeOfDaySchema } from '../../businesses/weekly-hours.ts';
import { localDateSchema } from '../../calendar/schemas.ts';
import type { BookingAction } from './booking-action.ts';
import { createCancelQuestion, createDetailsQuestion, createHandoff } from './booking-replies.ts';
import type {
  BookingContext,
  BookingResolution,
  CustomerDetails,
  OpenOffer,
  ServiceSlot,
  UpcomingVisit,
} from './booking-types.ts';
import {
  isWithinMinimumNotice,
  offerSlots,
  type ReplyOptions,
  type SlotRequest,
} from './offer-slots.ts';
import { OFFER_TEXTS } from './offer-texts.ts';
import { findByShortId, listPromptSlots } from './short-ids.ts';
import { findTimes } from './written-times.ts';

const MAX_NAME_LENGTH = 80;

function isWithinCutoff({ now, policy }: BookingContext, visit: UpcomingVisit): boolean {
  return visit.startsAt < addMinutes(now, policy.cancellationCutoffMinutes);
}

/** A malformed date or time counts as not given. A time alone refers to the day under discussion. */
function parseRequestedStart(
  context: BookingContext,
  action: BookingAction,
  movedVisit?: UpcomingVisit,
): Pick<SlotRequest, 'from' | 'precision'> {
  const { timezone } = context.business;
  const date = localDateSchema.safeParse(action.date).data;
  const [time, earliestTime] = [action.time, action.earliestTime].map(
    (text) => timeOfDaySchema.safeParse(text?.padStart(5, '0')).data,
  );
  if (!date && !time && !earliestTime) {
    return { from: movedVisit?.startsAt ?? context.now, precision: 'none' };
  }

  const discussedDate = toLocalDate(
    context.offer?.slots[0]?.startsAt ?? movedVisit?.startsAt ?? context.now,
    timezone,
  );
  const from = toInstant(date ?? discussedDate, time ?? earliestTime ?? '00:00', timezone);
  if (time) return { from, precision: 'time' };
  return { from, precision: date ? 'date' : 'none' };
}

async function resolveSlotSearch(
  context: BookingContext,
  action: BookingAction,
  options: ReplyOptions,
  movedVisit?: UpcomingVisit,
): Promise<BookingResolution> {
  const service = movedVisit
    ? context.services.find(({ id }) => id === movedVisit.serviceId)
    : findByShortId('service', context.services, action.serviceId);
  const specialist = findByShortId('specialist', context.specialists, action.specialistId);
  if (!service || (action.specialistId && !specialist)) return createHandoff('uncertain');
  return offerSlots(
    context,
    {
      service,
      specialistId: specialist?.id ?? null,
      movedVisit,
      ...parseRequestedStart(context, action, movedVisit),
    },
    options,
  );
}

/** Returns the offer if it showed the customer this very slot, for this purpose. */
function findOfferOfSlot(
  { offer }: BookingContext,
  slot: ServiceSlot,
  movedVisit?: UpcomingVisit,
): OpenOffer | null {
  return offer?.visitId === (movedVisit?.id ?? null) && offer.slots.includes(slot) ? offer : null;
}

/** Puts a time that the customer has not been shown to her, with its full date. */
async function askAboutSlot(
  context: BookingContext,
  slot: ServiceSlot,
  options: ReplyOptions,
  movedVisit?: UpcomingVisit,
): Promise<BookingResolution> {
  if (movedVisit && movedVisit.serviceId !== slot.service.id) return createHandoff('uncertain');
  return offerSlots(
    context,
    {
      service: slot.service,
      specialistId: slot.specialist.id,
      from: slot.startsAt,
      precision: 'time',
      movedVisit,
    },
    { ...options, modelReply: '' },
  );
}

function parseCustomerDetails(
  { requiredDetails, business }: BookingContext,
  action: BookingAction,
): CustomerDetails {
  const name = sanitizeText(
    (action.customerName ?? '').replaceAll(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH),
  );
  const phone = normalizePhone(action.customerPhone ?? '', business.timezone);
  return {
    ...(requiredDetails.name && name !== '' && { name }),
    ...(requiredDetails.phone && phone !== null && { phone }),
  };
}

function findDetailsQuestion(
  { requiredDetails }: BookingContext,
  details: CustomerDetails,
  { language }: ReplyOptions,
): string | null {
  const texts = OFFER_TEXTS[language];
  const isPhoneMissing = requiredDetails.phone && details.phone === undefined;
  if (requiredDetails.name && details.name === undefined) {
    return isPhoneMissing ? texts.askNameAndPhone : texts.askName;
  }
  return isPhoneMissing ? texts.askPhone : null;
}

async function resolveSlotChoice(
  context: BookingContext,
  action: BookingAction,
  options: ReplyOptions,
  movedVisit?: UpcomingVisit,
): Promise<BookingResolution> {
  const { modelReply } = options;
  const slot = findByShortId('slot', listPromptSlots(context), action.slotId);
  if (!slot) return resolveSlotSearch(context, action, { ...options, modelReply: '' }, movedVisit);
  if (isWithinMinimumNotice(context, slot.startsAt)) return createHandoff('booking_cutoff');

  const offer = findOfferOfSlot(context, slot, movedVisit);
  if (!offer) return askAboutSlot(context, slot, options, movedVisit);
  if (movedVisit) {
    return { type: 'action', action: { type: 'move', visit: movedVisit, slot, modelReply } };
  }

  const customerDetails = parseCustomerDetails(context, action);
  const question = findDetailsQuestion(context, customerDetails, options);
  if (question !== null) return createDetailsQuestion(slot, question);
  return {
    type: 'action',
    action: { type: 'book', offerId: offer.id, slot, customerDetails, modelReply },
  };
}

function resolveCancellation(
  { offer, business }: BookingContext,
  visit: UpcomingVisit,
  { language, modelReply }: ReplyOptions,
): BookingResolution {
  const isAgreed = offer?.type === 'cancel' && offer.visitId === visit.id;
  return isAgreed
    ? { type: 'action', action: { type: 'cancel', visit, modelReply } }
    : createCancelQuestion(visit, { language, timezone: business.timezone });
}

async function resolveAction(
  context: BookingContext,
  action: BookingAction,
  options: ReplyOptions,
): Promise<BookingResolution> {
  if (action.type !== 'confirm' && !context.isProviderAvailable) {
    return createHandoff('booking_unavailable');
  }
  if (action.type === 'book') return resolveSlotChoice(context, action, options);
  if (action.type === 'find_slots' && !action.visitId) {
    return resolveSlotSearch(context, action, options);
  }

  const visit = findByShortId('visit', context.upcomingVisits, action.visitId);
  if (!visit) return createHandoff('visit_not_found');
  if (action.type === 'confirm') {
    return { type: 'action', action: { type: 'confirm', visit, modelReply: options.modelReply } };
  }
  if (isWithinCutoff(context, visit)) return createHandoff('booking_cutoff');

  switch (action.type) {
    case 'find_slots':
      return resolveSlotSearch(context, action, options, visit);
    case 'move':
      return resolveSlotChoice(context, action, options, visit);
    case 'cancel':
      return resolveCancellation(context, visit, options);
  }
}

/**
 * Decides what follows from the model's request, and writes nothing. A change is approved only for
 * this customer's own visit, and only as her answer to the server's question about that change.
 * If a requested change is not made, modelReply is dropped, since it may claim that change.
 */
export async function resolveBookingAction(
  context: BookingContext,
  action: BookingAction,
  { language, modelReply }: ReplyOptions,
): Promise<BookingResolution> {
  try {
    // A time written by the model could contradict those that the server writes.
    return await resolveAction(context, action, {
      language,
      modelReply: findTimes(modelReply).length > 0 ? '' : modelReply.trim(),
    });
  } catch (error) {
    if (error instanceof BookingProviderError) return createHandoff('booking_unavailable');
    throw error;
  }
}
