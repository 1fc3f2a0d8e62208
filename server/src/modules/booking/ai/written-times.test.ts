import { describe, expect, it } from 'vitest';
import { buildBookingContext, SATURDAY_VISIT } from '../../../../eval/booking-context.ts';
import { findTimes, findUnverifiedTimes, type TimeSources } from './written-times.ts';

const NO_SOURCES: TimeSources = { texts: [], openingHours: null, booking: buildBookingContext() };

describe('findTimes', () => {
  it.for([
    ['We have 3:30 PM free.', '3:30 PM'],
    ['Come at 3pm!', '3pm'],
    ['Freitag um 15.30 Uhr ist frei.', '15.30 Uhr'],
    ['Te espero a las 5.', '5'],
    ['Il reste 15h30.', '15h30'],
    ['Свободно в 09:15.', '09:15'],
  ] as const)('finds the time in "%s"', ([text, expectedTime]) => {
    expect(findTimes(text)).toEqual([expectedTime]);
  });

  it.for([
    'It costs $15.30.',
    'It takes 1h30.',
    'Cancel 24h ahead.',
    'We are at 12 Amber Street.',
    'Mix it 1:100.',
    'We reopen on 15.01.2027.',
  ])('finds no time in "%s"', (text) => {
    expect(findTimes(text)).toEqual([]);
  });
});

describe('findUnverifiedTimes', () => {
  it('returns a time that no source has', () => {
    expect(findUnverifiedTimes('See you at 3 pm!', NO_SOURCES)).toEqual(['3 pm']);
  });

  it.for(['Open 09:00–18:00.', 'Open 9-6.', 'Abrimos de 9 a 18.'])(
    'accepts the times of "%s" in another notation',
    (text) => {
      expect(findUnverifiedTimes('9 am to 6 pm.', { ...NO_SOURCES, texts: [text] })).toEqual([]);
    },
  );

  it('does not take any number in a source for a time', () => {
    const sources = { ...NO_SOURCES, texts: ['Cancel 3 days ahead.'] };

    expect(findUnverifiedTimes('3 pm is free.', sources)).toEqual(['3 pm']);
  });

  it('accepts the opening hours', () => {
    const openingHours = [{ weekday: 5, startTime: '09:00', endTime: '18:30' }];

    expect(findUnverifiedTimes('Until 6:30 pm.', { ...NO_SOURCES, openingHours })).toEqual([]);
  });

  it('accepts the time of the customer’s own visit', () => {
    const booking = buildBookingContext({ upcomingVisits: [SATURDAY_VISIT] });

    expect(findUnverifiedTimes('It is at 11:00.', { ...NO_SOURCES, booking })).toEqual([]);
  });
});
