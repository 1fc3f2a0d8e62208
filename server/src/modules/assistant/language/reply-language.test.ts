import { describe, expect, it } from 'vitest';
import { REPLY_LANGUAGES, type LanguagePolicy } from '../../../i18n/languages.ts';
import { buildHistory } from '../reply/history.ts';
import type { LanguageSelection } from '../reply/reply-types.ts';
import { resolveReplyLanguage } from './reply-language.ts';

const ALL_LANGUAGES: LanguagePolicy = { allowedLanguages: REPLY_LANGUAGES, defaultLanguage: 'en' };
const GERMAN_QUESTION = 'Haben Sie morgen noch einen Termin frei?';

function resolveMessageLanguage(
  body: string,
  storedLanguage: string | null,
  policy = ALL_LANGUAGES,
): LanguageSelection {
  return resolveReplyLanguage(buildHistory([{ sender: 'customer', body }]), storedLanguage, policy);
}

describe('resolveReplyLanguage', () => {
  it('switches to the language of a full sentence and reports it for storing', () => {
    expect(resolveMessageLanguage(GERMAN_QUESTION, 'es')).toEqual({
      language: 'de',
      detectedLanguage: 'de',
    });
  });

  it('uses the default language when the detected one is not allowed', () => {
    const policy: LanguagePolicy = { allowedLanguages: ['es', 'en'], defaultLanguage: 'es' };

    expect(resolveMessageLanguage(GERMAN_QUESTION, null, policy)).toEqual({
      language: 'es',
      detectedLanguage: 'de',
    });
  });

  it.for([
    'ok',
    'OK 👍',
    '15:30',
    'thanks',
    '+1 (202) 555-0143',
    'Mary Jane Watson',
    'https://example.com/what-is-the-price',
  ])('keeps the stored language after "%s"', (body) => {
    expect(resolveMessageLanguage(body, 'es')).toEqual({ language: 'es', detectedLanguage: null });
  });

  it.for([
    { body: '¡Hola!', language: 'es' },
    { body: 'да', language: 'ru' },
    { body: 'Guten Tag', language: 'de' },
    { body: 'balayage price?', language: 'en' },
  ])('answers a first $body in $language without storing the language', ({ body, language }) => {
    expect(resolveMessageLanguage(body, null)).toEqual({ language, detectedLanguage: null });
  });

  it('keeps the language of an earlier greeting after a message without a language', () => {
    const history = buildHistory([
      { sender: 'customer', body: 'hola' },
      { sender: 'ai', body: '¡Hola!' },
      { sender: 'customer', body: '15:30' },
    ]);

    expect(resolveReplyLanguage(history, null, ALL_LANGUAGES).language).toBe('es');
  });

  it.for(['manicure', 'Balayage?', 'gel manicure'])(
    'answers the treatment name "%s" in the default language',
    (body) => {
      expect(resolveMessageLanguage(body, null).language).toBe('en');
    },
  );

  it.for(['maria garcia lopez', 'Maria de la Cruz'])(
    'keeps a language that is not stored yet after the name "%s"',
    (body) => {
      const history = buildHistory([
        { sender: 'customer', body: 'Guten Tag' },
        { sender: 'ai', body: 'Auf welchen Namen?' },
        { sender: 'customer', body },
      ]);

      expect(resolveReplyLanguage(history, null, ALL_LANGUAGES).language).toBe('de');
    },
  );
});
