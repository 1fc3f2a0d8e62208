import { randomUUID } from 'node:crypto';
import type { TestMember } from './members.ts';

/** Registers a device for the member's session and returns its token. */
export async function registerDevice(
  { api }: Pick<TestMember, 'api'>,
  token: string = randomUUID(),
): Promise<string> {
  await api.post('/device-tokens').send({ token, platform: 'ios' }).expect(204);
  return token;
}
