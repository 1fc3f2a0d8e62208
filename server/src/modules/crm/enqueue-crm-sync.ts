import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { crmContactSyncs } from '../../db/schema/crm.ts';
import { customers } from '../../db/schema/customers.ts';
import { integrations } from '../../db/schema/integrations.ts';

const COUNT_ANOTHER_CHANGE = {
  target: crmContactSyncs.customerId,
  set: { pendingChangeCount: sql`${crmContactSyncs.pendingChangeCount} + 1` },
};

const getActiveCrmQuery = definePreparedQuery((database) =>
  database
    .select({ id: integrations.id })
    .from(integrations)
    .where(
      and(
        eq(integrations.businessId, sql.placeholder('businessId')),
        eq(integrations.kind, 'crm'),
        ne(integrations.status, 'disconnected'),
      ),
    )
    .prepare('find_active_crm'),
);

/** Does nothing if no CRM is connected. customerIds must not be empty. */
export async function enqueueCrmSyncs(
  database: Database,
  businessId: string,
  customerIds: string[],
): Promise<void> {
  const [integration] = await getActiveCrmQuery(database).execute({ businessId });
  if (!integration) return;
  await database
    .insert(crmContactSyncs)
    .values(customerIds.map((customerId) => ({ customerId, integrationId: integration.id })))
    .onConflictDoUpdate(COUNT_ANOTHER_CHANGE);
}

/** Call after a customer or one of her visits changes. */
export function enqueueCrmSync(
  database: Database,
  { businessId, customerId }: { businessId: string; customerId: string },
): Promise<void> {
  return enqueueCrmSyncs(database, businessId, [customerId]);
}

/** Call when a CRM is connected, to copy the customers that the business already has. */
export async function enqueueFullCrmSync(
  database: Database,
  integration: { id: string; businessId: string },
): Promise<void> {
  const rows = database
    .select({
      customerId: customers.id,
      integrationId: sql`${integration.id}::uuid`.as('integration_id'),
      pendingChangeCount: sql`1`.as('pending_change_count'),
      lastAttemptAt: sql`null`.as('last_attempt_at'),
      syncedName: sql`null`.as('synced_name'),
      syncedPhone: sql`null`.as('synced_phone'),
    })
    .from(customers)
    .where(eq(customers.businessId, integration.businessId));
  await database.insert(crmContactSyncs).select(rows).onConflictDoUpdate(COUNT_ANOTHER_CHANGE);
}
