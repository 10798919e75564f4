import { addDaysToDate } from '@loadcall/shared/time/venueTime';
import type { Page } from '@playwright/test';
import { buildEntrySheet } from '../test/entrySheets';
import { runAdminCommand } from '../test/serverProcess';
import { chooseFiles, pressButtons } from './support/actions';
import { expect } from './support/fixtures';
import { test } from './support/productionFixtures';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './support/viewports';

const DIRECTOR_EMAIL = 'director@example.org';
const ATHLETE_COUNT = 400;
// Of the 80 teams of five, teams 1 to 4 jump and the others shoot.
const SPORT_NAMES_BY_TEAM = Array.from({ length: 80 }, (_, index) =>
  index < 4 ? 'Parachuting' : 'Shooting',
);

test.use({ viewport: WIDE_VIEWPORT });

function openLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name }).last().click();
}

async function signIn(director: Page, code: string) {
  await director.goto('/');
  await director.getByRole('tab', { name: 'Settings' }).click();
  await director.getByText('Sign in', { exact: true }).click();
  await director.getByLabel('Email').fill(DIRECTOR_EMAIL);
  await director.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await pressButtons(director, 'Sign in');
}

/** The event runs from yesterday until the day after tomorrow, so it is live at any time of day. */
async function createEvent(director: Page) {
  const today = new Date().toISOString().slice(0, 10);
  await pressButtons(director, 'New event');
  await director.getByRole('textbox', { name: 'Name' }).fill('Gulf Games');
  await director.getByRole('button', { name: 'Time zone' }).click();
  await director.getByRole('searchbox').fill('doha');
  await director.getByRole('radio', { name: 'Asia/Qatar' }).click();
  await director.getByLabel('First day').fill(addDaysToDate(today, -1));
  await director.getByLabel('Last day').fill(addDaysToDate(today, 2));
  await pressButtons(director, 'Create event');
}

async function goToStep(director: Page, stepNumber: number) {
  await pressButtons(director, 'Next');
  await expect(director.getByText(`Step ${stepNumber} of`)).toBeVisible();
}

async function addSport(director: Page, name: string) {
  await pressButtons(director, 'Add a sport');
  await director.getByRole('textbox', { name: 'Name' }).fill(name);
  await director.getByRole('button', { name: /^Sport/ }).click();
  await director.getByRole('radio', { name }).click();
  await goToStep(director, 2);
  await director.getByLabel('Venue name').fill('Doha');
  await director.getByLabel('Latitude').fill('25.63');
  await director.getByLabel('Longitude').fill('51.5');
  await goToStep(director, 3);
  await goToStep(director, 4);
  await pressButtons(director, 'Create competition');
  await expect(director.getByRole('link', { name: 'Import athletes' })).toBeVisible();
}

async function importAthletes(director: Page) {
  const buffer = Buffer.from(buildEntrySheet(ATHLETE_COUNT, SPORT_NAMES_BY_TEAM));
  await openLink(director, 'Import athletes');
  await chooseFiles(director, 'Choose a CSV file', [{ name: 'entries.csv', mimeType: 'text/csv', buffer }]);
  await goToStep(director, 2);
  await goToStep(director, 3);
  await expect(director.getByText(String(ATHLETE_COUNT), { exact: true })).toBeVisible();
  await pressButtons(director, 'Import');
}

/** Returns the code on the slip of `athleteName`. */
async function printSlips(director: Page, athleteName: string) {
  await openLink(director, 'Invite participants');
  await director.getByRole('tab', { name: 'Personal codes' }).click();
  await pressButtons(director, 'Issue 20 codes', 'Print slips');
  const sheet = director.frameLocator('#print-frame');
  await expect(sheet.locator('.slip')).toHaveCount(20);
  const slip = sheet.locator('.slip', { hasText: new RegExp(`${athleteName}\\b`) });
  return slip.locator('.code').textContent();
}

async function openSearchResult(page: Page, name: string) {
  await page.goto('/');
  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill(name);
  await pressButtons(page, `Follow ${name}`);
  await openLink(page, new RegExp(`^${name}`));
}

async function redeemCode(participant: Page, code: string) {
  await openSearchResult(participant, 'Parachuting');
  await participant.getByRole('tab', { name: 'Channels' }).click();
  await pressButtons(participant, 'Unlock');
  await participant.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await pressButtons(participant, 'Unlock', 'Event pass');
}

