import { expect } from 'vitest';
import { createInstagramPayload } from '../../../dev/fakes/messengers/instagram-webhooks.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { enqueueProfileFetchesTask } from '../inbound/enqueue-profile-fetches.ts';

it('gives a readable name to a customer whose profile is withheld', async ({ server, owner }) => {
  const channel = await connectChannel(server, owner.businessId, 'instagram');
  const accountId = channel.externalAccountId;
  const item = {
    sender: { id: '1784140000004821' },
    recipient: { id: accountId },
    message: { mid: 'm1', text: 'Hi' },
  };

  await server.fakes.messengers.postWebhook(channel, createInstagramPayload(accountId, [item]));
  await server.runPeriodicTasks([enqueueProfileFetchesTask]);

  expect((await owner.api.get('/chats')).body).toMatchObject({
    items: [{ customer: { name: 'Instagram #4821' } }],
  });
});
