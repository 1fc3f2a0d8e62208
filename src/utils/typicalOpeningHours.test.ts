import { getTypicalOpeningHours } from './typicalOpeningHours';

it('starts the typical working week on Sunday where that is the custom', () => {
  const weekdays = getTypicalOpeningHours('clinic', 'IL').map(({ weekday }) => weekday);

  expect(weekdays).toEqual([0, 1, 2, 3, 4]);
});
