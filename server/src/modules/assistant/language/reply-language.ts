import { selectReplyLanguage, type LanguagePolicy } from '../../../i18n/languages.ts';
import type { HistoryMessage, LanguageSelection } from '../reply/reply-types.ts';
import { detectLanguage, type LanguageDetection } from './detect-language.ts';

function detectCustomerLanguages(messages: HistoryMessage[]): LanguageDetection[] {
  return messages
    .filter(({ sender, purpose }) => sender === 'customer' && purpose !== 'start_command')
    .flatMap(({ body }) => detectLanguage(body) ?? []);
}

/** Returns the latest language, taking one of low confidence only if there is no other. */
function guessLanguage(
  history: HistoryMessage[],
  unansweredDetections: LanguageDetection[],
): string | null {
  const detections = [
    ...detectCustomerLanguages(history.filter(({ isUnanswered }) => !isUnanswered)),
    ...unansweredDetections,
  ];
  const detection =
    detections.findLast(({ confidence }) => confidence !== 'low') ?? detections.at(-1);
  return detection?.language ?? null;
}

/**
 * The customer's language is, in order of precedence: a detection of high confidence in an
 * unanswered message, storedLanguage, and a guess from the whole history.
 */
export function resolveReplyLanguage(
  history: HistoryMessage[],
  storedLanguage: string | null,
  policy: LanguagePolicy,
): LanguageSelection {
  const detections = detectCustomerLanguages(history.filter(({ isUnanswered }) => isUnanswered));
  const detectedLanguage =
    detections.findLast(({ confidence }) => confidence === 'high')?.language ?? null;

  const customerLanguage = detectedLanguage ?? storedLanguage ?? guessLanguage(history, detections);
  return {
    language: selectReplyLanguage(customerLanguage, policy),
    detectedLanguage: detectedLanguage === storedLanguage ? null : detectedLanguage,
  };
}
