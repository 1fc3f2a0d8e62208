import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { seedDatabase } from '../../dev/seed/index.ts';
import { getOnlyRow } from '../../src/db/queries.ts';
import { businesses } from '../../src/db/schema/businesses.ts';
import { routes } from '../../src/modules/index.ts';
import { it } from '../fixtures.ts';
import { createMember } from '../members.ts';
import type { TestServer } from '../test-server.ts';
import { createInputArbitrary, type GetRowIds } from './arbitraries.ts';

const REQUESTS_PER_ROUTE = 40;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const TABLE_NAMES = [
  'channels',
  'chats',
  'customers',
  'faq_suggestions',
  'faqs',
  'files',
  'follow_up_rules',
  'services',
  'specialists',
  'visits',
];

/** Matches a table to both a field name (`serviceIds`) and a path (`/services/:id`). */
async function loadRowIds({ database }: TestServer): Promise<GetRowIds> {
  const tables = await Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const { rows } = await database.execute<{ id: string }>(
        sql`select id from ${sql.identifier(tableName)} limit 3`,
      );
      return {
        pattern: new RegExp(`^(/|target)?${tableName.slice(0, -1).replaceAll('_', '-')}`, 'i'),
        ids: rows.map(({ id }) => id),
      };
    }),
  );
  return (name) => tables.find(({ pattern }) => pattern.test(name))?.ids ?? [UNKNOWN_ID];
}

it(
  'answers no malformed query or body with status 500',
  { timeout: 300_000 },
  async ({ server }) => {
    await seedDatabase(server);
    const business = getOnlyRow(await server.database.select().from(businesses));
    const owner = await createMember(server, business.id, 'owner');
    const getRowIds = await loadRowIds(server);

    const failures: string[] = [];
    for (const { method, path, query, body } of routes.filter(
      (route) => route.query ?? route.body,
    )) {
      const requestArbitrary = fc.record({
        id: fc.constantFrom(...getRowIds(path)),
        query: createInputArbitrary(query, getRowIds),
        body: createInputArbitrary(body, getRowIds),
      });
      for (const request of fc.sample(requestArbitrary, { seed: 1, numRuns: REQUESTS_PER_ROUTE })) {
        const url = `${path.replace(':id', request.id)}?${new URLSearchParams(Object.entries(request.query ?? {}))}`;
        const response = await owner.api[method](url)
          .type('json')
          .send(JSON.stringify(request.body));
        if (response.status === 500) {
          failures.push(`${method} ${url} ${JSON.stringify(request.body)}`.slice(0, 400));
        }
      }
    }

    expect(failures).toEqual([]);
  },
);

it('refuses a body that is nested 40,000 levels deep', async ({ owner }) => {
  const response = await owner.api
    .patch('/me')
    .type('json')
    .send(`{"name":${'['.repeat(40_000)}${']'.repeat(40_000)}}`);

  expect(response.status).toBe(400);
});
