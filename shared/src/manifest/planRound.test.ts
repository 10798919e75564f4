import { expect, test } from 'vitest';
import { buildGuestSlots, buildTimestamp } from '../../../test/manifestBuilders';
import { planRound } from './planRound';

const timing = { firstCallTime: buildTimestamp('09:00'), intervalMinutes: 15 };
const porter = { id: 'porter', name: 'Porter', capacity: 9 };
const cessna = { id: 'cessna', name: 'Cessna', capacity: 4 };

function buildGroups(sizesByName) {
  return Object.entries(sizesByName).map(([name, size]) => ({
    id: name,
    name,
    isRejump: false,
    slots: buildGuestSlots(size).map((slot) => ({ ...slot, teamName: name })),
  }));
}

function summarizeLoads({ loads }) {
  return loads.map(({ aircraft, slots }) => `${aircraft} ${slots.map(({ teamName }) => teamName).join('')}`);
}

test('teams stay together and in jump order', () => {
  const plan = planRound(buildGroups({ A: 5, B: 5, C: 4 }), [porter], timing);
  expect(summarizeLoads(plan)).toEqual(['Porter AAAAA', 'Porter BBBBBCCCC']);
});

test('calls follow each other at the interval', () => {
  const { loads } = planRound(buildGroups({ A: 4, B: 4 }), [cessna], timing);
  expect(loads.map(({ callTime }) => callTime)).toEqual([buildTimestamp('09:00'), buildTimestamp('09:15')]);
});

test('aircraft take turns', () => {
  const plan = planRound(buildGroups({ A: 4, B: 4, C: 4, D: 4 }), [cessna, porter], timing);
  expect(summarizeLoads(plan)).toEqual(['Cessna AAAA', 'Porter BBBBCCCC', 'Cessna DDDD']);
});

test('an aircraft that is too small for the next team is skipped', () => {
  expect(summarizeLoads(planRound(buildGroups({ A: 5 }), [cessna, porter], timing))).toEqual([
    'Porter AAAAA',
  ]);
});

test('a team that fits in no aircraft is reported', () => {
  const plan = planRound(buildGroups({ A: 5, B: 4 }), [cessna], timing);
  expect(plan.oversizedGroups.map(({ name }) => name)).toEqual(['A']);
});
