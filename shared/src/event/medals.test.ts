import { expect, test } from 'vitest';
import type { Medal } from '../models/eventViews';
import { buildMedalTable } from './medals';

/** Returns `rank delegation` for each row of the table that the given podium ranks produce. */
function rankDelegations(ranksByDelegation: Record<string, number[]>, delegations: string[] = []) {
  const medals = Object.entries(ranksByDelegation).flatMap(([delegation, ranks]) =>
    ranks.map((rank) => ({ entrant: { delegation, rank } }) as Medal),
  );
  return buildMedalTable(medals, delegations).map(({ rank, delegation }) => `${rank} ${delegation}`);
}

test('one gold outranks any number of silvers', () => {
  expect(rankDelegations({ Italy: [2, 2, 2, 3], Spain: [1] })).toEqual(['1 Spain', '2 Italy']);
});

test('silver and then bronze separate equal golds', () => {
  const ranks = { Austria: [1], Brazil: [1, 3, 3], Czechia: [1, 2] };
  expect(rankDelegations(ranks)).toEqual(['1 Czechia', '2 Brazil', '3 Austria']);
});

test('equal counts share a rank and the next rank is skipped', () => {
  const ranks = { Qatar: [3], Spain: [2], Italy: [2], France: [1] };
  expect(rankDelegations(ranks)).toEqual(['1 France', '2 Italy', '2 Spain', '4 Qatar']);
});

test('a delegation without medals is listed last with no rank', () => {
  expect(rankDelegations({ Spain: [3] }, ['Austria', 'Spain'])).toEqual(['1 Spain', 'null Austria']);
});

test('spellings that differ in case or accents are one delegation', () => {
  const ranks = { Spain: [1, 2], TURKIYE: [1], türkiye: [1] };
  expect(rankDelegations(ranks, ['Türkiye'])).toEqual(['1 Türkiye', '2 Spain']);
});

test('a medal without a delegation adds no row', () => {
  expect(buildMedalTable([{ entrant: { delegation: null, rank: 1 } } as Medal], [])).toEqual([]);
});
