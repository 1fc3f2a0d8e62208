import { formatDistanceStrict } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { getWeekday, toLocalDateTime, WEEKDAY_NAMES } from '../../../zoned-time.ts';
import { describeBookingContext } from '../../booking/ai/booking-prompt.ts';
import { describeLanguage } from '../language/describe-language.ts';
import { formatDataSection } from '../prompt-section.ts';
import { needsGreeting } from './greeting.ts';
import type { HistoryMessage, ReplyContext } from './reply-types.ts';

const TASK_INSTRUCTIONS: Record<ReplyContext['task'], string> = {
  reply: 'Write the next reply to the customer.',
  draft:
    'Write the next message as a draft that a staff member will edit and send under their own name. Always fill in reply, even if you set isUncertain, and put a short [placeholder] where a fact is missing. The only action available is find_slots.',
};

/** Without this limit, a few long messages would overflow the model's context in every later turn. */
const MAX_ANSWERED_MESSAGE_LENGTH = 1000;

function describeTime(now: Date, timezone: string): object {
  const { date, time } = toLocalDateTime(now, timezone);
  return { date, weekday: WEEKDAY_NAMES[getWeekday(date)], time, timezone };
}

/** The age tells the model that "closed today" in an old message is not about today. */
function describeMessage(message: HistoryMessage, now: Date): object {
  const { sender, kind, body, isUnanswered, createdAt = now } = message;
  const isRecent = now.getTime() - createdAt.getTime() < millisecondsInHour;
  return {
    sender,
    ...(!isRecent && { age: formatDistanceStrict(createdAt, now) }),
    text: isUnanswered ? body : body.slice(0, MAX_ANSWERED_MESSAGE_LENGTH),
    ...(kind !== 'text' && { unreadableAttachment: kind }),
    ...(isUnanswered && { isUnanswered }),
  };
}

function listGreetingSections(context: ReplyContext): string[] {
  if (!needsGreeting(context)) return [];

  const { business, config } = context.knowledge;
  const instruction = 'A greeting is added before your reply, so do not greet the customer in it.';
  if (context.language === business.defaultLanguage) return [instruction];
  return [
    formatDataSection('greeting', config.greeting),
    `${instruction} Translate the greeting section into the reply language as translatedGreeting.`,
  ];
}

export function buildUserPrompt(context: ReplyContext): string {
  const { knowledge, customer, history, booking, now, task } = context;
  const conversation = history.map((message) => describeMessage(message, now));
  const language = describeLanguage(context.language);
  return [
    formatDataSection('customer', { name: customer.name, hasPhone: customer.phone !== null }),
    formatDataSection('now', describeTime(now, knowledge.business.timezone)),
    ...(booking ? [formatDataSection('booking', describeBookingContext(booking))] : []),
    // A small model attends most to the end of the prompt, so the question and the task come last.
    formatDataSection('conversation', conversation),
    formatDataSection('reply_language', language),
    ...listGreetingSections(context),
    `${TASK_INSTRUCTIONS[task]} Write in ${language.name}, whatever the language of the sources.`,
  ].join('\n\n');
}

/** Extends userPrompt for the second attempt after an output guard rejected the first. */
export function appendCorrection(userPrompt: string, unverifiedContent: string[]): string {
  return [
    userPrompt,
    formatDataSection('rejected', unverifiedContent),
    'Your previous reply was rejected because these amounts, offers, links or times are in none of your sources. Write it again without them, quoting only what the sources give and writing amounts in digits, or set isUncertain to true. Only an action can offer or book a time.',
  ].join('\n\n');
}
