import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import { channelAuthorizations, channels } from '../../db/schema/channels.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { integrations } from '../../db/schema/integrations.ts';
import { invitations } from '../../db/schema/invitations.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { endSessions } from '../auth/sessions.ts';
import { disconnectChannel, type DisconnectDependencies } from '../channels/disconnect-channel.ts';
import { disconnectIntegration } from '../integrations/disconnect-integration.ts';
import { verifyCurrentPassword } from '../passwords/verify-current-password.ts';
import { purgeBusinessJob } from './purge-business.ts';

type DeletionDependencies = DisconnectDependencies & Pick<Dependencies, 'clock' | 'pool'>;

async function disconnectProviders(
  dependencies: DeletionDependencies,
  businessId: string,
): Promise<void> {
  const { database } = dependencies;
  const channelRows = await database
    .select({ id: channels.id })
    .from(channels)
    .where(eq(channels.businessId, businessId));
  const integrationRows = await database
    .select({ id: integrations.id })
    .from(integrations)
    .where(eq(integrations.businessId, businessId));
  await Promise.all([
    ...channelRows.map(({ id }) => disconnectChannel(dependencies, businessId, id)),
    ...integrationRows.map(({ id }) => disconnectIntegration(dependencies, businessId, id)),
  ]);
}

/**
 * Ends all access and activity at once, and leaves the bulk of the data to a job.
 * Users are deleted last, so that after an interruption the owner can repeat the request.
 */
export async function deleteAccount(
  dependencies: DeletionDependencies,
  { businessId, userId }: Session,
  password: string,
): Promise<void> {
  await verifyCurrentPassword(dependencies, userId, password);
  await disconnectProviders(dependencies, businessId);
  await endSessions(dependencies, { businessId });
  await dependencies.database.transaction(async (transaction) => {
    for (const table of [followUpJobs, channelAuthorizations, invitations, users]) {
      await transaction.delete(table).where(eq(table.businessId, businessId));
    }
    await enqueueJob(transaction, purgeBusinessJob, { businessId });
  });
}
