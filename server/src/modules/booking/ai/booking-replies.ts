import type { HandoffReason } from '../../../db/schema/chats.ts';
import type { BookingOffer } from '../../../db/schema/messages.ts';
import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { toLocalDate } from '../../../zoned-time.ts';
import {
  describeVisit,
  describeVisitChange,
  formatVisitTime,
  type DescribedVisit,
  type TextLocale,
} from '../describe-visit.ts';
import type {
  ApprovedBookingAction,
  BookingContext,
  BookingHandoff,
  BookingOutcome,
  BookingReply,
  ServiceSlot,
  UpcomingVisit,
} from './booking-types.ts';
import { OFFER_TEXTS } from './offer-texts.ts';

const CHANGES_BY_ACTION_TYPE = {
  book: 'booked',
  move: 'moved',
  confirm: 'confirmed',
  cancel: 'cancelled',
} as const;

interface SlotOffer {
  slots: ServiceSlot[];
  movedVisit: UpcomingVisit | undefined;
  /** Sentences that precede the times. Empty ones are omitted. */
  introduction: string[];
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

function toDescribedVisit({ service, specialist, startsAt }: ServiceSlot): DescribedVisit {
  return { serviceName: service.name, specialistName: specialist.name, startsAt };
}

function toBookingOffer(slots: ServiceSlot[], movedVisit?: UpcomingVisit): BookingOffer {
  return {
    type: movedVisit ? 'move' : 'book',
    visitId: movedVisit?.id ?? null,
    slots: slots.map(({ service, specialist, startsAt }) => ({
      serviceId: service.id,
      specialistId: specialist.id,
      startsAt: startsAt.toISOString(),
    })),
  };
}

export function createHandoff(reason: HandoffReason): BookingHandoff {
  return { type: 'handoff', reason };
}

/** Without a slot to offer, staff take over. */
export function createSlotOffer(
  { slots, movedVisit, introduction }: SlotOffer,
  locale: TextLocale,
): BookingOutcome {
  const [firstSlot] = slots;
  if (!firstSlot) return createHandoff('booking_unavailable');

  const texts = OFFER_TEXTS[locale.language];
  const askAboutSlot = movedVisit ? texts.askMove : texts.askBook;
  const lines = slots.map(
    ({ specialist, startsAt }, index) =>
      `${index + 1}. ${formatVisitTime(startsAt, locale)} · ${specialist.name}`,
  );
  const question =
    slots.length === 1
      ? askAboutSlot(describeVisit(toDescribedVisit(firstSlot), locale))
      : [
          texts.freeTimes(firstSlot.service.name),
          ...lines,
          movedVisit ? texts.chooseNewTime : texts.chooseTime,
        ].join('\n');
  return {
    type: 'reply',
    text: joinParagraphs([...introduction, question]),
    visitId: null,
    sources: {
      actions: [{ type: 'checked_slots', date: toLocalDate(firstSlot.startsAt, locale.timezone) }],
      offer: toBookingOffer(slots, movedVisit),
    },
  };
}

/** The agreed slot stays on offer, so that the answer can complete the booking. */
export function createDetailsQuestion(slot: ServiceSlot, question: string): BookingReply {
  return {
    type: 'reply',
    text: question,
    visitId: null,
    sources: { actions: [], offer: toBookingOffer([slot]) },
  };
}

export function createCancelQuestion(visit: UpcomingVisit, locale: TextLocale): BookingReply {
  return {
    type: 'reply',
    text: OFFER_TEXTS[locale.language].askCancel(describeVisit(visit, locale)),
    visitId: null,
    sources: { actions: [], offer: { type: 'cancel', visitId: visit.id, slots: [] } },
  };
}

export function createConfirmation(
  action: ApprovedBookingAction,
  visit: DescribedVisit & { id: string | null },
  locale: TextLocale,
): BookingReply {
  const change = CHANGES_BY_ACTION_TYPE[action.type];
  return {
    type: 'reply',
    text: joinParagraphs([describeVisitChange(change, visit, locale), action.modelReply]),
    visitId: visit.id,
    sources: { actions: [{ type: change, date: toLocalDate(visit.startsAt, locale.timezone) }] },
  };
}

/** The confirmation that a real customer would get. The Test sandbox shows it and writes nothing. */
export function previewBookingAction(
  { business }: BookingContext,
  action: ApprovedBookingAction,
  language: ReplyLanguage,
): BookingReply {
  const visit = 'slot' in action ? toDescribedVisit(action.slot) : action.visit;
  return createConfirmation(
    action,
    { ...visit, id: null },
    { language, timezone: business.timezone },
  );
}
