import { fileURLToPath } from 'node:url';
import { desc, eq, ne } from 'drizzle-orm';
import express, { type Router } from 'express';
import { z } from 'zod';
import { MESSAGE_KINDS } from '../../src/adapters/messengers/messenger.ts';
import { businesses } from '../../src/db/schema/businesses.ts';
import { channels, type Channel } from '../../src/db/schema/channels.ts';
import { createNotFoundError } from '../../src/http/api-error.ts';
import { createErrorHandler } from '../../src/http/error-handler.ts';
import { parseInput } from '../../src/http/validation.ts';
import type { DevContext } from '../context.ts';
import { createFakeCustomer } from '../fakes/messengers/driver.ts';
import type { ControlContext } from './control.ts';
import { controls } from './controls/index.ts';
import { describeAiState } from './conversation.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

const messageSchema = z.object({
  channelId: z.uuid(),
  /** Without an id, the customer is a new one. */
  customer: z
    .object({
      id: z.string(),
      name: z.string(),
      handle: z.string(),
      phone: z.string(),
      language: z.string(),
    })
    .partial()
    .default({}),
  text: z.string().optional(),
  kind: z.enum(MESSAGE_KINDS).optional(),
  file: z
    .object({
      name: z.string(),
      mimeType: z.string(),
      content: z.string().transform((base64) => Buffer.from(base64, 'base64')),
    })
    .optional(),
});
const conversationQuerySchema = z.object({ channelId: z.uuid(), customerId: z.string() });
const controlQuerySchema = z.object({ channelId: z.uuid().optional() });
const controlRequestSchema = controlQuerySchema.extend({ value: z.string() });

/** The page on which a developer plays the customer, and the API behind it. */
export function createSimulatorRouter(context: DevContext): Router {
  const { database, logger } = context.dependencies;
  const { messengers } = context.fakes;

  async function getChannel(channelId: string): Promise<Channel> {
    const [channel] = await database.select().from(channels).where(eq(channels.id, channelId));
    if (!channel) throw createNotFoundError();
    return channel;
  }

  async function createControlContext(channelId: string | undefined): Promise<ControlContext> {
    return { ...context, channel: channelId ? await getChannel(channelId) : undefined };
  }

  return express
    .Router()
    .use(express.static(PUBLIC_DIRECTORY), express.json({ limit: '40mb' }))
    .get('/api/channels', async (_request, response) => {
      const rows = await database
        .select({
          id: channels.id,
          kind: channels.kind,
          externalAccountId: channels.externalAccountId,
          businessName: businesses.name,
        })
        .from(channels)
        .innerJoin(businesses, eq(businesses.id, channels.businessId))
        .where(ne(channels.status, 'disconnected'))
        .orderBy(desc(businesses.createdAt), channels.kind);
      response.json(
        rows.map((row) => ({ ...row, customers: messengers.getAccount(row).customers })),
      );
    })
    .post('/api/messages', async (request, response) => {
      const { channelId, ...input } = parseInput(messageSchema, request.body);
      const channel = await getChannel(channelId);
      const knownCustomer = messengers
        .getAccount(channel)
        .customers.find(({ id }) => id === input.customer.id);
      const customer = createFakeCustomer(channel.kind, { ...knownCustomer, ...input.customer });
      await messengers.sendAsCustomer(channel, { ...input, customer });
      response.json({ customer });
    })
    .get('/api/conversation', async (request, response) => {
      const { channelId, customerId } = parseInput(conversationQuerySchema, request.query);
      const channel = await getChannel(channelId);
      response.json({
        aiState: await describeAiState(context, channel, customerId),
        messages: messengers.getChatMessages(channel, customerId),
      });
    })
    .get('/api/controls', async (request, response) => {
      const controlContext = await createControlContext(
        parseInput(controlQuerySchema, request.query).channelId,
      );
      response.json(
        controls.map((control) => ({
          ...control,
          value: control.getValue?.(controlContext),
          lines: control.getLines?.(controlContext) ?? [],
        })),
      );
    })
    .post('/api/controls/:id', async (request, response) => {
      const { channelId, value } = parseInput(controlRequestSchema, request.body);
      const control = controls.find(({ id }) => id === request.params.id);
      if (!control?.applyOption) throw createNotFoundError();
      await control.applyOption(await createControlContext(channelId), value);
      response.json({});
    })
    .use(createErrorHandler(logger));
}
