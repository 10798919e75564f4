import { expect, test } from 'vitest';
import { buildScoreSheet } from '../../../test/scoreSheets';
import { findMainClass, listMedalClasses } from './classes';
import { collectRanks } from './summary';

/** Each item of `classLists` is one entrant's classes, separated by spaces. */
function buildSheet(classLists: string[], fields = {}) {
  const entries = classLists.map((list, index) => [
    `E${index}`,
    { cells: [index], classes: list.split(' ').filter(Boolean) },
  ]);
  return buildScoreSheet('accuracy', Object.fromEntries(entries), fields);
}

test.each([
  ['men and women have no combined podium', ['men', 'women'], ['men', 'women']],
  ['an athlete without a gender adds no combined podium', ['men', 'women', ''], ['men', 'women']],
  ['team categories have no combined podium', ['Open', 'Rookie'], ['Open', 'Rookie']],
  ['a class that holds everyone has one podium', ['men', 'men'], [null]],
  ['juniors have a podium beside that of everyone', ['men', 'men junior'], [null, 'junior']],
  ['women have a podium beside the open one', ['', 'women'], [null, 'women']],
])('%s', (_, classLists, expectedClasses) => {
  expect(listMedalClasses(buildSheet(classLists))).toEqual(expectedClasses);
});

test('hasCombinedMedals adds a podium for men and women together', () => {
  const sheet = buildSheet(['men', 'women'], { hasCombinedMedals: true });

  expect(listMedalClasses(sheet)).toEqual([null, 'men', 'women']);
});

test('the main class of a junior woman is women', () => {
  expect(findMainClass(buildSheet(['men', 'men junior', 'women junior']), 'E2')).toBe('women');
});

test('the current rank of a woman is her rank among the women', () => {
  const { ranksByEntrantId } = collectRanks(buildSheet(['men', 'men junior', 'women junior']));

  expect(ranksByEntrantId).toEqual({ E0: 1, E1: 2, E2: 1 });
});
