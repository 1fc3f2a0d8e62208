import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import { commitAsynchronously, definePreparedQuery } from '../db/queries.ts';
import type { BackgroundTasks } from '../jobs/background-tasks.ts';

export const EVENT_CHANNEL = 'foyer_events';

// A NOTIFY payload must stay under 8,000 bytes, and an event takes at most 130.
const MAX_BATCH_SIZE = 60;
const BATCH_INTERVAL_MS = 8;

export const resourceSchema = z
  .enum([
    'assistant',
    'business',
    'calendar',
    'chats',
    'customers',
    'faqs',
    'followUps',
    'integrations',
    'team',
    'templates',
    'visits',
  ])
  .meta({ id: 'Resource' });

/** Events carry ids only. The process that holds a socket loads the current data. */
export const busEventSchema = z.union([
  z.object({
    type: z.enum(['message.created', 'message.updated', 'chat.updated', 'channel.status']),
    businessId: z.string(),
    id: z.string(),
  }),
  z.object({
    type: z.literal('resource.changed'),
    businessId: z.string(),
    resource: resourceSchema,
  }),
  z.object({ type: z.literal('session.ended'), businessId: z.string(), id: z.string() }),
]);

export type BusEvent = z.infer<typeof busEventSchema>;
export type ChangeEvent = Exclude<BusEvent, { type: 'session.ended' }>;

export interface EventPublisher {
  /** Call after the change is committed. It returns at once; a failure is logged. */
  publish(event: BusEvent): void;
}

// NOTIFY holds a global lock until its commit, so that commit must not wait for the disk.
const getNotifyQuery = definePreparedQuery((database) =>
  database
    .select({ commitAsynchronously })
    .from(sql`pg_notify(${EVENT_CHANNEL}, ${sql.placeholder('payload')})`)
    .prepare('publish_events'),
);

/** Publishes to every server process, in order. Events in quick succession share one NOTIFY. */
export function createEventPublisher(
  database: Database,
  backgroundTasks: BackgroundTasks,
): EventPublisher {
  const queuedEvents: BusEvent[] = [];
  let isFlushing = false;

  async function flushBatch(): Promise<void> {
    const payload = JSON.stringify(queuedEvents.splice(0, MAX_BATCH_SIZE));
    await pRetry(() => getNotifyQuery(database).execute({ payload }), {
      retries: 4,
      minTimeout: 50,
    });
    if (queuedEvents.length < MAX_BATCH_SIZE) await sleep(BATCH_INTERVAL_MS);
  }

  /** Each batch is a task of its own, so that one that fails does not hold back the next. */
  function startFlush(): void {
    isFlushing = queuedEvents.length > 0;
    if (isFlushing) backgroundTasks.start('publish-events', () => flushBatch().finally(startFlush));
  }

  return {
    publish(event) {
      queuedEvents.push(event);
      if (!isFlushing) startFlush();
    },
  };
}
