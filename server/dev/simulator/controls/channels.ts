import { z } from 'zod';
import type { Channel } from '../../../src/db/schema/channels.ts';
import { enqueueJob } from '../../../src/jobs/job.ts';
import { checkChannelJob } from '../../../src/modules/channels/health-checks.ts';
import {
  createFakeBotToken,
  createFakeWhatsAppCredentials,
} from '../../fakes/messengers/credentials.ts';
import { FAKE_SEND_FAILURES, type FakeAccount } from '../../fakes/messengers/store.ts';
import type { ControlContext, SimulatorControl } from '../control.ts';

const NEW_BOT_TOKENS = [createFakeBotToken(), createFakeBotToken()];
const NEW_WHATSAPP_CREDENTIALS = createFakeWhatsAppCredentials();

function getChannel({ channel }: ControlContext): Channel {
  if (!channel) throw new Error('this control needs a channelId');
  return channel;
}

function findAccount({ channel, fakes }: ControlContext): FakeAccount | undefined {
  return channel && fakes.messengers.getAccount(channel);
}

/** Spares the developer the wait for the next periodic check. */
async function startHealthCheck(context: ControlContext): Promise<void> {
  await enqueueJob(context.dependencies.database, checkChannelJob, {
    channelId: getChannel(context).id,
  });
}

function describeCredentials(): string[] {
  const { phoneNumberId, businessAccountId, accessToken, appSecret } = NEW_WHATSAPP_CREDENTIALS;
  return [
    ...NEW_BOT_TOKENS.map((token) => `Telegram code: ${token}`),
    `WhatsApp phone number ID: ${phoneNumberId}`,
    `WhatsApp account ID: ${businessAccountId}`,
    `WhatsApp access token: ${accessToken}`,
    `WhatsApp app secret: ${appSecret}`,
  ];
}

export const channelsControls: SimulatorControl[] = [
  {
    id: 'channel-token',
    label: 'Channel token',
    options: [
      { value: 'valid', label: 'Valid' },
      { value: 'revoked', label: 'Revoked' },
    ],
    getValue(context) {
      const account = findAccount(context);
      return account?.revokedTokens.includes(account.token) ? 'revoked' : 'valid';
    },
    async applyOption(context, value) {
      context.fakes.messengers.setTokenRevoked(getChannel(context), value === 'revoked');
      await startHealthCheck(context);
    },
  },
  {
    id: 'channel-platform',
    label: 'Messenger',
    options: [
      { value: 'up', label: 'Up' },
      { value: 'down', label: 'Down' },
    ],
    getValue: (context) => (findAccount(context)?.isUnreachable ? 'down' : 'up'),
    async applyOption(context, value) {
      context.fakes.messengers.setUnreachable(getChannel(context), value === 'down');
      await startHealthCheck(context);
    },
  },
  {
    id: 'fail-next-send',
    label: 'Fail the next send',
    options: [
      { value: 'rejected', label: 'Refused' },
      { value: 'blocked', label: 'Blocked' },
      { value: 'window_closed', label: 'Window closed' },
      { value: 'rate_limited', label: 'Rate limit' },
      { value: 'connection_lost', label: 'No response' },
    ],
    applyOption(context, value) {
      context.fakes.messengers.failNextSend(
        getChannel(context),
        z.enum(FAKE_SEND_FAILURES).parse(value),
      );
    },
    getLines: (context) =>
      findAccount(context)?.nextSendFailures.map((failure) => `Queued: ${failure}`) ?? [],
  },
  {
    id: 'fail-next-delete',
    label: 'Fail the next delete',
    options: [{ value: 'rejected', label: 'Refused' }],
    applyOption(context) {
      context.fakes.messengers.failNextDelete(getChannel(context));
    },
    getLines: (context) => (findAccount(context)?.shouldFailNextDelete ? ['Queued: rejected'] : []),
  },
  {
    id: 'review-templates',
    label: 'Pending WhatsApp templates',
    options: [
      { value: 'approve', label: 'Approve' },
      { value: 'reject', label: 'Reject' },
    ],
    applyOption(context, value) {
      const channel = getChannel(context);
      context.fakes.messengers.reviewTemplates(
        channel,
        value === 'approve' ? 'APPROVED' : 'REJECTED',
      );
      context.dependencies.events.publish({
        type: 'resource.changed',
        businessId: channel.businessId,
        resource: 'templates',
      });
    },
  },
  {
    id: 'channel-credentials',
    label: 'Credentials for the connect guides',
    options: [],
    getLines: describeCredentials,
  },
];
