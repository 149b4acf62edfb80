import { countDaysBetween, formatDate, parseCalendarDate, toCalendarDate } from '../dates';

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

it.each([
  ['2027-01-11', '2027-06-12', 152],
  ['2027-06-12', '2027-06-12', 0],
  ['2027-07-06', '2027-06-12', -24],
  ['2028-02-28', '2028-03-01', 2],
])('counts the days from %s to %s as %i', (startDate, endDate, expected) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});
