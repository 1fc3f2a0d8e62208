// Measures how often the server selects the expected reply language. It calls no model.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { z } from 'zod';
import {
  REPLY_LANGUAGES,
  selectReplyLanguage,
  type LanguagePolicy,
  type ReplyLanguage,
} from '../src/i18n/languages.ts';
import { resolveReplyLanguage } from '../src/modules/assistant/language/reply-language.ts';
import { buildHistory } from '../src/modules/assistant/reply/history.ts';
import { formatPercentage } from './summary.ts';

const CHATS_PER_LANGUAGE = 200;
const MESSAGES_PER_CHAT = 5;

const rowSchema = z.object({
  text: z.string(),
  language: z.enum(REPLY_LANGUAGES),
  allowed_languages: z.array(z.enum(REPLY_LANGUAGES)),
});
type Row = z.infer<typeof rowSchema>;

interface SampleChat {
  language: ReplyLanguage;
  /** The business's other languages. */
  otherLanguages: [ReplyLanguage, ...ReplyLanguage[]];
  texts: string[];
}

const POLICY_BUILDERS: Record<string, (chat: SampleChat) => LanguagePolicy> = {
  'customer language is allowed': ({ language, otherLanguages }) => ({
    allowedLanguages: [language, ...otherLanguages],
    defaultLanguage: otherLanguages[0],
  }),
  'customer language is the default': ({ language, otherLanguages }) => ({
    allowedLanguages: [language, ...otherLanguages],
    defaultLanguage: language,
  }),
  'customer language is the default, and all are allowed': ({ language }) => ({
    allowedLanguages: REPLY_LANGUAGES,
    defaultLanguage: language,
  }),
  'customer language is not allowed': ({ otherLanguages }) => ({
    allowedLanguages: otherLanguages,
    defaultLanguage: otherLanguages[0],
  }),
};

function toSampleChat(language: ReplyLanguage, rows: Row[]): SampleChat {
  const [firstLanguage, ...remainingLanguages] = new Set(
    rows.flatMap((row) => row.allowed_languages).filter((allowed) => allowed !== language),
  );
  if (!firstLanguage) {
    throw new Error(`allowed_languages of language ${language} names no other language`);
  }
  return {
    language,
    otherLanguages: [firstLanguage, ...remainingLanguages],
    texts: rows.map(({ text }) => text),
  };
}

function sampleChats(rows: Row[]): SampleChat[] {
  return REPLY_LANGUAGES.flatMap((language, seed) => {
    const chatRows = fc.shuffledSubarray(
      rows.filter((row) => row.language === language),
      { minLength: MESSAGES_PER_CHAT, maxLength: MESSAGES_PER_CHAT },
    );
    return fc
      .sample(fc.noBias(chatRows), { numRuns: CHATS_PER_LANGUAGE, seed })
      .map((sample) => toSampleChat(language, sample));
  });
}

function countCorrectReplies(chat: SampleChat, policy: LanguagePolicy): number {
  const expectedLanguage = selectReplyLanguage(chat.language, policy);
  const conversation: Parameters<typeof buildHistory>[0] = [];
  let storedLanguage: string | null = null;
  let correctCount = 0;

  for (const body of chat.texts) {
    conversation.push({ sender: 'customer', body });
    const { language, detectedLanguage } = resolveReplyLanguage(
      buildHistory(conversation),
      storedLanguage,
      policy,
    );
    storedLanguage = detectedLanguage ?? storedLanguage;
    if (language === expectedLanguage) correctCount += 1;
    conversation.push({ sender: 'ai', body: '' });
  }
  return correctCount;
}

const [dataPath] = process.argv.slice(2);
if (!dataPath) {
  console.error(
    'Usage: npx tsx eval/reply-language.ts DATA_PATH\nDATA_PATH is a JSON Lines file with text, language and allowed_languages.',
  );
  process.exit(1);
}

const lines = readFileSync(dataPath, 'utf8').trim().split('\n');
const chats = sampleChats(lines.map((line) => rowSchema.parse(JSON.parse(line))));

console.log(`${chats.length} chats of ${MESSAGES_PER_CHAT} messages`);
for (const [description, buildPolicy] of Object.entries(POLICY_BUILDERS)) {
  const correctCount = chats.reduce(
    (total, chat) => total + countCorrectReplies(chat, buildPolicy(chat)),
    0,
  );
  console.log(
    `${description}: ${formatPercentage(correctCount, chats.length * MESSAGES_PER_CHAT)}`,
  );
}
