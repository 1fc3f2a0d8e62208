import type { Request } from 'express';
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '../i18n/languages.ts';

export function getRequestLanguage(request: Request): InterfaceLanguage {
  const acceptedLanguage = request.acceptsLanguages(...INTERFACE_LANGUAGES);
  return INTERFACE_LANGUAGES.find((language) => language === acceptedLanguage) ?? 'en';
}
