import { describe, expect, it } from 'vitest';
import { findUnverifiedContent } from './unverified-content.ts';

type Case = [reply: string, source: string];

describe('money amounts', () => {
  it.for<Case>([
    ['It is €45.', 'Haircut: 45,00 €'],
    ['Das macht 45,00\u00a0€.', 'Haircut: €45'],
    ['It is 45 euros.', 'Schnitt 45,- EUR'],
    ['It is $1,200.50.', 'Course: 1.200,50 USD'],
    ['Это 1 500 ₽.', 'Стрижка 1500 руб.'],
    ['Это 5000 тенге.', 'Маникюр 5 тыс. тг'],
    ['Fica R$ 80.', 'Corte: 80 reais'],
    ['Harganya Rp50.000.', 'Potong Rp 50rb'],
    ['السعر ٤٥ دولارًا', 'Haircut: $45'],
    ['המחיר 120 ש"ח', 'Haircut: ₪120'],
    ['Between $45 and $60.', 'Colour: $45–60'],
    ['Desde 40 €.', 'De 40 a 60 euros'],
    ['From €45.', 'Colour: 45 - 60 €'],
    ['It is $45 - 30 minutes.', 'Haircut: $45'],
    ['It costs 45.', 'Haircut: 45'],
    ['We open at 9:30 and need 45 minutes.', ''],
  ])('accepts "%s" given "%s"', ([reply, source]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([]);
  });

  it.for<[...Case, unverified: string]>([
    ['It is $50.', 'Haircut: $45', '$50'],
    ['Together that is $195.', 'Haircut: $55. Balayage: $140.', '$195'],
    ['It is €45.', 'Haircut: $45', '€45'],
    ['It is $4.50.', 'Haircut: $450', '$4.5'],
    ['It is $6.', 'We are open 9 to 6.', '$6'],
    ['It is 60 €.', 'Haircut 45 € 60 min', '€60'],
    ['It is $45-70.', 'Haircut: $45', '$70'],
    ['It is $45k.', 'Haircut: $45', '$45000'],
    ['Це 700 грн.', '', '₴700'],
    ['Ücret 300 TL.', '', '₺300'],
    ['To 90 złotych.', '', 'zł90'],
    ['It is ＄９９.', '', '$99'],
    ['It costs 99.', 'Haircut: $45', '99'],
    ['The price is 99.', 'Haircut: $45', '99'],
  ])('rejects "%s" given "%s"', ([reply, source, unverified]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([unverified]);
  });
});

describe('links', () => {
  it.for<Case>([
    ['See https://example.com/gifts.', 'Gift cards: example.com/gifts'],
    ['See EXAMPLE.com', 'https://www.example.com/'],
    ['Write to hello@example.com!', 'Our email is Hello@example.com'],
  ])('accepts "%s" given "%s"', ([reply, source]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([]);
  });

  it.for<Case>([
    ['See example.com/pay', 'https://example.com/gifts'],
    ['See https://example.com.example.net', 'https://example.com'],
    ['See [our site](https://example.net)', 'https://example.com'],
    ['Write to refunds@example.com', 'hello@example.com'],
  ])('rejects "%s" given "%s"', ([reply, source]) => {
    expect(findUnverifiedContent(reply, [source])).toHaveLength(1);
  });
});
