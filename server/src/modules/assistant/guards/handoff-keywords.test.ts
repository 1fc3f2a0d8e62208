import { describe, expect, it } from 'vitest';
import { containsKeyword } from './handoff-keywords.ts';

type Case = [text: string, keyword: string];

describe('containsKeyword', () => {
  it.for<Case>([
    ['Get me the MANAGER!', 'manager'],
    ['manager🙏', 'manager'],
    ['Can I talk   to a\nperson?', 'talk to a person'],
    ['Позовите, пожалуйста, МЕНЕДЖЕРА', 'менеджера'],
    ['tenho uma reclamacao', 'reclamação'],
    ['ŞİKAYET etmek istiyorum', 'şikayet'],
    ['Passez-moi l’opérateur', 'opérateur'],
    ['عندي شَكوى', 'شكوى'],
    ['אפשר נציג?', 'נציג'],
    ['我要找经理', '经理'],
  ])('finds in "%s" the keyword "%s"', ([text, keyword]) => {
    expect(containsKeyword(text, [keyword])).toBe(true);
  });

  it.for<Case>([
    ['Is the deposit refundable?', 'refund'],
    ['Это невозвратный билет', 'возврат'],
    ['Can I talk to a personal trainer?', 'talk to a person'],
    ['Hello!', '!!!'],
  ])('does not find in "%s" the keyword "%s"', ([text, keyword]) => {
    expect(containsKeyword(text, [keyword])).toBe(false);
  });
});
