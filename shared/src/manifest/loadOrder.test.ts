import { expect, test } from 'vitest';
import { buildLoad, buildTimestamp } from '../../../test/manifestBuilders';
import { groupLoadsByPhase, sortLoadsByCall } from './loadOrder';

function listNumbers(loads) {
  return loads.map(({ number }) => number);
}

test('loads with one call time sort numerically', () => {
  const loads = [10, 2, 1, 11].map((number) => buildLoad(number));
  expect(listNumbers(sortLoadsByCall(loads))).toEqual([1, 2, 10, 11]);
});

test('a load with an earlier call comes first', () => {
  const loads = [buildLoad(1), buildLoad(2, { callTime: buildTimestamp('08:50') })];
  expect(listNumbers(sortLoadsByCall(loads))).toEqual([2, 1]);
});

test('a cancelled load stays under Next until a later load is called', () => {
  const loads = [buildLoad(1, { status: 'airborne' }), buildLoad(2, { status: 'cancelled' }), buildLoad(3)];
  expect(listNumbers(groupLoadsByPhase(loads).next)).toEqual([2, 3]);
});

test('a cancelled load moves to Done once a later load is called', () => {
  const loads = [buildLoad(1, { status: 'cancelled' }), buildLoad(2, { status: 'boarding' })];
  expect(listNumbers(groupLoadsByPhase(loads).done)).toEqual([1]);
});
