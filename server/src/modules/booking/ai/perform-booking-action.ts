import { addMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import {
  BookingProviderError,
  SlotUnavailableError,
} from '../../../adapters/booking/booking-provider.ts';
import { visits, type Visit } from '../../../db/schema/booking.ts';
import type { Chat } from '../../../db/schema/chats.ts';
import { customers } from '../../../db/schema/customers.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { loadCatalog } from '../../calendar/catalog.ts';
import { findBookingConnection, type BookingDependencies } from '../booking-connection.ts';
import { bookVisit, cancelVisit, confirmVisit, moveVisit } from '../change-visit.ts';
import { AI_ACTOR } from '../commit-visit-change.ts';
import { isActiveVisit } from '../visit-rows.ts';
import { createConfirmation, createHandoff, createSlotOffer } from './booking-replies.ts';
import type {
  ApprovedBookingAction,
  BookingBusiness,
  BookingOutcome,
  ServiceSlot,
  UpcomingVisit,
} from './booking-types.ts';
import { findOfferableSlots, OFFERED_SLOT_COUNT } from './find-slots.ts';
import { OFFER_TEXTS } from './offer-texts.ts';

interface BookingActionRequest {
  business: BookingBusiness;
  chat: Pick<Chat, 'id' | 'customerId'>;
  action: ApprovedBookingAction;
  language: ReplyLanguage;
}

async function bookOfferedSlot(
  dependencies: BookingDependencies,
  businessId: string,
  customerId: string,
  { slot, offerId, customerDetails }: Extract<ApprovedBookingAction, { type: 'book' }>,
): Promise<Visit> {
  const { database, events } = dependencies;
  const { service, specialist, startsAt } = slot;
  // A second yes, to a repeated offer of the same time, must not add a second visit.
  const [sameVisit] = await database
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.customerId, customerId),
        eq(visits.startsAt, startsAt),
        eq(visits.serviceId, service.id),
        isActiveVisit,
      ),
    );
  if (sameVisit) return sameVisit;

  if (Object.keys(customerDetails).length > 0) {
    await database
      .update(customers)
      .set({
        ...customerDetails,
        ...(customerDetails.phone !== undefined && { isPhoneVerified: false }),
      })
      .where(eq(customers.id, customerId));
    events.publish({ type: 'resource.changed', businessId, resource: 'customers' });
  }
  // One offer books at most one visit, whichever of its slots a repeated attempt names.
  const { visit } = await bookVisit(dependencies, {
    businessId,
    customerId,
    serviceId: service.id,
    specialistId: specialist.id,
    startsAt,
    actor: AI_ACTOR,
    idempotencyKey: offerId,
  });
  return visit;
}

async function applyAction(
  dependencies: BookingDependencies,
  { business, chat, action }: BookingActionRequest,
): Promise<Visit> {
  if (action.type === 'book') {
    return bookOfferedSlot(dependencies, business.id, chat.customerId, action);
  }

  const request = { businessId: business.id, visitId: action.visit.id, actor: AI_ACTOR };
  switch (action.type) {
    case 'move':
      return (
        await moveVisit(dependencies, {
          ...request,
          specialistId: action.slot.specialist.id,
          startsAt: action.slot.startsAt,
        })
      ).visit;
    case 'confirm':
      return (await confirmVisit(dependencies, request)).visit;
    case 'cancel':
      return (await cancelVisit(dependencies, request)).visit;
  }
}

async function offerNextSlots(
  dependencies: BookingDependencies,
  { business, language }: BookingActionRequest,
  refusedSlot: ServiceSlot,
  movedVisit: UpcomingVisit | undefined,
): Promise<BookingOutcome> {
  const connection = await findBookingConnection(dependencies, business.id);
  if (!connection) return createHandoff('booking_unavailable');

  const { service, specialist, startsAt } = refusedSlot;
  const catalog = await loadCatalog(dependencies.database, connection.integration.id);
  const slots = await findOfferableSlots(dependencies, connection, catalog, {
    service,
    specialistId: specialist.id,
    from: addMinutes(startsAt, 1),
    movedVisit,
  });
  return createSlotOffer(
    {
      slots: slots.slice(0, OFFERED_SLOT_COUNT),
      movedVisit,
      introduction: [OFFER_TEXTS[language].slotTaken],
    },
    { language, timezone: business.timezone },
  );
}

async function applyActionOrOfferSlots(
  dependencies: BookingDependencies,
  request: BookingActionRequest,
): Promise<BookingOutcome> {
  const { action, business, language } = request;
  try {
    return createConfirmation(action, await applyAction(dependencies, request), {
      language,
      timezone: business.timezone,
    });
  } catch (error) {
    if (!(error instanceof SlotUnavailableError && 'slot' in action)) throw error;
    return offerNextSlots(
      dependencies,
      request,
      action.slot,
      action.type === 'move' ? action.visit : undefined,
    );
  }
}

/** Idempotent: a repeated action changes nothing and gives the same confirmation. */
export async function performBookingAction(
  dependencies: BookingDependencies,
  request: BookingActionRequest,
): Promise<BookingOutcome> {
  try {
    return await applyActionOrOfferSlots(dependencies, request);
  } catch (error) {
    if (!(error instanceof BookingProviderError || error instanceof ApiError)) throw error;
    dependencies.logger.warn({ err: error, chatId: request.chat.id }, 'booking action failed');
    return createHandoff('booking_unavailable');
  }
}
