import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as pt from './locales/pt';

/** Every translation, by language and then by namespace. */
export const resources = { en, es, pt, de };
