import { z } from 'zod';
import type { MessageKind } from '../messenger.ts';
import {
  describeLocation,
  idSchema,
  joinPresent,
  optionalFlagSchema,
  optionalNameSchema,
  optionalTextSchema,
  toStorableText,
  toE164,
  toLenient,
  toLenientArray,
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
const replySchema = toLenient(z.object({ title: optionalTextSchema }));
const contactCardSchema = z.object({
  name: toLenient(z.object({ formatted_name: optionalNameSchema })),
  phones: toLenientArray(z.object({ phone: optionalNameSchema, wa_id: optionalNameSchema })),
  origin: optionalNameSchema,
});

export const contentSchema = z.object({
  text: toLenient(z.object({ body: optionalTextSchema })),
  image: toLenient(mediaSchema),
  video: toLenient(mediaSchema),
  document: toLenient(mediaSchema),
  audio: toLenient(mediaSchema),
  sticker: toLenient(z.object({})),
  location: toLenient(
    z.object({
      latitude: z.number(),
      longitude: z.number(),
      name: optionalNameSchema,
      address: optionalNameSchema,
    }),
  ),
  contacts: toLenientArray(contactCardSchema),
  interactive: toLenient(z.object({ button_reply: replySchema, list_reply: replySchema })),
  button: toLenient(z.object({ text: optionalTextSchema })),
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
  return { kind: 'contact', text: toStorableText(joinPresent(lines, '\n')) };
}

/** WhatsApp itself fills a card whose origin is `contact_request` with the sender's number. */
export function readSharedOwnPhone({ contacts }: WhatsAppContent): string | null {
  return toE164(contacts.find((card) => card.origin === 'contact_request')?.phones[0]?.wa_id);
}
