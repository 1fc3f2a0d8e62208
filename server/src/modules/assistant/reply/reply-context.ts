import type { BookingOffer } from '../../../db/schema/messages.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { loadBookingContext } from '../../booking/ai/booking-context.ts';
import type { BookingContext } from '../../booking/ai/booking-types.ts';
import type { BookingReadDependencies } from '../../booking/booking-connection.ts';
import { resolveReplyLanguage } from '../language/reply-language.ts';
import { loadStaffTexts } from './history.ts';
import type { ReplyContext, ReplyRequest } from './reply-types.ts';

export type AssistantDependencies = BookingReadDependencies & Pick<Dependencies, 'languageModel'>;

/** Builds a context that needs no database. */
export function buildReplyContext(
  request: ReplyRequest,
  booking: BookingContext | null,
  now: Date,
): ReplyContext {
  const { business, config } = request.knowledge;
  const languagePolicy = {
    allowedLanguages: config.allowedLanguages,
    defaultLanguage: business.defaultLanguage,
  };
  return {
    ...request,
    ...resolveReplyLanguage(request.history, request.customer.language, languagePolicy),
    task: 'reply',
    booking,
    now,
    loadStaffTexts: () => Promise.resolve([]),
  };
}

/** sandboxOffer takes the place of the open offer that a stored chat would supply. */
export async function loadReplyContext(
  dependencies: AssistantDependencies,
  request: ReplyRequest,
  sandboxOffer?: BookingOffer,
): Promise<ReplyContext> {
  const { business, config, hasBookingProvider } = request.knowledge;
  const booking =
    config.mayBook && hasBookingProvider
      ? await loadBookingContext(dependencies, {
          business,
          customerId: request.customer.id,
          sandboxOffer,
        })
      : null;
  const context = buildReplyContext(request, booking, dependencies.clock.now());

  const { chatId } = request;
  if (chatId === undefined) return context;
  return { ...context, loadStaffTexts: () => loadStaffTexts(dependencies.database, chatId) };
}
