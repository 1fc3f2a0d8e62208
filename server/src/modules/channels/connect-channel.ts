import { eq } from 'drizzle-orm';
import type { ChannelAccount } from '../../adapters/messengers/channel-adapter.ts';
import type { ChannelKind } from '../../adapters/messengers/messenger.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/queries.ts';
import { ACTIVE_ACCOUNT_INDEX, channels, secrets, type Channel } from '../../db/schema/channels.ts';
import { insertSecret } from '../businesses/secrets.ts';
import { applyChannelState, getNextCheckTime, type StateDependencies } from './channel-state.ts';
import { findActiveChannelByAccount, type ActiveChannel } from './connections.ts';
import { disconnectChannel, type DisconnectDependencies } from './disconnect-channel.ts';
import {
  createAccountInUseError,
  createChannelNotConnectedError,
  toConnectError,
} from './errors.ts';
import { finishInstagramLogin } from './instagram-login.ts';
import type { ConnectChannelRequest } from './schemas.ts';

export type ConnectDependencies = DisconnectDependencies & StateDependencies;

function identifyAccount(
  dependencies: ConnectDependencies,
  businessId: string,
  request: ConnectChannelRequest,
): Promise<ChannelAccount> {
  switch (request.kind) {
    case 'telegram_bot':
    case 'telegram_business':
      return dependencies.messengers[request.kind].identifyAccount(request.botToken);
    case 'whatsapp':
      return dependencies.messengers.whatsapp.identifyAccount(request);
    case 'instagram':
      return finishInstagramLogin(dependencies, businessId, request);
  }
}

/** Reuses the business's earlier row for the account, so that reconnecting keeps the history. */
async function saveChannel(
  { database, cipher, clock, messengers }: ConnectDependencies,
  owner: { businessId: string; kind: ChannelKind },
  { credentials, ...account }: ChannelAccount,
  previousSecretId: string | null,
): Promise<ActiveChannel> {
  const adapter = messengers[owner.kind];
  try {
    const channel = await database.transaction(async (transaction) => {
      const changes = {
        ...account,
        secretId: await insertSecret(transaction, cipher, owner.businessId, credentials),
        status: 'connecting',
        lastError: null,
        lastErrorAt: null,
        nextCheckAt: getNextCheckTime(clock.now()),
        connectedAt: clock.now(),
      } as const;
      const rows = await transaction
        .insert(channels)
        .values({
          ...owner,
          ...changes,
          platform: adapter.platform,
          supportsDelete: adapter.capabilities.deleteWindowHours !== null,
        })
        .onConflictDoUpdate({
          target: [channels.businessId, channels.kind, channels.externalAccountId],
          set: changes,
        })
        .returning();
      if (previousSecretId) {
        await transaction.delete(secrets).where(eq(secrets.id, previousSecretId));
      }
      return getOnlyRow(rows);
    });
    return {
      channel,
      adapter,
      connection: {
        channelId: channel.id,
        kind: channel.kind,
        externalAccountId: channel.externalAccountId,
        credentials,
      },
    };
  } catch (error) {
    throw isConstraintViolation(error, ACTIVE_ACCOUNT_INDEX)
      ? createAccountInUseError(adapter.platform)
      : error;
  }
}

/** A failed reconnect leaves the channel with the credentials and the status that it had. */
async function revertConnect(
  dependencies: ConnectDependencies,
  channel: Channel,
  previous: ActiveChannel | undefined,
): Promise<void> {
  if (!previous || previous.channel.status === 'disconnected') {
    await disconnectChannel(dependencies, channel.businessId, channel.id);
    return;
  }
  const { status, lastError, accountName, shareUrl } = previous.channel;
  await applyChannelState(dependencies, channel, {
    status,
    errorCode: lastError ?? undefined,
    accountName,
    shareUrl,
    credentials: previous.connection.credentials,
  });
}

async function connectAccount(
  dependencies: ConnectDependencies,
  businessId: string,
  kind: ChannelKind,
  account: ChannelAccount,
): Promise<Channel> {
  const { platform } = dependencies.messengers[kind];
  const previous = await findActiveChannelByAccount(
    dependencies,
    platform,
    account.externalAccountId,
  );
  if (previous && (previous.channel.businessId !== businessId || previous.channel.kind !== kind)) {
    throw createAccountInUseError(platform);
  }

  // The row is committed first, because a platform calls the webhook while it is being registered.
  const credentials = { ...previous?.connection.credentials, ...account.credentials };
  const { channel, adapter, connection } = await saveChannel(
    dependencies,
    { businessId, kind },
    { ...account, credentials },
    previous?.channel.secretId ?? null,
  );
  const state = await adapter.activate(connection).catch(async (error: unknown) => {
    dependencies.logger.warn({ err: error, channelId: channel.id }, 'channel activation failed');
    await revertConnect(dependencies, channel, previous);
    throw error;
  });

  const connectedChannel = await applyChannelState(dependencies, channel, state);
  if (!connectedChannel) throw createChannelNotConnectedError();
  return connectedChannel;
}

/** Checks the credentials with the platform, stores them and registers the webhook. */
export async function connectChannel(
  dependencies: ConnectDependencies,
  businessId: string,
  request: ConnectChannelRequest,
): Promise<Channel> {
  try {
    return await connectAccount(
      dependencies,
      businessId,
      request.kind,
      await identifyAccount(dependencies, businessId, request),
    );
  } catch (error) {
    throw toConnectError(dependencies.messengers[request.kind].platform, error);
  }
}
