import { z } from 'zod';
import type { HttpRequest } from '../http-client.ts';
import { PrivateAddressError, type PublicHttpClient } from '../public-http-client.ts';
import {
  CrmError,
  type CrmContact,
  type CrmCredentials,
  type CrmErrorKind,
  type CrmProvider,
} from './crm-provider.ts';

const MAX_NAME_PART_LENGTH = 100;
/** EspoCRM renders a note as Markdown. */
const MARKDOWN_SYNTAX_PATTERN = /[\\`*_[\]<>#|~]/g;

const recordSchema = z.object({ id: z.string() });
const recordListSchema = z.object({ list: z.array(recordSchema) });
const postListSchema = z.object({ list: z.array(z.object({ post: z.string().nullish() })) });
const currentUserSchema = z.object({
  acl: z.object({ table: z.object({ Contact: z.record(z.string(), z.string()).optional() }) }),
});
/** Posting a note on a contact needs the `stream` permission. */
const REQUIRED_CONTACT_ACTIONS = ['create', 'read', 'edit', 'stream'];

interface ApiRequest extends Pick<HttpRequest, 'method' | 'headers' | 'json'> {
  path: string;
  query?: Record<string, string>;
}

interface ApiResponse {
  path: string;
  statusCode: number;
  text: string;
}

interface ContactAttributes {
  firstName?: string;
  lastName?: string;
  phoneNumber?: string;
}

function getErrorKind(statusCode: number): CrmErrorKind {
  if (statusCode === 401) return 'unauthorized';
  if ([400, 403, 409].includes(statusCode)) return 'rejected';
  if (statusCode === 408 || statusCode === 429 || statusCode >= 500) return 'unreachable';
  return 'wrong_address';
}

function parseResponse<Body>(
  { path, statusCode, text }: ApiResponse,
  schema: z.ZodType<Body>,
): Body {
  if (statusCode !== 200) {
    throw new CrmError(
      getErrorKind(statusCode),
      `EspoCRM path ${path} returned status ${statusCode}`,
    );
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // A parse error quotes the body, which can hold customer data, so it is not the cause.
    throw new CrmError('wrong_address', `EspoCRM path ${path} returned an unexpected body`);
  }
}

function truncateNamePart(namePart: string): string {
  return Array.from(namePart).slice(0, MAX_NAME_PART_LENGTH).join('');
}

/** EspoCRM requires `lastName`, so a name of one word goes there. A null phone erases nothing. */
function toContactAttributes({ name, phone }: Partial<CrmContact>): ContactAttributes {
  const phoneNumber = phone ?? undefined;
  if (name === undefined) return { phoneNumber };
  const words = name.trim().split(/\s+/);
  const firstNameWordCount = words.length > 1 ? 1 : 0;
  return {
    firstName: truncateNamePart(words.slice(0, firstNameWordCount).join(' ')),
    lastName: truncateNamePart(words.slice(firstNameWordCount).join(' ')),
    phoneNumber,
  };
}

function getContactPath(contactId: string): string {
  return `Contact/${encodeURIComponent(contactId)}`;
}

export function createEspoCrm(httpClient: PublicHttpClient): CrmProvider {
  async function callApi(
    { baseUrl, apiKey }: CrmCredentials,
    { path, query, headers, ...request }: ApiRequest,
  ): Promise<ApiResponse> {
    try {
      const url = new URL(`${baseUrl.replace(/\/$/, '')}/api/v1/${path}`);
      url.search = new URLSearchParams(query).toString();
      const response = await httpClient.sendRequest(url, {
        ...request,
        headers: { ...headers, 'x-api-key': apiKey },
      });
      return { path, statusCode: response.statusCode, text: await response.body.text() };
    } catch (error) {
      const kind = error instanceof PrivateAddressError ? 'private_address' : 'unreachable';
      throw new CrmError(kind, `EspoCRM request for path ${path} failed`, { cause: error });
    }
  }

  async function findContactIds(
    credentials: CrmCredentials,
    attribute: 'phoneNumber' | 'description',
    value: string,
  ): Promise<string[]> {
    const searchParams = {
      select: ['id'],
      maxSize: 20,
      where: [{ type: 'equals', attribute, value }],
    };
    const response = await callApi(credentials, {
      path: 'Contact',
      query: { searchParams: JSON.stringify(searchParams) },
    });
    return parseResponse(response, recordListSchema).list.map(({ id }) => id);
  }

  async function findLatestPost(
    credentials: CrmCredentials,
    contactId: string,
  ): Promise<string | null> {
    const response = await callApi(credentials, {
      path: `${getContactPath(contactId)}/posts`,
      query: { maxSize: '1' },
    });
    return parseResponse(response, postListSchema).list[0]?.post ?? null;
  }

  return {
    async verifyCredentials(credentials) {
      const response = await callApi(credentials, { path: 'App/user' });
      const accessLevels = parseResponse(response, currentUserSchema).acl.table.Contact;
      const deniedActions = REQUIRED_CONTACT_ACTIONS.filter(
        (action) => (accessLevels?.[action] ?? 'no') === 'no',
      );
      if (deniedActions.length > 0) {
        throw new CrmError(
          'unauthorized',
          `EspoCRM role denies the Contact actions ${deniedActions.join(', ')}`,
        );
      }
    },

    findContactIdsByPhone: (credentials, phone) =>
      findContactIds(credentials, 'phoneNumber', phone),

    async createContact(credentials, customerId, contact) {
      // EspoCRM accepts no idempotency key, so the description identifies an earlier attempt.
      const description = `Foyer ID: ${customerId}`;
      const [existingContactId] = await findContactIds(credentials, 'description', description);
      if (existingContactId !== undefined) return existingContactId;

      const response = await callApi(credentials, {
        method: 'POST',
        path: 'Contact',
        // The default duplicate check compares names, and two customers can share one.
        headers: { 'x-skip-duplicate-check': 'true' },
        json: { ...toContactAttributes(contact), description },
      });
      return parseResponse(response, recordSchema).id;
    },

    async hasContact(credentials, contactId) {
      const response = await callApi(credentials, { path: getContactPath(contactId) });
      return response.statusCode !== 404 && parseResponse(response, recordSchema).id === contactId;
    },

    async updateContact(credentials, contactId, changes) {
      const response = await callApi(credentials, {
        method: 'PUT',
        path: getContactPath(contactId),
        json: toContactAttributes(changes),
      });
      parseResponse(response, recordSchema);
    },

    async addNote(credentials, contactId, text) {
      const post = text.replace(MARKDOWN_SYNTAX_PATTERN, '\\$&');
      if ((await findLatestPost(credentials, contactId)) === post) return;

      const response = await callApi(credentials, {
        method: 'POST',
        path: 'Note',
        json: { type: 'Post', post, parentType: 'Contact', parentId: contactId },
      });
      parseResponse(response, recordSchema);
    },
  };
}
