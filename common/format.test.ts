import { expect, test } from 'vitest';

import { formatInitials, formatPhone, getInitials, getMonogram } from './format-contact';
import { formatDate } from './format-date';
import { formatDuration, formatTime } from './format-time';
import { formatMoney } from './format-money';

test.each([
  [184000, '₪1,840'],
  [1250, '₪12.50'],
  [-5000, '\u2066−₪50\u2069'],
])('formats %i agorot as %s', (agorot, expectedText) => {
  expect(formatMoney(agorot)).toBe(expectedText);
});

test.each([
  ['+972502345678', '050-234-5678'],
  ['+97235551234', '03-555-1234'],
  ['+14155550123', '\u2066+14155550123\u2069'],
])('formats phone %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

test.each([
  [45, '45\u00a0min'],
  [120, '2\u00a0h'],
  [75, '1\u00a0h 15\u00a0min'],
])('formats a duration of %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes, 'en')).toBe(expectedText);
});

test.each([
  [45, '45\u00a0דק׳'],
  [60, 'שעה'],
  [75, 'שעה ורבע'],
  [65, '1:05\u00a0שעות'],
  [150, 'שעתיים וחצי'],
  [180, '3\u00a0שעות'],
])('formats a duration of %i minutes in Hebrew as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes, 'he')).toBe(expectedText);
});

test('formats a time past midnight as the next day’s', () => {
  expect(formatTime(1470)).toBe('00:30');
});

test('formats a Hebrew date day first', () => {
  expect(formatDate('2027-01-12', 'weekdayMonthDay', 'he')).toBe('יום ג׳, 12 בינו׳');
});

test('takes initials from the first two words', () => {
  expect(getInitials(' noa bat cohen')).toBe('NB');
});

test.each([
  ['Noa Cohen', 'NC'],
  ['נועה כהן', 'נ״כ'],
  ['נועה', 'נ'],
])('formats the initials of %s as %s', (name, expectedText) => {
  expect(formatInitials(name)).toBe(expectedText);
});

test.each([
  ['Noa Cohen', 'NC'],
  ['נועה כהן', 'נ'],
])('gives %s the monogram %s', (name, expectedText) => {
  expect(getMonogram(name)).toBe(expectedText);
});
