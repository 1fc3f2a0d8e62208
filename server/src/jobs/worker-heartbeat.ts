import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { addToDatabaseTime } from '../db/queries.ts';
import { workerPools } from '../db/schema/jobs.ts';
import type { Dependencies } from '../dependencies.ts';
import { startRepeating, type Stoppable } from './periodic-task.ts';

const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_MS = 25_000;

async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database
    .insert(workerPools)
    .values({ id: poolId })
    .onConflictDoUpdate({ target: workerPools.id, set: { heartbeatAt: sql`now()` } });
}

/** A pool can lock a job and end before it has recorded a heartbeat. This starts its timeout. */
async function registerLockOwners(database: Database): Promise<void> {
  await database.execute(sql`
    insert into ${workerPools} (id)
    select distinct locked_by from graphile_worker.jobs where locked_by is not null
    on conflict do nothing`);
}

async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const expiredPools = await transaction
      .delete(workerPools)
      .where(lt(workerPools.heartbeatAt, addToDatabaseTime(-HEARTBEAT_TIMEOUT_MS)))
      .returning();
    for (const { id } of expiredPools) {
      await transaction.execute(sql`select graphile_worker.force_unlock_workers(array[${id}])`);
    }
  });
}

/**
 * graphile-worker keeps the jobs of a killed pool locked for 4 hours. Each pool therefore records
 * a heartbeat, and unlocks the jobs of the pools whose heartbeat has expired.
 */
export function startWorkerHeartbeat(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  poolId: string,
): Stoppable {
  return startRepeating(logger, 'worker-heartbeat', HEARTBEAT_INTERVAL_MS, async () => {
    await recordHeartbeat(database, poolId);
    await registerLockOwners(database);
    await unlockAbandonedJobs(database);
  });
}
