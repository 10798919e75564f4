import { createChannelFixture, insertNotices, publishNotice } from '../test/messagingFactories';
import { seedCredentials, seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';

test('acceptance check 7: a confirmation made offline reaches the server after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const { organiser, participant, participantId, path } = await createChannelFixture(server);
  const notice = await publishNotice(organiser, path, { priority: true });
  const listReads = () => server.database.query('SELECT notice_id, participant_id FROM notice_reads');
  await seedCredentials(page, participant);
  await page.goto(`${path}/notices`);
  const confirmButton = page.getByRole('button', { name: 'Confirm read' });
  await confirmButton.waitFor();

  await context.setOffline(true);
  await confirmButton.click();
  await expect(page.getByText(/^Read \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(/^Offline – updated/)).toBeVisible();
  expect(await listReads()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(listReads).toEqual([{ notice_id: notice.id, participant_id: participantId }]);
  await expect(page.getByText('Sending')).toBeHidden();
});

test('acceptance check 9: a priority notice for participants is pinned for them and hidden from followers', async ({
  page,
  openDevice,
  server,
}) => {
  const { organiser, participant, path } = await createChannelFixture(server);
  const [followerPage, participantPage] = [await openDevice(), await openDevice()];
  await seedCredentials(participantPage, participant);
  await seedCredentials(page, organiser);
  for (const readerPage of [followerPage, participantPage]) {
    await readerPage.goto(`${path}/notices`);
    await readerPage.getByText('No notices yet').waitFor();
  }

  await page.goto(`${path}/organise/notice`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Landing area moved');
  await page.getByRole('textbox', { name: 'Body' }).fill('Use the north field.');
  await page.getByRole('switch', { name: 'Priority' }).click();
  await page.getByRole('radio', { name: 'Participants' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page).toHaveURL(`${path}/notices`);
  await publishNotice(organiser, path, { title: 'Lunch is served' });

  await expect(participantPage.getByRole('article').getByRole('heading')).toHaveText([
    'Landing area moved',
    'Lunch is served',
  ]);
  await expect(followerPage.getByRole('article').getByRole('heading')).toHaveText(['Lunch is served']);
});

test('an amended notice is marked and must be confirmed again', async ({ page, openDevice, server }) => {
  const { organiser, participant, path } = await createChannelFixture(server);
  await publishNotice(organiser, path, { priority: true });
  const participantPage = await openDevice();
  await seedCredentials(participantPage, participant);
  await participantPage.goto(`${path}/notices`);
  await participantPage.getByRole('button', { name: 'Confirm read' }).click();

  await seedCredentials(page, organiser);
  await page.goto(`${path}/notices`);
  await page.getByRole('button', { name: 'Options for Briefing moved' }).click();
  await page.getByRole('button', { name: 'Amend notice' }).click();
  await page.getByRole('textbox', { name: 'Body' }).fill('Hangar 3');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(participantPage.getByRole('article')).toContainText(/Hangar 3.*Amended/);
  await expect(participantPage.getByRole('button', { name: 'Confirm read' })).toBeVisible();
});

test('an organiser withdraws a notice', async ({ page, server }) => {
  const { organiser, path } = await createChannelFixture(server);
  await publishNotice(organiser, path);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/notices`);
  await page.getByRole('button', { name: 'Options for Briefing moved' }).click();
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page
    .getByRole('dialog', { name: 'Withdraw this notice?' })
    .getByRole('button', { name: 'Withdraw' })
    .click();
  await expect(page.getByText('No notices yet')).toBeVisible();
});

test('the unread count clears after a visit to Notices', async ({ page, server }) => {
  const { organiser, path } = await createChannelFixture(server);
  await publishNotice(organiser, path);
  await page.goto(`${path}/channels`);
  const noticesTab = page.getByRole('tab', { name: /Notices/ });
  await expect(noticesTab).toHaveText('Notices1');

  await noticesTab.click();
  await expect(page.getByRole('img', { name: 'Unread' })).toBeVisible();
  await page.getByRole('tab', { name: 'Channels' }).click();
  await expect(noticesTab).toHaveText('Notices');
});

test('with 600 long notices, the pinned and the newest are there after a restart without the server', async ({
  page,
  server,
}) => {
  const { competition, path } = await createChannelFixture(server);
  await insertNotices(server, competition.id, { noticeCount: 600, pinnedCount: 1, body: '伞'.repeat(5000) });
  await page.goto(`${path}/notices`);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('notices')));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline – updated/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Notice 1', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Notice 600' })).toBeVisible();
});

test('a follower gets a browser notification that opens Notices', async ({ page, server }) => {
  const { competition, organiser, path } = await createChannelFixture(server);
  // Headless Chromium has no notification area to click in.
  await page.addInitScript(() => {
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      constructor(title, options) {
        super();
        window.lastNotification = Object.assign(this, { title, ...options, close: () => undefined });
      }
    };
  });
  await seedFollows(page, { competitionIds: [competition.id] });
  await page.goto('/');
  await page.getByText(competition.name).waitFor();
  await publishNotice(organiser, path, { title: 'Lunch is served' });

  await expect.poll(() => page.evaluate(() => window.lastNotification?.body)).toBe('Lunch is served');
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`${path}/notices`);
});
