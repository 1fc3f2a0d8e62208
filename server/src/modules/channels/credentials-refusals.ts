import type { CredentialsErrorCode } from '../../adapters/messengers/channel-adapter.ts';
import type { Platform } from '../../adapters/messengers/messenger.ts';
import type { LocalizedText } from '../../i18n/languages.ts';

export const LOGIN_EXPIRED_TEXT: LocalizedText = {
  en: 'That sign-in has expired. Please start it again in Foyer.',
  es: 'Ese inicio de sesión caducó. Empiézalo de nuevo en Foyer.',
  pt: 'Esse login expirou. Comece de novo no Foyer.',
  de: 'Diese Anmeldung ist abgelaufen. Bitte starte sie in Foyer neu.',
};

/** The request field that each refusal belongs to, and what the owner reads under it. */
export const CREDENTIALS_REFUSALS: Record<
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
    temporary_token: {
      field: 'accessToken',
      text: {
        en: 'This token expires, and WhatsApp would stop working. Create one for a system user and choose Never for expiry.',
        es: 'Este token caduca y WhatsApp dejaría de funcionar. Crea uno para un usuario del sistema y elige que nunca caduque.',
        pt: 'Este token expira, e o WhatsApp pararia de funcionar. Crie um para um usuário do sistema e escolha nunca expirar.',
        de: 'Dieser Token läuft ab, dann ginge WhatsApp nicht mehr. Erstelle einen für einen Systemnutzer und wähle als Ablauf Nie.',
      },
    },
    registration_refused: {
      field: 'phoneNumberId',
      text: {
        en: 'Meta didn’t activate this number. In WhatsApp Manager, check that it’s verified and that two-step verification is off, then try again.',
        es: 'Meta no activó este número. En el Administrador de WhatsApp, comprueba que esté verificado y sin verificación en dos pasos, y vuelve a intentarlo.',
        pt: 'A Meta não ativou este número. No Gerenciador do WhatsApp, confira se ele está verificado e sem a confirmação em duas etapas, e tente de novo.',
        de: 'Meta hat diese Nummer nicht aktiviert. Prüfe im WhatsApp Manager, ob sie bestätigt und die zweistufige Verifizierung aus ist, und versuche es erneut.',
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
