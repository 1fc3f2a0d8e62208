import { randomBytes } from 'node:crypto';
import { and, eq, or } from 'drizzle-orm';
import express, { Router, type Request } from 'express';
import { z } from 'zod';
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

/** Includes disconnected channels, whose chats remain. Throws a 401 unless Meta signed the request. */
async function listRequestedChannels(
  { database, messengers }: Dependencies,
  request: Request,
): Promise<Channel[]> {
  const { signed_request: signedRequest } = callbackSchema.parse(request.body);
  const userId = messengers.instagram.readSignedUserId(signedRequest);
  if (userId === undefined) throw createUnauthorizedError();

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

/** Meta calls these when an owner removes Foyer in Instagram, and when she asks it to delete her data. */
export function createInstagramCallbackRouter(dependencies: Dependencies): Router {
  const { database, settings, logger } = dependencies;
  const readForm = express.urlencoded();

  return Router()
    .post('/webhooks/instagram/deauthorize', readForm, async (request, response) => {
      // The check asks Instagram, so a late callback cannot break a channel that was reconnected.
      for (const { id } of await listRequestedChannels(dependencies, request)) {
        await enqueueJob(database, checkChannelJob, { channelId: id });
      }
      response.end();
    })
    .post(DATA_DELETION_PATH, readForm, async (request, response) => {
      const requestedChannels = await listRequestedChannels(dependencies, request);
      for (const channel of requestedChannels) await deleteChannelData(dependencies, channel);

      const confirmationCode = randomBytes(8).toString('hex');
      const channelIds = requestedChannels.map(({ id }) => id);
      logger.info({ confirmationCode, channelIds }, 'Instagram data deleted');
      response.json({
        url: `${settings.publicUrl}${DATA_DELETION_PATH}?code=${confirmationCode}`,
        confirmation_code: confirmationCode,
      });
    })
    .get(DATA_DELETION_PATH, (request, response) => {
      response.type('text').send(DELETION_STATUS_TEXT[getRequestLanguage(request)]);
    });
}
