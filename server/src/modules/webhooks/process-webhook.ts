import type { WebhookEvent } from '../../adapters/messengers/channel-adapter.ts';
import type { Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { applyChannelState } from '../channels/channel-state.ts';
import type { ActiveChannel } from '../channels/connections.ts';
import { receiveCustomerMessage } from '../inbound/receive-customer-message.ts';
import { receiveEcho } from './echoes.ts';
import { applyIdentityChange } from './identity-changes.ts';
import { receiveMessageChange } from './message-changes.ts';
import { applyDeliveredStatus, applyFailedStatus } from './message-statuses.ts';

function applyChatEvent(
  dependencies: Dependencies,
  channel: Channel,
  event: Exclude<WebhookEvent, { type: 'state_change' }>,
): Promise<void> {
  const channelId = channel.id;
  switch (event.type) {
    case 'message':
      return receiveCustomerMessage(dependencies, channel, event.message);
    case 'echo':
      return receiveEcho(dependencies, channel, event.message, event.author);
    case 'edit':
      return receiveMessageChange(dependencies, { channelId, ...event.key, body: event.text });
    case 'unsend':
      return receiveMessageChange(dependencies, { channelId, ...event.key, body: null });
    case 'delivered':
      return applyDeliveredStatus(dependencies, channelId, event.key);
    case 'failed':
      return applyFailedStatus(dependencies, channelId, event.key, event.error);
    case 'identity_change':
      return applyIdentityChange(dependencies, channel, event.change);
  }
}

/**
 * Applies a verified payload's events in order. If one fails, the others are still applied and the
 * call then rejects, so that the platform delivers the payload again. Every event is idempotent.
 */
export async function processWebhook(
  dependencies: Dependencies,
  { adapter, connection, channel: initialChannel }: ActiveChannel,
  payload: unknown,
): Promise<void> {
  const errors: unknown[] = [];
  let channel = initialChannel;
  for (const event of await adapter.readWebhook(connection, payload, dependencies.clock.now())) {
    try {
      if (event.type === 'state_change') {
        channel = (await applyChannelState(dependencies, channel, event.state)) ?? channel;
      } else {
        await applyChatEvent(dependencies, channel, event);
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`${errors.length} webhook events of channelId ${channel.id} failed`, {
      cause: errors[0],
    });
  }
}
