import { createActivity } from '../test/activityFactories';
import { createDiscipline } from '../test/disciplineFactories';
import { createCompetition } from '../test/factories';
import { seedCredentials, seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';

for (const { locale, expectedDate } of [
  { locale: 'en-US', expectedDate: '14 May' },
  { locale: 'ar-SA', expectedDate: '14 مايو' },
]) {
  test(`a device in ${locale} shows CEST, the 24-hour clock and Gregorian dates`, async ({
    openDevice,
    server,
  }) => {
    server.clock.setTime('2027-05-14T08:30:00+02:00');
    const meet = await createCompetition(server);
    await createActivity(meet, { startsAt: '2027-05-14T15:00:00+02:00' });
    const page = await openDevice({ locale });

    await page.goto(`${meet.path}/schedule`);

    await expect(page.getByText('15:00', { exact: true })).toBeVisible();
    await expect(page.getByText(/08:3\d CEST/)).toBeVisible();
    await expect(page.getByRole('heading', { name: expectedDate })).toBeVisible();
  });
}

test('a time field is 24-hour on a device in en-US', async ({ openDevice, server }) => {
  const { organiser, path } = await createCompetition(server);
  const page = await openDevice({ locale: 'en-US' });
  await seedCredentials(page, organiser);
  await page.goto(`${path}/organise/activity`);

  await page.getByLabel('Start: time').click();
  await page.keyboard.type('1530');
  await page.keyboard.press('Tab');

  await expect(page.getByLabel('Start: time')).toHaveValue('15:30');
  await expect(page.getByLabel('End: time')).toHaveValue('16:30');
});

test("the leader's total on Home has a decimal comma in German", async ({ openDevice, server }) => {
  const meet = await createCompetition(server);
  await createDiscipline(meet, 'name,r1\nAna,7.25', { preset: 'style' });
  const page = await openDevice({ locale: 'de-DE' });
  await seedFollows(page, { competitionIds: [meet.competition.id] });

  await page.goto('/');

  await expect(page.getByText('Ana')).toContainText('7,25');
});
