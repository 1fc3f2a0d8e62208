import { ApiError, createFieldError } from '../../http/api-error.ts';

// The status is not 401, because the app signs out on that status.
export function createWrongPasswordError(): ApiError {
  return createFieldError(400, 'wrong_password', 'password', {
    en: 'That isn’t your current password.',
    es: 'Esa no es tu contraseña actual.',
    pt: 'Essa não é a sua senha atual.',
    de: 'Das ist nicht dein aktuelles Passwort.',
  });
}

export function createInvalidResetCodeError(): ApiError {
  return createFieldError(400, 'invalid_reset_code', 'code', {
    en: 'This code is wrong or no longer works. Check it, or ask for a new one.',
    es: 'Este código es incorrecto o ya no sirve. Revísalo o pide uno nuevo.',
    pt: 'Este código está errado ou não vale mais. Confira ou peça um novo.',
    de: 'Dieser Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
  });
}

export function createMailUnavailableError(): ApiError {
  return new ApiError(503, 'mail_unavailable', {
    en: 'Foyer isn’t set up to send email yet. Please contact whoever runs Foyer for you.',
    es: 'Foyer aún no puede enviar correos. Contacta con quien gestiona Foyer para ti.',
    pt: 'O Foyer ainda não pode enviar e-mails. Fale com quem administra o Foyer para você.',
    de: 'Foyer kann noch keine E-Mails senden. Wende dich an die Person, die Foyer für dich betreibt.',
  });
}
