import { expect, test } from '@playwright/test';
import { findLayoutProblems } from './support/layoutProblems';

const CASES = [
  { name: 'nothing in text that wraps', html: '<p style="width: 80px">Confirm read now</p>', expected: [] },
  {
    name: 'nothing in a strip that scrolls',
    html: '<p style="width: 30px; overflow-x: auto">Manifest</p>',
    expected: [],
  },
  {
    name: 'text that is cut at the side',
    html: '<p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Manifest</p>',
    expected: ['"Manifest" is clipped'],
  },
  {
    name: 'text that is cut at the bottom',
    html: '<p style="width: 80px; height: 20px; overflow: hidden">Confirm read now</p>',
    expected: ['"Confirm read now" is clipped'],
  },
  {
    name: 'text that crosses the border of its card',
    html: '<p style="width: 30px; border: 1px solid">Manifest</p>',
    expected: ['"Manifest" is clipped'],
  },
  {
    name: 'a word that breaks in a narrow column',
    html: '<p style="width: 30px; overflow-wrap: break-word">Manifest</p>',
    expected: ['"Manifest" is squeezed'],
  },
  {
    name: 'overlapping texts',
    html: '<div style="height: 4px">Manifest</div><div>Results</div>',
    expected: ['"Manifest" overlaps "Results"'],
  },
  {
    name: 'sideways page scroll',
    html: '<p style="width: 2000px">Manifest</p>',
    expected: ['The page scrolls sideways'],
  },
];

for (const { name, html, expected } of CASES) {
  test(`findLayoutProblems reports ${name}`, async ({ page }) => {
    await page.setContent(`<!doctype html>${html}`);

    expect(await page.evaluate(findLayoutProblems)).toEqual(expected);
  });
}
