import { getNextStatuses } from './visitRules';

const NOW = new Date('2027-01-14T12:00Z');

it('offers only confirmation before a booked visit starts', () => {
  expect(getNextStatuses({ status: 'booked', startsAt: '2027-01-14T12:01Z' }, NOW)).toEqual([
    'confirmed',
  ]);
});

it('offers completed and no-show once a visit has started', () => {
  expect(getNextStatuses({ status: 'confirmed', startsAt: '2027-01-14T12:00Z' }, NOW)).toEqual([
    'completed',
    'no_show',
  ]);
});

it('lets a no-show be corrected to completed', () => {
  expect(getNextStatuses({ status: 'no_show', startsAt: '2027-01-13T12:00Z' }, NOW)).toEqual([
    'completed',
  ]);
});

it('offers nothing for a cancelled visit', () => {
  expect(getNextStatuses({ status: 'cancelled', startsAt: '2027-01-15T12:00Z' }, NOW)).toEqual([]);
});
