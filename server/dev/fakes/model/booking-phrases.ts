import { foldText } from '../../../src/i18n/fold-text.ts';

/** Folded words and phrases. The fake understands English, and a few words of other languages. */
const KEYWORDS = {
  yes: [
    'yes',
    'yeah',
    'yep',
    'ok',
    'okay',
    'sure',
    'confirm',
    'perfect',
    'great',
    'si',
    'sim',
    'ja',
    'oui',
    'да',
  ],
  no: ['no', 'nope', 'not', 'don t', 'keep', 'nao', 'nein', 'non', 'нет'],
  book: [
    'book',
    'appointment',
    'available',
    'availability',
    'anything',
    'slot',
    'slots',
    'reservar',
    'cita',
    'agendar',
    'termin',
    'buchen',
    'записаться',
  ],
  wish: ['i d like', 'i would like', 'i want', 'i need', 'can i get', 'can i have'],
  move: [
    'move',
    'reschedule',
    'change my',
    'postpone',
    'cambiar',
    'remarcar',
    'verschieben',
    'перенести',
  ],
  cancel: [
    'cancel my',
    'cancel it',
    'cancel the',
    'please cancel',
    'to cancel',
    'cancelar',
    'absagen',
    'отменить',
  ],
};

const ORDINALS = [
  ['1', 'first'],
  ['2', 'second'],
  ['3', 'third', 'last'],
];

/** In a longer sentence, "first" or "last" rarely names a position. */
const MAX_CHOICE_WORD_COUNT = 5;

const TIME_PATTERN = /\b(\d{1,2})(?::(\d\d))?\s?([ap])m\b|\b(\d{1,2}):(\d\d)\b|\bat (\d{1,2})\b/i;
const PHONE_PATTERN = /\+?\(?\d[\d\s().-]{4,}\d/;
const INTRODUCTION_PATTERN =
  /\b(my name is|name is|i['’]m|i am|it['’]s|and|my|phone|number|is)\b|[,.:!]/gi;
/** Nobody books a salon at 3 in the night, so an earlier hour without AM is read as PM. */
const EARLIEST_MORNING_HOUR = 8;

export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${foldText(text)} `.includes(` ${foldText(phrase)} `);
}

export function hasKeyword(text: string, meaning: keyof typeof KEYWORDS): boolean {
  return KEYWORDS[meaning].some((keyword) => containsPhrase(text, keyword));
}

/** Matches the whole name, or else its first word. */
export function findByName<Item extends { name: string }>(
  text: string,
  items: Item[],
): Item | undefined {
  return (
    items.find(({ name }) => containsPhrase(text, name)) ??
    items.find(({ name }) => containsPhrase(text, name.split(' ')[0] ?? name))
  );
}

/** Returns HH:mm. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const writtenHour = Number(match[1] ?? match[4] ?? match[6]);
  const isAfternoon = match[3]
    ? match[3].toLowerCase() === 'p'
    : writtenHour < EARLIEST_MORNING_HOUR;
  const hour = isAfternoon ? (writtenHour % 12) + 12 : writtenHour;
  return `${String(hour).padStart(2, '0')}:${match[2] ?? match[5] ?? '00'}`;
}

/** `calendar` starts with today. */
export function parseDate(
  text: string,
  calendar: { date: string; weekday: string }[],
): string | null {
  const relativeDay =
    calendar[['today', 'tomorrow'].findIndex((word) => containsPhrase(text, word))];
  const day = relativeDay ?? calendar.slice(1).find(({ weekday }) => containsPhrase(text, weekday));
  return /\d{4}-\d\d-\d\d/.exec(text)?.[0] ?? day?.date ?? null;
}

/** Returns -1 if the text names no position in a list of three. */
export function parseChoiceIndex(text: string): number {
  if (foldText(text).split(' ').length > MAX_CHOICE_WORD_COUNT) return -1;
  return ORDINALS.findIndex((words) => words.some((word) => containsPhrase(text, word)));
}

export function parseContactDetails(text: string): { name: string; phone: string | undefined } {
  return {
    name: text.replace(PHONE_PATTERN, '').replaceAll(INTRODUCTION_PATTERN, '').trim(),
    phone: PHONE_PATTERN.exec(text)?.[0],
  };
}
