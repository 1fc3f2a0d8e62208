import { z } from 'zod';
import { messageKind, messageSender, messageStatus } from '../../db/schema/messages.ts';
import {
  booleanQuerySchema,
  createPageSchema,
  pageSizeSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { handoffReasonSchema } from '../assistant/schemas.ts';
import { channelSchema } from '../channels/schemas.ts';
import { customerSummarySchema, searchTextSchema } from '../customers/schemas.ts';
import { cursorSchema } from './cursor.ts';

const messagePreviewSchema = z
  .object({
    sender: z.enum(messageSender.enumValues),
    staffUserId: z.uuid().nullable(),
    staffName: z.string().nullable(),
    kind: z.enum(messageKind.enumValues),
    status: z.enum(messageStatus.enumValues),
    body: z.string().describe('The start of the text.'),
  })
  .meta({ id: 'MessagePreview' });

const searchExcerptSchema = z
  .object({ before: z.string(), match: z.string(), after: z.string() })
  .meta({ id: 'SearchExcerpt' });

export const chatSchema = z
  .object({
    id: z.uuid(),
    customer: customerSummarySchema,
    channel: channelSchema.pick({
      id: true,
      kind: true,
      status: true,
      supportsDelete: true,
      capabilities: true,
    }),
    lastMessage: messagePreviewSchema.or(z.null()),
    lastMessageAt: timestampSchema,
    unreadCount: z.int(),
    aiPausedUntil: timestampSchema.nullable().describe('Null once the pause has ended.'),
    needsHuman: z.boolean(),
    handoffReason: handoffReasonSchema.or(z.null()),
    handedOffAt: timestampSchema.nullable(),
    isHidden: z.boolean(),
    messagingWindowClosesAt: timestampSchema
      .nullable()
      .describe('When the platform stops accepting text from staff. Null if it never does.'),
    searchExcerpt: searchExcerptSchema.optional(),
  })
  .meta({ id: 'Chat' });

export const chatPageSchema = createPageSchema(chatSchema).meta({ id: 'ChatPage' });

export const chatListQuerySchema = z.object({
  search: searchTextSchema.optional(),
  channelId: z.uuid().optional(),
  unread: booleanQuerySchema.optional(),
  aiPaused: booleanQuerySchema.optional(),
  needsHuman: booleanQuerySchema.optional(),
  hidden: booleanQuerySchema.optional(),
  cursor: cursorSchema.optional(),
  limit: pageSizeSchema.default(25),
});

export const chatCountsSchema = z
  .object({ needsHuman: z.int(), unread: z.int(), hidden: z.int() })
  .meta({ id: 'ChatCounts', description: 'Numbers of chats, counted up to 100.' });

export const chatChangesSchema = z
  .object({
    aiPausedUntil: timestampInputSchema
      .nullable()
      .describe('Null resumes the AI. A far-future time pauses it indefinitely.'),
    aiPauseMinutes: z
      .int()
      .min(1)
      .max(1440)
      .describe('Sets aiPausedUntil by the clock of the server, and overrides it.'),
    needsHuman: z.boolean().describe('False hands the chat back to the AI.'),
    isHidden: z.boolean().describe('True marks the chat as "Not a customer".'),
  })
  .partial()
  .meta({ id: 'ChatChanges' });

export type ChatView = z.infer<typeof chatSchema>;
export type SearchExcerpt = z.infer<typeof searchExcerptSchema>;
export type ChatListQuery = z.infer<typeof chatListQuerySchema>;
export type ChatCounts = z.infer<typeof chatCountsSchema>;
export type ChatChanges = z.infer<typeof chatChangesSchema>;
