import { and, eq } from 'drizzle-orm';
import { secrets } from '../../db/schema/channels.ts';
import { integrations } from '../../db/schema/integrations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { publishConnectionChange, rescheduleReminders } from './connection-change.ts';

/** Deletes the credentials and cancels the provider's reminders. Its visits stay. */
export async function disconnectIntegration(
  { database, clock, events }: Pick<Dependencies, 'database' | 'clock' | 'events'>,
  businessId: string,
  integrationId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [integration] = await transaction
      .update(integrations)
      .set({ status: 'disconnected', lastError: null, nextSyncAt: null })
      .where(and(eq(integrations.id, integrationId), eq(integrations.businessId, businessId)))
      .returning();
    if (!integration) throw createNotFoundError();
    if (integration.secretId !== null) {
      await transaction.delete(secrets).where(eq(secrets.id, integration.secretId));
    }
    if (integration.kind === 'booking') {
      await rescheduleReminders(transaction, businessId, clock.now());
    }
  });
  publishConnectionChange(events, businessId);
}
