import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { getOnlyRow } from '../src/db/queries.ts';
import { assistantConfigs } from '../src/db/schema/assistant.ts';
import type { Role } from '../src/db/schema/auth.ts';
import { businesses } from '../src/db/schema/businesses.ts';
import { hashPassword } from '../src/modules/auth/password-hash.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { createUser } from '../src/modules/auth/users.ts';
import type { TestServer } from './test-server.ts';

export const TEST_PASSWORD = 'correct-password';
const passwordHash = await hashPassword(TEST_PASSWORD);

export type ApiClient = ReturnType<typeof supertest.agent>;

export interface TestMember {
  /** Sends this member's bearer token. */
  api: ApiClient;
  token: string;
  userId: string;
  businessId: string;
  email: string;
}

export function createApiClient({ url }: TestServer, token?: string): ApiClient {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export async function createMember(
  server: TestServer,
  businessId: string,
  role: Role,
): Promise<TestMember> {
  const email = `${randomUUID()}@example.com`;
  const user = await createUser(server.database, {
    businessId,
    role,
    email,
    passwordHash,
    name: role === 'owner' ? 'Nora' : 'Ines',
  });
  const { token } = await createSession(server.database, user.id);
  return { api: createApiClient(server, token), token, userId: user.id, businessId, email };
}

/** Creates a business and returns its signed-in owner. */
export async function createOwner(
  server: TestServer,
  values: Partial<typeof businesses.$inferInsert> = {},
): Promise<TestMember> {
  const business = getOnlyRow(
    await server.database
      .insert(businesses)
      .values({ name: 'Juniper Hair Studio', ...values })
      .returning(),
  );
  await server.database.insert(assistantConfigs).values({ businessId: business.id });
  return createMember(server, business.id, 'owner');
}
