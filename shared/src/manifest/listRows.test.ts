import { expect, test } from 'vitest';
import { buildLoad, buildTimestamp } from '../../../test/manifestBuilders';
import { filterLoads, listManifestRows } from './listRows';

const options = {
  zone: [{ startsAtMs: 0, offsetMinutes: 120, label: 'CEST' }],
  today: '2026-05-14',
  isDoneExpanded: false,
};
const slots = [
  { jumperName: 'Álvaro Navarro', teamName: 'Spain', position: 1 },
  { jumperName: 'Ana Ruiz', position: 2 },
];

function listKeys(loads) {
  return listManifestRows(loads, options).map(({ key }) => key);
}

test('Done lists no loads while it is folded', () => {
  const loads = [buildLoad(1, { status: 'landed' }), buildLoad(2, { status: 'boarding' }), buildLoad(3)];
  expect(listKeys(loads)).toEqual(['now', 'load-2', 'next', 'load-3', 'done']);
});

test('a call after midnight at the venue starts a new day', () => {
  const loads = [buildLoad(1), buildLoad(2, { callTime: buildTimestamp('22:30') })];
  expect(listKeys(loads)).toEqual(['next', 'load-1', 'next 2026-05-15', 'load-2']);
});

test.each([
  ['alvaro', 1],
  ['SPAIN', 1],
  ['casa', 1],
  ['ana navarro', 0],
])('the filter "%s" matches %i loads', (query, expected) => {
  expect(filterLoads([buildLoad(1, { slots })], query)).toHaveLength(expected);
});
