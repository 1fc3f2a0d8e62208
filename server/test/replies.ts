import { randomUUID } from 'node:crypto';
import type { HeldCall } from '../dev/fakes/model/fake-model.ts';
import type { TestChat } from './chats.ts';
import type { TestMember } from './members.ts';
import type { TestServer } from './test-server.ts';

/** Posts a customer message and resolves while the model is still working on its reply. */
export async function startDraft(
  server: TestServer,
  chat: TestChat,
  text = 'Are you open today?',
): Promise<HeldCall> {
  const modelCall = server.fakes.model.holdNextCall();
  await chat.postCustomerMessage(text);
  await modelCall.started;
  return modelCall;
}

/** Returns the message's id. */
export async function sendStaffMessage(
  member: TestMember,
  chat: TestChat,
  body: string,
): Promise<string> {
  const response = await member.api
    .post(`/chats/${chat.id}/messages`)
    .send({ body, idempotencyKey: randomUUID() })
    .expect(201);
  return response.body.id;
}
