import { buildEntrySheet } from '../test/entrySheets';
import { createCompetition, createEvent } from '../test/factories';
import { chooseFiles, downloadFile, pressAndConfirm } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';

async function createRoster(server) {
  const sport = await createCompetition(server);
  await sport.organiser.post(`${sport.path}/entries/import`, new Blob([buildEntrySheet(10)]));
  return sport;
}

test('the downloaded template imports once it is filled in', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/roster/import`);
  const template = (await downloadFile(page, 'Download template')).bytes.toString();

  const buffer = Buffer.from(`${template}Ana Peña,7,Spain,F,Junior,Spain,Accuracy`);
  await chooseFiles(page, 'Choose a CSV file', [{ name: 'entries.csv', mimeType: 'text/csv', buffer }]);
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await expect(page.getByRole('link', { name: 'Ana Peña · Bib 7 · Spain · Women · Junior' })).toBeVisible();
});

test('the preview names a bad row of a column that was assigned by hand', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/roster/import`);
  await page.getByLabel('Or paste from a spreadsheet').fill('Name\tHelmet\nAna Peña\t7\nEva Robles\t7');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Helmet' }).click();
  await page.getByRole('radio', { name: 'Bib' }).click();
  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText('Another athlete has bib 7.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
});

test('an organiser adds an athlete and a team by hand', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/roster`);
  await page.getByRole('button', { name: 'Add athlete' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Peña');
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Teams' }).click();
  await page.getByRole('button', { name: 'Add team' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bora Four');
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('radio', { name: 'Ana Peña' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('link', { name: 'Bora Four' })).toBeVisible();
  expect(await organiser.get(`${path}/teams`)).toMatchObject([
    { athletes: [{ name: 'Ana Peña', classes: ['women'] }] },
  ]);
});

test('an athlete from another sport is entered, withdrawn, anonymised and removed', async ({
  page,
  server,
}) => {
  const { organiser, sports } = await createEvent(server, [{ name: 'Shooting' }, { name: 'Parachuting' }]);
  const [shooting, parachuting] = sports;
  await organiser.post(`${shooting.path}/athletes`, { name: 'Ana Peña' });
  const listAthletes = () => organiser.get(`${parachuting.path}/athletes`);

  await seedCredentials(page, organiser);
  await page.goto(`${parachuting.path}/organise/roster`);
  await page.getByRole('button', { name: 'Add athlete' }).click();
  await page.getByRole('button', { name: 'Choose from another sport' }).click();
  await page.getByRole('radio', { name: 'Ana Peña' }).click();

  await page.getByRole('link', { name: 'Ana Peña' }).click();
  await pressAndConfirm(page, 'Withdraw');
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await pressAndConfirm(page, 'Anonymise');
  await expect.poll(listAthletes).toMatchObject([{ name: 'Anonymous', withdrawn: true }]);

  await page.getByRole('link', { name: 'Anonymous' }).click();
  await pressAndConfirm(page, 'Remove');
  await expect(page.getByText('No athletes yet')).toBeVisible();
  expect(await organiser.get(`${shooting.path}/athletes`)).toHaveLength(1);
});

test('a substitution reaches a follower’s open team page', async ({ page, server, openDevice }) => {
  const { organiser, path } = await createRoster(server);
  const [team] = await organiser.get(`${path}/teams`);
  await organiser.post(`${path}/athletes`, { name: 'Eva Robles' });
  const followerPage = await openDevice();
  await followerPage.goto(`${server.url}${path}/teams/${team.id}`);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/roster/team?teamId=${team.id}`);
  await page.getByRole('button', { name: 'Substitute' }).click();
  await page.getByRole('button', { name: 'Goes out' }).click();
  await page.getByRole('radio', { name: 'Athlete 2' }).click();
  await page.getByRole('button', { name: 'Comes in' }).click();
  await page.getByRole('radio', { name: 'Eva Robles' }).click();
  await page.getByLabel('From round').fill('4');
  await page.getByRole('dialog').getByRole('button', { name: 'Substitute' }).click();

  await expect(followerPage.getByLabel('Eva Robles · From round 4')).toBeVisible();
  await expect(followerPage.getByLabel(/Athlete 2 .* Until round 3/)).toBeVisible();
});

test('the Teams tab finds a team by a member, with its next load and rank', async ({ page, server }) => {
  const { organiser, path } = await createRoster(server);
  const [, team] = await organiser.get(`${path}/teams`);
  const [member] = team.athletes;
  const discipline = await organiser.post(`${path}/disciplines`, { name: '4-way', preset: 'formation' });
  const scores = new Blob(['team,r1\nTeam 1,12\nTeam 2,15'], { type: 'text/csv' });
  await organiser.post(`${path}/disciplines/${discipline.id}/scores/import`, scores);
  const slots = [{ jumperName: member.name, athleteId: member.id, teamId: team.id, position: 1 }];
  await organiser.post(`${path}/loads`, { aircraft: 'PC-6', callTime: new Date().toISOString(), slots });
  await page.goto(`${path}/teams`);
  await page.getByRole('searchbox').fill('athlete 7');

  await expect(page.getByRole('link', { name: 'Team 2' })).toContainText(/Load 1 · .*Rank 1 · 4-way/);
  await expect(page.getByRole('link', { name: 'Team 1' })).toBeHidden();
});
