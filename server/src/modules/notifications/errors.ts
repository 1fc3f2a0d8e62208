import { ApiError } from '../../http/api-error.ts';

export function createPushUnavailableError(): ApiError {
  return new ApiError(409, 'push_unavailable', {
    en: 'Notifications aren’t set up on this Foyer server yet.',
    es: 'Las notificaciones aún no están configuradas en este servidor de Foyer.',
    pt: 'As notificações ainda não foram configuradas neste servidor do Foyer.',
    de: 'Mitteilungen sind auf diesem Foyer-Server noch nicht eingerichtet.',
  });
}

export function createDeviceNotRegisteredError(): ApiError {
  return new ApiError(409, 'device_not_registered', {
    en: 'This phone isn’t set up for notifications. Allow them for Foyer, then try again.',
    es: 'Este teléfono no tiene las notificaciones activadas. Permítelas para Foyer e inténtalo de nuevo.',
    pt: 'Este celular não está com as notificações ativadas. Permita-as para o Foyer e tente de novo.',
    de: 'Dieses Handy ist nicht für Mitteilungen eingerichtet. Erlaube sie für Foyer und versuche es erneut.',
  });
}

export function createPushFailedError(): ApiError {
  return new ApiError(424, 'push_failed', {
    en: 'The notification couldn’t be sent. Please try again in a moment.',
    es: 'No se pudo enviar la notificación. Inténtalo de nuevo en un momento.',
    pt: 'Não foi possível enviar a notificação. Tente de novo em instantes.',
    de: 'Die Mitteilung konnte nicht gesendet werden. Bitte versuche es gleich noch einmal.',
  });
}
