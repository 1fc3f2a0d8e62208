import { z } from 'zod';
import {
  bookingActionSchema,
  type BookingAction,
} from '../../../src/modules/booking/ai/booking-action.ts';
import { OFFER_TEXTS } from '../../../src/modules/booking/ai/offer-texts.ts';
import {
  containsPhrase,
  findByName,
  hasKeyword,
  parseChoiceIndex,
  parseContactDetails,
  parseDate,
  parseTime,
} from './booking-phrases.ts';
import type { ParsedReplyPrompt } from './parse-prompt.ts';

const SERVICE_QUESTION = 'Happy to book you in! Which service would you like?';

const namedItemsSchema = z.array(z.object({ id: z.string(), name: z.string() }));
const bookingSchema = z.object({
  services: namedItemsSchema,
  specialists: namedItemsSchema,
  upcomingVisits: z.array(
    z.object({ id: z.string(), service: z.string(), isSubjectOfOpenQuestion: z.boolean() }),
  ),
  openQuestion: z.enum(['book', 'move', 'cancel']).nullable(),
  offeredSlots: z.array(
    z.object({
      id: z.string(),
      service: z.string(),
      specialist: z.string(),
      date: z.string(),
      time: z.string(),
    }),
  ),
  calendar: z.array(z.object({ date: z.string(), weekday: z.string() })),
});

interface Dialogue extends z.infer<typeof bookingSchema>, ParsedReplyPrompt {
  /** The customer's unanswered messages. */
  text: string;
}

interface BookingAnswer {
  reply: string;
  action: BookingAction | null;
}

function requestAction(action: z.input<typeof bookingActionSchema>): BookingAnswer {
  return { reply: '', action: bookingActionSchema.parse(action) };
}

function parsePreferences({
  text,
  calendar,
  specialists,
}: Dialogue): Pick<BookingAction, 'date' | 'time' | 'earliestTime' | 'specialistId'> {
  return {
    date: parseDate(text, calendar),
    time: parseTime(text),
    earliestTime: containsPhrase(text, 'afternoon') ? '12:00' : null,
    specialistId: findByName(text, specialists)?.id ?? null,
  };
}

function hasPreferences(dialogue: Dialogue): boolean {
  return Object.values(parsePreferences(dialogue)).some(Boolean);
}

function findVisitId({ text, upcomingVisits }: Dialogue): string | undefined {
  const namedVisit = findByName(
    text,
    upcomingVisits.map(({ id, service }) => ({ id, name: service })),
  );
  return (
    namedVisit ??
    upcomingVisits.find((visit) => visit.isSubjectOfOpenQuestion) ??
    upcomingVisits[0]
  )?.id;
}

function findChosenSlotId(dialogue: Dialogue): string | undefined {
  const { text, offeredSlots, specialists } = dialogue;
  const { date, time } = parsePreferences(dialogue);
  if (hasPreferences(dialogue)) {
    const specialistName = findByName(text, specialists)?.name;
    return offeredSlots.find(
      (slot) =>
        slot.time === time &&
        slot.date === (date ?? slot.date) &&
        slot.specialist === (specialistName ?? slot.specialist),
    )?.id;
  }
  if (hasKeyword(text, 'no')) return undefined;
  return offeredSlots[
    offeredSlots.length === 1 && hasKeyword(text, 'yes') ? 0 : parseChoiceIndex(text)
  ]?.id;
}

function getLastBusinessMessage({
  conversation,
}: Dialogue): Dialogue['conversation'][number] | undefined {
  return conversation.findLast(({ sender }) => sender !== 'customer');
}

function isDetailsQuestion({ language }: Dialogue, text: string | undefined): boolean {
  const { askName, askPhone, askNameAndPhone } = OFFER_TEXTS[language];
  return text === askName || text === askPhone || text === askNameAndPhone;
}

function collectCustomerDetails(dialogue: Dialogue): Partial<BookingAction> {
  const { conversation } = dialogue;
  const answers = conversation
    .filter((_message, index) => isDetailsQuestion(dialogue, conversation[index - 1]?.text))
    .map(({ text }) => parseContactDetails(text));
  return {
    customerName: answers.findLast(({ name }) => name)?.name,
    customerPhone: answers.findLast(({ phone }) => phone)?.phone,
  };
}

