import { z } from 'zod';
import type { MessageKind } from '../messenger.ts';
import {
  describeLocation,
  idSchema,
  joinNonEmptyParts,
  optionalFlagSchema,
  optionalNameSchema,
  optionalTextSchema,
  toStorableText,
  toE164,
  toLenientSchema,
  toLenientArraySchema,
  UNSUPPORTED_CONTENT,
  type MessageContent,
} from '../payload.ts';

const mediaSchema = z.object({
  id: idSchema,
  caption: optionalTextSchema,
  filename: optionalNameSchema,
  mime_type: optionalNameSchema,
  voice: optionalFlagSchema,
});
const replySchema = toLenientSchema(z.object({ title: optionalTextSchema }));
const contactCardSchema = z.object({
  name: toLenientSchema(z.object({ formatted_name: optionalNameSchema })),
  phones: toLenientArraySchema(z.object({ phone: optionalNameSchema, wa_id: optionalNameSchema })),
  origin: optionalNameSchema,
});

export const contentSchema = z.object({
  text: toLenientSchema(z.object({ body: optionalTextSchema })),
  image: toLenientSchema(mediaSchema),
  video: toLenientSchema(mediaSchema),
  document: toLenientSchema(mediaSchema),
  audio: toLenientSchema(mediaSchema),
  sticker: toLenientSchema(z.object({})),
  location: toLenientSchema(
    z.object({
      latitude: z.number(),
      longitude: z.number(),
      name: optionalNameSchema,
      address: optionalNameSchema,
    }),
  ),
  contacts: toLenientArraySchema(contactCardSchema),
  interactive: toLenientSchema(z.object({ button_reply: replySchema, list_reply: replySchema })),
  button: toLenientSchema(z.object({ text: optionalTextSchema })),
});

type WhatsAppContent = z.infer<typeof contentSchema>;

function toMediaContent(kind: MessageKind, media: z.infer<typeof mediaSchema>): MessageContent {
  return {
    kind,
    text: media.caption ?? '',
    media: { id: media.id, fileName: media.filename ?? null, mimeType: media.mime_type ?? null },
  };
}

export function readContent(content: WhatsAppContent): MessageContent {
  const text =
    content.text?.body ??
    content.button?.text ??
    (content.interactive?.button_reply ?? content.interactive?.list_reply)?.title;
  if (text) return { kind: 'text', text };
  if (content.image) return toMediaContent('image', content.image);
  if (content.video) return toMediaContent('video', content.video);
  if (content.document) return toMediaContent('document', content.document);
  if (content.audio) return toMediaContent(content.audio.voice ? 'voice' : 'audio', content.audio);
  if (content.sticker) return { kind: 'sticker', text: '' };
  if (content.location) return describeLocation(content.location);
  if (content.contacts.length === 0) return UNSUPPORTED_CONTENT;
  const lines = content.contacts.flatMap((card) => [
    card.name?.formatted_name,
    ...card.phones.map(({ phone }) => phone),
  ]);
  return { kind: 'contact', text: toStorableText(joinNonEmptyParts(lines, '\n')) };
}

/** WhatsApp itself fills a card whose origin is `contact_request` with the sender's number. */
export function readSharedOwnPhone({ contacts }: WhatsAppContent): string | null {
  return toE164(contacts.find((card) => card.origin === 'contact_request')?.phones[0]?.wa_id);
}
