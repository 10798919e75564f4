import { expect, test } from 'vitest';
import { buildLoad } from '../../../test/manifestBuilders';
import { listBoardPages } from './boardPages';

function listPageNumbers(statuses, rowCount) {
  const loads = statuses.map((status, index) => buildLoad(index + 1, { status }));
  return listBoardPages(loads, rowCount).map((page) => page.map(({ number }) => number));
}

test('the boarding load and the next call are on every page', () => {
  const statuses = ['landed', 'airborne', 'boarding', 'planned', 'planned', 'planned'];
  expect(listPageNumbers(statuses, 4)).toEqual([
    [2, 3, 4, 5],
    [3, 4, 6],
  ]);
});

test('loads that were never marked as landed do not push the calls off the board', () => {
  expect(listPageNumbers([...Array(9).fill('airborne'), 'planned'], 3)).toEqual([[9, 10]]);
});
