import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../../dev/apiClient';

/** Gives one of the app's persisted stores its state for the first visit. Call it before `page.goto`. */
export async function seedStore(page: Page, storeName: string, state: object) {
  await page.addInitScript(
    ([key, value]) => {
      if (location.protocol === 'http:' && localStorage.getItem(key) === null)
        localStorage.setItem(key, value);
    },
    [`loadcall.${storeName}`, JSON.stringify({ state, version: 1 })],
  );
}

/** Starts the app with the session or access tokens of `client`. */
export async function seedCredentials(page: Page, client: ApiClient) {
  const viewer = await client.get<Viewer>('/viewer');
  const { token = null, accessTokens = [] } = client.credentials;
  const tokenEntries = viewer.participations.map(({ participantId }, index) => [
    participantId,
    accessTokens[index],
  ]);
  await seedStore(page, 'credentials', {
    sessionToken: token,
    accessTokensByParticipantId: Object.fromEntries(tokenEntries),
  });
  await seedStore(page, 'viewer', viewer);
}

export async function seedFollows(
  page: Page,
  { competitionIds = [], eventIds = [], starredIds = [] }: Record<string, string[]>,
) {
  const followedAt = new Date().toISOString();
  const follows = [
    ...competitionIds.map((id) => ({ kind: 'competition', id, followedAt })),
    ...eventIds.map((id) => ({ kind: 'event', id, followedAt })),
  ];
  await seedStore(page, 'follows', { follows, starredIds });
}

export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
