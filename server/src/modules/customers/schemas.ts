import { z } from 'zod';
import { createPageSchema, pageSizeSchema, timestampSchema } from '../../http/schemas.ts';
import { channelKindSchema } from '../channels/schemas.ts';

export const searchTextSchema = z.string().max(100);

export const customerSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string().nullable(),
    language: z.string().nullable(),
    avatarFileId: z.uuid().nullable(),
    visitCount: z.int().describe('Past and upcoming visits that were not cancelled.'),
    nextVisitAt: timestampSchema.nullable(),
  })
  .meta({ id: 'CustomerSummary' });

const customerChatSchema = z
  .object({
    id: z.uuid(),
    channelKind: channelKindSchema,
    handle: z.string().nullable(),
    isHidden: z.boolean(),
  })
  .meta({ id: 'CustomerChat' });

export const customerSchema = z
  .object({
    ...customerSummarySchema.shape,
    isPhoneVerified: z.boolean(),
    notes: z.string(),
    tags: z.array(z.string()),
    areFollowUpsEnabled: z.boolean(),
    chats: z.array(customerChatSchema),
  })
  .meta({ id: 'Customer' });

export const customerPageSchema = createPageSchema(customerSummarySchema);

export const customerListQuerySchema = z.object({
  search: searchTextSchema.optional(),
  cursor: z.uuid().optional(),
  limit: pageSizeSchema.default(30),
});

export const newCustomerSchema = z
  .object({
    name: z.string().trim().min(1).max(130),
    phone: z.string().trim().max(40).nullish().describe('In any common format. Empty for none.'),
  })
  .meta({ id: 'NewCustomer' });

export const customerChangesSchema = z
  .object({
    ...newCustomerSchema.shape,
    notes: z.string().trim().max(10_000),
    tags: z.array(z.string().trim().min(1).max(30)).max(50),
    areFollowUpsEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'CustomerChanges' });

export const customerLinkSchema = z.object({
  targetCustomerId: z.uuid().describe('The customer who remains after the merge.'),
});

export type CustomerSummary = z.infer<typeof customerSummarySchema>;
export type CustomerView = z.infer<typeof customerSchema>;
export type CustomerListQuery = z.infer<typeof customerListQuerySchema>;
export type NewCustomer = z.infer<typeof newCustomerSchema>;
export type CustomerChanges = z.infer<typeof customerChangesSchema>;
