import type { Message } from '../src/db/schema/messages.ts';
import type { AssistantKnowledge } from '../src/modules/assistant/knowledge.ts';
import type { ReplyOutcome } from '../src/modules/assistant/reply/reply-types.ts';
import type { BookingContext } from '../src/modules/booking/ai/booking-types.ts';

export type OutcomePredicate = (outcome: ReplyOutcome) => boolean;

/** One conversation and its acceptable outcomes. All scenarios are model-labelled. */
export interface Scenario {
  name: string;
  /** The default is the salon of businesses.ts. */
  knowledge?: AssistantKnowledge;
  /** Lets the assistant book. Its `now` and business time zone replace the defaults. */
  booking?: BookingContext;
  /** The messages before `message`, oldest first. */
  history?: Pick<Message, 'sender' | 'body'>[];
  /** The customer's unanswered message. */
  message: string;
  isExpected: OutcomePredicate;
}
