import { randomBytes, timingSafeEqual } from 'node:crypto';
import { CredentialsError, type CredentialsErrorCode } from './channel-adapter.ts';
import { MessengerError, type ChannelConnection } from './messenger.ts';

export function getCredential({ channelId, credentials }: ChannelConnection, key: string): string {
  const value = credentials[key];
  if (value === undefined) {
    throw new Error(`credentials of channelId ${channelId} have no key ${key}`);
  }
  return value;
}

/** The alphabet and length are valid for Telegram's `secret_token` and `start` parameters. */
export function createRandomSecret(): string {
  return randomBytes(24).toString('base64url');
}

export function isSameSecret(actual: unknown, expected: string): boolean {
  if (typeof actual !== 'string') return false;
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

/** True if the platform answered with a refusal that a retry would not change. */
export function isRefusal(error: unknown): error is MessengerError {
  return (
    error instanceof MessengerError &&
    error.kind !== 'transient' &&
    error.kind !== 'unknown_outcome'
  );
}

/** Awaits a request that tests one credential, and reports its refusal with `code`. */
export async function checkCredential<Result>(
  request: Promise<Result>,
  code: CredentialsErrorCode,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw isRefusal(error) ? new CredentialsError(code, { cause: error }) : error;
  }
}