function answerDetailsQuestion(dialogue: Dialogue): BookingAnswer | null {
  const { text, offeredSlots, openQuestion } = dialogue;
  if (
    openQuestion !== 'book' ||
    !isDetailsQuestion(dialogue, getLastBusinessMessage(dialogue)?.text)
  ) {
    return null;
  }
  if (text.includes('?') || hasKeyword(text, 'no')) return null;
  return requestAction({
    type: 'book',
    slotId: offeredSlots[0]?.id,
    ...collectCustomerDetails(dialogue),
  });
}

function answerOpenQuestion(dialogue: Dialogue): BookingAnswer | null {
  const { text, openQuestion, offeredSlots, services } = dialogue;
  if (openQuestion === null) return null;
  const visitId = openQuestion === 'book' ? undefined : findVisitId(dialogue);
  if (openQuestion === 'cancel' && hasKeyword(text, 'yes') && !hasKeyword(text, 'no')) {
    return requestAction({ type: 'cancel', visitId });
  }

  const slotId = findChosenSlotId(dialogue);
  if (slotId) {
    return requestAction({
      type: openQuestion,
      slotId,
      visitId,
      ...collectCustomerDetails(dialogue),
    });
  }
  if (hasPreferences(dialogue)) {
    const service =
      findByName(text, services) ?? services.find(({ name }) => name === offeredSlots[0]?.service);
    return requestAction({
      type: 'find_slots',
      serviceId: service?.id,
      visitId,
      ...parsePreferences(dialogue),
    });
  }
  return hasKeyword(text, 'no')
    ? { reply: 'No problem, I’ve left everything as it is.', action: null }
    : null;
}

function answerVisitRequest(dialogue: Dialogue): BookingAnswer | null {
  const { text } = dialogue;
  const visitId = findVisitId(dialogue);
  if (hasKeyword(text, 'move')) {
    return requestAction({
      type: visitId ? 'find_slots' : 'move',
      visitId,
      ...parsePreferences(dialogue),
    });
  }
  if (hasKeyword(text, 'cancel')) return requestAction({ type: 'cancel', visitId });

  const isAnswerToReminder = getLastBusinessMessage(dialogue)?.sender === 'system';
  return visitId && isAnswerToReminder && hasKeyword(text, 'yes')
    ? requestAction({ type: 'confirm', visitId })
    : null;
}

function answerSlotRequest(dialogue: Dialogue): BookingAnswer | null {
  const { text, services, conversation } = dialogue;
  const service = findByName(text, services);
  if (!service) {
    const reply = [SERVICE_QUESTION, ...services.map(({ name }) => `• ${name}`)].join('\n');
    return hasKeyword(text, 'book') && services.length > 0 ? { reply, action: null } : null;
  }

  if (getLastBusinessMessage(dialogue)?.text.includes(SERVICE_QUESTION)) {
    const requestText = conversation
      .filter(({ sender }) => sender === 'customer')
      .slice(-2)
      .map((message) => message.text)
      .join('\n');
    return requestAction({
      type: 'find_slots',
      serviceId: service.id,
      ...parsePreferences({ ...dialogue, text: requestText }),
    });
  }
  const isRequest =
    hasKeyword(text, 'book') || hasKeyword(text, 'wish') || hasPreferences(dialogue);
  return isRequest
    ? requestAction({ type: 'find_slots', serviceId: service.id, ...parsePreferences(dialogue) })
    : null;
}

/** Returns null if the unanswered messages are not about booking. */
export function answerBookingRequest(prompt: ParsedReplyPrompt): BookingAnswer | null {
  if (prompt.bookingText === null) return null;
  const text = prompt.conversation
    .filter(({ isUnanswered }) => isUnanswered)
    .map((message) => message.text)
    .join('\n');
  const dialogue = { ...prompt, ...bookingSchema.parse(JSON.parse(prompt.bookingText)), text };
  return (
    answerDetailsQuestion(dialogue) ??
    answerOpenQuestion(dialogue) ??
    answerVisitRequest(dialogue) ??
    answerSlotRequest(dialogue)
  );
}
