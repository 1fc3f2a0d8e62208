import { z } from 'zod';
import { TEMPLATE_STATUSES } from '../../adapters/messengers/channel-adapter.ts';
import { CHANNEL_ERROR_CODES, CHANNEL_KINDS } from '../../adapters/messengers/messenger.ts';
import { CONNECTION_STATUSES } from '../../db/schema/channels.ts';
import { replyLanguageSchema, timestampSchema } from '../../http/schemas.ts';

export const channelKindSchema = z.enum(CHANNEL_KINDS).meta({ id: 'ChannelKind' });
const connectionStatusSchema = z.enum(CONNECTION_STATUSES).meta({ id: 'ConnectionStatus' });
const templateStatusSchema = z.enum(TEMPLATE_STATUSES).meta({ id: 'TemplateStatus' });

const capabilitiesSchema = z
  .object({
    deleteWindowHours: z.number().nullable(),
    messagingWindowHours: z.number().nullable(),
    staffMessagingWindowHours: z.number().nullable(),
    supportsTemplates: z.boolean(),
    fileLimits: z
      .array(z.object({ mimeTypes: z.array(z.string()).nullable(), maxSizeBytes: z.number() }))
      .describe(
        'The first entry whose mimeTypes is null or lists the type applies. A file that matches none cannot be sent.',
      ),
  })
  .meta({ id: 'ChannelCapabilities' });

export const channelSchema = z
  .object({
    id: z.uuid(),
    kind: channelKindSchema,
    status: connectionStatusSchema,
    accountName: z.string(),
    shareUrl: z.string().nullable(),
    supportsDelete: z.boolean(),
    lastError: z.enum(CHANNEL_ERROR_CODES).meta({ id: 'ChannelErrorCode' }).or(z.null()),
    lastErrorAt: timestampSchema.nullable(),
    capabilities: capabilitiesSchema,
  })
  .meta({ id: 'Channel' });

export const channelListSchema = z
  .object({
    items: z.array(channelSchema),
    nextCursor: z.string().nullable(),
    unavailableKinds: z
      .array(channelKindSchema)
      .describe('Kinds that this server is not configured for.'),
  })
  .meta({ id: 'ChannelList' });

export const channelSetupSchema = z
  .object({
    botUsername: z.string(),
    verificationUrl: z.string().nullable().describe('Null once the owner has opened it.'),
  })
  .meta({ id: 'ChannelSetup' });

/** Text copied from a web page can contain zero-width spaces and direction marks. */
const credentialSchema = z
  .string()
  .overwrite((value) => value.replace(/\p{Cf}/gu, ''))
  .trim()
  .min(1)
  .max(2000);

export const connectChannelRequestSchema = z
  .discriminatedUnion('kind', [
    z
      .object({ kind: z.literal('telegram_bot'), botToken: credentialSchema })
      .meta({ id: 'ConnectTelegramBotRequest' }),
    z
      .object({ kind: z.literal('telegram_business'), botToken: credentialSchema })
      .meta({ id: 'ConnectTelegramAccountRequest' }),
    z
      .object({
        kind: z.literal('whatsapp'),
        accessToken: credentialSchema,
        phoneNumberId: credentialSchema,
        businessAccountId: credentialSchema,
        appSecret: credentialSchema,
      })
      .meta({ id: 'ConnectWhatsAppRequest' }),
    z
      .object({ kind: z.literal('instagram'), code: credentialSchema, state: credentialSchema })
      .meta({ id: 'ConnectInstagramRequest' }),
  ])
  .meta({ id: 'ConnectChannelRequest' });

export const startLoginRequestSchema = z.object({
  returnUrl: z.string().max(500).describe('The app link that receives `code` and `state`.'),
});
export const loginSchema = z.object({ authorizationUrl: z.string() });

export const templateSchema = z
  .object({
    name: z.string(),
    language: z.string(),
    status: templateStatusSchema,
    body: z.string(),
    parameterCount: z.int(),
  })
  .meta({ id: 'MessageTemplate' });

export const createTemplateRequestSchema = z
  .object({
    name: z.string().regex(/^[a-z0-9_]{1,512}$/),
    language: replyLanguageSchema,
    category: z.enum(['utility', 'marketing']),
    body: z.string().trim().min(1).max(1024),
    exampleParameters: z.array(z.string().min(1).max(200)).max(20),
  })
  .meta({ id: 'CreateTemplateRequest' });

export type ChannelView = z.infer<typeof channelSchema>;
export type ChannelList = z.infer<typeof channelListSchema>;
export type ConnectChannelRequest = z.infer<typeof connectChannelRequestSchema>;
