import { createDateFormatters } from './dateFormatters';

const losAngeles = createDateFormatters({ locale: 'en-US', timeZone: 'America/Los_Angeles' });

describe('createDateFormatters', () => {
  it('formats an instant in the given time zone', () => {
    expect(losAngeles.formatTime('2027-01-15T23:30:00Z')).toMatch(/^3:30\sPM$/);
  });

  it('does not shift a calendar date', () => {
    expect(losAngeles.formatDate('2027-01-15')).toBe('Fri, Jan 15');
  });

  it('does not shift a time of day', () => {
    expect(losAngeles.formatTimeOfDay('09:00')).toMatch(/^9:00\sAM$/);
  });

  it('uses the date order and names of the locale', () => {
    const { formatDate } = createDateFormatters({ locale: 'de' });

    expect(formatDate('2027-01-15', 'long')).toBe('Freitag, 15. Januar');
  });

  it('follows the 24-hour setting in a 12-hour locale', () => {
    const { formatTimeOfDay } = createDateFormatters({ locale: 'en-US', uses24HourClock: true });

    expect(formatTimeOfDay('15:30')).toBe('15:30');
  });

  it('names weekday 0 Sunday', () => {
    expect(losAngeles.formatWeekday(0)).toBe('Sunday');
  });

  it('returns the calendar date in the time zone', () => {
    expect(losAngeles.toCalendarDate('2027-01-01T03:00:00Z')).toBe('2026-12-31');
  });

  it('counts the 23-hour day of a daylight-saving change as one day', () => {
    expect(losAngeles.getDayOffset('2027-03-14T08:00:00Z', new Date('2027-03-15T07:00:00Z'))).toBe(
      -1,
    );
  });
});
