import { createServer } from 'node:http';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { closeHttpServer, listenOnPort } from '../../http/listen.ts';
import { createGorushGateway } from './gorush-gateway.ts';
import type { PushGateway, PushMessage } from './push-gateway.ts';

const MESSAGE: PushMessage = {
  token: 'token-1',
  platform: 'ios',
  title: 'Priya Nair',
  body: 'Needs a reply.',
  target: { screen: 'chat', chatId: 'c1' },
  collapseKey: 'chat:c1',
};

async function startGorush({
  status = 200,
  logs = [],
}: { status?: number; logs?: object[] } = {}): Promise<{
  gateway: PushGateway;
  requestBodies: unknown[];
}> {
  const requestBodies: unknown[] = [];
  const httpServer = createServer(
    express().post('/api/push', express.json(), (request, response) => {
      requestBodies.push(request.body);
      response.status(status).json({ counts: 1, logs, success: 'ok' });
    }),
  );
  const port = await listenOnPort(httpServer, 0, '127.0.0.1');
  onTestFinished(() => closeHttpServer(httpServer));
  return {
    gateway: createGorushGateway({
      url: `http://127.0.0.1:${port}/`,
      iosBundleId: 'com.example.foyer',
    }),
    requestBodies,
  };
}

describe('gorush gateway', () => {
  it('sends iOS an alert with the target under data.body', async () => {
    const { gateway, requestBodies } = await startGorush();

    await gateway.sendMessages([MESSAGE]);

    expect(requestBodies).toMatchObject([
      {
        notifications: [
          {
            tokens: ['token-1'],
            platform: 1,
            topic: 'com.example.foyer',
            title: 'Priya Nair',
            message: 'Needs a reply.',
            collapse_id: 'chat:c1',
            data: { body: MESSAGE.target },
          },
        ],
      },
    ]);
  });

  it('sends Android a data-only message of strings', async () => {
    const { gateway, requestBodies } = await startGorush();

    await gateway.sendMessages([{ ...MESSAGE, platform: 'android' }]);

    const data = {
      title: 'Priya Nair',
      message: 'Needs a reply.',
      body: '{"screen":"chat","chatId":"c1"}',
      channelId: 'default',
      tag: 'chat:c1',
    };
    expect(requestBodies).toEqual([
      {
        notifications: [
          { notif_id: '0', tokens: ['token-1'], platform: 2, priority: 'high', data },
        ],
      },
    ]);
  });

  it.for([
    { error: 'Unregistered', isTokenInvalid: true },
    { error: 'Requested entity was not found.', isTokenInvalid: true },
    { error: 'TooManyRequests', isTokenInvalid: false },
  ])('attributes the failure "$error" to its token', async ({ error, isTokenInvalid }) => {
    const { gateway } = await startGorush({
      logs: [{ type: 'failed-push', notif_id: '1', token: '**ken**', error }],
    });

    const failures = await gateway.sendMessages([MESSAGE, { ...MESSAGE, token: 'token-2' }]);

    expect(failures).toEqual([{ token: 'token-2', reason: error, isTokenInvalid }]);
  });

  it('splits more than 100 messages into several requests', async () => {
    const { gateway, requestBodies } = await startGorush();

    await gateway.sendMessages(Array.from({ length: 101 }, () => MESSAGE));

    expect(requestBodies).toHaveLength(2);
  });

  it('rejects on an error status', async () => {
    const { gateway } = await startGorush({ status: 503 });

    await expect(gateway.sendMessages([MESSAGE])).rejects.toThrow('status 503');
  });
});
