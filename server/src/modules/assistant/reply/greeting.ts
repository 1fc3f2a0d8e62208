import type { ReplyLanguage } from '../../../i18n/languages.ts';
import { findUnverifiedContent } from '../guards/unverified-content.ts';
import type { ReplyContext } from './reply-types.ts';

const STANDARD_GREETINGS: Record<ReplyLanguage, (businessName: string) => string> = {
  en: (name) => `Hello! Welcome to ${name}.`,
  es: (name) => `¡Hola! Gracias por escribir a ${name}.`,
  pt: (name) => `Olá! Boas-vindas a ${name}.`,
  fr: (name) => `Bonjour ! Bienvenue chez ${name}.`,
  de: (name) => `Hallo! Willkommen bei ${name}.`,
  it: (name) => `Salve! Grazie per aver scritto a ${name}.`,
  tr: (name) => `Merhaba! ${name} olarak hoş geldiniz diyoruz.`,
  pl: (name) => `Dzień dobry! Witamy w ${name}.`,
  ru: (name) => `Здравствуйте! Добро пожаловать в ${name}.`,
  uk: (name) => `Вітаємо! Ласкаво просимо до ${name}.`,
  kk: (name) => `Сәлеметсіз бе! Бұл — ${name}. Қош келдіңіз!`,
  ar: (name) => `مرحبًا! أهلًا بكم في ${name}.`,
  he: (name) => `שלום! ברוכים הבאים אל ${name}.`,
  id: (name) => `Halo! Selamat datang di ${name}.`,
};

/**
 * The owner's greeting is written in the default language. Another language gets the model's
 * translatedGreeting, or a standard greeting if that is empty or adds a price or a link.
 */
export function getGreeting(
  { knowledge, language }: ReplyContext,
  translatedGreeting = '',
): string {
  const { business, config } = knowledge;
  if (config.greeting !== '' && language === business.defaultLanguage) return config.greeting;

  const isTranslationUsable =
    translatedGreeting !== '' &&
    findUnverifiedContent(translatedGreeting, [config.greeting]).length === 0;
  return isTranslationUsable ? translatedGreeting : STANDARD_GREETINGS[language](business.name);
}

export function needsGreeting({ knowledge, isFirstReply }: ReplyContext): boolean {
  return isFirstReply && knowledge.config.greeting !== '';
}

export function prependGreeting(
  context: ReplyContext,
  text: string,
  translatedGreeting: string,
): string {
  return needsGreeting(context) ? `${getGreeting(context, translatedGreeting)}\n\n${text}` : text;
}
