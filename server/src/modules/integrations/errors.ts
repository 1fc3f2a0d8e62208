import type { BookingProviderErrorKind } from '../../adapters/booking/booking-provider.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import type { LocalizedText } from '../../i18n/languages.ts';

const CONNECTION_FAILURE_TEXTS: Record<BookingProviderErrorKind, LocalizedText> = {
  unauthorized: {
    en: 'This key was refused. Copy it again, and check that it has access.',
    es: 'La clave fue rechazada. Cópiala de nuevo y comprueba que tenga acceso.',
    pt: 'A chave foi recusada. Copie-a de novo e confira se ela tem acesso.',
    de: 'Der Schlüssel wurde abgelehnt. Kopiere ihn erneut und prüfe seine Rechte.',
  },
  unreachable: {
    en: 'Nothing answered at this address. Check it and try again.',
    es: 'Nadie respondió en esta dirección. Revísala e inténtalo de nuevo.',
    pt: 'Nada respondeu nesse endereço. Confira e tente de novo.',
    de: 'Unter dieser Adresse antwortet nichts. Prüfe sie und versuche es erneut.',
  },
  private_address: {
    en: 'This address is on a private network. Use the one that opens from anywhere.',
    es: 'Esta dirección es de una red privada. Usa la que se abre desde cualquier lugar.',
    pt: 'Esse endereço é de uma rede privada. Use o que abre de qualquer lugar.',
    de: 'Diese Adresse liegt in einem privaten Netz. Nimm die öffentlich erreichbare.',
  },
  wrong_address: {
    en: 'We couldn’t find the system at this address. Copy it from your browser’s address bar.',
    es: 'No encontramos el sistema en esta dirección. Cópiala de la barra de tu navegador.',
    pt: 'Não encontramos o sistema nesse endereço. Copie-o da barra do navegador.',
    de: 'Unter dieser Adresse finden wir das System nicht. Kopiere sie aus deinem Browser.',
  },
  rejected: {
    en: 'The system refused the connection. Check the address and the key.',
    es: 'El sistema rechazó la conexión. Revisa la dirección y la clave.',
    pt: 'O sistema recusou a conexão. Confira o endereço e a chave.',
    de: 'Das System hat die Verbindung abgelehnt. Prüfe Adresse und Schlüssel.',
  },
  rate_limited: {
    en: 'The system is busy. Try again in two minutes.',
    es: 'El sistema está ocupado. Inténtalo de nuevo en dos minutos.',
    pt: 'O sistema está ocupado. Tente de novo em dois minutos.',
    de: 'Das System ist ausgelastet. Versuche es in zwei Minuten erneut.',
  },
};

export function createConnectionFailedError(kind: BookingProviderErrorKind): ApiError {
  return createFieldError(
    400,
    `integration_${kind}`,
    kind === 'unauthorized' ? 'apiKey' : 'baseUrl',
    CONNECTION_FAILURE_TEXTS[kind],
  );
}

export function createOtherProviderConnectedError(): ApiError {
  return new ApiError(409, 'other_provider_connected', {
    en: 'You can use one calendar at a time. Disconnect the current one first.',
    es: 'Solo puedes usar un calendario a la vez. Desconecta primero el actual.',
    pt: 'Você pode usar uma agenda por vez. Desconecte a atual primeiro.',
    de: 'Du kannst nur einen Kalender nutzen. Trenne zuerst den aktuellen.',
  });
}
