import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { inject, test } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../dev/database-admin.ts';
import { rateLimits } from '../src/db/schema/auth.ts';
import { businesses } from '../src/db/schema/businesses.ts';
import type { Channel } from '../src/db/schema/channels.ts';
import { connectChannel, createChat, type TestChat } from './chats.ts';
import {
  createApiClient,
  createMember,
  createOwner,
  type ApiClient,
  type TestMember,
} from './members.ts';
import { startTestServer, type TestServer } from './test-server.ts';

interface Fixtures {
  databaseUrl: string;
  server: TestServer;
  /** Sends no bearer token. */
  api: ApiClient;
  owner: TestMember;
  /** A member of the owner's business. */
  staff: TestMember;
  /** The owner's connected Telegram bot. */
  channel: Channel;
  /** An empty chat on `channel`. */
  chat: TestChat;
}

async function clearDatabase({ database }: TestServer): Promise<void> {
  await database.delete(businesses);
  await database.delete(rateLimits);
  await database.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}

/** A test gets only the fixtures that it names, on an empty database. */
export const it = test.extend<Fixtures>({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
    async ({}, use) => {
      const templateUrl = inject('templateDatabaseUrl');
      const templateName = getDatabaseName(templateUrl);
      const databaseUrl = replaceDatabaseName(
        templateUrl,
        `${templateName}_${randomBytes(4).toString('hex')}`,
      );
      await createDatabaseIfMissing(databaseUrl, templateName);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],
  server: async ({ databaseUrl, onTestFailed }, use) => {
    const server = await startTestServer(databaseUrl);
    await clearDatabase(server);
    onTestFailed(() => {
      console.error(server.logLines.filter((line) => line.includes('"err"')).join(''));
    });
    await use(server);
    await server.stop();
  },
  api: ({ server }, use) => use(createApiClient(server)),
  owner: async ({ server }, use) => use(await createOwner(server)),
  staff: async ({ server, owner }, use) =>
    use(await createMember(server, owner.businessId, 'staff')),
  channel: async ({ server, owner }, use) => use(await connectChannel(server, owner.businessId)),
  chat: async ({ server, channel }, use) => use(await createChat(server, channel)),
});
