import { randomBytes } from 'node:crypto';
import express, { Router, type Response } from 'express';
import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';

export const FAKE_ESPOCRM_API_KEY = 'fake-espocrm-key';
/** In `loses_responses` a record is created, but a gateway answers with a timeout. */
export const FAKE_ESPOCRM_MODES = [
  'normal',
  'down',
  'refuses_key',
  'read_only',
  'loses_responses',
] as const;

const contactAttributesSchema = z.object({
  firstName: z.string().max(100).optional(),
  lastName: z.string().min(1).max(100),
  description: z.string().optional(),
  phoneNumber: z
    .string()
    .refine((phone) => isPossiblePhoneNumber(phone))
    .optional(),
});
const noteSchema = z.object({
  type: z.literal('Post'),
  post: z.string().min(1),
  parentType: z.literal('Contact'),
  parentId: z.string(),
});
const contactSearchSchema = z.object({
  maxSize: z.int().max(200),
  where: z.tuple([
    z.object({
      type: z.literal('equals'),
      attribute: z.enum(['phoneNumber', 'description']),
      value: z.string(),
    }),
  ]),
});

export const espoCrmRecordsSchema = z.object({
  /** Every request for a contact with an `errorStatusCode` fails with that status. */
  contacts: z.array(
    contactAttributesSchema.extend({ id: z.string(), errorStatusCode: z.int().optional() }),
  ),
  notes: z.array(noteSchema),
});

export interface FakeEspoCrmSite extends z.infer<typeof espoCrmRecordsSchema> {
  mode: (typeof FAKE_ESPOCRM_MODES)[number];
}

function createRecordId(): string {
  return randomBytes(8).toString('hex');
}

function sendError(response: Response, statusCode: number, reason: string): void {
  response.status(statusCode).set('X-Status-Reason', reason).end();
}

/** The part of EspoCRM's /api/v1 that Foyer calls, with its validation and duplicate check. */
export function createEspoCrmApi(site: FakeEspoCrmSite): Router {
  const router = Router().use(express.json());

  function sendCreatedRecord(response: Response, record: object): void {
    if (site.mode === 'loses_responses') sendError(response, 504, 'Gateway Timeout');
    else response.json(record);
  }

  router.use((request, response, next) => {
    if (site.mode === 'down') {
      sendError(response, 503, 'Service Unavailable');
    } else if (site.mode === 'refuses_key' || request.get('X-Api-Key') !== FAKE_ESPOCRM_API_KEY) {
      sendError(response, 401, 'Unauthorized');
    } else if (site.mode === 'read_only' && request.method !== 'GET') {
      sendError(response, 403, 'No access');
    } else {
      next();
    }
  });

  router.get('/App/user', (_request, response) => {
    const writeAccess =
      site.mode === 'read_only'
        ? { create: 'no', edit: 'no', stream: 'no' }
        : { create: 'yes', edit: 'all', stream: 'all' };
    response.json({
      user: { type: 'api' },
      acl: { table: { Contact: { read: 'all', delete: 'no', ...writeAccess } } },
    });
  });

  router.get('/Contact', (request, response) => {
    const {
      where: [{ attribute, value }],
    } = contactSearchSchema.parse(JSON.parse(z.string().parse(request.query.searchParams)));
    const list = site.contacts.filter((contact) => contact[attribute] === value);
    response.json({ total: list.length, list });
  });

  router.post('/Contact', (request, response) => {
    const { data: attributes } = contactAttributesSchema.safeParse(request.body);
    const duplicates = site.contacts.filter(
      ({ firstName, lastName }) =>
        firstName === attributes?.firstName && lastName === attributes?.lastName,
    );
    if (!attributes) {
      sendError(response, 400, 'Field validation failure');
    } else if (duplicates.length > 0 && request.get('X-Skip-Duplicate-Check') !== 'true') {
      response.status(409).set('X-Status-Reason', 'duplicate').json(duplicates);
    } else {
      const contact = { id: createRecordId(), ...attributes };
      site.contacts.push(contact);
      sendCreatedRecord(response, contact);
    }
  });

  router.all('/Contact/:id', (request, response) => {
    const contact = site.contacts.find(({ id }) => id === request.params.id);
    const { data: changes } = contactAttributesSchema
      .partial()
      .safeParse(request.method === 'PUT' ? request.body : {});
    if (!contact) sendError(response, 404, 'Not Found');
    else if (contact.errorStatusCode) sendError(response, contact.errorStatusCode, 'Error');
    else if (!changes) sendError(response, 400, 'Field validation failure');
    else response.json(Object.assign(contact, changes));
  });

  router.get('/Contact/:id/posts', (request, response) => {
    const notes = site.notes.filter(({ parentId }) => parentId === request.params.id).reverse();
    response.json({ total: notes.length, list: notes.slice(0, Number(request.query.maxSize)) });
  });

  router.post('/Note', (request, response) => {
    const { data: note } = noteSchema.safeParse(request.body);
    if (!note) {
      sendError(response, 400, 'Field validation failure');
    } else if (site.contacts.some(({ id }) => id === note.parentId)) {
      site.notes.push(note);
      sendCreatedRecord(response, { id: createRecordId(), ...note });
    } else {
      sendError(response, 403, 'No create access');
    }
  });

  return router;
}
