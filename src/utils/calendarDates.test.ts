import { getMonthGrid, isDateInRange, toInstant, toWholeDaysPeriod } from './calendarDates';

it('gives the day on which daylight saving starts 23 hours', () => {
  const period = toWholeDaysPeriod(
    { firstDate: '2027-03-28', lastDate: '2027-03-28' },
    'Europe/Berlin',
  );

  expect(period).toEqual({ from: '2027-03-27T23:00:00.000Z', to: '2027-03-28T22:00:00.000Z' });
});

it('reads a time after the end of daylight saving with the new offset', () => {
  expect(toInstant('2027-11-07', '12:30', 'America/New_York')).toBe('2027-11-07T17:30:00.000Z');
});

it.each([
  [0, 5],
  [1, 4],
])('with first weekday %d puts a Friday in column %d', (firstWeekday, columnIndex) => {
  expect(getMonthGrid('2027-01-01', firstWeekday)[0]?.indexOf('2027-01-01')).toBe(columnIndex);
});

it.each(['2027-02-30', '2027-06', 'tomorrow', '2028-01-01'])('finds %s outside 2027', (date) => {
  expect(isDateInRange(date, { firstDate: '2027-01-01', lastDate: '2027-12-31' })).toBe(false);
});
