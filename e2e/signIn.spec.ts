import type { Page } from '@playwright/test';
import { createCompetition, createStaff } from '../test/factories';
import { pressAndConfirm } from './support/actions';
import { readStorage, seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';

const EMAIL = 'ana@example.org';

async function enterSignInCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a mailed code signs in after a refused one', async ({ page, server }) => {
  const { competition, path } = await createCompetition(server);
  await createStaff(server, competition.id, 'organiser', EMAIL);
  await page.goto(`/sign-in?next=${path}/organise/staff`);
  await page.getByLabel('Email').fill(EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => server.sentMails).toHaveLength(1);
  await enterSignInCode(page, 'WRONGCODE1');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await enterSignInCode(page, server.sentMails[0].text.match(/^[A-Z0-9]{10}$/m)[0]);
  await expect(page.getByRole('button', { name: `Remove ${EMAIL}` })).toBeVisible();
});

test('signing out ends the session and drops cached codes', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const { code } = await organiser.post(`${path}/codes`);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/invitations`);
  await expect.poll(() => readStorage(page)).toContain(code);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressAndConfirm(page, 'Sign out');
  await expect.poll(() => readStorage(page)).not.toContain(code);
  await expect.poll(async () => (await organiser.send('GET', `${path}/staff`)).status).toBe(401);
});

test('signing out offline ends the session once the server answers', async ({ page, context, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await organiser.send('GET', `${path}/staff`)).status).toBe(401);
});

test.describe('without a mail server', () => {
  test.use({ serverOptions: { services: { mailer: null } } });

  test('an administrator appoints an organiser and issues their sign-in code', async ({
    page,
    server,
    openDevice,
  }) => {
    const { organiser: administrator } = await createCompetition(server, { listed: false });
    await seedCredentials(page, administrator);
    await page.goto('/admin');
    await page.getByRole('button', { name: 'Staff: Sierra Open' }).click();
    await page.getByLabel('Email').fill(EMAIL);
    await page.getByRole('radio', { name: 'Organiser' }).click();
    await page.getByRole('button', { name: 'Add to staff' }).click();
    await expect(page.getByRole('button', { name: `Remove ${EMAIL}` })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Issue sign-in code' }).click();
    await page.getByLabel('Email').fill(EMAIL);
    await page.getByRole('button', { name: 'Issue code' }).click();
    const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();

    const organiserPage = await openDevice();
    await organiserPage.goto('/sign-in');
    await expect(organiserPage.getByText('Ask an administrator')).toBeVisible();
    await organiserPage.getByLabel('Email').fill(EMAIL);
    await enterSignInCode(organiserPage, code);
    await expect(organiserPage.getByText('Sierra Open')).toBeVisible();
  });
});
