import { z } from 'zod';
import { TEMPLATE_STATUSES } from '../../adapters/messengers/channel-adapter.ts';
import { followUpReason, followUpState, followUpTrigger } from '../../db/schema/follow-ups.ts';
import {
  pageSizeSchema,
  replyLanguageSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { timeOfDaySchema } from '../businesses/weekly-hours.ts';
import { channelKindSchema } from '../channels/schemas.ts';
import { normalizePlaceholders, VARIABLES } from './template-text.ts';

// WhatsApp accepts a template body of up to 1,024 characters.
const MAX_TEMPLATE_LENGTH = 1000;

const triggerSchema = z.enum(followUpTrigger.enumValues).meta({ id: 'FollowUpTrigger' });
const stateSchema = z.enum(followUpState.enumValues).meta({ id: 'FollowUpState' });
const reasonSchema = z.enum(followUpReason.enumValues).meta({ id: 'FollowUpReason' });
const variableSchema = z.enum(VARIABLES).meta({ id: 'FollowUpVariable' });

const templateSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TEMPLATE_LENGTH, { abort: true })
  .overwrite(normalizePlaceholders);

const translationsSchema = z
  .array(z.object({ language: replyLanguageSchema, template: templateSchema }))
  .max(REPLY_LANGUAGES.length)
  .refine((texts) => new Set(texts.map((text) => text.language)).size === texts.length);

const ruleFieldsSchema = z.object({
  trigger: triggerSchema,
  hours: z.int().min(1).max(720),
  template: templateSchema,
  translations: translationsSchema,
  enabled: z.boolean(),
});

export const ruleSchema = ruleFieldsSchema.extend({ id: z.uuid() }).meta({ id: 'FollowUpRule' });

export const createRuleRequestSchema = ruleFieldsSchema
  .partial({ translations: true, enabled: true })
  .meta({ id: 'CreateFollowUpRuleRequest' });

export const updateRuleRequestSchema = ruleFieldsSchema
  .partial()
  .meta({ id: 'UpdateFollowUpRuleRequest' });

export const quietHoursSchema = z
  .object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .meta({ id: 'QuietHours' });

const triggerOptionsSchema = z
  .object({
    variables: z.array(variableSchema),
    presetHours: z.int(),
    presetTemplates: z
      .record(z.string(), z.string())
      .describe('A ready text for each of `languages`.'),
  })
  .meta({ id: 'FollowUpTriggerOptions' });

export const optionsSchema = z
  .object({
    languages: z
      .array(replyLanguageSchema)
      .describe('The default language, then the other allowed ones.'),
    triggers: z.object({
      no_reply: triggerOptionsSchema,
      reminder: triggerOptionsSchema,
      post_visit: triggerOptionsSchema,
    }),
    limitedChannels: z
      .array(
        z.object({
          kind: channelKindSchema,
          messagingWindowHours: z.int(),
          supportsTemplates: z.boolean(),
        }),
      )
      .describe('The kinds of connected channels that have a messaging window.'),
  })
  .meta({ id: 'FollowUpOptions' });

export const approvalSchema = z
  .object({ status: z.enum(['not_submitted', ...TEMPLATE_STATUSES]) })
  .meta({ id: 'FollowUpApproval' });

export const jobSchema = z
  .object({
    id: z.uuid(),
    ruleId: z.uuid().nullable(),
    trigger: triggerSchema,
    chatId: z.uuid().nullable(),
    visitId: z.uuid().nullable(),
    customer: z.object({ id: z.uuid(), name: z.string() }),
    state: stateSchema,
    dueAt: timestampSchema,
    reason: z.union([reasonSchema, z.null()]),
  })
  .meta({ id: 'FollowUpJob' });

export const jobsQuerySchema = z.object({
  chatId: z.uuid().optional(),
  state: stateSchema.optional(),
  cursor: z
    .string()
    .transform((cursor): unknown => cursor.split('_'))
    .pipe(z.tuple([timestampInputSchema, z.uuid()]))
    .meta({ type: 'string' })
    .optional(),
  limit: pageSizeSchema.default(50),
});

export type RuleView = z.infer<typeof ruleSchema>;
export type CreateRuleRequest = z.infer<typeof createRuleRequestSchema>;
export type UpdateRuleRequest = z.infer<typeof updateRuleRequestSchema>;
export type TriggerOptions = z.infer<typeof triggerOptionsSchema>;
export type FollowUpOptions = z.infer<typeof optionsSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type JobView = z.infer<typeof jobSchema>;
export type JobsQuery = z.infer<typeof jobsQuerySchema>;
