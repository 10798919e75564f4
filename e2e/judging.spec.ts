import type { Page } from '@playwright/test';
import { createDiscipline } from '../test/disciplineFactories';
import { createCompetition } from '../test/factories';
import type { TestServer } from '../test/testServer';
import { pressButtons } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

const UNSCORED_ENTRANTS = 'name,r1\nAna,\nBen,';

async function openJudgingPage(page: Page, server: TestServer, subpath: string, csv?: string, fields = {}) {
  const meet = await createCompetition(server);
  const discipline = await createDiscipline(meet, csv, fields);
  await seedCredentials(page, meet.organiser);
  await page.goto(`${meet.path}/organise/judging/${discipline.id}${subpath}`);
  return discipline;
}

test('an organiser adds a discipline with a cut and chooses its entrants', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  for (const name of ['Ana', 'Ben']) await organiser.post(`${path}/athletes`, { name });
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/judging`);

  await pressButtons(page, 'Add discipline', 'Preset, Accuracy landing');
  await page.getByRole('radio', { name: 'Freefall style' }).click();
  await pressButtons(page, 'Add cut', 'Save', 'Choose entrants', 'Add all', 'Move Ben earlier', 'Save');

  await expect(page.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  const [{ id }] = await organiser.get(`${path}/disciplines`);
  expect(await organiser.get(`${path}/disciplines/${id}`)).toMatchObject({
    discipline: { name: 'Freefall style', decimals: 2, cuts: [{ afterRound: 1, keep: 8 }] },
    entrants: [{ name: 'Ben' }, { name: 'Ana' }],
  });
});

test('scores typed on the keypad survive a lost connection and a reload', async ({ page, server }) => {
  const discipline = await openJudgingPage(page, server, '/scores', UNSCORED_ENTRANTS);
  await page.route('**/api/**/scores', (route) => route.abort());

  await pressButtons(page, '1', '2', 'Save', '0', 'Save');
  await page.reload();
  await expect(page.getByText('Unsaved', { exact: true })).toHaveCount(2);
  await page.unrouteAll();

  await expect.poll(() => discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
  await expect(page.getByText('Unsaved', { exact: true })).toHaveCount(0);
});

test('unsaved scores are sent after the judge has left the desk', async ({ page, server }) => {
  const discipline = await openJudgingPage(page, server, '/scores', UNSCORED_ENTRANTS);
  await page.route('**/api/**/scores', (route) => route.abort());
  await pressButtons(page, '2', 'Save', '0', 'Save');

  await page.goto('/settings');
  await page.unrouteAll();

  await expect.poll(() => discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
});

test('a jump-off is entered for the tied entrants only', async ({ page, server }) => {
  const discipline = await openJudgingPage(page, server, '/ties', 'name,r1\nAna,1\nCy,9\nBen,1', {
    rounds: 1,
  });

  await pressButtons(page, 'Jump-off', '3', 'Save', '2', 'Save');

  await expect.poll(() => discipline.listRanks()).toEqual(['1 Ben', '2 Ana', '3 Cy']);
});

test('a second judge on one cell gets a conflict and overrules it with a reason', async ({
  page,
  server,
}) => {
  const discipline = await openJudgingPage(page, server, '/scores', UNSCORED_ENTRANTS);
  await pressButtons(page, '3');
  await discipline.sendScore('Ana', { round: 1, value: 5 });

  await pressButtons(page, 'Save');
  await page.getByText('Another judge has entered “5” here.').click();
  await pressButtons(page, 'Use mine: 3');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Video');
  await page.keyboard.press('Enter');

  await expect
    .poll(() => server.follower.get(`${discipline.path}/corrections`))
    .toMatchObject([{ oldValue: '5', newValue: '3', reason: 'Video' }]);
});

test('a pasted sheet is previewed with its differences, then imported', async ({ page, server }) => {
  const discipline = await openJudgingPage(page, server, '/import');

  await page.getByRole('textbox').fill('Rank\tName\tRound 1\n1\tAna\t4\n1\tBen\t2');
  await pressButtons(page, 'Preview');
  await expect(page.getByText('Ana: the sheet has rank 1, ours is 2')).toBeVisible();
  await pressButtons(page, 'Import');

  await expect.poll(() => discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
});

test('a jury settles a tie and the result is declared official', async ({ page, server }) => {
  const discipline = await openJudgingPage(page, server, '/ties', 'name,r1\nAna,1\nBen,1');

  await page.getByText('Record a jury decision').click();
  for (const name of ['Ben', 'Ana']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Video');
  await pressButtons(page, 'Save', 'Back', 'Declare official');
  await page.getByRole('dialog').getByRole('button', { name: 'Declare official' }).click();

  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  expect(await discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
});

test('the chief judge sees and prints the podium of each class', async ({ page, server }) => {
  await openJudgingPage(page, server, '', 'name,class,r1\nAna,women,1\nBen,men,2');
  await expect(page.getByRole('link', { name: 'Rank: 1, Ben' })).toBeVisible();

  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(page.getByRole('link', { name: 'Rank: 1, Ana' })).toBeVisible();
  await pressButtons(page, 'Print');

  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('Accuracy · Women');
});

test.describe('on a laptop', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('Enter moves down a round that is longer than the screen', async ({ page, server }) => {
    const scores = Array.from({ length: 25 }, (_, index) => index + 1);
    const csv = ['team,r1', ...scores.map((score) => `Team ${score},`)].join('\n');
    const discipline = await openJudgingPage(page, server, '/scores', csv, { preset: 'formation' });
    await expect(page.getByRole('textbox', { name: 'Team 1, Round 1' })).toBeFocused();

    await page.keyboard.type(`${scores.join('\n')}\n`);

    const expectedResults = scores.map((score) => ({ entrantName: `Team ${score}`, total: score })).reverse();
    await expect.poll(() => discipline.getResults()).toMatchObject({ results: expectedResults });
  });

  test('a score out of range is refused and keeps the focus', async ({ page, server }) => {
    await openJudgingPage(page, server, '/scores', UNSCORED_ENTRANTS);
    const cell = page.getByRole('textbox', { name: 'Ana, Round 1' });

    await cell.fill('17');
    await cell.press('Enter');

    await expect(page.getByText('“17” is out of range.')).toBeVisible();
    await expect(cell).toBeFocused();
  });
});
