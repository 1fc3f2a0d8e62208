import { selectReplyLanguage, type LanguagePolicy } from '../../../i18n/languages.ts';
import type { HistoryMessage, LanguageSelection } from '../reply/reply-types.ts';
import { detectLanguage, type LanguageDetection } from './detect-language.ts';

function detectLanguages(messages: HistoryMessage[]): LanguageDetection[] {
  return messages
    .filter(({ purpose }) => purpose !== 'start_command')
    .flatMap(({ body }) => detectLanguage(body) ?? []);
}

/**
 * The customer's language is, in order of precedence: a reliable detection in an unanswered
 * message, storedLanguage, and the latest unreliable detection in the history.
 */
export function resolveReplyLanguage(
  history: HistoryMessage[],
  storedLanguage: string | null,
  policy: LanguagePolicy,
): LanguageSelection {
  const answeredMessages = history.filter(
    ({ sender, isUnanswered }) => sender === 'customer' && !isUnanswered,
  );
  const detections = detectLanguages(history.filter(({ isUnanswered }) => isUnanswered));
  const reliableLanguage = detections.findLast(({ isReliable }) => isReliable)?.language ?? null;

  const customerLanguage =
    reliableLanguage ??
    storedLanguage ??
    detections.at(-1)?.language ??
    detectLanguages(answeredMessages).at(-1)?.language ??
    null;
  return {
    language: selectReplyLanguage(customerLanguage, policy),
    detectedLanguage: reliableLanguage === storedLanguage ? null : reliableLanguage,
  };
}
