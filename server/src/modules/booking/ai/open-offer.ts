import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import { messages, type BookingOffer, type Message } from '../../../db/schema/messages.ts';
import type { Catalog } from '../../calendar/catalog.ts';
import { selectLatestChatId } from '../latest-chat.ts';
import type { OpenOffer } from './booking-types.ts';

/** The model sees no older message, so it could not tell what an answer refers to. */
const MAX_MESSAGE_COUNT = 20;

interface StoredOffer extends BookingOffer {
  id: string;
}

const getRecentMessagesQuery = definePreparedQuery((database) =>
  database
    .select({
      id: messages.id,
      sender: messages.sender,
      status: messages.status,
      sendStartedAt: messages.sendStartedAt,
      visitId: messages.visitId,
      sources: messages.sources,
    })
    .from(messages)
    .where(eq(messages.chatId, selectLatestChatId(database, sql.placeholder('customerId'))))
    .orderBy(desc(messages.sequence))
    .limit(MAX_MESSAGE_COUNT)
    .prepare('list_messages_for_offer'),
);

/** A customer can answer before the platform's response to the send has been stored. */
function isReceived({ status, sendStartedAt }: Pick<Message, 'status' | 'sendStartedAt'>): boolean {
  return (
    status === 'sent' || status === 'delivered' || (status === 'pending' && sendStartedAt !== null)
  );
}

/**
 * Returns the latest offer that the customer received before her last message. A later message
 * from staff or about a visit closes it, because her answer may refer to that message. A question
 * about cancelling is also closed by a later AI reply, which means that she did not agree.
 */
export async function findStoredOffer(
  database: Database,
  customerId: string,
): Promise<StoredOffer | undefined> {
  const laterSenders = new Set<Message['sender']>();
  for (const message of await getRecentMessagesQuery(database).execute({ customerId })) {
    if (message.sender === 'staff' || message.visitId !== null) return undefined;
    const offer = message.sources?.offer;
    if (offer && isReceived(message) && laterSenders.has('customer')) {
      const isDeclined = offer.type === 'cancel' && laterSenders.has('ai');
      return isDeclined ? undefined : { id: message.id, ...offer };
    }
    laterSenders.add(message.sender);
  }
  return undefined;
}

/** Omits the slots that have passed, or whose service or specialist has been removed. */
export function toOpenOffer(
  offer: StoredOffer,
  { services, specialists }: Catalog,
  now: Date,
): OpenOffer {
  const slots = offer.slots.flatMap((slot) => {
    const service = services.find(({ id }) => id === slot.serviceId);
    const specialist = specialists.find(({ id }) => id === slot.specialistId);
    const startsAt = new Date(slot.startsAt);
    return service && specialist && startsAt > now ? { service, specialist, startsAt } : [];
  });
  return { ...offer, slots };
}
