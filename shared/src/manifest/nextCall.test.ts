import { expect, test } from 'vitest';
import { buildLoad, buildTimestamp } from '../../../test/manifestBuilders';
import { findNextCall, getMinutesUntilCall } from './nextCall';

const slots = [{ jumperName: 'Ana Ruiz', position: 1, athleteId: 'ana', teamId: 'spain', teamName: 'Spain' }];

test('the next call is the earliest load with a starred team', () => {
  const loads = [buildLoad(1), buildLoad(2, { slots }), buildLoad(3, { slots })];
  expect(findNextCall(loads, ['spain'])).toMatchObject({ load: { number: 2 }, starredName: 'Spain' });
});

test('a starred athlete is named in preference to the team', () => {
  expect(findNextCall([buildLoad(1, { slots })], ['spain', 'ana']).starredName).toBe('Ana Ruiz');
});

test('a boarding load precedes a planned load with an earlier call', () => {
  const loads = [buildLoad(1, { slots }), buildLoad(2, { slots, status: 'boarding' })];
  expect(findNextCall(loads, ['spain']).load.number).toBe(2);
});

test.each(['airborne', 'landed', 'cancelled'])('a load that is %s is no call', (status) => {
  expect(findNextCall([buildLoad(1, { slots, status })], ['spain'])).toBeNull();
});

test.each([
  ['08:46:59', 14],
  ['08:59:59', 1],
  ['09:00:00', 0],
  ['09:30:00', 0],
])('at %s a call for 09:00 is %i minutes away', (currentTime, expected) => {
  expect(getMinutesUntilCall(buildLoad(1), Date.parse(buildTimestamp(currentTime)))).toBe(expected);
});
