import { z } from 'zod';
import {
  mediaStatus,
  messageKind,
  messagePurpose,
  messageSender,
  messageStatus,
  sendFailureCode,
} from '../../db/schema/messages.ts';
import { pageSizeSchema, timestampSchema } from '../../http/schemas.ts';
import { messageSourcesSchema } from '../assistant/schemas.ts';
import { fileSchema } from '../files/schemas.ts';

const MAX_MESSAGE_LENGTH = 4096;
const MAX_TEMPLATE_PARAMETER_LENGTH = 200;
const MAX_TEMPLATE_PARAMETER_COUNT = 20;
const DEFAULT_PAGE_SIZE = 50;

export const messageSchema = z
  .object({
    id: z.uuid(),
    chatId: z.uuid(),
    sequence: z
      .int()
      .meta({ description: 'Orders the messages of a chat. As text, it is also a cursor.' }),
    sender: z.enum(messageSender.enumValues),
    staffName: z.string().nullable(),
    kind: z.enum(messageKind.enumValues),
    purpose: z.enum(messagePurpose.enumValues).nullable(),
    body: z.string(),
    file: fileSchema.or(z.null()),
    mediaStatus: z.enum(mediaStatus.enumValues).nullable(),
    visitId: z.uuid().nullable(),
    sources: messageSourcesSchema.or(z.null()),
    status: z.enum(messageStatus.enumValues),
    failureCode: z.enum(sendFailureCode.enumValues).nullable(),
    idempotencyKey: z.uuid().nullable(),
    editedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema).meta({ description: 'Newest first.' }),
    nextCursor: z.string().nullable().meta({ description: 'Pass as `cursor` for older messages.' }),
    previousCursor: z
      .string()
      .nullable()
      .meta({ description: 'Pass as `cursor` with `direction=newer` for newer messages.' }),
  })
  .meta({ id: 'MessagePage' });

export const listMessagesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  direction: z.enum(['older', 'newer']).default('older'),
  limit: pageSizeSchema.default(DEFAULT_PAGE_SIZE),
});

export const sendMessageSchema = z
  .object({
    body: z.string().trim().max(MAX_MESSAGE_LENGTH).default(''),
    fileId: z.uuid().nullish(),
    idempotencyKey: z
      .uuid()
      .optional()
      .meta({ description: 'A repeated key returns the first message and sends nothing.' }),
  })
  .meta({ id: 'SendMessageRequest' });

export const sendTemplateSchema = z
  .object({
    name: z.string().min(1),
    language: z.string().min(1),
    parameters: z
      .array(z.string().trim().min(1).max(MAX_TEMPLATE_PARAMETER_LENGTH))
      .max(MAX_TEMPLATE_PARAMETER_COUNT),
    idempotencyKey: z.uuid().optional(),
  })
  .meta({ id: 'SendTemplateRequest' });

export type MessageView = z.infer<typeof messageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type ListMessagesQuery = z.infer<typeof listMessagesQuerySchema>;
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;
export type SendTemplateRequest = z.infer<typeof sendTemplateSchema>;
