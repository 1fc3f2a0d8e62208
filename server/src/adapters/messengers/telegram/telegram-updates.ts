import { z } from 'zod';
import type { WebhookEvent } from '../channel-adapter.ts';
import type { InboundMessage, MessageKind } from '../messenger.ts';
import {
  describeLocation,
  idSchema,
  joinNonEmptyParts,
  optionalFlagSchema,
  optionalIdSchema,
  optionalNameSchema,
  optionalNumberSchema,
  optionalTextSchema,
  toStorableText,
  toE164,
  toLenientSchema,
  toLenientArraySchema,
  toSentAt,
  type MessageContent,
} from '../payload.ts';

const START_COMMAND_PATTERN = /^\/start(?:@\w+)?(?:\s|$)/;
const MAX_RICH_TEXT_DEPTH = 16;
const RICH_BLOCK_LIST_KEYS = new Set(['blocks', 'items', 'cells']);

const nameFields = { first_name: optionalNameSchema, last_name: optionalNameSchema };
const userSchema = z.object({
  id: idSchema,
  ...nameFields,
  username: optionalNameSchema,
  language_code: optionalNameSchema,
  is_bot: optionalFlagSchema,
});
const fileSchema = z.object({
  file_id: idSchema,
  file_name: optionalNameSchema,
  mime_type: optionalNameSchema,
});
const locationSchema = z.object({ latitude: z.number(), longitude: z.number() });

/** Messages of groups and broadcast channels do not match. */
const messageSchema = z.object({
  message_id: idSchema,
  date: optionalNumberSchema,
  chat: userSchema.extend({ type: z.literal('private') }),
  from: toLenientSchema(userSchema),
  business_connection_id: optionalIdSchema,
  sender_business_bot: toLenientSchema(userSchema),
  is_from_offline: optionalFlagSchema,
  text: optionalTextSchema,
  caption: optionalTextSchema,
  rich_message: z.unknown().optional(),
  photo: toLenientArraySchema(fileSchema),
  animation: toLenientSchema(fileSchema),
  document: toLenientSchema(fileSchema),
  audio: toLenientSchema(fileSchema),
  voice: toLenientSchema(fileSchema),
  video: toLenientSchema(fileSchema),
  video_note: toLenientSchema(fileSchema),
  sticker: toLenientSchema(z.object({ emoji: optionalNameSchema })),
  location: toLenientSchema(locationSchema),
  venue: toLenientSchema(
    z.object({ location: locationSchema, title: optionalNameSchema, address: optionalNameSchema }),
  ),
  contact: toLenientSchema(
    z.object({ ...nameFields, phone_number: optionalNameSchema, user_id: optionalIdSchema }),
  ),
  // Service messages, which nobody wrote, do not match either.
  pinned_message: z.never().optional(),
  message_auto_delete_timer_changed: z.never().optional(),
  write_access_allowed: z.never().optional(),
  chat_background_set: z.never().optional(),
});

const buttonSchema = z.object({ text: optionalTextSchema, callback_data: z.string().optional() });
const callbackQuerySchema = z.object({
  id: idSchema,
  from: userSchema,
  data: z.string(),
  message: messageSchema.pick({ chat: true }).extend({
    reply_markup: toLenientSchema(
      z.object({ inline_keyboard: z.array(toLenientArraySchema(buttonSchema)) }),
    ),
  }),
});

export const businessConnectionSchema = z.object({
  id: idSchema,
  user: userSchema,
  is_enabled: z.boolean(),
  rights: toLenientSchema(
    z.object({
      can_reply: optionalFlagSchema,
      can_delete_sent_messages: optionalFlagSchema,
      can_delete_all_messages: optionalFlagSchema,
    }),
  ),
});

const updateSchema = z
  .object({
    message: toLenientSchema(messageSchema),
    edited_message: toLenientSchema(messageSchema),
    callback_query: toLenientSchema(callbackQuerySchema),
    business_connection: toLenientSchema(businessConnectionSchema),
    business_message: toLenientSchema(messageSchema),
    edited_business_message: toLenientSchema(messageSchema),
    deleted_business_messages: toLenientSchema(
      z.object({
        business_connection_id: idSchema,
        chat: userSchema,
        message_ids: toLenientArraySchema(idSchema),
      }),
    ),
  })
  .catch({});

