import type { ChannelConnection, Platform } from './messenger.ts';

export function getWebhookUrl(
  publicUrl: string,
  platform: Platform,
  { channelId }: ChannelConnection,
): string {
  return `${publicUrl}/webhooks/${platform}/${channelId}`;
}

/** `registeredUrl` is empty if there is none. One from an earlier PUBLIC_URL is still ours. */
export function isForeignWebhook(registeredUrl: string, { channelId }: ChannelConnection): boolean {
  return registeredUrl !== '' && !registeredUrl.endsWith(channelId);
}
