import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { bookingClients, visits } from '../../db/schema/booking.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { syncVisitFollowUps } from '../follow-ups/visit-jobs.ts';

interface CustomerMerge {
  targetId: string;
  sourceId: string;
  now: Date;
}

/** The target's values win, except that a verified phone and an opt-out are never lost. */
function mergeFields(target: Customer, source: Customer): Partial<typeof customers.$inferInsert> {
  const usesSourcePhone =
    target.phone === null || (source.isPhoneVerified && !target.isPhoneVerified);
  const { phone, isPhoneVerified } = usesSourcePhone ? source : target;
  return {
    phone,
    isPhoneVerified,
    language: target.language ?? source.language,
    notes: [target.notes, source.notes].filter(Boolean).join('\n\n'),
    tags: [...new Set([...target.tags, ...source.tags])],
    avatarFileId: target.avatarFileId ?? source.avatarFileId,
    bookingClientId: target.bookingClientId ?? source.bookingClientId,
    crmId: target.crmId ?? source.crmId,
    areFollowUpsEnabled: target.areFollowUpsEnabled && source.areFollowUpsEnabled,
  };
}

/** Moves the source's chats, visits and details to the target, and deletes the source. */
export async function mergeCustomers(
  transaction: Database,
  { targetId, sourceId, now }: CustomerMerge,
): Promise<void> {
  if (targetId === sourceId) return;
  const rows = await transaction
    .select()
    .from(customers)
    .where(inArray(customers.id, [targetId, sourceId]))
    .orderBy(customers.id)
    .for('update');
  const target = rows.find(({ id }) => id === targetId);
  const source = rows.find(({ id }) => id === sourceId);
  if (!target || source?.businessId !== target.businessId) throw createNotFoundError();

  await transaction
    .update(visits)
    .set({ customerId: targetId })
    .where(eq(visits.customerId, sourceId));
  await transaction
    .update(chats)
    .set({ customerId: targetId })
    .where(eq(chats.customerId, sourceId));
  await transaction
    .update(bookingClients)
    .set({ customerId: targetId })
    .where(eq(bookingClients.customerId, sourceId));
  await transaction.delete(customers).where(eq(customers.id, sourceId));
  await transaction
    .update(customers)
    .set(mergeFields(target, source))
    .where(eq(customers.id, targetId));

  const upcomingVisits = await transaction
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.customerId, targetId), gt(visits.startsAt, now)));
  for (const { id } of upcomingVisits) await syncVisitFollowUps(transaction, id, now);
  await enqueueCrmSync(transaction, { businessId: target.businessId, customerId: targetId });
}
