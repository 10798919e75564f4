import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Page } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { inviteAthlete, submitCode } from '../test/invitations';
import type { TestServer } from '../test/testServer';
import { seedCredentials } from './support/deviceState';
import { test } from './support/fakeCamera';
import { expect } from './support/fixtures';

const WRONG_CODE_MESSAGE = 'Code not valid for this competition';

async function createReservedResults(server: TestServer) {
  const { organiser, path } = await createCompetition(server, { reservedSections: ['results'] });
  const discipline = await organiser.post(`${path}/disciplines`, {
    name: 'Accuracy',
    preset: 'accuracy',
    rounds: 1,
  });
  await organiser.post(
    `${path}/disciplines/${discipline.id}/scores/import`,
    new Blob(['entrant,r1\nLucía Ortega,3'], { type: 'text/csv' }),
  );
  const { code } = await organiser.post(`${path}/codes`);
  return { path, code };
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Invitation code').fill(code);
  const response = page.waitForResponse('**/access');
  await page.getByRole('button', { name: 'Unlock' }).click();
  await response;
}

function getUnlockedResultsTab(page: Page) {
  return page.getByRole('tab', { name: 'Results', exact: true });
}

test('acceptance check 5: a valid code removes the lock and loads the results', async ({ page, server }) => {
  const { path, code } = await createReservedResults(server);
  await page.goto(`${path}/notices`);
  await page.getByRole('tab', { name: 'Results, Reserved for participants' }).click();
  await enterCode(page, code.toLowerCase());

  await expect(getUnlockedResultsTab(page)).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Lucía Ortega')).toBeVisible();
});

test('acceptance check 6: five wrong codes block the sixth for 10 minutes, across a reload', async ({
  page,
  server,
}) => {
  const { path, code } = await createReservedResults(server);
  await page.clock.install();
  await page.goto(`${path}/unlock`);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterCode(page, `WRONGCODE${attemptIndex}`);
    await expect(page.getByText(WRONG_CODE_MESSAGE)).toBeVisible();
  }
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/Try again in (10:00|9:\d\d)/);
  await expect(page.getByLabel('Invitation code')).not.toBeEditable();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeDisabled();

  server.clock.advanceTime(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await enterCode(page, code);
  await expect(getUnlockedResultsTab(page)).toBeVisible();
});

test('Scan code on Home reads a QR code from the camera and unlocks its competition', async ({
  page,
  server,
  setCameraQrCode,
}) => {
  const { path, code } = await createReservedResults(server);
  await setCameraQrCode(`${server.url}${path}/unlock#${code}`);
  await page.goto('/');
  await page.getByRole('button', { name: 'Scan code' }).last().click();

  await expect(getUnlockedResultsTab(page)).toBeVisible();
  await expect(page).toHaveURL(`${path}/results`);
});

test('a scanned link to another origin is not requested', async ({ page, server, setCameraQrCode }) => {
  const requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await setCameraQrCode(`http://localhost:${server.port}/competitions/${randomUUID()}/unlock#ACDEF34679`);
  await page.goto('/scan');

  await expect(page.getByText('This QR code is not an invitation')).toBeVisible();
  expect([...requestedOrigins]).toEqual([server.url]);
});

test('a valid link opens the competition at an address without the code', async ({ page, server }) => {
  const { path, code } = await createReservedResults(server);
  await page.goto(`${path}/unlock#${code}`);

  await expect(page.getByText('Lucía Ortega')).toBeVisible();
  await expect(page).toHaveURL(`${path}/results`);
});

test('a wrong code in a link is submitted and removed from the address', async ({ page, server }) => {
  const { path } = await createCompetition(server);
  await page.goto(`${path}/unlock#WRONGCODE1`);

  await expect(page.getByText(WRONG_CODE_MESSAGE)).toBeVisible();
  await expect(page).toHaveURL(`${path}/unlock`);
});

test('an organiser scans a pass and sees its holder', async ({ page, server, setCameraQrCode }) => {
  const sport = await createCompetition(server);
  const { code } = await inviteAthlete([sport]);
  const { body: access } = await submitCode(server, sport.path, code);
  await setCameraQrCode(access.pass.qrPayload);
  await seedCredentials(page, sport.organiser);
  await page.goto(`${sport.path}/organise/pass-check`);

  await expect(page.getByRole('alert')).toHaveText(/Valid pass.*Lucía Ortega.*Athlete/);
});

test('Scan code leads to a typed code when the scanner cannot be downloaded', async ({ page, server }) => {
  const { code } = await createReservedResults(server);
  await page.goto('/');
  await page.route('**/*.js', (route) => route.abort());
  await page.getByRole('button', { name: 'Scan code' }).last().click();
  await expect(page.getByText('No connection to the server')).toBeVisible();

  await page.getByRole('button', { name: 'Type the code instead' }).click();
  await page.getByRole('radio', { name: 'Sierra Open' }).click();
  await enterCode(page, code);
  await expect(getUnlockedResultsTab(page)).toBeVisible();
});
