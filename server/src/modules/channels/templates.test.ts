import { addHours } from 'date-fns/addHours';
import { expect } from 'vitest';
import { createChatOnNewChannel } from '../../../test/channels.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';

const draft = {
  name: 'visit_reminder',
  language: 'pt',
  category: 'utility',
  body: 'Oi {{1}}, até {{2}}!',
  exampleParameters: ['Ana', 'sexta'],
};

it('lists a submitted template as pending, under WhatsApp’s language code', async ({
  server,
  owner,
}) => {
  const channel = await connectChannel(server, owner.businessId, 'whatsapp');

  await owner.api.post(`/channels/${channel.id}/templates`).send(draft).expect(201);

  const response = await owner.api.get(`/channels/${channel.id}/templates`);
  expect(response.body).toMatchObject({
    items: [{ name: 'visit_reminder', language: 'pt_BR', status: 'pending', parameterCount: 2 }],
  });
});

it('reports a template that WhatsApp refuses', async ({ server, owner }) => {
  const channel = await connectChannel(server, owner.businessId, 'whatsapp');
  await owner.api.post(`/channels/${channel.id}/templates`).send(draft);

  const response = await owner.api.post(`/channels/${channel.id}/templates`).send(draft);

  expect(response.body).toMatchObject({ code: 'template_refused' });
});

it('omits a template with named placeholders', async ({ server, owner }) => {
  const channel = await connectChannel(server, owner.businessId, 'whatsapp');
  server.fakes.messengers.getAccount(channel).templates.push({
    name: 'named',
    language: 'en',
    status: 'APPROVED',
    body: 'Hi {{first_name}}!',
  });

  const response = await owner.api.get(`/channels/${channel.id}/templates`);

  expect(response.body).toMatchObject({ items: [] });
});

it('delivers an approved template after the messaging window has closed', async ({
  server,
  owner,
}) => {
  const chat = await createChatOnNewChannel(server, owner, 'whatsapp');
  await chat.postCustomerMessage({ kind: 'sticker' });
  await owner.api.post(`/channels/${chat.channel.id}/templates`).send(draft);
  server.fakes.messengers.reviewTemplates(chat.channel, 'APPROVED');
  server.clock.setTime(addHours(server.clock.now(), 25));

  await owner.api
    .post(`/chats/${chat.id}/template-messages`)
    .send({ name: draft.name, language: 'pt_BR', parameters: ['Ana', 'sexta\nàs 15h'] })
    .expect(201);
  await server.runPendingJobs();

  expect(chat.getSentTexts()).toEqual(['Oi Ana, até sexta às 15h!']);
});
