import type { ChannelKind } from '../../../src/adapters/messengers/messenger.ts';
import type { Channel } from '../../../src/db/schema/channels.ts';
import { getChannelSetup } from '../../../src/modules/channels/channel-view.ts';
import {
  connectChannel,
  type ConnectDependencies,
} from '../../../src/modules/channels/connect-channel.ts';
import { getBusinessChannel } from '../../../src/modules/channels/connections.ts';
import { startInstagramLogin } from '../../../src/modules/channels/instagram-login.ts';
import type { ConnectChannelRequest } from '../../../src/modules/channels/schemas.ts';
import { createFakeBotToken, createFakeWhatsAppCredentials } from './credentials.ts';
import type { FakeMessengerDriver } from './driver.ts';
import { createFakeLoginCode } from './instagram-api.ts';
import { createNumericId } from './store.ts';
import { attachBot, openBotLink } from './telegram-updates.ts';
import { getFakePhoneNumberId } from './whatsapp-api.ts';

interface FakeChannelOptions {
  businessId: string;
  kind: ChannelKind;
  /** The username without "@", or the phone number on WhatsApp. */
  accountName?: string;
}

export function getQueryParameter(url: string | null, name: string): string {
  const value = url && new URL(url).searchParams.get(name);
  if (!value) throw new Error(`url ${url ?? 'null'} has no query parameter ${name}`);
  return value;
}

async function createConnectRequest(
  dependencies: ConnectDependencies,
  { businessId, kind }: FakeChannelOptions,
  accountId: string,
): Promise<ConnectChannelRequest> {
  if (kind === 'whatsapp') return { kind, ...createFakeWhatsAppCredentials(accountId) };
  if (kind !== 'instagram') return { kind, botToken: createFakeBotToken(accountId) };
  const { authorizationUrl } = await startInstagramLogin(dependencies, businessId, {
    returnUrl: 'foyer://instagram-login',
  });
  return {
    kind,
    code: createFakeLoginCode(accountId),
    state: getQueryParameter(authorizationUrl, 'state'),
  };
}

/** Completes the real connect flow for a new fake account. The server must be listening. */
export async function connectFakeChannel(
  dependencies: ConnectDependencies,
  fakeMessengers: FakeMessengerDriver,
  options: FakeChannelOptions,
): Promise<Channel> {
  const { businessId, kind, accountName = '' } = options;
  const accountId = createNumericId();
  const account = fakeMessengers.getAccount({
    kind,
    externalAccountId: kind === 'whatsapp' ? getFakePhoneNumberId(accountId) : accountId,
  });
  account.name = accountName;
  const channel = await connectChannel(
    dependencies,
    businessId,
    await createConnectRequest(dependencies, options, accountId),
  );
  if (channel.status === 'connected') return channel;

  const { verificationUrl } = await getChannelSetup(dependencies, businessId, channel.id);
  await openBotLink(account, getQueryParameter(verificationUrl, 'start'));
  await attachBot(account);
  return getBusinessChannel(dependencies.database, businessId, channel.id);
}
