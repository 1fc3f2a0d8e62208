import type { HandoffReason } from '../../../db/schema/chats.ts';
import type { Customer } from '../../../db/schema/customers.ts';
import type { Message, MessageSources } from '../../../db/schema/messages.ts';
import type { ReplyLanguage } from '../../../i18n/languages.ts';
import type { ApprovedBookingAction, BookingContext } from '../../booking/ai/booking-types.ts';
import type { AssistantKnowledge } from '../knowledge.ts';

export interface HistoryMessage extends Pick<Message, 'sender' | 'kind' | 'purpose' | 'body'> {
  /** True for a customer message that the reply must answer. */
  isUnanswered: boolean;
  /** Absent in the Test sandbox. */
  createdAt?: Date;
}

/** Staff notes and tags are omitted so that they cannot reach a prompt. */
export interface ReplyCustomer extends Pick<Customer, 'name' | 'phone' | 'language'> {
  /** Null in the Test sandbox. */
  id: string | null;
}

export interface LanguageSelection {
  language: ReplyLanguage;
  /** The customer's new language, to be stored. Null if the stored language stands. */
  detectedLanguage: string | null;
}

export interface ReplyRequest {
  knowledge: AssistantKnowledge;
  /** Absent in the Test sandbox. */
  chatId?: string;
  customer: ReplyCustomer;
  /** Oldest first. */
  history: HistoryMessage[];
  isFirstReply: boolean;
  /** The deadline of all model attempts together. */
  signal: AbortSignal;
}

/** The input of the prompts and of the output guards. */
export interface ReplyContext extends ReplyRequest, LanguageSelection {
  /** A draft is edited and sent by staff. A reply goes directly to the customer. */
  task: 'reply' | 'draft';
  /** Null if the assistant may not book or no booking provider is connected. */
  booking: BookingContext | null;
  now: Date;
  /** Loads what staff wrote in this chat, including messages that precede `history`. */
  loadStaffTexts(): Promise<string[]>;
}

export type ReplyOutcome =
  | { type: 'reply'; text: string; sources: MessageSources }
  | { type: 'handoff'; reason: HandoffReason }
  | { type: 'action'; action: ApprovedBookingAction; faqs: MessageSources['faqs'] };
