import { formatDate, parseCalendarDate, toCalendarDate } from '../dates';

// Through UTC, 00:30 falls on the previous day east of Greenwich, and 23:30 on the next day west.
it.each([0, 23])('keeps the day of a date picked at %i:30', (hour) => {
  expect(toCalendarDate(new Date(2027, 5, 12, hour, 30))).toBe('2027-06-12');
});

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-06-12')).toEqual(new Date(2027, 5, 12));
});

it('formats a calendar date as that day in each language', () => {
  expect(formatDate('2027-06-12', 'long', 'en')).toBe('12 June 2027');
  expect(formatDate('2027-06-12', 'long', 'tr')).toBe('12 Haziran 2027');
});
