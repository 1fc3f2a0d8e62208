import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import { messages, type BookingOffer } from '../../../db/schema/messages.ts';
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

/**
 * Returns the latest offer that the customer received before her last message. A later message
 * from staff or about a visit closes it, because her answer may refer to that message.
 */
export async function findStoredOffer(
  database: Database,
  customerId: string,
): Promise<StoredOffer | undefined> {
  let hasCustomerWrittenSince = false;
  for (const {
    id,
    sender,
    status,
    sendStartedAt,
    visitId,
    sources,
  } of await getRecentMessagesQuery(database).execute({ customerId })) {
    if (sender === 'staff' || visitId !== null) return undefined;
    if (sender === 'customer') hasCustomerWrittenSince = true;
    const isReceived =
      status === 'sent' ||
      status === 'delivered' ||
      (status === 'pending' && sendStartedAt !== null);
    if (sources?.offer && isReceived && hasCustomerWrittenSince) return { id, ...sources.offer };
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
