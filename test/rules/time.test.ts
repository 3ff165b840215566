import {
  addMonths,
  atBusinessHour,
  businessDay,
  formatMoment,
  formatWindow,
  parse,
  Refusal,
  WindowStart,
} from '@cake-market/contract';
import { expect, test } from 'vitest';

test('the day turns at midnight in India', () => {
  expect(businessDay('2027-01-08T18:29:59Z')).toBe('2027-01-08');
  expect(businessDay('2027-01-08T18:30:00Z')).toBe('2027-01-09');
  expect(formatMoment('2027-01-08T18:35:00Z')).toBe('Sat 9 Jan, 12:05 am');
});

test.each([
  [16, 'Sat 9 Jan, 4–6 pm'],
  [10, 'Sat 9 Jan, 10 am–12 pm'],
  [23, 'Sat 9 Jan, 11 pm–1 am'],
  [0, 'Sat 9 Jan, 12–2 am'],
])('the window from hour %i reads %j', (hour, words) => {
  expect(formatWindow(atBusinessHour('2027-01-09', hour))).toBe(words);
});

test('a window starts on the hour in India, however the moment is written', () => {
  expect(parse(WindowStart, '2027-01-09T16:00:00+05:30')).toBe('2027-01-09T10:30:00.000Z');
});

test.each([
  '2027-01-09T10:00:00Z',
  '2027-01-09T16:00:00',
  '2027-02-30T10:30:00Z',
  '2027-13-01T10:30:00Z',
  'Saturday',
])('%j is no window', (typed) => {
  expect(parse(WindowStart, typed)).toBeInstanceOf(Refusal);
});

test.each([
  ['2027-01', 1, '2027-02'],
  ['2027-12', 1, '2028-01'],
  ['2027-01', -5, '2026-08'],
])('addMonths(%s, %i) is %s', (month, count, expected) => {
  expect(addMonths(month, count)).toBe(expected);
});
