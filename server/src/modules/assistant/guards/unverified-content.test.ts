import { describe, expect, it } from 'vitest';
import { findUnverifiedContent } from './unverified-content.ts';

type Case = [reply: string, source: string];

describe('prices and percentages', () => {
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
    ['It is $45.', 'Haircut: 45'],
    ['It is $45.', 'Haircut $45 120 min'],
    ['Harganya Rp 1,5 juta.', 'Paket Rp 1.500.000'],
    ['Это 5000 ₽.', 'Маникюр 5 тысяч рублей'],
    ['Son 5 mil pesos.', 'Corte: $5.000'],
    ['It is forty dollars.', 'A trim is Forty Dollars'],
    ['Students get 10% off.', 'Studenten: 10 Prozent Rabatt'],
    ['We open at 9:30 and need 45 minutes.', ''],
    ['It takes about 40 minutes, so until around 5:30.', ''],
    ['Tuesday: 9-18. Wednesday: 09:00-18:00.', ''],
    ['Two stylists take payment in euros.', ''],
    ['Temos 2 livres.', ''],
    ['That’s 45.', 'Haircut: $45'],
    ['It’s 40 minutes.', ''],
    ['It’s 30, maybe 45 minutes.', ''],
    ['A cut takes half an hour, with colour it is 90.', ''],
    ['So that’s 12, then.', ''],
    ['That’s 4155550100, right?', ''],
    ['Un 10 por ciento menos.', 'Students: 10% off'],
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
    ['It is 99 US dollars.', 'Haircut: $45', '$99'],
    ['It is about 40', 'Haircut: $45', '40'],
    ['It is around 40 for a trim.', 'Haircut: $45', '40'],
    ['Haircut: 45\nPerm: 80', 'Haircut: $45', '80'],
    ['It costs 45.', 'We open at 9:45.', '45'],
    ['You get 20% off.', 'Fringe trim: $20', '20%'],
    ['Size %20 indirim var.', '', '20%'],
    ['It is forty dollars.', 'Haircut: $45', 'forty dollars'],
    ['Take twenty percent off.', '', 'twenty percent'],
    ['Son cuarenta y cinco euros.', '', 'cinco euros'],
    ['Das macht fünfundvierzig Euro.', '', 'fünfundvierzig euro'],
    ['That’s 40.', 'Haircut: $45', '40'],
    ['It takes an hour. That’s 40.', 'Haircut: $45', '40'],
    ['Das macht 39,50.', 'Haircut: $45', '39.5'],
    ['Cobramos 25 por la barba.', 'Haircut: $45', '25'],
    ['Take 20 per cent off.', 'Fringe trim: $20', '20%'],
    ['Faço dez por cento.', '', 'dez percent'],
    ['Это пятьсот рублей.', '', 'пятьсот рублей'],
    ['السعر أربعون دولار', '', 'أربعون دولار'],
  ])('rejects "%s" given "%s"', ([reply, source, unverified]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([unverified]);
  });
});

