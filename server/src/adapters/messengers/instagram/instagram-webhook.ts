import { z } from 'zod';
import { ATTACHMENT_ID_SEPARATOR, type WebhookEvent } from '../channel-adapter.ts';
import type { InboundMessage, MessageKind } from '../messenger.ts';
import {
  idSchema,
  optionalFlagSchema,
  optionalNumberSchema,
  optionalTextSchema,
  toLenientSchema,
  toLenientArraySchema,
  toSentAt,
  UNSUPPORTED_CONTENT,
  type MessageContent,
} from '../payload.ts';

const FILE_KINDS = new Map<string, MessageKind>([
  ['image', 'image'],
  ['audio', 'voice'],
  ['video', 'video'],
  ['file', 'document'],
]);

const attachmentSchema = z.object({
  type: z.string(),
  payload: toLenientSchema(
    z.object({
      url: toLenientSchema(
        z
          .string()
          .regex(/^[!-~]{1,4096}$/)
          .pipe(z.url()),
      ),
    }),
  ),
});

const messageSchema = z.object({
  mid: idSchema,
  text: optionalTextSchema,
  attachments: toLenientArraySchema(attachmentSchema),
  is_echo: optionalFlagSchema,
  is_deleted: optionalFlagSchema,
});

const itemSchema = z.object({
  sender: z.object({ id: idSchema }),
  recipient: z.object({ id: idSchema }),
  timestamp: optionalNumberSchema,
  message: toLenientSchema(messageSchema),
  postback: toLenientSchema(z.object({ mid: idSchema, title: optionalTextSchema })),
  message_edit: toLenientSchema(z.object({ mid: idSchema, text: optionalTextSchema })),
  read: toLenientSchema(z.object({ mid: idSchema })),
});

const payloadSchema = z
  .object({
    entry: toLenientArraySchema(z.object({ id: idSchema, messaging: z.unknown().optional() })),
  })
  .catch({ entry: [] });
const itemsSchema = toLenientArraySchema(itemSchema);

type MessagingItem = z.infer<typeof itemSchema>;

function readAttachment(
  { type, payload }: z.infer<typeof attachmentSchema>,
  text: string,
): MessageContent {
  // Meta forbids storing the media of a story mention, so only its URL is kept.
  if (type === 'story_mention') return { kind: 'story_mention', text: payload?.url ?? '' };
  if (type === 'like_heart' || type === 'sticker') return { kind: 'sticker', text };
  const kind = FILE_KINDS.get(type);
  if (kind && payload?.url) {
    return { kind, text, media: { id: payload.url, fileName: null, mimeType: null } };
  }
  return readText(text);
}

function readText(text: string | undefined): MessageContent {
  return text ? { kind: 'text', text } : UNSUPPORTED_CONTENT;
}

/** One Instagram message can hold several files. Each becomes a message, the first with the text. */
function readContents({ message, postback }: MessagingItem): MessageContent[] {
  if (!message?.attachments.length) return [readText(message?.text ?? postback?.title)];
  return message.attachments.map((attachment, index) =>
    readAttachment(attachment, index === 0 ? (message.text ?? '') : ''),
  );
}

function readItem(accountId: string, item: MessagingItem, now: Date): WebhookEvent[] {
  const isEcho = item.message?.is_echo === true || item.sender.id === accountId;
  const externalChatId = isEcho ? item.recipient.id : item.sender.id;
  if (item.read) {
    return [{ type: 'delivered', key: { externalChatId, externalMessageId: item.read.mid } }];
  }
  if (item.message_edit?.text) {
    return [
      {
        type: 'edit',
        key: { externalChatId, externalMessageId: item.message_edit.mid },
        text: item.message_edit.text,
      },
    ];
  }

  const mid = (item.message ?? item.postback)?.mid;
  if (!mid) return [];
  if (item.message?.is_deleted) {
    return [{ type: 'unsend', key: { externalChatId, externalMessageId: mid } }];
  }

  return readContents(item).map((content, index) => {
    const message: InboundMessage = {
      externalChatId,
      externalMessageId: index === 0 ? mid : `${mid}${ATTACHMENT_ID_SEPARATOR}${index}`,
      sentAt: toSentAt(item.timestamp, 'milliseconds', now),
      ...content,
      isStartCommand: false,
      sender: { name: null, handle: null, phone: null, languageHint: null },
    };
    return isEcho ? { type: 'echo', message, author: 'unknown' } : { type: 'message', message };
  });
}

export function readInstagramAccountIds(payload: unknown): string[] {
  return [...new Set(payloadSchema.parse(payload).entry.map((entry) => entry.id))];
}

export function readInstagramWebhook(
  accountId: string,
  payload: unknown,
  now: Date,
): WebhookEvent[] {
  return payloadSchema
    .parse(payload)
    .entry.filter((entry) => entry.id === accountId)
    .flatMap((entry) => itemsSchema.parse(entry.messaging))
    .sort((first, second) => (first.timestamp ?? 0) - (second.timestamp ?? 0))
    .flatMap((item) => readItem(accountId, item, now));
}
