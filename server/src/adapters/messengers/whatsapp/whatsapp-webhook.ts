import { z } from 'zod';
import type { SentMessageKey, WebhookEvent } from '../channel-adapter.ts';
import { MessengerError, type InboundMessage } from '../messenger.ts';
import {
  idSchema,
  optionalIdSchema,
  optionalNameSchema,
  optionalNumberSchema,
  toE164,
  toLenientSchema,
  toLenientArraySchema,
  toSentAt,
} from '../payload.ts';
import { contentSchema, readContent, readSharedOwnPhone } from './whatsapp-content.ts';
import { classifyWhatsAppError } from './whatsapp-errors.ts';

/** Types that are not a new message, even if their details are malformed. */
const NOTIFICATION_TYPES = new Set<string | undefined>([
  'reaction',
  'system',
  'edit',
  'revoke',
  'request_welcome',
]);
const IDENTITY_CHANGE_TYPES = new Set<string | undefined>([
  'user_changed_number',
  'user_changed_user_id',
]);

const messageSchema = contentSchema.extend({
  id: idSchema,
  type: optionalNameSchema,
  timestamp: optionalNumberSchema,
  from: optionalIdSchema,
  from_user_id: optionalIdSchema,
  to: optionalIdSchema,
  to_user_id: optionalIdSchema,
  edit: toLenientSchema(z.object({ original_message_id: idSchema, message: contentSchema })),
  revoke: toLenientSchema(z.object({ original_message_id: idSchema })),
  system: toLenientSchema(
    z.object({
      type: optionalNameSchema,
      wa_id: optionalIdSchema,
      user_id: optionalIdSchema,
      previous_user_id: optionalIdSchema,
    }),
  ),
});

const contactSchema = z.object({
  wa_id: optionalIdSchema,
  user_id: optionalIdSchema,
  profile: toLenientSchema(z.object({ name: optionalNameSchema, username: optionalNameSchema })),
});

const statusSchema = z.object({
  id: idSchema,
  status: z.enum(['delivered', 'read', 'played', 'failed']),
  recipient_id: optionalIdSchema,
  recipient_user_id: optionalIdSchema,
  biz_opaque_callback_data: toLenientSchema(z.uuid()),
  errors: toLenientArraySchema(z.object({ code: z.number(), message: optionalNameSchema })),
});

/** A message with a `group_id` does not match. */
const directMessageSchema = messageSchema.extend({ group_id: z.never().optional() });

const changeValueSchema = z.object({
  metadata: z.object({ phone_number_id: idSchema }),
  contacts: toLenientArraySchema(contactSchema),
  messages: toLenientArraySchema(directMessageSchema),
  message_echoes: toLenientArraySchema(directMessageSchema),
  statuses: toLenientArraySchema(statusSchema),
});

const payloadSchema = z
  .object({
    entry: toLenientArraySchema(
      z.object({ changes: toLenientArraySchema(z.object({ value: changeValueSchema })) }),
    ),
  })
  .catch({ entry: [] });

type Contact = z.infer<typeof contactSchema>;
type WhatsAppMessage = z.infer<typeof messageSchema>;

interface MessageItem {
  message: WhatsAppMessage;
  customer: Contact;
  isEcho: boolean;
}

/** Completes the ids that an item carries from its entry in `contacts`. */
function findCustomer(
  contacts: Contact[],
  userId: string | undefined,
  phone: string | undefined,
): Contact {
  const contact = contacts.find(
    (candidate) =>
      (userId !== undefined && candidate.user_id === userId) ||
      (phone !== undefined && candidate.wa_id === phone),
  );
  return {
    user_id: userId ?? contact?.user_id,
    wa_id: phone ?? contact?.wa_id,
    profile: contact?.profile,
  };
}

/** A customer with a username may have no phone number, so the business-scoped user id comes first. */
function getChatId(customer: Contact): string | undefined {
  return customer.user_id ?? customer.wa_id;
}

