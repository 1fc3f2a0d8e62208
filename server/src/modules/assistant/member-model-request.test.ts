import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { createOwner, type TestMember } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { rateLimits } from '../../db/schema/auth.ts';
import { MEMBER_REQUEST_LIMIT } from './member-model-request.ts';

const SANDBOX_REQUEST = { messages: [{ sender: 'customer', body: 'Hello' }] };

async function exhaustRateLimit(server: TestServer, member: TestMember): Promise<void> {
  await member.api.post('/assistant/test').send(SANDBOX_REQUEST).expect(200);
  await server.database.update(rateLimits).set({ points: MEMBER_REQUEST_LIMIT.maxAttempts });
  server.fakes.model.reset();
}

describe('rate limit of Test and drafts', () => {
  it('refuses a Test message without calling the model', async ({ server, owner }) => {
    await exhaustRateLimit(server, owner);

    const response = await owner.api.post('/assistant/test').send(SANDBOX_REQUEST);

    expect(response.status).toBe(429);
    expect(server.fakes.model.requests).toEqual([]);
  });

  it('refuses another member’s draft', async ({ server, owner, staff, chat }) => {
    await exhaustRateLimit(server, owner);

    const response = await staff.api.post(`/chats/${chat.id}/draft`);

    expect(response.status).toBe(429);
  });

  it('does not limit another business', async ({ server, owner }) => {
    const otherOwner = await createOwner(server);
    await exhaustRateLimit(server, owner);

    const response = await otherOwner.api.post('/assistant/test').send(SANDBOX_REQUEST);

    expect(response.status).toBe(200);
  });

  it('does not limit replies to customers', async ({ server, owner, chat }) => {
    await exhaustRateLimit(server, owner);

    await chat.postCustomerMessage('Hello');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });
});
