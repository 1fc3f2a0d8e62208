import type { ChannelKind } from '../../src/adapters/messengers/messenger.ts';
import type { HandoffReason } from '../../src/db/schema/chats.ts';
import type { customers } from '../../src/db/schema/customers.ts';

export const DAY_MINUTES = 24 * 60;

export type SeedAuthor = 'customer' | 'ai' | 'owner' | 'staff' | 'handoff_notice' | 'follow_up';

export interface SeedMessageDetails {
  /** Text that occurs in the question of the FAQ that an AI reply used. */
  faqKeyword?: string;
  action?: 'checked_slots' | 'booked';
  /** A file in dev/samples. */
  imageName?: string;
}

export type SeedMessage = [
  minutesAgo: number,
  author: SeedAuthor,
  body: string,
  details?: SeedMessageDetails,
];

export interface SeedConversation {
  customer: Pick<typeof customers.$inferInsert, 'name' | 'phone' | 'language' | 'notes' | 'tags'>;
  channelKind: ChannelKind;
  handle?: string;
  unreadCount?: number;
  handoff?: { reason: HandoffReason; minutesAgo: number };
  remainingPauseMinutes?: number;
  /** Oldest first. */
  messages: SeedMessage[];
}
