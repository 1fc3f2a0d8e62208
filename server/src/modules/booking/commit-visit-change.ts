import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { visits, type Visit, type VisitSource } from '../../db/schema/booking.ts';
import type { Message } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listCustomerChats } from '../channels/customer-chats.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { announceQueuedMessage } from '../delivery/queue-message.ts';
import { syncVisitFollowUps } from '../follow-ups/visit-jobs.ts';
import type { VisitChange } from '../notifications/notification.ts';
import { notifyMembers } from '../notifications/notify-members.ts';
import { queueCustomerNotice } from './customer-notice.ts';
import type { CustomerNotice } from './schemas.ts';

export interface VisitActor {
  source: VisitSource;
  notifiesCustomer: boolean;
}

/** The AI's own reply tells the customer, so no separate notice is queued. */
export const AI_ACTOR: VisitActor = { source: 'ai', notifiesCustomer: false };

export interface ChangedVisit {
  visit: Visit;
  customerNotice: CustomerNotice;
}

interface Announcement {
  change: VisitChange;
  actor: VisitActor;
}

async function announceChange(
  dependencies: DeliveryDependencies,
  transaction: Transaction,
  visit: Visit,
  { change, actor }: Announcement,
): Promise<Message | null> {
  const isAiChange = actor.source === 'ai';
  await transaction
    .update(visits)
    .set({
      unannouncedChange: isAiChange ? change : null,
      unannouncedSince: isAiChange ? visit.updatedAt : null,
    })
    .where(eq(visits.id, visit.id));

  const [chat] = isAiChange
    ? await listCustomerChats({ ...dependencies, database: transaction }, [visit.customerId])
    : [];
  if (chat) {
    const { businessId, serviceName, startsAt } = visit;
    await notifyMembers(transaction, {
      businessId,
      event: 'visit_change',
      chatId: chat.id,
      change,
      serviceName,
      startsAt: startsAt.toISOString(),
    });
  }
  return actor.notifiesCustomer
    ? queueCustomerNotice(dependencies, transaction, visit, change)
    : null;
}

/** A chat's row shows its customer's next visit, and its header the visit count. */
export async function publishCustomerVisits(
  { events, ...dependencies }: Pick<Dependencies, 'database' | 'events' | 'messengers'>,
  { businessId, customerId }: Pick<Visit, 'businessId' | 'customerId'>,
): Promise<void> {
  events.publish({ type: 'resource.changed', businessId, resource: 'visits' });
  events.publish({ type: 'resource.changed', businessId, resource: 'followUps' });
  for (const { id } of await listCustomerChats(dependencies, [customerId])) {
    events.publish({ type: 'chat.updated', businessId, id });
  }
}

/**
 * Commits a visit's change together with its follow-ups, its CRM job and, given an announcement,
 * the staff push or the customer's notice. Returns undefined if `write` changed no row.
 */
export async function commitVisitChange(
  dependencies: DeliveryDependencies,
  write: (transaction: Transaction, now: Date) => Promise<Visit | undefined>,
  announcement?: Announcement,
): Promise<ChangedVisit | undefined> {
  const now = dependencies.clock.now();
  const result = await dependencies.database.transaction(async (transaction) => {
    const visit = await write(transaction, now);
    if (!visit) return undefined;
    await syncVisitFollowUps(transaction, visit.id, now);
    await enqueueCrmSync(transaction, {
      businessId: visit.businessId,
      customerId: visit.customerId,
    });
    return {
      visit,
      notice:
        announcement && (await announceChange(dependencies, transaction, visit, announcement)),
    };
  });
  if (!result) return undefined;

  const { visit, notice } = result;
  if (notice) announceQueuedMessage(dependencies, notice);
  await publishCustomerVisits(dependencies, visit);
  if (!announcement?.actor.notifiesCustomer) return { visit, customerNotice: 'skipped' };
  return { visit, customerNotice: notice ? 'sent' : 'unreachable' };
}
