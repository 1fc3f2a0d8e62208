import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createInvalidCredentialsError } from './errors.ts';
import { hashPassword, verifyPassword } from './password-hash.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from './rate-limits.ts';
import type { NewSession, SignInRequest } from './schemas.ts';
import { createSession } from './sessions.ts';

const EMAIL_LIMIT: RateLimit = { name: 'sign-in-email', maxAttempts: 10, windowMinutes: 15 };
const ADDRESS_LIMIT: RateLimit = { name: 'sign-in-address', maxAttempts: 100, windowMinutes: 15 };

export async function signIn(
  dependencies: Pick<Dependencies, 'database' | 'pool'>,
  { email, password }: SignInRequest,
  clientAddress: string,
): Promise<NewSession> {
  // Counting first and refunding a success also limits attempts that are made concurrently.
  await consumeRateLimit(dependencies, ADDRESS_LIMIT, clientAddress);
  await consumeRateLimit(dependencies, EMAIL_LIMIT, email);

  const [user] = await dependencies.database.select().from(users).where(eq(users.email, email));
  if (!user) {
    // Takes as long as a verification, so that timing does not reveal whether the email exists.
    await hashPassword(password);
    throw createInvalidCredentialsError();
  }
  if (!(await verifyPassword(user.passwordHash, password))) throw createInvalidCredentialsError();

  await refundRateLimit(dependencies, ADDRESS_LIMIT, clientAddress);
  await refundRateLimit(dependencies, EMAIL_LIMIT, email);
  return createSession(dependencies.database, user.id);
}
