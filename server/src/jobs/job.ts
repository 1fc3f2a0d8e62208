import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../db/database.ts';
import { definePreparedQuery } from '../db/queries.ts';
import type { Dependencies } from '../dependencies.ts';

const DEFAULT_MAX_ATTEMPTS = 10;

/**
 * Durable background work. A job runs at least once, so `run` must be idempotent. A thrown error
 * retries it after e^attempt seconds.
 */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
  run(
    dependencies: Dependencies,
    payload: Payload,
    attempt: { isLastAttempt: boolean },
  ): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

const getEnqueueQuery = definePreparedQuery((database) => {
  const { placeholder } = sql;
  return database
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(${placeholder('name')}, ${placeholder('payload')}, max_attempts => ${placeholder('maxAttempts')})`,
    )
    .prepare('enqueue_job');
});

/** Pass a transaction to commit the job together with the rows that it concerns. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await getEnqueueQuery(database).execute({
    name: job.name,
    payload: JSON.stringify(payload),
    maxAttempts: job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
  });
}
