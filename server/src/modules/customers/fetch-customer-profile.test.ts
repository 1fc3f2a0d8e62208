import { describe, expect } from 'vitest';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import type { FakeCustomer } from '../../../dev/fakes/messengers/store.ts';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { loadCustomers } from '../../../test/booking.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import type { TestServer } from '../../../test/test-server.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { customers } from '../../db/schema/customers.ts';
import { enqueueProfileFetchesTask } from '../inbound/enqueue-profile-fetches.ts';

async function sendFirstMessage(
  { fakes }: TestServer,
  channel: Channel,
  profile: Partial<FakeCustomer>,
): Promise<void> {
  await fakes.messengers.sendAsCustomer(channel, {
    customer: createFakeCustomer(channel.kind, profile),
    text: 'Hello',
  });
}

describe('fetchCustomerProfileJob', () => {
  it('stores the photo from the messenger as the avatar', async ({ server, owner, channel }) => {
    await sendFirstMessage(server, channel, { photo: SAMPLE_FILES.image });

    await server.runPeriodicTasks([enqueueProfileFetchesTask]);

    const [customer] = await loadCustomers(server);
    const response = await owner.api.get(`/files/${customer?.avatarFileId ?? ''}`);
    expect(response.type).toBe(SAMPLE_FILES.image.mimeType);
  });

  it('names a customer whose message carried no name', async ({ server, owner }) => {
    await sendFirstMessage(server, await connectChannel(server, owner.businessId, 'instagram'), {
      name: 'Mei Chen',
    });

    await server.runPeriodicTasks([enqueueProfileFetchesTask]);

    expect(await loadCustomers(server)).toMatchObject([{ name: 'Mei Chen' }]);
  });

  it('keeps a name that staff entered meanwhile', async ({ server, owner }) => {
    await sendFirstMessage(server, await connectChannel(server, owner.businessId, 'instagram'), {
      name: 'Mei Chen',
    });
    await server.database.update(customers).set({ name: 'Mei (bangs)' });

    await server.runPeriodicTasks([enqueueProfileFetchesTask]);

    expect(await loadCustomers(server)).toMatchObject([{ name: 'Mei (bangs)' }]);
  });
});
