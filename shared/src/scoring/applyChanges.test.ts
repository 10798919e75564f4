import { expect, test } from 'vitest';
import { buildScoreSheet } from '../../../test/scoreSheets';
import { applyDelta } from './applyChanges';

const sheet = { ...buildScoreSheet('accuracy', { A: [1] }), revision: 4 };

function buildDelta(revision: number) {
  return {
    disciplineId: 'accuracy',
    revision,
    changes: [{ entrantId: 'A', round: 3, isJumpOff: false, cell: 0 }],
  };
}

test('the next revision is applied', () => {
  expect(applyDelta(sheet, buildDelta(5))).toMatchObject({
    revision: 5,
    entrants: [{ cells: [1, null, 0] }],
  });
});

test('a revision that the sheet already has is ignored', () => {
  expect(applyDelta(sheet, buildDelta(4))).toBe(sheet);
});

test('a gap in the revisions is reported', () => {
  expect(applyDelta(sheet, buildDelta(6))).toBeNull();
});

test.each([
  ['provisional', 5],
  ['official', 4],
])('the source of a derived sheet that is %s ends at revision %i', (state, expectedRevision) => {
  const derivedSheet = { ...buildScoreSheet('team-accuracy', {}, { state }), sources: [sheet] };

  expect(applyDelta(derivedSheet, buildDelta(5)).sources[0].revision).toBe(expectedRevision);
});
