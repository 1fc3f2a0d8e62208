import { describe, expect } from 'vitest';
import { it } from '../../test/fixtures.ts';

describe('errors', () => {
  it('are in the language of the request', async ({ api }) => {
    const response = await api.get('/me').set('accept-language', 'pt-BR');

    expect(response.body).toEqual({ code: 'unauthorized', message: 'Entre novamente.' });
  });

  it('name the limit of an oversized body', async ({ owner }) => {
    const response = await owner.api
      .patch('/me')
      .send({ name: 'a'.repeat(110_000) })
      .expect(413);

    expect(response.body.message).toContain('100 KB');
  });

  it('report malformed JSON as a bad request', async ({ owner }) => {
    const response = await owner.api.patch('/me').type('json').send('{"name":');

    expect(response.body.code).toBe('malformed_request');
  });

  it('report a malformed id as not found', async ({ owner }) => {
    expect((await owner.api.get('/chats/not-an-id/messages')).status).toBe(404);
  });
});

it('removes NUL bytes from text', async ({ owner }) => {
  const response = await owner.api.patch('/me').send({ name: 'No\0ra' });

  expect(response.body.name).toBe('Nora');
});

describe('the log', () => {
  it('has the request id of the response', async ({ server, api }) => {
    const response = await api.get('/health/ready').expect(200);

    await expect
      .poll(() => server.logLines.join(''))
      .toContain(`"requestId":"${response.headers['x-request-id']}"`);
  });

  it('has no token, search term or message text', async ({ server, owner, chat }) => {
    await chat.postCustomerMessage('confidential question');
    await owner.api.get('/chats').query({ search: 'confidential' });
    await server.runPendingJobs();

    expect(server.logLines.join('')).not.toMatch(new RegExp(`confidential|${owner.token}`));
  });
});

it('serves no metrics on the public port', async ({ api }) => {
  expect((await api.get('/metrics')).status).toBe(404);
});
