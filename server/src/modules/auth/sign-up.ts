import { getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { businesses } from '../../db/schema/businesses.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import { hashPassword } from './password-hash.ts';
import { consumeRateLimit } from './rate-limits.ts';
import type { NewSession, SignUpRequest } from './schemas.ts';
import { createSession } from './sessions.ts';
import { createUser, deriveNameFromEmail } from './users.ts';

/** Creates a business with its first owner, and signs her in. */
export async function signUp(
  dependencies: Pick<Dependencies, 'database' | 'pool' | 'settings'>,
  { email, password, businessName }: SignUpRequest,
  { language, clientAddress }: { language: InterfaceLanguage; clientAddress: string },
): Promise<NewSession> {
  const maxAttempts = dependencies.settings.signUpsPerAddressPerHour;
  await consumeRateLimit(
    dependencies,
    { name: 'sign-up', maxAttempts, windowMinutes: 60 },
    clientAddress,
  );
  const passwordHash = await hashPassword(password);

  return dependencies.database.transaction(async (transaction) => {
    const { id: businessId } = getOnlyRow(
      await transaction
        .insert(businesses)
        .values({ name: businessName, defaultLanguage: language })
        .returning(),
    );
    await transaction.insert(assistantConfigs).values({ businessId });
    const name = deriveNameFromEmail(email);
    const user = await createUser(transaction, {
      businessId,
      role: 'owner',
      email,
      passwordHash,
      name,
      language,
    });
    return createSession(transaction, user.id);
  });
}
