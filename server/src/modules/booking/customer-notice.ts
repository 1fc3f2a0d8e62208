import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Visit } from '../../db/schema/booking.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectReplyLanguage } from '../../i18n/languages.ts';
import { queueMessage } from '../delivery/queue-message.ts';
import { isWindowOpen, listCustomerChats } from '../follow-ups/reachability.ts';
import { getBusinessProfile } from '../follow-ups/settings.ts';
import type { VisitChange } from '../notifications/notification.ts';
import { describeVisitChange } from './describe-visit.ts';

/** Queues a message about the change. Returns null if no chat can reach the customer. */
export async function queueCustomerNotice(
  { clock, messengers }: Pick<Dependencies, 'clock' | 'messengers'>,
  transaction: Transaction,
  visit: Visit,
  change: VisitChange,
): Promise<Message | null> {
  const now = clock.now();
  const customerChats = await listCustomerChats({ database: transaction, messengers }, [
    visit.customerId,
  ]);
  const chat = customerChats.find(
    (candidate) => candidate.isConnected && isWindowOpen(candidate, now),
  );
  if (!chat) return null;

  const business = await getBusinessProfile(transaction, visit.businessId);
  const customer = getOnlyRow(
    await transaction
      .select({ language: customers.language })
      .from(customers)
      .where(eq(customers.id, visit.customerId)),
  );
  return queueMessage(transaction, {
    businessId: visit.businessId,
    chatId: chat.id,
    sender: 'system',
    purpose: 'visit_notice',
    body: describeVisitChange(change, visit, {
      language: selectReplyLanguage(customer.language, business),
      timezone: business.timezone,
    }),
    visitId: visit.id,
    createdAt: now,
  });
}
