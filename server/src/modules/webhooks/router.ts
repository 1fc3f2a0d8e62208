import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import type { WebhookRequest } from '../../adapters/messengers/channel-adapter.ts';
import type { Platform } from '../../adapters/messengers/messenger.ts';
import { parseJson } from '../../adapters/messengers/payload.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  findActiveChannel,
  findActiveChannelByAccount,
  type ActiveChannel,
} from '../channels/connections.ts';
import { processWebhook } from './process-webhook.ts';

/** Signatures cover the raw bytes. The limit is that of Meta's largest batch. */
const readRawBody = express.raw({ type: () => true, limit: '3mb' });

function toWebhookRequest({ headers, body }: Request<unknown, unknown, unknown>): WebhookRequest {
  return { headers, rawBody: Buffer.isBuffer(body) ? body : Buffer.alloc(0) };
}

async function findAddressedChannel(
  dependencies: Dependencies,
  platform: Platform,
  request: Request,
): Promise<ActiveChannel | undefined> {
  const { data: params } = idParamsSchema.safeParse(request.params);
  const activeChannel = params && (await findActiveChannel(dependencies, params.id));
  return activeChannel?.channel.platform === platform ? activeChannel : undefined;
}

/** An unknown or disconnected channel gets 200 too, or the platform would retry for days. */
function createChannelHandler(dependencies: Dependencies, platform: Platform): RequestHandler {
  return async (request, response) => {
    const webhookRequest = toWebhookRequest(request);
    const activeChannel = await findAddressedChannel(dependencies, platform, request);
    if (!activeChannel) {
      response.end();
      return;
    }
    if (!activeChannel.adapter.verifyWebhook(activeChannel.connection, webhookRequest)) {
      response.sendStatus(401);
      return;
    }
    await processWebhook(dependencies, activeChannel, parseJson(webhookRequest.rawBody.toString()));
    response.end();
  };
}

function createInstagramHandler(dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const { instagram } = dependencies.messengers;
    const webhookRequest = toWebhookRequest(request);
    if (!instagram.verifyAppWebhook(webhookRequest)) {
      response.sendStatus(401);
      return;
    }
    const payload = parseJson(webhookRequest.rawBody.toString());
    // Concurrently, so that a failure in one business's account does not hold back the others.
    await Promise.all(
      instagram.readAccountIds(payload).map(async (accountId) => {
        const channel = await findActiveChannelByAccount(dependencies, 'instagram', accountId);
        if (channel) await processWebhook(dependencies, channel, payload);
      }),
    );
    response.end();
  };
}

/** Meta checks a webhook URL by expecting its challenge back. */
function answerHandshake(request: Request, response: Response, isVerified: boolean): void {
  const challenge = request.query['hub.challenge'];
  if (isVerified && typeof challenge === 'string') response.type('text').send(challenge);
  else response.sendStatus(403);
}

export function createWebhookRouter(dependencies: Dependencies): Router {
  const { messengers } = dependencies;
  return Router()
    .post('/webhooks/telegram/:id', readRawBody, createChannelHandler(dependencies, 'telegram'))
    .post('/webhooks/whatsapp/:id', readRawBody, createChannelHandler(dependencies, 'whatsapp'))
    .post('/webhooks/instagram', readRawBody, createInstagramHandler(dependencies))
    .get('/webhooks/whatsapp/:id', async (request, response) => {
      const activeChannel = await findAddressedChannel(dependencies, 'whatsapp', request);
      const verifyToken = request.query['hub.verify_token'];
      const isVerified =
        activeChannel !== undefined &&
        messengers.whatsapp.verifyHandshake(activeChannel.connection, verifyToken);
      answerHandshake(request, response, isVerified);
    })
    .get('/webhooks/instagram', (request, response) => {
      const isVerified = messengers.instagram.verifyHandshake(request.query['hub.verify_token']);
      answerHandshake(request, response, isVerified);
    });
}