function readIdentityChange({ message: { system }, customer }: MessageItem): WebhookEvent[] {
  const previousChatId = system?.previous_user_id ?? getChatId(customer);
  const externalChatId = system?.user_id ?? customer.user_id ?? system?.wa_id;
  if (!previousChatId || !externalChatId) return [];
  return [
    {
      type: 'identity_change',
      change: {
        previousChatId,
        previousPhone: toE164(customer.wa_id),
        externalChatId,
        phone: toE164(system?.wa_id),
      },
    },
  ];
}

function readMessage(item: MessageItem, now: Date): WebhookEvent[] {
  const { message, customer, isEcho } = item;
  if (IDENTITY_CHANGE_TYPES.has(message.system?.type)) return readIdentityChange(item);
  const externalChatId = getChatId(customer);
  if (!externalChatId) return [];
  if (message.revoke) {
    return [
      {
        type: 'unsend',
        key: { externalChatId, externalMessageId: message.revoke.original_message_id },
      },
    ];
  }
  if (message.edit) {
    return [
      {
        type: 'edit',
        key: { externalChatId, externalMessageId: message.edit.original_message_id },
        text: readContent(message.edit.message).text,
      },
    ];
  }
  if (NOTIFICATION_TYPES.has(message.type)) return [];

  const inboundMessage: InboundMessage = {
    externalChatId,
    externalMessageId: message.id,
    sentAt: toSentAt(message.timestamp, 'seconds', now),
    ...readContent(message),
    isStartCommand: false,
    sender: {
      name: customer.profile?.name ?? null,
      handle: customer.profile?.username?.replace('@', '') ?? null,
      phone: toE164(customer.wa_id) ?? readSharedOwnPhone(message),
      languageHint: null,
    },
  };
  return [
    isEcho
      ? { type: 'echo', message: inboundMessage, author: 'person' }
      : { type: 'message', message: inboundMessage },
  ];
}

function getStatusKey(
  status: z.infer<typeof statusSchema>,
  contacts: Contact[],
): SentMessageKey | null {
  if (status.biz_opaque_callback_data) {
    return { messageId: status.biz_opaque_callback_data, externalMessageId: status.id };
  }
  const externalChatId = getChatId(
    findCustomer(contacts, status.recipient_user_id, status.recipient_id),
  );
  return externalChatId ? { externalChatId, externalMessageId: status.id } : null;
}

function readStatus(status: z.infer<typeof statusSchema>, contacts: Contact[]): WebhookEvent[] {
  const key = getStatusKey(status, contacts);
  if (!key) return [];
  if (status.status !== 'failed') return [{ type: 'delivered', key }];
  const [reason] = status.errors;
  const error =
    (reason && classifyWhatsAppError(reason)) ??
    new MessengerError(
      'rejected',
      `WhatsApp reported status failed with code ${reason?.code ?? 'none'}`,
    );
  return [{ type: 'failed', key, error }];
}

/** The owner holds the signing secret, so items of any number but `phoneNumberId` are dropped. */
export function readWhatsAppWebhook(
  phoneNumberId: string,
  payload: unknown,
  now: Date,
): WebhookEvent[] {
  const values = payloadSchema
    .parse(payload)
    .entry.flatMap((entry) => entry.changes.map((change) => change.value))
    .filter((value) => value.metadata.phone_number_id === phoneNumberId);
  const messageItems = values.flatMap(
    ({ contacts, messages, message_echoes: echoes }): MessageItem[] => [
      ...messages.map((message) => ({
        message,
        customer: findCustomer(contacts, message.from_user_id, message.from),
        isEcho: false,
      })),
      ...echoes.map((message) => ({
        message,
        customer: findCustomer(contacts, message.to_user_id, message.to),
        isEcho: true,
      })),
    ],
  );
  messageItems.sort(
    (first, second) => (first.message.timestamp ?? 0) - (second.message.timestamp ?? 0),
  );

  return [
    ...messageItems.flatMap((item) => readMessage(item, now)),
    ...values.flatMap(({ statuses, contacts }) =>
      statuses.flatMap((status) => readStatus(status, contacts)),
    ),
  ];
}
