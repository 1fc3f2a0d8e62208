import { z } from 'zod';
import { CONNECTION_STATUSES } from '../../db/schema/channels.ts';
import { INTEGRATION_ERROR_CODES, INTEGRATION_KINDS } from '../../db/schema/integrations.ts';
import { timestampSchema } from '../../http/schemas.ts';
import { integrationProviderSchema } from '../booking/schemas.ts';

export const integrationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(INTEGRATION_KINDS),
    provider: integrationProviderSchema,
    status: z.enum(CONNECTION_STATUSES),
    baseUrl: z.string().nullable(),
    lastError: z.enum(INTEGRATION_ERROR_CODES).nullable(),
    lastSyncAt: timestampSchema.nullable(),
    mismatchedTimezone: z.string().nullable().meta({
      description:
        'A specialist’s time zone in the booking system, if its time differs from the business’s.',
    }),
  })
  .meta({ id: 'Integration' });

const integrationCredentialsSchema = z.object({
  baseUrl: z.string().trim().min(1).max(500),
  // The key is sent in an HTTP header.
  apiKey: z
    .string()
    .trim()
    .min(1)
    .max(500)
    .regex(/^[ -~]*$/),
});

export const connectIntegrationRequestSchema = z
  .discriminatedUnion('provider', [
    z.object({ provider: z.literal('built_in_calendar') }),
    integrationCredentialsSchema
      .extend({ provider: z.enum(['easy_appointments', 'espocrm']) })
      .meta({ id: 'ConnectExternalIntegrationRequest' }),
  ])
  .meta({ id: 'ConnectIntegrationRequest' });

export type IntegrationView = z.infer<typeof integrationSchema>;
export type ConnectIntegrationRequest = z.infer<typeof connectIntegrationRequestSchema>;
