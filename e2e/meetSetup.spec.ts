import { createAdministrator, createCompetition, createStaff } from '../test/factories';
import { pressAndConfirm } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';

test('an administrator creates an event and its first sport', async ({ page, server }) => {
  await seedCredentials(page, await createAdministrator(server));
  await page.goto('/admin/new-event');
  await page.getByRole('textbox', { name: 'Name' }).fill('Gulf Games');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('doha');
  await page.getByRole('radio', { name: 'Asia/Qatar' }).click();
  await expect(page.getByText(/It is now \d\d:\d\d UTC\+3 there/)).toBeVisible();
  await page.getByLabel('First day').fill('2040-05-12');
  await page.getByLabel('Last day').fill('2040-05-17');
  await page.getByRole('button', { name: 'Create event' }).click();

  await page.getByRole('button', { name: 'Add a sport' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Parachuting');
  await page.getByRole('radio', { name: 'Military' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Venue name').fill('Doha');
  await page.getByLabel('Latitude').fill('25,63');
  await page.getByLabel('Longitude').fill('51.5');
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Create competition' }).click();

  await expect(page.getByText('0 of 5 done')).toBeVisible();
  expect((await server.follower.get('/search?q=gulf')).competitions).toMatchObject([
    {
      eventName: 'Gulf Games',
      lat: 25.63,
      timeZone: 'Asia/Qatar',
      startsAt: '2040-05-11T21:00:00.000Z',
      endsAt: '2040-05-17T21:00:00.000Z',
      reservedSections: ['teams', 'documents', 'photos'],
    },
  ]);
});

test('saving the details keeps what another organiser changed meanwhile', async ({ page, server }) => {
  const { competition, organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/details`);
  await page.getByLabel('Venue name').fill('Alcantarilla');
  await organiser.patch(path, { discipline: 'Style' });
  await expect(page.getByLabel('Disciplines')).toHaveValue('Style');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Unsaved changes')).toBeHidden();
  expect(await organiser.get(path)).toMatchObject({
    venueName: 'Alcantarilla',
    discipline: 'Style',
    endsAt: competition.endsAt,
  });
});

test('a competition that was closed early can be extended', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/details`);
  await pressAndConfirm(page, 'Close early');
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();

  await pressAndConfirm(page, 'Extend');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
});

test('deleting a competition requires typing its name', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/details`);
  await page.getByRole('button', { name: 'Delete' }).click();
  const deleteButton = page.getByRole('dialog').getByRole('button', { name: 'Delete' });
  await expect(deleteButton).toBeDisabled();
  await page.getByLabel('Type the name to confirm').fill('Sierra Open');
  await deleteButton.click();

  await expect(page).toHaveURL('/');
  expect((await organiser.send('GET', path)).status).toBe(404);
});

test('Organise leads a volunteer to the upload screen', async ({ page, server }) => {
  const { competition, path } = await createCompetition(server);
  await seedCredentials(page, await createStaff(server, competition.id, 'volunteer'));
  await page.goto(`${path}/organise`);
  await expect(page).toHaveURL(`${path}/upload`);
});

test('Organise leads someone who is signed out to Sign in', async ({ page, server }) => {
  const { path } = await createCompetition(server);
  await page.goto(`${path}/organise`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(
    (url) => url.pathname === '/sign-in' && url.searchParams.get('next') === `${path}/organise`,
  );
});