describe('offers', () => {
  it.for<Case>([
    ['We have a free slot at 3.', ''],
    ['Feel free to write again.', ''],
    ['Nora is free for a haircut.', ''],
    ['I can look for free times.', ''],
    ['We have a free consultation slot.', ''],
    ['Ask for our ammonia-free treatment.', ''],
    ['The treatment is free of parabens.', ''],
    ['Sorry, we can’t do it for free.', ''],
    ['Die Beratung ist nicht kostenlos.', ''],
    ['La consultation n’est pas gratuite.', ''],
    ['Parking is free.', 'Free parking behind the building.'],
    ['Parking is free.', 'Парковка бесплатная.'],
    ['The consultation is free.', 'price 0 USD'],
    ['Children pay half price.', 'Kinder: 50 % Rabatt'],
    ['Kids pay half price.', 'Kids pay half.'],
    ['Kids pay half price.', 'Kids: 1/2 price'],
    ['Para reservar, pague um sinal de R$ 20.', 'Sinal de R$ 20 para reservar.'],
    ['Estamos na Rua Nossa Senhora de Graça.', ''],
    ['The 3 pm class is free, shall I book it?', ''],
    ['Nora has a free haircut opening.', ''],
    ['Please see our calendar for free dates.', ''],
    ['The consultation is free.', 'Consultation: 0'],
    ['The consultation is free.', 'Consultation 0 EUR'],
    ['The consultation is free.', 'Beratung: 0,00 €'],
    ['Die Beratung ist kostenlos.', 'Die Beratung kostet bei uns nichts.'],
    ['Parking is free.', 'You do not pay for parking.'],
    ['Parking is free.', 'Parking is free on Saturday.'],
    ['Parking is free.', 'Is parking free on Saturday?'],
    ['Children come for free.', 'Children are free on Sunday.'],
    ['Der Eintritt ist kostenlos.', 'Eintritt frei'],
    ['The wash is at no extra charge.', 'Every haircut comes with a wash.'],
    ['The wash is free.', 'Our services include a wash.'],
    ['The wash is free.', 'A wash is included. Prices include VAT.'],
    ['The trim is free.', 'Trim: free\nAppointments by phone'],
    ['The first visit is free.', 'Your first appointment is free.'],
    ['You can cancel free of charge up to 24 hours before.', 'Late cancellations cost $20.'],
    ['If you reschedule early, there is no charge.', 'Under 24 hours’ notice costs $20.'],
    ['Sie können vorher kostenlos stornieren.', 'Bei späten Absagen berechnen wir 20 €.'],
    ['Puedes cancelar sin coste el día antes.', 'Las cancelaciones tardías se cobran.'],
    ['Você pode cancelar sem custo até a véspera.', 'Cancelamentos tardios são cobrados.'],
  ])('accepts "%s" given "%s"', ([reply, source]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([]);
  });

  it.for<[...Case, unverified: string]>([
    ['The consultation is free.', 'Feel free to ask for a free slot.', 'consultation is free'],
    ['Don’t worry, we do it for free.', 'Haircut: $45', 'for free'],
    ['There is no charge.', 'Haircut: $45', 'no charge'],
    ['Die Beratung ist kostenlos.', 'Farbe: 90,00 €', 'kostenlos'],
    ['A avaliação é grátis.', '', 'gratis'],
    ['Children pay half price.', 'Haircut: $50', 'half price'],
    ['Children pay half price.', 'Free parking.', 'half price'],
    ['Children pay half price.', 'A cut takes half an hour.', 'half price'],
    ['Hoy hay 2x1.', '', '2x1'],
    ['Leve dois, pague um.', 'Pague um sinal para reservar.', 'pague um'],
    ['We can do it for free tomorrow.', '', 'for free'],
    ['You can cancel free of charge.', 'Haircut: $45', 'free of charge'],
    ['You can cancel. The haircut is free.', 'Late cancellations cost $20.', 'haircut is free'],
  ])('rejects "%s" given "%s"', ([reply, source, unverified]) => {
    expect(findUnverifiedContent(reply, [source])).toEqual([unverified]);
  });

  it.for([
    'Prices include VAT.',
    'Alle Preise inklusive 19 % MwSt.',
    'IVA incluido',
    'Services include cuts and colour.',
    'Are you free on Friday?',
    'Nora is free tomorrow.',
    'Um 15 Uhr ist noch frei.',
    'Our products are silicone-free.',
    'Haircut: 45.00 €',
  ])('finds no free offer in the source "%s"', (source) => {
    expect(findUnverifiedContent('The haircut is free.', [source])).toEqual(['haircut is free']);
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
    ['See http://intranet/pay', 'https://example.com'],
    ['Write to refunds@example.com', 'hello@example.com'],
  ])('rejects "%s" given "%s"', ([reply, source]) => {
    expect(findUnverifiedContent(reply, [source])).toHaveLength(1);
  });
});
