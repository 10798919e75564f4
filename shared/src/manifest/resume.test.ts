import { expect, test } from 'vitest';
import { buildLoad, buildTimestamp } from '../../../test/manifestBuilders';
import { shiftWaitingCalls, suggestShiftMinutes } from './resume';

const nowMs = Date.parse(buildTimestamp('09:10'));

test('only planned loads are shifted', () => {
  const loads = [buildLoad(1, { status: 'landed' }), buildLoad(2, { status: 'cancelled' }), buildLoad(3)];
  expect(shiftWaitingCalls(loads, 30, nowMs)).toEqual([
    { load: loads[2], callTime: buildTimestamp('09:30') },
  ]);
});

test('the calls of the next day are not shifted', () => {
  const loads = [buildLoad(1), buildLoad(2, { callTime: '2026-05-15T07:00:00.000Z' })];
  expect(shiftWaitingCalls(loads, 30, nowMs).map(({ load }) => load.number)).toEqual([1]);
});

test('the suggested shift is the length of the hold, rounded up to five minutes', () => {
  expect(
    suggestShiftMinutes({ reason: 'wind', startedAt: buildTimestamp('08:48'), reviewAt: null }, nowMs),
  ).toBe(25);
});
