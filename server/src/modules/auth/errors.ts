import { ApiError, createFieldError } from '../../http/api-error.ts';

export function createEmailTakenError(): ApiError {
  return createFieldError(409, 'email_taken', 'email', {
    en: 'There is already an account with this email.',
    es: 'Ya existe una cuenta con este correo.',
    pt: 'Já existe uma conta com este e-mail.',
    de: 'Mit dieser E-Mail-Adresse gibt es bereits ein Konto.',
  });
}

export function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', {
    en: 'That email and password don’t match.',
    es: 'El correo y la contraseña no coinciden.',
    pt: 'O e-mail e a senha não conferem.',
    de: 'E-Mail-Adresse und Passwort passen nicht zusammen.',
  });
}

export function createRateLimitError(minutes: number): ApiError {
  return new ApiError(429, 'rate_limited', {
    en: `Too many attempts. Try again in ${minutes} min.`,
    es: `Demasiados intentos. Vuelve a intentarlo en ${minutes} min.`,
    pt: `Muitas tentativas. Tente de novo em ${minutes} min.`,
    de: `Zu viele Versuche. Versuche es in ${minutes} Min. erneut.`,
  });
}
