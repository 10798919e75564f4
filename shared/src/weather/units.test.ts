import { expect, test } from 'vitest';
import { convertFromCelsius, convertFromMetersPerSecond, convertToMetersPerSecond } from './units';

test.each([
  [10, 'ms'],
  [19.438, 'kt'],
  [36, 'kmh'],
  [22.369, 'mph'],
])('10 m/s equals %f %s', (speed, unit) => {
  expect(convertFromMetersPerSecond(10, unit)).toBeCloseTo(speed);
  expect(convertToMetersPerSecond(speed, unit)).toBeCloseTo(10);
});

test('20 °C is 68 °F', () => {
  expect(convertFromCelsius(20, 'fahrenheit')).toBe(68);
});
