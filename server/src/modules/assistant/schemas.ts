import { z } from 'zod';
import { assistantTone } from '../../db/schema/assistant.ts';
import { handoffReason } from '../../db/schema/chats.ts';
import { AI_ACTION_TYPES } from '../../db/schema/messages.ts';
import { replyLanguageSchema } from '../../http/schemas.ts';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { bookingOfferSchema } from '../booking/ai/booking-action.ts';
import { HISTORY_MESSAGE_COUNT } from './reply/history.ts';

const assistantToneSchema = z.enum(assistantTone.enumValues).meta({ id: 'AssistantTone' });

export const handoffReasonSchema = z.enum(handoffReason.enumValues).meta({ id: 'HandoffReason' });

export const messageSourcesSchema = z
  .object({
    faqs: z.array(z.object({ id: z.uuid(), question: z.string() })),
    actions: z.array(z.object({ type: z.enum(AI_ACTION_TYPES), date: z.iso.date().nullable() })),
  })
  .meta({ id: 'MessageSources' });

export const assistantConfigSchema = z
  .object({
    isEnabled: z.boolean(),
    tone: assistantToneSchema,
    greeting: z.string().trim().max(300),
    instructions: z.string().trim().max(2000),
    allowedLanguages: z.array(replyLanguageSchema).min(1).max(REPLY_LANGUAGES.length),
    mayBook: z.boolean(),
    handoffKeywords: z.array(z.string().trim().min(1).max(60)).max(50),
    isChecklistHidden: z.boolean(),
  })
  .meta({ id: 'AssistantConfig' });

export const updateAssistantConfigRequestSchema = assistantConfigSchema
  .partial()
  .meta({ id: 'UpdateAssistantConfigRequest' });

export const setupChecklistSchema = z
  .object({
    hasBusinessFacts: z.boolean(),
    hasFaqs: z.boolean(),
    isTested: z.boolean(),
    hasCalendar: z.boolean(),
    hasReminder: z.boolean(),
  })
  .meta({ id: 'SetupChecklist' });

/** What a real chat would store between replies. The app returns it with its next request. */
const sandboxStateSchema = z
  .object({ customerLanguage: z.string().max(10).nullable(), offer: bookingOfferSchema.optional() })
  .meta({ id: 'SandboxState' });

export const sandboxRequestSchema = z
  .object({
    messages: z
      .array(
        z.object({
          sender: z.enum(['customer', 'ai', 'system']),
          body: z.string().trim().min(1).max(4096),
        }),
      )
      .max(HISTORY_MESSAGE_COUNT)
      .refine((messages) => messages.at(-1)?.sender === 'customer'),
    state: sandboxStateSchema.optional(),
  })
  .meta({ id: 'SandboxRequest' });

export const sandboxReplySchema = z
  .object({
    /** What the customer would receive: the reply, or the handoff notice. */
    text: z.string(),
    sources: messageSourcesSchema,
    handoffReason: z.union([handoffReasonSchema, z.null()]),
    /** True if a real chat would have changed a visit. */
    isActionSimulated: z.boolean(),
    state: sandboxStateSchema,
  })
  .meta({ id: 'SandboxReply' });

export const replyDraftSchema = z.object({ text: z.string() }).meta({ id: 'ReplyDraft' });

export type AssistantConfigView = z.infer<typeof assistantConfigSchema>;
export type SetupChecklist = z.infer<typeof setupChecklistSchema>;
export type SandboxRequest = z.infer<typeof sandboxRequestSchema>;
export type SandboxReply = z.infer<typeof sandboxReplySchema>;
export type ReplyDraft = z.infer<typeof replyDraftSchema>;
