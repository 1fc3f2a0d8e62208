import { connectFakeChannel } from '../fakes/messengers/connect-fake-channel.ts';
import type { SeedContext } from './salon.ts';

export async function seedChannels({ dependencies, fakes, business }: SeedContext): Promise<void> {
  const businessId = business.id;
  const whatsapp = await connectFakeChannel(dependencies, fakes.messengers, {
    businessId,
    kind: 'whatsapp',
    accountName: '+1 415-555-0134',
  });
  await connectFakeChannel(dependencies, fakes.messengers, {
    businessId,
    kind: 'telegram_bot',
    accountName: 'juniper_hair_bot',
  });
  fakes.messengers.getAccount(whatsapp).templates.push(
    {
      name: 'sorry_for_the_wait',
      language: 'en',
      status: 'APPROVED',
      body: 'Hi {{1}}, sorry to keep you waiting. We have an answer about {{2}}. Reply here and we’ll pick it up.',
    },
    {
      name: 'continue_the_chat',
      language: 'en',
      status: 'APPROVED',
      body: 'Hello from Juniper Hair Studio! We’d like to follow up on your message. Is now a good time?',
    },
  );
  await connectFakeChannel(dependencies, fakes.messengers, {
    businessId,
    kind: 'telegram_business',
    accountName: 'juniper_helper_bot',
  });
  await connectFakeChannel(dependencies, fakes.messengers, {
    businessId,
    kind: 'instagram',
    accountName: 'juniperhair',
  });
}
