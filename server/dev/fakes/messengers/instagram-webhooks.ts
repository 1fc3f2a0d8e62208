import { createMetaHeaders, type FakeWebhookFormat, type FakeWebhookMessage } from './platform.ts';

function createContent({ message, kind, fileId }: FakeWebhookMessage, apiUrl: string): object {
  const createAttachment = (type: string): object => ({
    text: message.text || undefined,
    attachments: [{ type, payload: { url: `${apiUrl}/downloads/${fileId}` } }],
  });
  switch (kind) {
    case 'text':
      return { text: message.text };
    case 'image':
    case 'video':
    case 'story_mention':
      return createAttachment(kind);
    case 'audio':
    case 'voice':
      return createAttachment('audio');
    case 'document':
      return createAttachment('file');
    case 'sticker':
      return createAttachment('like_heart');
    case 'location':
    case 'contact':
    case 'unsupported':
      return { is_unsupported: true };
  }
}

export function createInstagramPayload(accountId: string, messaging: unknown[]): object {
  return { object: 'instagram', entry: [{ id: accountId, messaging }] };
}

export function createInstagramFormat(apiUrl: string): FakeWebhookFormat {
  return {
    createHeaders: createMetaHeaders,

    createMessagePayload(account, item) {
      const { customer, message } = item;
      const isEcho = message.sender !== 'customer';
      const [senderId, recipientId] = isEcho
        ? [account.id, customer.id]
        : [customer.id, account.id];
      const content = {
        mid: message.externalMessageId,
        ...(isEcho && { is_echo: true }),
        ...createContent(item, apiUrl),
      };
      return createInstagramPayload(account.id, [
        {
          sender: { id: senderId },
          recipient: { id: recipientId },
          timestamp: Date.parse(message.sentAt),
          message: content,
        },
      ]);
    },
  };
}
