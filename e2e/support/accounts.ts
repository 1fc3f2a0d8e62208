import { randomUUID } from 'node:crypto';

import {
  signIn,
  signUp,
  updateBusiness,
  type Role,
  type UpdateBusinessRequest,
} from '../../src/api/generated';
import { createClient, type Client } from '../../src/api/generated/client';
import { SERVER_URL } from './environment';

export interface Account {
  email: string;
  password: string;
  token: string;
  /** Pass it to a generated API function to call the server as this account. */
  client: Client;
}

const SEEDED_EMAILS: Record<Role, string> = {
  owner: 'nora@juniper.example',
  staff: 'ines@juniper.example',
};
const SEEDED_PASSWORD = 'juniper-dev';

export function createApiClient(token?: string): Client {
  return createClient({ baseURL: SERVER_URL, auth: token, throwOnError: true });
}

/** Signs up the owner of a new, empty business, by default with onboarding finished. */
export async function createAccount(business: UpdateBusinessRequest = {}): Promise<Account> {
  const credentials = {
    email: `maya.${randomUUID().slice(0, 8)}@example.com`,
    password: 'test-password',
  };
  const { data } = await signUp({
    client: createApiClient(),
    body: { ...credentials, businessName: 'Maple Studio' },
  });
  const client = createApiClient(data.token);
  await updateBusiness({ client, body: { onboardingStep: 'done', ...business } });
  return { ...credentials, token: data.token, client };
}

/** Signs in to the seeded salon, which all tests of a run share. */
export async function signInAs(role: Role): Promise<Account> {
  const credentials = { email: SEEDED_EMAILS[role], password: SEEDED_PASSWORD };
  const { data } = await signIn({ client: createApiClient(), body: credentials });
  return { ...credentials, token: data.token, client: createApiClient(data.token) };
}