export type TelegramMessage = z.infer<typeof messageSchema>;
export type TelegramUpdate = z.infer<typeof updateSchema>;
export type BusinessConnection = z.infer<typeof businessConnectionSchema>;

export function parseUpdate(payload: unknown): TelegramUpdate {
  return updateSchema.parse(payload);
}

export function getFullName(person: { first_name?: string; last_name?: string }): string {
  return joinNonEmptyParts([person.first_name, person.last_name], ' ');
}

/** A rich message is a tree of blocks, whose `text` is a string, a formatted span or a list of both. */
function flattenRichText(node: unknown, separator: string, depth: number): string {
  if (typeof node === 'string') return node;
  if (typeof node !== 'object' || node === null || depth > MAX_RICH_TEXT_DEPTH) return '';
  if (Array.isArray(node)) {
    return joinNonEmptyParts(
      node.map((child) => flattenRichText(child, separator, depth + 1)),
      separator,
    );
  }
  if ('text' in node) return flattenRichText(node.text, '', depth + 1);
  const blockList = Object.entries(node).find(([key]) => RICH_BLOCK_LIST_KEYS.has(key));
  return flattenRichText(blockList?.[1], '\n', depth + 1);
}

function readContent(message: TelegramMessage): MessageContent {
  const text =
    message.text ??
    message.caption ??
    toStorableText(flattenRichText(message.rich_message, '\n', 0));
  // A GIF is used like a sticker. Telegram also sets `document` for it.
  if (message.sticker || message.animation) {
    return { kind: 'sticker', text: message.sticker?.emoji ?? text };
  }
  if (message.venue) {
    return describeLocation({
      ...message.venue.location,
      name: message.venue.title,
      address: message.venue.address,
    });
  }
  if (message.location) return describeLocation(message.location);
  if (message.contact) {
    return {
      kind: 'contact',
      text: joinNonEmptyParts([getFullName(message.contact), message.contact.phone_number], '\n'),
    };
  }

  // `photo` lists the sizes of one image, the largest last.
  const files: [MessageKind, z.infer<typeof fileSchema> | undefined][] = [
    ['image', message.photo.at(-1)],
    ['document', message.document],
    ['audio', message.audio],
    ['voice', message.voice],
    ['video', message.video ?? message.video_note],
  ];
  for (const [kind, file] of files) {
    if (file) {
      return {
        kind,
        text,
        media: {
          id: file.file_id,
          fileName: file.file_name ?? null,
          mimeType: file.mime_type ?? null,
        },
      };
    }
  }
  return { kind: text ? 'text' : 'unsupported', text };
}

/** The customer is `chat`. In a business chat, `from` can be the owner. */
export function toInboundMessage(message: TelegramMessage, now: Date): InboundMessage {
  const { chat, from, contact } = message;
  const customer = from?.id === chat.id ? from : undefined;
  return {
    externalChatId: chat.id,
    externalMessageId: message.message_id,
    sentAt: toSentAt(message.date, 'seconds', now),
    ...readContent(message),
    isStartCommand:
      message.business_connection_id === undefined &&
      START_COMMAND_PATTERN.test(message.text ?? ''),
    sender: {
      name: getFullName({ ...customer, ...chat }) || null,
      handle: chat.username ?? customer?.username ?? null,
      phone: customer && contact?.user_id === customer.id ? toE164(contact.phone_number) : null,
      languageHint: customer?.language_code ?? null,
    },
  };
}

/** Foyer sends no buttons, but those that the bot sent before it was connected stay in its chats. */
export function toButtonPressMessage({
  id,
  from,
  data,
  message,
}: z.infer<typeof callbackQuerySchema>): TelegramMessage {
  const buttons = message.reply_markup?.inline_keyboard.flat();
  const label = buttons?.find((button) => button.callback_data === data)?.text;
  return { message_id: `callback:${id}`, chat: message.chat, from, text: label, photo: [] };
}

export function toEditEvent(message: TelegramMessage): WebhookEvent {
  return {
    type: 'edit',
    key: { externalChatId: message.chat.id, externalMessageId: message.message_id },
    text: readContent(message).text,
  };
}
