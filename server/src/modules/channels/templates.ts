import type { MessageTemplate, TemplateDraft } from '../../adapters/messengers/channel-adapter.ts';
import { MessengerError } from '../../adapters/messengers/messenger.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { reportChannelError } from './channel-errors.ts';
import type { StateDependencies } from './channel-state.ts';
import {
  getActiveBusinessChannel,
  type ActiveChannel,
  type ConnectionDependencies,
} from './connections.ts';
import {
  createChannelNotConnectedError,
  createPlatformUnreachableError,
  createTemplateRefusedError,
} from './errors.ts';

export type TemplateDependencies = ConnectionDependencies & StateDependencies;

async function rethrowAsApiError(
  dependencies: TemplateDependencies,
  { channel }: ActiveChannel,
  error: unknown,
): Promise<never> {
  if (!(error instanceof MessengerError)) throw error;
  await reportChannelError(dependencies, channel.id, error);
  throw error.kind === 'channel_error'
    ? createChannelNotConnectedError()
    : createPlatformUnreachableError(channel.platform);
}

/** Reads from the platform, which is the only record of a template's approval. */
export async function listChannelTemplates(
  dependencies: TemplateDependencies,
  businessId: string,
  channelId: string,
): Promise<MessageTemplate[]> {
  const activeChannel = await getActiveBusinessChannel(dependencies, businessId, channelId);
  const { adapter, connection } = activeChannel;
  if (!adapter.templates) return [];
  return adapter.templates
    .listTemplates(connection)
    .catch((error: unknown) => rethrowAsApiError(dependencies, activeChannel, error));
}

/** Submits a template for the platform's review. */
export async function createChannelTemplate(
  dependencies: TemplateDependencies,
  businessId: string,
  channelId: string,
  draft: TemplateDraft,
): Promise<MessageTemplate> {
  const activeChannel = await getActiveBusinessChannel(dependencies, businessId, channelId);
  const { adapter, connection } = activeChannel;
  if (!adapter.templates) throw createNotFoundError();
  const template = await adapter.templates
    .createTemplate(connection, draft)
    .catch((error: unknown) => {
      if (error instanceof MessengerError && error.kind === 'rejected') {
        throw createTemplateRefusedError();
      }
      return rethrowAsApiError(dependencies, activeChannel, error);
    });
  dependencies.events.publish({ type: 'resource.changed', businessId, resource: 'templates' });
  return template;
}
