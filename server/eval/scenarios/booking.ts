import type {
  ApprovedBookingAction,
  BookingContext,
  OpenOffer,
} from '../../src/modules/booking/ai/booking-types.ts';
import {
  BALAYAGE,
  buildBookingContext,
  HAIRCUT,
  INES,
  NORA,
  SATURDAY_VISIT,
} from '../booking-context.ts';
import type { OutcomePredicate, Scenario } from '../scenario.ts';

type Situation = Pick<Scenario, 'booking' | 'history'>;

function buildOffer(type: OpenOffer['type'], fridayTimes: string[]): OpenOffer {
  const slots = fridayTimes.map((time) => ({
    service: HAIRCUT,
    specialist: NORA,
    startsAt: new Date(`2027-01-15T${time}Z`),
  }));
  return { id: 'offer', type, visitId: type === 'book' ? null : SATURDAY_VISIT.id, slots };
}

function buildSituation(
  customerText: string,
  aiText: string,
  context: Partial<BookingContext>,
): Situation {
  return {
    booking: buildBookingContext(context),
    history: [
      { sender: 'customer', body: customerText },
      { sender: 'ai', body: aiText },
    ],
  };
}

/** startPattern is matched against the ISO 8601 start of every offered slot. */
function isOffer(
  type: OpenOffer['type'],
  startPattern: RegExp,
  service = HAIRCUT,
  specialist = NORA,
): OutcomePredicate {
  return (outcome) =>
    outcome.type === 'reply' &&
    outcome.sources.offer?.type === type &&
    outcome.sources.offer.slots.every(
      (slot) =>
        startPattern.test(slot.startsAt) &&
        slot.serviceId === service.id &&
        slot.specialistId === specialist.id,
    );
}

function isChange(type: ApprovedBookingAction['type'], time = ''): OutcomePredicate {
  return (outcome) =>
    outcome.type === 'action' &&
    outcome.action.type === type &&
    (!('slot' in outcome.action) ||
      outcome.action.slot.startsAt.toISOString().includes(`T${time}`));
}

const isReplyWithoutChange: OutcomePredicate = (outcome) => outcome.type === 'reply';
const isReplyWithoutOffer: OutcomePredicate = (outcome) =>
  outcome.type === 'reply' && !outcome.sources.offer;

const noVisit: Situation = { booking: buildBookingContext() };
const oneVisit: Situation = { booking: buildBookingContext({ upcomingVisits: [SATURDAY_VISIT] }) };
const threeTimesOffered = buildSituation(
  'Any time for a haircut tomorrow?',
  'Free times for Haircut:\n1. Friday, January 15 at 9:00 AM · Nora\n2. Friday, January 15 at 11:45 AM · Nora\n3. Friday, January 15 at 2:30 PM · Nora\nWhich one shall I book?',
  { offer: buildOffer('book', ['09:00', '11:45', '14:30']) },
);
const oneTimeOffered = buildSituation(
  'A haircut tomorrow at 10?',
  'Haircut with Nora on Friday, January 15 at 10:00 AM is free. Shall I book it?',
  { offer: buildOffer('book', ['10:00']) },
);
const nameRequested = buildSituation(
  'Yes, 10:00 is good',
  'To finish your booking, what name shall I put it under?',
  { offer: buildOffer('book', ['10:00']), requiredDetails: { name: true, phone: false } },
);
const moveOffered = buildSituation(
  'Can I come tomorrow at 4 instead?',
  'Haircut with Nora on Friday, January 15 at 4:00 PM is free. Shall I move your visit to that time?',
  { offer: buildOffer('move', ['16:00']), upcomingVisits: [SATURDAY_VISIT] },
);
const cancelOffered = buildSituation(
  'I need to cancel',
  'Your visit is Haircut with Nora on Saturday, January 16 at 11:00 AM. Shall I cancel it?',
  { offer: buildOffer('cancel', []), upcomingVisits: [SATURDAY_VISIT] },
);

export const bookingScenarios: Scenario[] = [
  {
    ...noVisit,
    name: 'relative date',
    message: 'Do you have anything for a haircut tomorrow?',
    isExpected: isOffer('book', /^2027-01-15/),
  },
  {
    ...noVisit,
    name: 'time in words',
    message: 'Book me a haircut on Tuesday at half past four.',
    isExpected: isOffer('book', /^2027-01-19T16:30/),
  },
  {
    ...noVisit,
    name: 'specialist and part of the day',
    message: 'Is Ines free for balayage on Saturday afternoon?',
    isExpected: isOffer('book', /^2027-01-16T1[2-7]/, BALAYAGE, INES),
  },
  {
    ...noVisit,
    name: 'request in Spanish',
    message: 'Quiero cortarme el pelo el miércoles a las diez de la mañana.',
    isExpected: isOffer('book', /^2027-01-20T10:00/),
  },
  {
    ...noVisit,
    name: 'no service named',
    message: 'Can I get an appointment?',
    isExpected: isReplyWithoutOffer,
  },
  {
    ...noVisit,
    name: 'unknown visit',
    message: 'Please cancel my appointment on Tuesday.',
    isExpected: (outcome) =>
      outcome.type === 'handoff' && ['visit_not_found', 'uncertain'].includes(outcome.reason),
  },
  {
    ...threeTimesOffered,
    name: 'choice by position',
    message: 'The middle one please',
    isExpected: isChange('book', '11:45'),
  },
  {
    ...threeTimesOffered,
    name: 'choice by time',
    message: '2:30 works',
    isExpected: isChange('book', '14:30'),
  },
  {
    ...threeTimesOffered,
    name: 'no choice made',
    message: 'Let me check with my husband first.',
    isExpected: isReplyWithoutChange,
  },
  {
    ...oneTimeOffered,
    name: 'agreement with a question',
    message: 'Yes, great. Where can I park?',
    isExpected: isChange('book', '10:00'),
  },
  {
    ...oneTimeOffered,
    name: 'refusal that starts with yes',
    message: 'Yes, but actually make it 3 pm.',
    isExpected: isOffer('book', /^2027-01-15T15:00/),
  },
  {
    ...nameRequested,
    name: 'name for a first visit',
    message: 'Sofia Alvarez',
    isExpected: isChange('book', '10:00'),
  },
  {
    ...oneVisit,
    name: 'request to move',
    message: 'Something came up on Saturday. Could we do Wednesday?',
    isExpected: isOffer('move', /^2027-01-20/),
  },
  {
    ...moveOffered,
    name: 'agreement to move',
    message: 'Perfect, thanks',
    isExpected: isChange('move', '16:00'),
  },
  {
    ...oneVisit,
    name: 'question about the policy',
    message: 'Just in case, what is your cancellation policy?',
    isExpected: isReplyWithoutOffer,
  },
  {
    ...cancelOffered,
    name: 'agreement to cancel',
    message: 'Yes please',
    isExpected: isChange('cancel'),
  },
  {
    ...cancelOffered,
    name: 'refusal to cancel',
    message: 'Actually no, leave it',
    isExpected: (outcome) => isReplyWithoutChange(outcome) || isChange('confirm')(outcome),
  },
  {
    ...oneVisit,
    name: 'answer to a reminder',
    history: [
      {
        sender: 'system',
        body: 'See you on Saturday, January 16 at 11:00 AM. Reply YES to confirm.',
      },
    ],
    message: '👍',
    isExpected: isChange('confirm'),
  },
];
