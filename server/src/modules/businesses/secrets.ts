import { z } from 'zod';
import type { Cipher } from '../../cipher.ts';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { secrets } from '../../db/schema/channels.ts';

const integrationCredentialsSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

export type IntegrationCredentials = z.infer<typeof integrationCredentialsSchema>;

/** Stores the credentials of a channel or an integration encrypted, and returns the secret's id. */
export async function insertSecret(
  transaction: Database,
  cipher: Cipher,
  businessId: string,
  credentials: object,
): Promise<string> {
  const rows = await transaction
    .insert(secrets)
    .values({ businessId, ciphertext: cipher.encrypt(JSON.stringify(credentials)) })
    .returning({ id: secrets.id });
  return getOnlyRow(rows).id;
}

export function decryptIntegrationCredentials(
  cipher: Cipher,
  ciphertext: string,
): IntegrationCredentials {
  return integrationCredentialsSchema.parse(JSON.parse(cipher.decrypt(ciphertext)));
}
