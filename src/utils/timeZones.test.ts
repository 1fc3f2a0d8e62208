import { getTimeZoneOptions } from './timeZones';

it.each([
  ['America/New_York', 'New York'],
  ['Asia/Calcutta', 'Kolkata'],
  ['UTC', 'UTC'],
])('lists the selected time zone %s once, as %s', (timeZone, expectedLabel) => {
  const matchingOptions = getTimeZoneOptions(timeZone, 'en').filter(
    ({ value }) => value === timeZone,
  );

  expect(matchingOptions).toMatchObject([{ label: expectedLabel }]);
});

it.each([
  ['en', 'Vienna', 'Austria'],
  ['de', 'Wien', 'Österreich'],
  ['es', 'Viena', 'Austria'],
  ['pt', 'Viena', 'Áustria'],
] as const)('names the city and its country in %s', (language, label, description) => {
  const option = getTimeZoneOptions('UTC', language).find(({ value }) => value === 'Europe/Vienna');

  expect(option).toMatchObject({ label, description });
});

it('keeps the English name of a translated city searchable', () => {
  const option = getTimeZoneOptions('UTC', 'de').find(({ label }) => label === 'Wien');

  expect(option?.keywords).toContain('Vienna');
});

it('sorts an accented city among those of its base letter', () => {
  const labels = getTimeZoneOptions('UTC', 'pt').map(({ label }) => label);

  expect(labels.indexOf('São Paulo')).toBeLessThan(labels.indexOf('Seul'));
});
