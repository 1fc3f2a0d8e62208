import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { FAKE_ESPOCRM_API_KEY } from '../../../dev/fakes/espocrm/api.ts';
import { startFakeEspoCrm, type FakeEspoCrm } from '../../../dev/fakes/espocrm/index.ts';
import { createPublicHttpClient } from '../public-http-client.ts';
import type { CrmCredentials } from './crm-provider.ts';
import { createEspoCrm } from './espocrm.ts';

const PHONE = '+14155550123';
const crm = createEspoCrm(createPublicHttpClient(['127.0.0.1']));

const it = test.extend<{ site: FakeEspoCrm; credentials: CrmCredentials }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  site: async ({}, use) => {
    const site = await startFakeEspoCrm();
    await use(site);
    await site.close();
  },
  credentials: ({ site }, use) => use({ baseUrl: site.baseUrl, apiKey: FAKE_ESPOCRM_API_KEY }),
});

describe('verifyCredentials', () => {
  it('accepts a key whose role may write contacts', async ({ credentials }) => {
    await expect(crm.verifyCredentials(credentials)).resolves.toBeUndefined();
  });

  it.for([
    ['refuses_key', 'unauthorized'],
    ['read_only', 'unauthorized'],
    ['down', 'unreachable'],
  ] as const)('classifies a site in mode %s as %s', async ([mode, kind], { site, credentials }) => {
    site.mode = mode;

    await expect(crm.verifyCredentials(credentials)).rejects.toMatchObject({ kind });
  });

  it('classifies a path without the API as a wrong address', async ({ credentials }) => {
    const baseUrl = `${credentials.baseUrl}/shop`;

    await expect(crm.verifyCredentials({ ...credentials, baseUrl })).rejects.toMatchObject({
      kind: 'wrong_address',
    });
  });

  it('refuses a private address that the operator has not listed', async ({ credentials }) => {
    const strictCrm = createEspoCrm(createPublicHttpClient([]));

    await expect(strictCrm.verifyCredentials(credentials)).rejects.toMatchObject({
      kind: 'private_address',
    });
  });
});

describe('createContact', () => {
  it.for([
    ['María de la Cruz', 'María', 'de la Cruz'],
    ['Мария', '', 'Мария'],
    [`Ana ${'a'.repeat(120)}`, 'Ana', 'a'.repeat(100)],
  ] as const)(
    'fits the name %s into the name fields',
    async ([name, firstName, lastName], { site, credentials }) => {
      await crm.createContact(credentials, randomUUID(), { name, phone: null });

      expect(site.contacts).toMatchObject([{ firstName, lastName }]);
    },
  );

  it('creates a second contact with the same name', async ({ site, credentials }) => {
    await crm.createContact(credentials, randomUUID(), { name: 'Ana Silva', phone: null });
    await crm.createContact(credentials, randomUUID(), { name: 'Ana Silva', phone: null });

    expect(site.contacts).toHaveLength(2);
  });
});

it('finds a contact by its international phone number', async ({ credentials }) => {
  const contactId = await crm.createContact(credentials, randomUUID(), {
    name: 'Ana Silva',
    phone: PHONE,
  });

  expect(await crm.findContactIdsByPhone(credentials, PHONE)).toEqual([contactId]);
});

it('escapes Markdown in a note', async ({ site, credentials }) => {
  const contactId = await crm.createContact(credentials, randomUUID(), {
    name: 'Ana Silva',
    phone: null,
  });

  await crm.addNote(credentials, contactId, '[Cut](x) *VIP*');

  expect(site.notes).toMatchObject([{ parentId: contactId, post: String.raw`\[Cut\](x) \*VIP\*` }]);
});
