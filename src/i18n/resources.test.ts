import { INTERFACE_LANGUAGES } from './languages';
import { resources } from './resources';

function flattenTexts(value: unknown, path = ''): [key: string, text: string][] {
  if (typeof value !== 'object' || value === null) {
    return [[path, String(value)]];
  }
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, `${path}/${key}`));
}

function getPlaceholders(text: string): string {
  const names = [...text.matchAll(/{{\s*(\w+)|<(\w+)\s*\/?>/g)].map(
    (match) => match[1] ?? match[2],
  );
  return [...new Set(names)].sort().join();
}

const englishTexts = new Map(flattenTexts(resources.en));

describe.each(INTERFACE_LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const texts = new Map(flattenTexts(resources[language]));

    it('has every English key', () => {
      expect([...englishTexts.keys()].filter((key) => !texts.get(key))).toEqual([]);
    });

    it('has no key that English lacks', () => {
      expect([...texts.keys()].filter((key) => !englishTexts.has(key))).toEqual([]);
    });

    it('uses the same placeholders as English', () => {
      const mismatches = [...texts].filter(
        ([key, text]) => getPlaceholders(text) !== getPlaceholders(englishTexts.get(key) ?? text),
      );

      expect(mismatches).toEqual([]);
    });
  },
);
