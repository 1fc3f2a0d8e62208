import { subSeconds } from 'date-fns';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Clock } from '../../../src/clock.ts';
import { listAvailableHours } from './availability.ts';
import {
  addAppointment,
  appointmentInputSchema,
  customerInputSchema,
  FAKE_EASY_APPOINTMENTS_API_KEY,
  saveClient,
  type FakeAppointment,
  type FakeSite,
} from './site.ts';

const RATE_LIMIT = { requestCount: 100, windowSeconds: 120 };

const optionalIdSchema = z.coerce.number().optional();
const querySchema = z.object({
  page: z.coerce.number().default(1),
  length: z.coerce.number().default(20),
  fields: z.string().optional(),
  q: z.string().optional(),
  date: z.iso.date().optional(),
  from: z.iso.date().optional(),
  providerId: optionalIdSchema,
  serviceId: optionalIdSchema,
  customerId: optionalIdSchema,
});

type Query = z.infer<typeof querySchema>;

function sendValidationError(response: Response): void {
  response.status(400).json({ success: false, message: 'Not all required fields are provided.' });
}

function sendPage(request: Request, response: Response, records: object[]): void {
  const { page, length, fields, q } = querySchema.parse(request.query);
  const matches = records.filter(
    (record) =>
      !q || Object.values(record).some((value) => typeof value === 'string' && value.includes(q)),
  );
  const selectFields = (record: object): object =>
    Object.fromEntries(
      Object.entries(record).filter(([key]) => fields?.split(',').includes(key) ?? true),
    );
  response.json(matches.slice((page - 1) * length, page * length).map(selectFields));
}

/** `q` disables the other filters. */
function matchesFilters(appointment: FakeAppointment, query: Query): boolean {
  if (query.q) return true;
  const hasIds = (['providerId', 'serviceId', 'customerId'] as const).every(
    (key) => query[key] === undefined || query[key] === appointment[key],
  );
  return (
    hasIds &&
    appointment.start.startsWith(query.date ?? '') &&
    appointment.start >= (query.from ?? '')
  );
}

function createAccessCheck(site: FakeSite, clock: Clock): RequestHandler {
  return (request, response, next) => {
    const windowStart = subSeconds(clock.now(), RATE_LIMIT.windowSeconds);
    site.requests = [
      ...site.requests.filter(({ receivedAt }) => receivedAt > windowStart),
      { url: request.url, receivedAt: clock.now() },
    ];
    const isAuthorized =
      site.mode !== 'refuses_key' &&
      request.headers.authorization === `Bearer ${FAKE_EASY_APPOINTMENTS_API_KEY}`;
    if (site.mode === 'down') response.sendStatus(503);
    else if (site.requests.length > RATE_LIMIT.requestCount) response.sendStatus(429);
    else if (!isAuthorized) response.status(401).send('You are not authorized to use the API.');
    else if (site.mode === 'hangs') site.heldRequests.push(next);
    else next();
  };
}

/** A PUT is partial: the fields that it omits, `end` included, keep their values. */
function saveAppointment(
  site: FakeSite,
  request: Request,
  response: Response,
  existing?: FakeAppointment,
): void {
  const { data: input } = appointmentInputSchema.safeParse({
    ...existing,
    ...z.looseObject({}).parse(request.body),
  });
  const endsBeforeStart = input?.end !== undefined && input.end <= input.start;
  if (!input || endsBeforeStart || !site.customers.some(({ id }) => id === input.customerId)) {
    sendValidationError(response);
    return;
  }

  const fault = site.nextWriteFault;
  site.nextWriteFault = null;
  if (fault === 'rejected') {
    sendValidationError(response);
    return;
  }
  if (fault === 'request_lost') {
    response.destroy();
    return;
  }
  if (fault === 'slot_taken') {
    const otherClient = saveClient(site, {
      firstName: 'Grace',
      lastName: 'Holloway',
      email: 'grace@example.com',
      phone: '+14155550199',
    });
    addAppointment(site, { ...input, customerId: otherClient.id, notes: null });
  }
  const appointment = existing ? Object.assign(existing, input) : addAppointment(site, input);
  if (fault === 'hangs_afterwards') site.mode = 'hangs';
  if (fault === 'response_lost') response.destroy();
  else response.status(existing ? 200 : 201).json(appointment);
}

/** The part of the Easy!Appointments 1.6.1 REST API that the adapter uses. */
export function createSiteApi(site: FakeSite, clock: Clock): Router {
  const router = Router().use(createAccessCheck(site, clock));

  for (const resource of ['services', 'providers', 'customers'] as const) {
    router.get(`/${resource}`, (request, response) => {
      sendPage(request, response, site[resource]);
    });
  }
  for (const resource of ['customers', 'appointments'] as const) {
    router.get(`/${resource}/:id`, (request, response) => {
      const record = site[resource].find(({ id }) => id === Number(request.params.id));
      if (record) response.json(record);
      else response.status(404).end();
    });
  }

  router.get('/availabilities', (request, response) => {
    const { providerId, serviceId, date } = querySchema.parse(request.query);
    const provider = site.providers.find(({ id }) => id === providerId);
    const service = site.services.find(({ id }) => id === serviceId);
    if (provider && service && date) {
      response.json(listAvailableHours(site, service, provider, date, clock.now()));
    } else {
      response
        .status(500)
        .json({ success: false, message: 'The provided ID was not found in the database.' });
    }
  });

  router.post('/customers', (request, response) => {
    const { data: input } = customerInputSchema.safeParse(request.body);
    if (input) response.status(201).json(saveClient(site, input));
    else sendValidationError(response);
  });

  router.get('/appointments', (request, response) => {
    const query = querySchema.parse(request.query);
    sendPage(
      request,
      response,
      site.appointments.filter((appointment) => matchesFilters(appointment, query)),
    );
  });

  router.post('/appointments', (request, response) => {
    saveAppointment(site, request, response);
  });

  router.put('/appointments/:id', (request, response) => {
    const appointment = site.appointments.find(({ id }) => id === Number(request.params.id));
    if (appointment) saveAppointment(site, request, response, appointment);
    else response.status(404).end();
  });

  router.delete('/appointments/:id', (request, response) => {
    const index = site.appointments.findIndex(({ id }) => id === Number(request.params.id));
    if (index !== -1) site.appointments.splice(index, 1);
    response.status(index === -1 ? 404 : 204).end();
  });

  return router;
}
