import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

/** Resolves once exactly one query of the server waits for a lock. */
export async function waitForBlockedQuery({ database }: TestServer): Promise<void> {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => database.$count(sql`pg_stat_activity`, isBlocked)).toBe(1);
}
