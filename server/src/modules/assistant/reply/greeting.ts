import type { ReplyLanguage } from '../../../i18n/languages.ts';
import type { AssistantKnowledge } from '../knowledge.ts';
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

/** The owner's greeting is written in the default language. Other languages get a standard one. */
export function getGreeting(
  { business, config }: AssistantKnowledge,
  language: ReplyLanguage,
): string {
  const hasOwnGreeting = config.greeting !== '' && language === business.defaultLanguage;
  return hasOwnGreeting ? config.greeting : STANDARD_GREETINGS[language](business.name);
}

export function needsGreeting({ knowledge, isFirstReply }: ReplyContext): boolean {
  return isFirstReply && knowledge.config.greeting !== '';
}

export function prependGreeting(context: ReplyContext, text: string): string {
  return needsGreeting(context)
    ? `${getGreeting(context.knowledge, context.language)}\n\n${text}`
    : text;
}
