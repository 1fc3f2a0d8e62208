import { getWeekday, toLocalDate, toLocalTime, WEEKDAY_NAMES } from '../../../zoned-time.ts';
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

const GREETING_INSTRUCTIONS =
  'A greeting is added before your reply, so do not greet the customer.';

function describeTime(now: Date, timezone: string): object {
  const date = toLocalDate(now, timezone);
  return {
    date,
    weekday: WEEKDAY_NAMES[getWeekday(date)],
    time: toLocalTime(now, timezone),
    timezone,
  };
}

function describeMessage({ sender, kind, body, isUnanswered }: HistoryMessage): object {
  return {
    sender,
    text: body,
    ...(kind !== 'text' && { unreadableAttachment: kind }),
    ...(isUnanswered && { isUnanswered }),
  };
}

export function buildUserPrompt(context: ReplyContext): string {
  const { knowledge, customer, history, booking, language, now, task } = context;
  return [
    formatDataSection('customer', { name: customer.name, hasPhone: customer.phone !== null }),
    formatDataSection('conversation', history.map(describeMessage)),
    formatDataSection('now', describeTime(now, knowledge.business.timezone)),
    ...(booking ? [`<booking>\n${describeBookingContext(booking)}\n</booking>`] : []),
    formatDataSection('reply_language', describeLanguage(language)),
    TASK_INSTRUCTIONS[task],
    ...(needsGreeting(context) ? [GREETING_INSTRUCTIONS] : []),
  ].join('\n\n');
}

/** Extends userPrompt for the second attempt after an output guard rejected the first. */
export function appendCorrection(userPrompt: string, unverifiedContent: string[]): string {
  return [
    userPrompt,
    formatDataSection('rejected', unverifiedContent),
    'Your previous reply was rejected because these amounts, links or times are in none of your sources. Write it again, quoting only what the sources give and leaving free times and bookings to an action, or set isUncertain to true.',
  ].join('\n\n');
}
