import { z } from 'zod';
import type { HttpRequest } from '../http-client.ts';
import { PrivateAddressError, type PublicHttpClient } from '../public-http-client.ts';
import {
  BookingProviderError,
  type BookingProviderErrorKind,
  type ExternalBookingConnection,
} from './booking-provider.ts';

/** For the whole request, so that a response that arrives in slow chunks ends too. */
const REQUEST_TIMEOUT_MS = 5000;
const PAGE_SIZE = 2000;
/** Ends the paging of a server that ignores the `page` parameter. */
const MAX_PAGE_COUNT = 25;

type Query = Record<string, string>;

interface ApiResponse {
  path: string;
  statusCode: number;
  text: string;
}

/** The REST API of one Easy!Appointments site. Every method rejects with BookingProviderError. */
export interface EasyAppointmentsClient {
  getJson<Body>(path: string, schema: z.ZodType<Body>, query: Query): Promise<Body>;
  /** Returns null for status 404. */
  findRecord<Item>(path: string, schema: z.ZodType<Item>): Promise<Item | null>;
  /** Reads every page, and requests only the fields of itemSchema. */
  listRecords<Item>(
    path: string,
    itemSchema: z.ZodObject & z.ZodType<Item>,
    query?: Query,
  ): Promise<Item[]>;
  saveRecord<Item>(
    method: 'POST' | 'PUT',
    path: string,
    schema: z.ZodType<Item>,
    json: unknown,
  ): Promise<Item>;
  /** Succeeds if the record does not exist. */
  deleteRecord(path: string): Promise<void>;
}

function getErrorKind(statusCode: number): BookingProviderErrorKind {
  if (statusCode === 401 || statusCode === 403) return 'unauthorized';
  if (statusCode === 429) return 'rate_limited';
  if (statusCode === 400) return 'rejected';
  return statusCode >= 500 ? 'unreachable' : 'wrong_address';
}

// A response body can echo customer data, so no error quotes it.
function assertSuccess({ path, statusCode }: ApiResponse): void {
  if (statusCode >= 300) {
    throw new BookingProviderError(
      getErrorKind(statusCode),
      `Easy!Appointments path ${path} returned status ${statusCode}`,
    );
  }
}

function parseBody<Body>(response: ApiResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  try {
    return schema.parse(JSON.parse(response.text));
  } catch {
    throw new BookingProviderError(
      'wrong_address',
      `Easy!Appointments path ${response.path} returned an unexpected body`,
    );
  }
}

export function createEasyAppointmentsClient(
  httpClient: PublicHttpClient,
  { baseUrl, apiKey }: ExternalBookingConnection,
): EasyAppointmentsClient {
  async function sendApiRequest(
    path: string,
    query: Query = {},
    request: Pick<HttpRequest, 'method' | 'json'> = {},
  ): Promise<ApiResponse> {
    const url = new URL(`${baseUrl}/index.php/api/v1/${path}`);
    url.search = new URLSearchParams(query).toString();
    try {
      const { statusCode, body } = await httpClient.sendRequest(url, {
        ...request,
        headers: { authorization: `Bearer ${apiKey}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { path, statusCode, text: await body.text() };
    } catch (error) {
      const kind = error instanceof PrivateAddressError ? 'private_address' : 'unreachable';
      throw new BookingProviderError(kind, `Easy!Appointments request for path ${path} failed`, {
        cause: error,
      });
    }
  }

  return {
    async getJson(path, schema, query) {
      return parseBody(await sendApiRequest(path, query), schema);
    },

    async findRecord(path, schema) {
      const response = await sendApiRequest(path);
      return response.statusCode === 404 ? null : parseBody(response, schema);
    },

    async listRecords<Item>(
      path: string,
      itemSchema: z.ZodObject & z.ZodType<Item>,
      query: Query = {},
    ) {
      // Without `fields`, a provider record includes its Google token and CalDAV password.
      const pageQuery = {
        ...query,
        fields: Object.keys(itemSchema.shape).join(','),
        sort: 'id',
        length: String(PAGE_SIZE),
      };
      const pageSchema = z.array<z.ZodType<Item>>(itemSchema);
      const items: Item[] = [];
      for (let page = 1; page <= MAX_PAGE_COUNT; page++) {
        const pageItems = parseBody(
          await sendApiRequest(path, { ...pageQuery, page: String(page) }),
          pageSchema,
        );
        items.push(...pageItems);
        if (pageItems.length < PAGE_SIZE) return items;
      }
      throw new BookingProviderError(
        'rejected',
        `Easy!Appointments path ${path} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
      );
    },

    async saveRecord(method, path, schema, json) {
      return parseBody(await sendApiRequest(path, {}, { method, json }), schema);
    },

    async deleteRecord(path) {
      const response = await sendApiRequest(path, {}, { method: 'DELETE' });
      if (response.statusCode !== 404) assertSuccess(response);
    },
  };
}
