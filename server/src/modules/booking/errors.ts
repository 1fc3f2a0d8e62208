import {
  BookingProviderError,
  SlotUnavailableError,
  UnconfirmedWriteError,
} from '../../adapters/booking/booking-provider.ts';
import { ApiError } from '../../http/api-error.ts';

export function createBookingNotConnectedError(): ApiError {
  return new ApiError(409, 'booking_not_connected', {
    en: 'This visit’s calendar is disconnected. Reconnect it in Integrations.',
    es: 'El calendario de esta cita está desconectado. Vuelve a conectarlo en Integraciones.',
    pt: 'A agenda desta visita está desconectada. Reconecte-a em Integrações.',
    de: 'Der Kalender dieses Termins ist getrennt. Verbinde ihn unter Integrationen erneut.',
  });
}

export function createVisitClosedError(): ApiError {
  return new ApiError(409, 'visit_closed', {
    en: 'This visit is already over or cancelled.',
    es: 'Esta cita ya terminó o se canceló.',
    pt: 'Esta visita já terminou ou foi cancelada.',
    de: 'Dieser Termin ist schon vorbei oder abgesagt.',
  });
}

export function createChangeUnconfirmedError(): ApiError {
  return new ApiError(409, 'change_unconfirmed', {
    en: 'Your calendar hasn’t confirmed this yet. Check again in a minute before you repeat it.',
    es: 'Tu calendario aún no lo ha confirmado. Revísalo en un minuto antes de repetirlo.',
    pt: 'Sua agenda ainda não confirmou. Confira em um minuto antes de repetir.',
    de: 'Dein Kalender hat das noch nicht bestätigt. Sieh in einer Minute nach, bevor du es wiederholst.',
  });
}

function createSlotUnavailableError(): ApiError {
  return new ApiError(409, 'slot_unavailable', {
    en: 'That time is no longer free. Please pick another.',
    es: 'Esa hora ya no está libre. Elige otra.',
    pt: 'Esse horário não está mais livre. Escolha outro.',
    de: 'Diese Zeit ist nicht mehr frei. Bitte wähle eine andere.',
  });
}

function createProviderUnavailableError(): ApiError {
  return new ApiError(424, 'booking_provider_unavailable', {
    en: 'Your booking system isn’t answering. Try again in a minute.',
    es: 'Tu sistema de reservas no responde. Inténtalo de nuevo en un minuto.',
    pt: 'Seu sistema de agendamento não está respondendo. Tente de novo em um minuto.',
    de: 'Dein Buchungssystem antwortet nicht. Versuche es in einer Minute erneut.',
  });
}

function createProviderRejectionError(): ApiError {
  return new ApiError(424, 'booking_provider_rejected', {
    en: 'Your booking system didn’t accept this. Please make the change there.',
    es: 'Tu sistema de reservas no lo aceptó. Haz el cambio allí.',
    pt: 'Seu sistema de agendamento não aceitou. Faça a alteração lá.',
    de: 'Dein Buchungssystem hat das abgelehnt. Bitte ändere es dort.',
  });
}

/** Converts a provider's refusal or failure to the response that staff see. */
export function rethrowAsApiError(error: unknown): never {
  if (error instanceof SlotUnavailableError) throw createSlotUnavailableError();
  if (error instanceof UnconfirmedWriteError) throw createChangeUnconfirmedError();
  if (!(error instanceof BookingProviderError)) throw error;
  throw error.kind === 'rejected'
    ? createProviderRejectionError()
    : createProviderUnavailableError();
}
