import { expect, test } from 'vitest';
import { parseTypedTime } from './parseTypedTime';

test.each([
  ['15:00', '15:00'],
  ['15', '15:00'],
  ['930', '09:30'],
  ['0005', '00:05'],
  [' 9.30 ', '09:30'],
  ['14h45', '14:45'],
  ['٢٣:٥٩', '23:59'],
])('parseTypedTime reads "%s" as %s', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime);
});

test.each(['', '24:00', '9:60', '9:3', '3:30 pm'])('parseTypedTime rejects "%s"', (text) => {
  expect(parseTypedTime(text)).toBeNull();
});
