import {
  CredentialsError,
  type CredentialsErrorCode,
} from '../../adapters/messengers/channel-adapter.ts';
import { isRefusal } from '../../adapters/messengers/credentials.ts';
import { MessengerError, type Platform } from '../../adapters/messengers/messenger.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import type { LocalizedText } from '../../i18n/languages.ts';

const PLATFORM_NAMES: Record<Platform, string> = {
  telegram: 'Telegram',
  whatsapp: 'WhatsApp',
  instagram: 'Instagram',
};

const LOGIN_EXPIRED_TEXT: LocalizedText = {
  en: 'That sign-in has expired. Please start it again in Foyer.',
  es: 'Ese inicio de sesión caducó. Empiézalo de nuevo en Foyer.',
  pt: 'Esse login expirou. Comece de novo no Foyer.',
  de: 'Diese Anmeldung ist abgelaufen. Bitte starte sie in Foyer neu.',
};

const CREDENTIALS_REFUSALS: Record<
  Platform,
  Partial<Record<CredentialsErrorCode, { field: string; text: LocalizedText }>>
> = {
  telegram: {
    invalid_token: {
      field: 'botToken',
      text: {
        en: 'Telegram doesn’t know this code. Copy it again from BotFather’s message.',
        es: 'Telegram no reconoce este código. Cópialo de nuevo del mensaje de BotFather.',
        pt: 'O Telegram não reconhece este código. Copie de novo da mensagem do BotFather.',
        de: 'Telegram kennt diesen Code nicht. Kopiere ihn noch einmal aus der Nachricht von BotFather.',
      },
    },
    business_mode_disabled: {
      field: 'botToken',
      text: {
        en: 'Secretary Mode is off for this bot. Turn it on in BotFather, then try again.',
        es: 'Secretary Mode está desactivado en este bot. Actívalo en BotFather y vuelve a intentarlo.',
        pt: 'O Secretary Mode está desativado neste bot. Ative no BotFather e tente de novo.',
        de: 'Der Secretary Mode ist für diesen Bot aus. Schalte ihn in BotFather ein und versuche es erneut.',
      },
    },
  },
  whatsapp: {
    invalid_token: {
      field: 'accessToken',
      text: {
        en: 'Meta doesn’t accept this token. Create a new one and paste all of it.',
        es: 'Meta no acepta este token. Crea uno nuevo y pégalo completo.',
        pt: 'A Meta não aceita este token. Crie um novo e cole-o por inteiro.',
        de: 'Meta akzeptiert diesen Token nicht. Erstelle einen neuen und füge ihn vollständig ein.',
      },
    },
    permission_missing: {
      field: 'accessToken',
      text: {
        en: 'This token lacks a permission. Create a new one with both WhatsApp permissions ticked.',
        es: 'A este token le falta un permiso. Crea uno nuevo con los dos permisos de WhatsApp marcados.',
        pt: 'Falta uma permissão neste token. Crie um novo com as duas permissões do WhatsApp marcadas.',
        de: 'Diesem Token fehlt eine Berechtigung. Erstelle einen neuen mit beiden WhatsApp-Berechtigungen.',
      },
    },
    invalid_app_secret: {
      field: 'appSecret',
      text: {
        en: 'This secret doesn’t belong to the token’s app. Copy it again.',
        es: 'Esta clave no pertenece a la app del token. Cópiala de nuevo.',
        pt: 'Esta chave não pertence ao app do token. Copie de novo.',
        de: 'Dieser Geheimcode gehört nicht zur App des Tokens. Kopiere ihn noch einmal.',
      },
    },
    unknown_business_account: {
      field: 'businessAccountId',
      text: {
        en: 'The token has no access to this account. Check the ID, and that the account is assigned to your system user.',
        es: 'El token no tiene acceso a esta cuenta. Revisa el ID y que la cuenta esté asignada a tu usuario del sistema.',
        pt: 'O token não tem acesso a esta conta. Confira o ID e se a conta está atribuída ao seu usuário do sistema.',
        de: 'Der Token hat keinen Zugriff auf dieses Konto. Prüfe die ID und ob das Konto deinem Systemnutzer zugewiesen ist.',
      },
    },
    unknown_phone_number: {
      field: 'phoneNumberId',
      text: {
        en: 'This account has no number with this ID. Copy the “Phone number ID”, not the phone number itself.',
        es: 'Esta cuenta no tiene un número con este ID. Copia el «identificador del número», no el número de teléfono.',
        pt: 'Esta conta não tem um número com este ID. Copie a “identificação do número”, não o número de telefone.',
        de: 'Dieses Konto hat keine Nummer mit dieser ID. Kopiere die „Telefonnummer-ID“, nicht die Nummer selbst.',
      },
    },
  },
  instagram: {
    invalid_token: { field: 'code', text: LOGIN_EXPIRED_TEXT },
    permission_missing: {
      field: 'code',
      text: {
        en: 'Foyer needs access to your messages. Sign in again and leave that switch on.',
        es: 'Foyer necesita acceso a tus mensajes. Inicia sesión de nuevo y deja esa opción activada.',
        pt: 'O Foyer precisa de acesso às suas mensagens. Entre de novo e deixe essa opção ativada.',
        de: 'Foyer braucht Zugriff auf deine Nachrichten. Melde dich erneut an und lass diesen Schalter an.',
      },
    },
  },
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
