import { expect, test } from 'vitest';
import { listLeads } from './leaders';

const pablo = { name: 'Pablo', rank: 1 };
const eva = { name: 'Eva', rank: 1 };
const official = {
  state: 'official',
  leaders: [pablo],
  podiums: [
    { className: 'men', medallists: [pablo, { name: 'Luka', rank: 2 }] },
    { className: 'women', medallists: [eva] },
  ],
};

test('an official discipline names the winner of each class', () => {
  expect(listLeads([official])).toMatchObject([
    { className: 'men', leaders: [pablo] },
    { className: 'women', leaders: [eva] },
  ]);
});

test('a discipline that is under way comes first', () => {
  const underWay = { state: 'provisional', leaders: [eva], podiums: [] };
  expect(listLeads([official, underWay])[0].discipline).toBe(underWay);
});

test('a discipline without a complete round has no lead', () => {
  expect(listLeads([{ state: 'provisional', leaders: [], podiums: [] }])).toEqual([]);
});
