import type { Page } from '@playwright/test';
import { createChannelFixture } from '../test/messagingFactories';
import { seedCredentials, seedStore } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/viewports';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

function locateBubble(page: Page, text: string) {
  return page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
}

async function listStoredTexts(server) {
  const rows = await server.database.query('SELECT text FROM messages ORDER BY sequence_number');
  return rows.map(({ text }) => text);
}

test('an organiser answers from the inbox, and the participant sees the reply arrive', async ({
  page,
  openDevice,
  server,
}) => {
  const { organiser, participant, path } = await createChannelFixture(server);
  await seedCredentials(page, participant);
  await page.goto(`${path}/channels`);
  await page.getByRole('link', { name: /General/ }).click();
  await sendMessage(page, 'Where is the doctor?');

  const organiserPage = await openDevice({ viewport: WIDE_VIEWPORT });
  await seedCredentials(organiserPage, organiser);
  await organiserPage.goto(`${path}/organise/inbox`);
  await organiserPage.getByRole('button', { name: /Where is the doctor.*Unanswered/ }).click();
  await sendMessage(organiserPage, 'Hangar 2');

  await expect(locateBubble(page, 'Hangar 2')).toContainText(/Organiser · \d\d:\d\d/);
});

test('a lost acknowledgement and a restart leave one row and one bubble per message, in order', async ({
  page,
  server,
}) => {
  const { participant, channelPath } = await createChannelFixture(server);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await seedCredentials(page, participant);
  await page.goto(channelPath);
  await page.getByText('No messages yet').waitFor();
  await page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await expect.poll(() => listStoredTexts(server)).toEqual(['First']);

  await page.reload();
  await expect(locateBubble(page, 'Second')).toContainText('Sending');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(locateBubble(page, 'Second')).toContainText('Participant');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await listStoredTexts(server)).toEqual(['First', 'Second']);
});

test('a queued message that is refused with 403 is not delivered, and the one behind it is', async ({
  page,
  server,
}) => {
  const { competition, participant, participantId, channelId, channelPath } =
    await createChannelFixture(server);
  const message = {
    kind: 'message',
    competitionId: competition.id,
    channelId,
    participantId,
    isRefused: false,
  };
  const entries = [
    { ...message, clientId: 'first', text: 'Queued before signing out', senderRole: 'organiser' },
    { ...message, clientId: 'second', text: 'Accepted', senderRole: 'participant' },
  ];
  await seedCredentials(page, participant);
  await seedStore(page, 'outbox', { entries });
  await page.goto(channelPath);

  await expect(locateBubble(page, 'Queued before signing out')).toContainText('Not delivered');
  await expect.poll(() => listStoredTexts(server)).toEqual(['Accepted']);
});

test('a message is sent after the competition has ended', async ({ page, server }) => {
  const { organiser, participant, path, channelPath } = await createChannelFixture(server);
  await organiser.post(`${path}/close`);
  await seedCredentials(page, participant);
  await page.goto(channelPath);
  await sendMessage(page, 'I left my helmet');
  await expect.poll(() => listStoredTexts(server)).toEqual(['I left my helmet']);
});

test('a long thread opens at its end and loads earlier messages', async ({ page, server }) => {
  const { organiser, participant, channelPath, messagesPath } = await createChannelFixture(server);
  for (let number = 1; number <= 55; number += 1)
    await organiser.post(messagesPath, { text: `Update ${number}` });
  await seedCredentials(page, participant);
  await page.goto(channelPath);
  await expect(locateBubble(page, 'Update 55')).toBeInViewport();

  await locateBubble(page, 'Update 55').hover();
  await page.mouse.wheel(0, -10_000);
  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  await expect(locateBubble(page, 'Update 5')).toBeVisible();
});

test('an organiser creates a channel', async ({ page, server }) => {
  const { organiser, path } = await createChannelFixture(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/channels`);
  await page.getByRole('button', { name: 'New channel' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Medical');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: /Medical/ })).toBeVisible();
});

test('a follower is shown the way to Unlock', async ({ page, server }) => {
  const { path } = await createChannelFixture(server);
  await page.goto(`${path}/channels`);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page).toHaveURL(`${path}/unlock?section=channels`);
});