async function planFirstRound(director: Page) {
  await openLink(director, 'Add a discipline');
  await pressButtons(director, 'Preset, Accuracy landing');
  await director.getByRole('radio', { name: 'Formation skydiving' }).click();
  await director.getByRole('textbox', { name: 'Rounds' }).fill('1');
  await pressButtons(director, 'Save', 'Choose entrants', 'Add all', 'Save');
  await expect(director.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  await pressButtons(director, 'Back');

  await openLink(director, 'Manifest desk');
  await pressButtons(director, 'Add aircraft');
  await director.getByRole('textbox', { name: 'Name' }).fill('Porter');
  await director.getByRole('textbox', { name: 'Capacity (jumpers)' }).fill('10');
  await pressButtons(director, 'Save', 'Plan a round', 'Create loads');
}

async function enterScore(director: Page, teamName: string, value: string) {
  const cell = director.getByRole('textbox', { name: `${teamName}, Round 1` });
  await cell.fill(value);
  await cell.press('Enter');
}

test('a meet goes from an empty server to the medal table', async ({ page: director, site, openDevice }) => {
  test.slow();
  const phone = { viewport: PHONE_VIEWPORT };
  const follower = await openDevice(phone);

  await test.step('the first administrator creates an event with two sports', async () => {
    await signIn(director, await runAdminCommand(site.databaseUrl, DIRECTOR_EMAIL));
    await createEvent(director);
    await addSport(director, 'Shooting');
    await pressButtons(director, 'Back');
    await addSport(director, 'Parachuting');
    await openSearchResult(follower, 'Parachuting');
  });

  await test.step('the imported teams reach the follower', async () => {
    await follower.getByRole('tab', { name: 'Teams' }).click();
    await importAthletes(director);
    await expect(follower.getByRole('link', { name: /^Team \d/ })).toHaveCount(4);
  });

  await test.step('a printed slip gives a participant a pass', async () => {
    const code = await printSlips(director, 'Athlete 7');
    await pressButtons(director, 'Back');
    const participant = await openDevice(phone);
    await redeemCode(participant, code);
    await expect(participant.getByRole('img', { name: 'QR code of the pass' })).toBeVisible();
    await expect(participant.getByText('Athlete 7', { exact: true })).toBeVisible();
    await participant.close();
  });

  await test.step('a round is planned', async () => {
    await planFirstRound(director);
    await follower.getByRole('tab', { name: 'Manifest' }).click();
    await expect(follower.getByRole('button', { name: /^Load 2, .*Team 3, Team 4/ })).toBeVisible();
  });

  await test.step('jumping is held and resumed', async () => {
    await pressButtons(director, 'Hold jumping, Wind');
    await expect(follower.getByText('Jumping is on hold: wind')).toBeVisible();
    await pressButtons(director, 'Resume');
    await director.getByRole('textbox', { name: 'Delay waiting calls by (minutes)' }).fill('25');
    await pressButtons(director, 'Resume');
    await expect(follower.getByRole('button', { name: /^Load 1, .*was \d\d:\d\d/ })).toBeVisible();
    await expect(follower.getByText('Jumping is on hold: wind')).toBeHidden();
  });

  await test.step('the teams of a cancelled load get a new one', async () => {
    await pressButtons(director, 'Start boarding, Load 1', 'Mark airborne, Load 1', 'Cancel load, Load 2');
    await director.getByRole('textbox', { name: 'Reason' }).fill('Refuelling');
    await pressButtons(director, 'Cancel load');
    await expect(follower.getByRole('button', { name: /^Load 2, .*Cancelled, Refuelling/ })).toBeVisible();
    await openLink(director, /Round 1.*Team 3.*Team 4/);
    await pressButtons(director, 'Create loads');
    await expect(follower.getByRole('button', { name: /^Load 3, .*Team 3, Team 4/ })).toBeVisible();
    await expect(director.getByText('Everyone has a score or a place on a load.')).toBeVisible();
    await pressButtons(director, 'Back');
  });

  await test.step('a rejump keeps the round open until it is scored', async () => {
    await follower.getByRole('tab', { name: 'Results' }).click();
    await openLink(director, 'Judges’ desk');
    await openLink(director, 'Formation skydiving');
    await pressButtons(director, 'Enter scores');
    for (const [index, value] of ['18', 'RJ', '12', '9'].entries()) {
      await enterScore(director, `Team ${index + 1}`, value);
    }
    await expect(follower.getByText('3 of 4 scored')).toBeVisible();

    await director.getByRole('button', { name: 'Team 2, Round 1' }).click();
    await enterScore(director, 'Team 2', '20');
    await expect(follower.getByRole('link', { name: /Rank: 1, Team 2.*Total: 20/ })).toBeVisible();
  });

  await test.step('a correction changes the leader', async () => {
    await enterScore(director, 'Team 3', '21');
    await director.getByRole('textbox', { name: 'Reason' }).fill('Digits swapped');
    await pressButtons(director, 'Save');
    await expect(follower.getByRole('link', { name: /Rank: 1, Team 3.*Total: 21/ })).toBeVisible();
  });

  await test.step('the official result enters the medal table', async () => {
    await follower.getByRole('tab', { name: 'My Event' }).click();
    await follower.getByRole('tab', { name: 'Medals' }).click();
    await pressButtons(director, 'Back', 'Declare official');
    await director.getByRole('dialog').getByRole('button', { name: 'Declare official' }).click();
    await expect(follower.getByRole('link', { name: /^Nation 3\b.*Rank 1, Gold 1, silver 0/ })).toBeVisible();
    await expect(follower.getByRole('link', { name: /^Nation 2\b.*Rank 2, Gold 0, silver 1/ })).toBeVisible();
  });
});
