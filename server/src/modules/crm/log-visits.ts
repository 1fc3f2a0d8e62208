import { and, eq } from 'drizzle-orm';
import type { CrmCredentials } from '../../adapters/crm/crm-provider.ts';
import { visits } from '../../db/schema/booking.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { crmVisitLogs } from '../../db/schema/crm.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatVisitNote, getUnloggedEvent } from './visit-note.ts';

/** Adds a note to the contact for each visit that is new or has changed since its last note. */
export async function logVisits(
  { database, crm }: Pick<Dependencies, 'database' | 'crm'>,
  credentials: CrmCredentials,
  { customerId, contactId }: { customerId: string; contactId: string },
): Promise<void> {
  const rows = await database
    .select({ visit: visits, business: businesses, log: crmVisitLogs })
    .from(visits)
    .innerJoin(businesses, eq(businesses.id, visits.businessId))
    .leftJoin(
      crmVisitLogs,
      and(eq(crmVisitLogs.visitId, visits.id), eq(crmVisitLogs.contactId, contactId)),
    )
    .where(and(eq(visits.customerId, customerId), eq(visits.isImportedHistory, false)))
    .orderBy(visits.updatedAt, visits.startsAt);

  for (const { visit, business, log } of rows) {
    const event = getUnloggedEvent(visit, log);
    if (event === null) continue;
    await crm.addNote(credentials, contactId, formatVisitNote(event, visit, business));
    const loggedState = { contactId, status: visit.status, startsAt: visit.startsAt };
    await database
      .insert(crmVisitLogs)
      .values({ visitId: visit.id, ...loggedState })
      .onConflictDoUpdate({ target: crmVisitLogs.visitId, set: loggedState });
  }
}
