import { getTimeZoneOptions } from './timeZones';

it.each([
  ['America/New_York', 'New York'],
  ['Asia/Calcutta', 'Kolkata'],
  ['UTC', 'UTC'],
])('lists the selected time zone %s once, as %s', (timeZone, expectedLabel) => {
  const matchingOptions = getTimeZoneOptions(timeZone).filter(({ value }) => value === timeZone);

  expect(matchingOptions).toMatchObject([{ label: expectedLabel }]);
});
