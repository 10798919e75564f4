import type { Page } from '@playwright/test';
import { createDiscipline } from '../test/disciplineFactories';
import { createCompetition } from '../test/factories';
import { downloadFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

const SCORES = 'name,nation,class,r1,r2\nAna,Spain,women,2,3\nBen,Austria,men,4,';

function getRankedRows(page: Page) {
  return page.getByRole('link', { name: /^Rank: / });
}

test('a score reorders the standings without a request for the table', async ({ page, server }) => {
  const meet = await createCompetition(server);
  const discipline = await createDiscipline(meet, SCORES);
  await page.goto(`${meet.path}/results?class=all`);
  await expect(page.getByText('After round 1 of 8 · cm, lowest wins')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Rank: 2, Ben/ })).toContainText('4–');
  // Only an established subscription can deliver the new name.
  await meet.organiser.patch(discipline.path, { name: 'Individual' });
  await expect(page.getByRole('radio', { name: 'Individual' })).toBeVisible();
  await discipline.sendScore('Ana', { round: 3, value: 9 });
  await expect(page.getByText('(9)')).toBeVisible();
  // Every further request hangs.
  await page.route('**/api/**', () => {});

  await discipline.sendScore('Ben', { round: 2, value: 0 });

  await expect(page.getByRole('link', { name: /^Rank: 1, Ben, Austria, Total: 4, Up 1/ })).toBeVisible();
});

test('the class, the search and a single round each narrow the list', async ({ page, server }) => {
  const meet = await createCompetition(server);
  await createDiscipline(meet, SCORES);
  await page.goto(`${meet.path}/results`);

  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(getRankedRows(page)).toHaveText([/^1Ana/]);

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('button', { name: 'Search by name or delegation' }).click();
  await page.getByRole('searchbox').fill('spain');
  await expect(getRankedRows(page)).toHaveText([/Ana/]);

  await page.getByRole('radio', { name: 'By round' }).click();
  await expect(page.getByRole('link', { name: /Ana, Round 2: 3, not counted yet/ })).toBeVisible();
});

test('a search without a match in the first class offers all classes', async ({ page, server }) => {
  const meet = await createCompetition(server);
  await createDiscipline(meet, SCORES);
  await page.goto(`${meet.path}/results`);
  await page.getByRole('button', { name: 'Search by name or delegation' }).click();
  await page.getByRole('searchbox').fill('ana');

  await page.getByRole('button', { name: 'Search all classes' }).click();

  await expect(getRankedRows(page)).toHaveText([/Ana/]);
});

test('the entrant page explains a rank that a tie-break decided', async ({ page, server }) => {
  const meet = await createCompetition(server);
  await createDiscipline(meet, 'team,r1,r2\nBora,20,20\nJugo,22,18', { preset: 'formation' });
  await page.goto(`${meet.path}/results`);

  await page.getByRole('link', { name: /^Rank: 1, Jugo/ }).click();

  await expect(page.getByText('Level on total. The best single round decided the order.')).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('the printed sheet and the CSV file have the same shared ranks', async ({ page, server }) => {
    const meet = await createCompetition(server);
    await createDiscipline(meet, 'team,r1\nD,40\nC,48\n<b>A,50\nB,48', { preset: 'formation' });
    await page.goto(`${meet.path}/results`);

    const csv = (await downloadFile(page, 'Export CSV')).bytes.toString();
    await page.getByRole('button', { name: 'Print' }).click();

    expect(csv.match(/^\d+/gm)).toEqual(['1', '2', '2', '4']);
    await expect(page.frameLocator('#print-frame').locator('tbody tr')).toContainText([
      '1 <b>A',
      '2 B',
      '2 C',
      '4 D',
    ]);
  });
});
