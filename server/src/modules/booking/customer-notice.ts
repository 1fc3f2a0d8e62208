import type { Transaction } from '../../db/database.ts';
import type { Visit } from '../../db/schema/booking.ts';
import type { Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { isWindowOpen, listCustomerChats } from '../channels/customer-chats.ts';
import { loadNoticeContext } from '../delivery/notice-context.ts';
import { queueMessage } from '../delivery/queue-message.ts';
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

  const { timezone } = await getBusiness(transaction, visit.businessId);
  const { language } = await loadNoticeContext(transaction, visit.customerId);
  return queueMessage(transaction, {
    businessId: visit.businessId,
    chatId: chat.id,
    sender: 'system',
    purpose: 'visit_notice',
    body: describeVisitChange(change, visit, { language, timezone }),
    visitId: visit.id,
    createdAt: now,
  });
}
