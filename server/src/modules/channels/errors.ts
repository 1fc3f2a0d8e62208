import { CredentialsError } from '../../adapters/messengers/channel-adapter.ts';
import { isRefusal } from '../../adapters/messengers/credentials.ts';
import { MessengerError, type Platform } from '../../adapters/messengers/messenger.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { CREDENTIALS_REFUSALS, LOGIN_EXPIRED_TEXT } from './credentials-refusals.ts';

const PLATFORM_NAMES: Record<Platform, string> = {
  telegram: 'Telegram',
  whatsapp: 'WhatsApp',
  instagram: 'Instagram',
};

export function createLoginExpiredError(): ApiError {
  return new ApiError(400, 'login_expired', LOGIN_EXPIRED_TEXT);
}

export function createInstagramUnavailableError(): ApiError {
  return new ApiError(409, 'instagram_unavailable', {
    en: 'Instagram isn’t set up on this Foyer server. Ask the person who runs it.',
    es: 'Instagram no está configurado en este servidor de Foyer. Pregunta a quien lo administra.',
    pt: 'O Instagram não está configurado neste servidor do Foyer. Fale com quem o administra.',
    de: 'Instagram ist auf diesem Foyer-Server nicht eingerichtet. Frag die Person, die ihn betreibt.',
  });
}

export function createAccountInUseError(platform: Platform): ApiError {
  if (platform === 'telegram') {
    return createFieldError(409, 'account_in_use', 'botToken', {
      en: 'This bot is already connected to Foyer. Create a new one in BotFather.',
      es: 'Este bot ya está conectado a Foyer. Crea uno nuevo en BotFather.',
      pt: 'Este bot já está conectado ao Foyer. Crie um novo no BotFather.',
      de: 'Dieser Bot ist schon mit Foyer verbunden. Erstelle in BotFather einen neuen.',
    });
  }
  return new ApiError(409, 'account_in_use', {
    en: 'This account is connected to another business. Disconnect it there first.',
    es: 'Esta cuenta está conectada a otro negocio. Desconéctala allí primero.',
    pt: 'Esta conta está conectada a outro negócio. Desconecte-a de lá primeiro.',
    de: 'Dieses Konto ist mit einem anderen Betrieb verbunden. Trenne es zuerst dort.',
  });
}

export function createChannelNotConnectedError(): ApiError {
  return new ApiError(409, 'channel_not_connected', {
    en: 'This channel isn’t working. Reconnect it in Integrations first.',
    es: 'Este canal no funciona. Vuelve a conectarlo en Integraciones.',
    pt: 'Este canal não está funcionando. Reconecte-o em Integrações.',
    de: 'Dieser Kanal funktioniert nicht. Verbinde ihn zuerst unter Integrationen neu.',
  });
}

export function createTemplateRefusedError(): ApiError {
  return new ApiError(422, 'template_refused', {
    en: 'WhatsApp didn’t accept this text. Start and end it with words rather than a variable, and keep it under 1,024 characters.',
    es: 'WhatsApp no aceptó este texto. Debe empezar y terminar con palabras, no con una variable, y tener menos de 1024 caracteres.',
    pt: 'O WhatsApp não aceitou este texto. Comece e termine com palavras, não com uma variável, e use menos de 1.024 caracteres.',
    de: 'WhatsApp hat diesen Text nicht angenommen. Beginne und ende mit Wörtern statt mit einer Variablen und bleib unter 1.024 Zeichen.',
  });
}

export function createPlatformUnreachableError(platform: Platform): ApiError {
  const name = PLATFORM_NAMES[platform];
  return new ApiError(424, 'platform_unreachable', {
    en: `${name} isn’t answering right now. Try again in a minute.`,
    es: `${name} no responde ahora. Inténtalo de nuevo en un minuto.`,
    pt: `O ${name} não está respondendo agora. Tente de novo em um minuto.`,
    de: `${name} antwortet gerade nicht. Versuche es in einer Minute erneut.`,
  });
}

function createSetupRefusedError(platform: Platform): ApiError {
  const name = PLATFORM_NAMES[platform];
  return new ApiError(422, 'setup_refused', {
    en: `Your details are right, but ${name} refused to send your messages to this Foyer server. Ask the person who runs it.`,
    es: `Tus datos son correctos, pero ${name} se negó a enviar tus mensajes a este servidor de Foyer. Pregunta a quien lo administra.`,
    pt: `Seus dados estão certos, mas o ${name} se recusou a enviar suas mensagens a este servidor do Foyer. Fale com quem o administra.`,
    de: `Deine Angaben stimmen, aber ${name} leitet deine Nachrichten nicht an diesen Foyer-Server weiter. Frag die Person, die ihn betreibt.`,
  });
}

/** Converts an adapter's error during a connect. Any other error is returned unchanged. */
export function toConnectError(platform: Platform, error: unknown): unknown {
  if (error instanceof CredentialsError) {
    const refusal = CREDENTIALS_REFUSALS[platform][error.code];
    return refusal ? createFieldError(422, error.code, refusal.field, refusal.text) : error;
  }
  if (!(error instanceof MessengerError)) return error;
  return isRefusal(error)
    ? createSetupRefusedError(platform)
    : createPlatformUnreachableError(platform);
}
