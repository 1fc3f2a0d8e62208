import type { Test } from 'supertest';
import { z } from 'zod';
import type { SampleFile } from '../dev/samples/index.ts';
import type { SendMessageRequest } from '../src/modules/messages/schemas.ts';
import type { TestChat } from './chats.ts';
import type { TestMember } from './members.ts';
import type { TestServer } from './test-server.ts';

const createdSchema = z.object({ id: z.string() });

export function postFile(
  member: TestMember,
  { name, content }: Pick<SampleFile, 'name' | 'content'>,
): Test {
  return member.api.post('/files').attach('file', content, name);
}

/** Returns the id of the stored file. */
export async function uploadFile(
  member: TestMember,
  file: Pick<SampleFile, 'name' | 'content'>,
): Promise<string> {
  const response = await postFile(member, file).expect(201);
  return createdSchema.parse(response.body).id;
}

/** Appends zero bytes, which leaves the file's type as it is. */
export function padFile(file: SampleFile, sizeBytes: number): SampleFile {
  return { ...file, content: Buffer.concat([file.content], sizeBytes) };
}

/** Returns the id of the queued message, without waiting for its delivery. */
export async function postStaffMessage(
  member: TestMember,
  chat: TestChat,
  request: Partial<SendMessageRequest>,
): Promise<string> {
  const response = await member.api.post(`/chats/${chat.id}/messages`).send(request).expect(201);
  return createdSchema.parse(response.body).id;
}

/** Returns the id of the message once its delivery has succeeded or failed. */
export async function sendStaffMessage(
  server: TestServer,
  member: TestMember,
  chat: TestChat,
  request: Partial<SendMessageRequest> = { body: 'See you at 3' },
): Promise<string> {
  const messageId = await postStaffMessage(member, chat, request);
  await server.runPendingJobs();
  return messageId;
}
