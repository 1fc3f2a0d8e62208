import { randomBytes } from 'node:crypto';
import { startOfSecond } from 'date-fns/startOfSecond';
import { and, eq, or } from 'drizzle-orm';
import express, { Router, type Request } from 'express';
import { z } from 'zod';
import type { SignedRequest } from '../../adapters/messengers/meta/signed-request.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createUnauthorizedError } from '../../http/api-error.ts';
import { getRequestLanguage } from '../../http/language.ts';
import type { LocalizedText } from '../../i18n/languages.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { checkChannelJob } from '../channels/health-checks.ts';
import { deleteChannelData } from './delete-channel-data.ts';

const DATA_DELETION_PATH = '/webhooks/instagram/data-deletion';

// Meta gets the link only after the deletion, so every request has this status.
const DELETION_STATUS_TEXT: LocalizedText = {
  en: 'If Instagram gave you this link, your request is complete. Foyer has deleted its access to your Instagram account, and that account’s chats. A customer who has a visit or another chat with your business stays in your customer list. Backups expire within 30 days.',
  es: 'Si Instagram te dio este enlace, tu solicitud está completada. Foyer ha eliminado su acceso a tu cuenta de Instagram y los chats de esa cuenta. Quien tenga una cita u otro chat con tu negocio sigue en tu lista de clientes. Las copias de seguridad caducan en un máximo de 30 días.',
  pt: 'Se o Instagram deu este link a você, sua solicitação foi concluída. O Foyer excluiu o acesso à sua conta do Instagram e as conversas dessa conta. Quem tem uma visita ou outra conversa com o seu negócio continua na sua lista de clientes. Os backups expiram em até 30 dias.',
  de: 'Wenn du diesen Link von Instagram hast, ist deine Anfrage erledigt. Foyer hat den Zugriff auf dein Instagram-Konto und dessen Chats gelöscht. Wer einen Termin oder einen anderen Chat bei dir hat, bleibt in deiner Kundenliste. Sicherungen verfallen innerhalb von 30 Tagen.',
};

const callbackSchema = z.object({ signed_request: z.string() }).catch({ signed_request: '' });

/** Throws a 401 unless Meta signed the request. */
function verifyCallback({ messengers }: Dependencies, request: Request): SignedRequest {
  const body = callbackSchema.parse(request.body);
  const signedRequest = messengers.instagram.readSignedRequest(body.signed_request);
  if (!signedRequest) throw createUnauthorizedError();
  return signedRequest;
}

/** Includes disconnected channels, whose chats remain. */
function listAccountChannels({ database }: Dependencies, userId: string): Promise<Channel[]> {
  // Meta's documentation names the app-scoped id but describes Facebook accounts only, so the
  // Instagram account's own id is accepted too.
  const hasUserId = or(
    eq(channels.appScopedUserId, userId),
    eq(channels.externalAccountId, userId),
  );
  return database
    .select()
    .from(channels)
    .where(and(eq(channels.platform, 'instagram'), hasUserId));
}

/** A request can arrive late or twice, and does not cover a connection that was made after it. */
function isConnectedAfterRequest({ connectedAt }: Channel, { issuedAt }: SignedRequest): boolean {
  return connectedAt !== null && issuedAt !== undefined && startOfSecond(connectedAt) > issuedAt;
}

/** Returns the confirmation code. */
async function deleteRequestedData(
  dependencies: Dependencies,
  signedRequest: SignedRequest,
): Promise<string> {
  const { logger } = dependencies;
  const accountChannels = await listAccountChannels(dependencies, signedRequest.userId);
  const requestedChannels = accountChannels.filter(
    (channel) => !isConnectedAfterRequest(channel, signedRequest),
  );
  for (const channel of requestedChannels) await deleteChannelData(dependencies, channel);

  const confirmationCode = randomBytes(8).toString('hex');
  if (requestedChannels.length === 0) {
    const newerChannelIds = accountChannels.map(({ id }) => id);
    logger.warn(
      { confirmationCode, ...signedRequest, newerChannelIds },
      'Instagram data deletion request matches no channel',
    );
  } else {
    const channelIds = requestedChannels.map(({ id }) => id);
    logger.info({ confirmationCode, channelIds }, 'Instagram data deleted');
  }
  return confirmationCode;
}

/** Meta calls these when an owner removes Foyer in Instagram, and when she asks it to delete her data. */
export function createInstagramCallbackRouter(dependencies: Dependencies): Router {
  const { database, settings } = dependencies;
  const readForm = express.urlencoded();

  return Router()
    .post('/webhooks/instagram/deauthorize', readForm, async (request, response) => {
      const { userId } = verifyCallback(dependencies, request);
      // The check asks Instagram, so a late callback cannot break a channel that was reconnected.
      for (const { id } of await listAccountChannels(dependencies, userId)) {
        await enqueueJob(database, checkChannelJob, { channelId: id });
      }
      response.end();
    })
    .post(DATA_DELETION_PATH, readForm, async (request, response) => {
      const signedRequest = verifyCallback(dependencies, request);
      const confirmationCode = await deleteRequestedData(dependencies, signedRequest);
      response.json({
        url: `${settings.publicUrl}${DATA_DELETION_PATH}?code=${confirmationCode}`,
        confirmation_code: confirmationCode,
      });
    })
    .get(DATA_DELETION_PATH, (request, response) => {
      response.type('text').send(DELETION_STATUS_TEXT[getRequestLanguage(request)]);
    });
}
