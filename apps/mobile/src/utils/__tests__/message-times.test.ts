import '../../i18n';
import { formatDayLabel, formatListTime, formatWaitingTime } from '../message-times';

const NOW = new Date('2027-07-06T00:30:00+03:00');

it.each([
  ['2027-07-05T21:10:00Z', 'Today', '00:10'],
  ['2027-07-05T20:50:00Z', 'Yesterday', 'Yesterday'],
  ['2027-07-04T20:50:00Z', '4 July', '4 Jul'],
  ['2026-12-31T12:00:00Z', '31 December 2026', '31 Dec 2026'],
])('labels %s by the device’s calendar day', (instant, expectedDay, expectedListTime) => {
  expect(formatDayLabel(instant, NOW, 'en')).toBe(expectedDay);
  expect(formatListTime(instant, NOW, 'en')).toBe(expectedListTime);
});

it.each([
  ['2027-07-05T20:31:00Z', 'Waiting 59 minutes'],
  ['2027-07-05T20:30:00Z', 'Waiting 1 hour'],
  ['2027-07-03T21:30:00Z', 'Waiting 2 days'],
])('formats the time since %s in its largest whole unit', (waitingSince, expected) => {
  expect(formatWaitingTime(waitingSince, NOW)).toBe(expected);
});

it('reports one minute when the device clock is behind the server', () => {
  expect(formatWaitingTime('2027-07-06T02:00:00Z', NOW)).toBe('Waiting 1 minute');
});
