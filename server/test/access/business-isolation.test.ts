import { describe, expect } from 'vitest';
import { z } from 'zod';
import { SAMPLE_FILES } from '../../dev/samples/index.ts';
import { getOnlyRow } from '../../src/db/queries.ts';
import { faqSuggestions } from '../../src/db/schema/assistant.ts';
import { connectChannel, createChat } from '../chats.ts';
import { it } from '../fixtures.ts';
import { createOwner, type TestMember } from '../members.ts';
import { sendStaffMessage, uploadFile } from '../messages.ts';
import type { TestServer } from '../test-server.ts';
import { createForeignRequests, type GetRowId } from './foreign-requests.ts';
import { operations } from './operations.ts';

const rowSchema = z.object({ id: z.string() });
const emptyPageSchema = z.object({ items: z.tuple([]) });

/** Gives the owner's business one row in every table whose ids the API accepts. */
async function populateBusiness(server: TestServer, owner: TestMember): Promise<GetRowId> {
  async function createRow(path: string, body: object): Promise<string> {
    return rowSchema.parse((await owner.api.post(path).send(body).expect(201)).body).id;
  }

  const { businessId } = owner;
  const faq = { question: 'Where can I park?', answer: 'Behind the building.' };
  const chat = await createChat(server, await connectChannel(server, businessId));
  const messageId = await sendStaffMessage(server, owner, chat);
  const integrationId = await createRow('/integrations', { provider: 'built_in_calendar' });
  const serviceId = await createRow('/services', { name: 'Haircut', durationMinutes: 60 });
  const specialistId = await createRow('/specialists', { name: 'Nora', serviceIds: [serviceId] });
  const invitationResponse = await owner.api
    .post('/invitations')
    .send({ email: 'leo@example.com', role: 'staff' });

  const idsByTable: Record<string, string> = {
    channels: chat.channel.id,
    chats: chat.id,
    customers: chat.customerId,
    faq_suggestions: getOnlyRow(
      await server.database
        .insert(faqSuggestions)
        .values({ businessId, sourceMessageId: messageId, ...faq })
        .returning(),
    ).id,
    faqs: await createRow('/faqs', faq),
    files: await uploadFile(owner, SAMPLE_FILES.image),
    follow_up_rules: await createRow('/follow-up-rules', {
      trigger: 'no_reply',
      hours: 1,
      template: 'Still there?',
    }),
    integrations: integrationId,
    invitations: z.object({ invitation: rowSchema }).parse(invitationResponse.body).invitation.id,
    messages: messageId,
    services: serviceId,
    specialists: specialistId,
    time_off: await createRow('/time-off', {
      startsAt: '2027-01-18T10:00:00Z',
      endsAt: '2027-01-18T11:00:00Z',
    }),
    users: owner.userId,
    visits: await createRow('/visits', {
      customerId: chat.customerId,
      serviceId,
      specialistId,
      startsAt: '2027-01-19T10:00:00Z',
    }),
  };
  return (tableName) => {
    const id = idsByTable[tableName];
    if (!id) throw new Error(`populateBusiness creates no row for tableName ${tableName}`);
    return id;
  };
}

function getPathTableName(path: string): string {
  return path.slice(1, path.indexOf('/', 1)).replaceAll('-', '_');
}

describe('isolation of businesses', () => {
  it('answers 404 to another business’s id on every route that accepts an id', async ({
    server,
    owner,
  }) => {
    const getForeignId = await populateBusiness(server, await createOwner(server));
    const requestsByOperation = createForeignRequests(
      await populateBusiness(server, owner),
      getForeignId,
    );

    const mismatches: string[] = [];
    for (const { method, path, operationId } of operations.filter(({ acceptsId }) => acceptsId)) {
      for (const { pathId, query = {}, body, isFilter } of requestsByOperation[operationId] ?? [
        {},
      ]) {
        const url = path.replace('{id}', () => pathId ?? getForeignId(getPathTableName(path)));
        const response = await owner.api[method](url).query(query).send(body);
        const isEmptyList = isFilter && emptyPageSchema.safeParse(response.body).success;
        if (response.status !== 404 && !isEmptyList) {
          mismatches.push(`${operationId}: ${response.status} ${response.text}`);
        }
      }
    }

    expect(mismatches).toEqual([]);
  });
});
