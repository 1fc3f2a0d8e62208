import { and, eq, inArray, ne } from 'drizzle-orm';
import type { DevicePlatform, PushFailure } from '../../adapters/push/push-gateway.ts';
import type { Database } from '../../db/database.ts';
import { deviceTokens } from '../../db/schema/notifications.ts';

export interface Device {
  token: string;
  platform: DevicePlatform;
}

/** Replaces the session's previous token, and takes the token over from any other session. */
export async function registerDevice(
  database: Database,
  sessionId: string,
  { token, platform }: Device,
): Promise<void> {
  await database
    .insert(deviceTokens)
    .values({ token, platform, sessionId })
    .onConflictDoUpdate({ target: deviceTokens.token, set: { platform, sessionId } });
  await database
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.sessionId, sessionId), ne(deviceTokens.token, token)));
}

export async function findSessionDevice(
  database: Database,
  sessionId: string,
): Promise<Device | undefined> {
  const [device] = await database
    .select({ token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .where(eq(deviceTokens.sessionId, sessionId));
  return device;
}

export async function deleteInvalidTokens(
  database: Database,
  failures: PushFailure[],
): Promise<void> {
  const invalidTokens = failures
    .filter((failure) => failure.isTokenInvalid)
    .map((failure) => failure.token);
  if (invalidTokens.length > 0) {
    await database.delete(deviceTokens).where(inArray(deviceTokens.token, invalidTokens));
  }
}
