import { describe, expect, test } from 'vitest';
import { createCompetition, createParticipant, createStaff } from '../../test/factories';
import { downloadFile, insertPhotoRows, listMediaFiles, uploadPhoto } from '../../test/mediaFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const { follower } = server;

async function createPendingPhoto() {
  const { competition, organiser, path } = await createCompetition(server);
  const volunteer = await createStaff(server, competition.id, 'volunteer');
  const photo = await uploadPhoto(volunteer, path);
  const setState = (state: string) => organiser.patch(`${path}/photos/${photo.id}`, { state });
  return { competition, organiser, volunteer, path, photo, setState };
}

async function getFileStatuses(client, photo) {
  const responses = await Promise.all([photo.url, photo.thumbUrl].map((url) => downloadFile(client, url)));
  return responses.map(({ status }) => status);
}

describe('review', () => {
  test("an organiser's photo is published at once", async () => {
    const { organiser, path } = await createCompetition(server);
    await uploadPhoto(organiser, path, { caption: 'On finals' });
    expect(await follower.get(`${path}/photos`)).toMatchObject([
      { state: 'published', caption: 'On finals' },
    ]);
  });

  test("a volunteer's photo is in the review queue and not in the list", async () => {
    const { organiser, path, photo } = await createPendingPhoto();
    expect(await organiser.get(`${path}/photos/review-queue`)).toEqual({ pendingCount: 1, photos: [photo] });
    expect(await organiser.get(`${path}/photos`)).toEqual([]);
  });

  test('approval publishes the photo', async () => {
    const { path, photo, setState } = await createPendingPhoto();
    await follower.get(`${path}/photos`);
    await setState('published');
    expect(await follower.get(`${path}/photos`)).toMatchObject([{ id: photo.id }]);
  });

  test('a volunteer cannot approve', async () => {
    const { volunteer, path, photo } = await createPendingPhoto();
    const response = await volunteer.send('PATCH', `${path}/photos/${photo.id}`, { state: 'published' });
    expect(response.status).toBe(403);
  });

  test('a volunteer sees the state of their own uploads only', async () => {
    const { organiser, volunteer, path, photo, setState } = await createPendingPhoto();
    await uploadPhoto(organiser, path);
    await setState('rejected');
    expect(await volunteer.get(`${path}/photos/mine`)).toMatchObject([{ id: photo.id, state: 'rejected' }]);
  });

  test("an organiser cannot change another competition's photo through their own", async () => {
    const { photo } = await createPendingPhoto();
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('PATCH', `${path}/photos/${photo.id}`, { state: 'published' });
    expect(response.status).toBe(404);
  });

  test('deleting a photo deletes its files', async () => {
    const { competition, organiser, path, photo } = await createPendingPhoto();
    await organiser.delete(`${path}/photos/${photo.id}`);
    expect(await listMediaFiles(server, competition.id)).toEqual([]);
  });
});

describe('files', () => {
  test.each(['pending', 'rejected'])('those of a %s photo are hidden from everyone else', async (state) => {
    const { competition, organiser, photo, setState } = await createPendingPhoto();
    const { participant } = await createParticipant(server, competition.id, organiser);
    const otherVolunteer = await createStaff(server, competition.id, 'volunteer');
    await setState(state);
    for (const client of [follower, participant, otherVolunteer]) {
      expect(await getFileStatuses(client, photo)).toEqual([404, 404]);
    }
  });

  test('those of a pending photo open for the organiser and the uploader', async () => {
    const { organiser, volunteer, photo } = await createPendingPhoto();
    expect(await getFileStatuses(organiser, photo)).toEqual([200, 200]);
    expect(await getFileStatuses(volunteer, photo)).toEqual([200, 200]);
  });

  test('unpublishing closes files that were already served', async () => {
    const { photo, setState } = await createPendingPhoto();
    await setState('published');
    expect(await getFileStatuses(follower, photo)).toEqual([200, 200]);
    await setState('rejected');
    expect(await getFileStatuses(follower, photo)).toEqual([404, 404]);
  });

  test('a reserved section closes its files to followers', async () => {
    const { organiser, path } = await createCompetition(server, { reservedSections: ['photos'] });
    expect(await getFileStatuses(follower, await uploadPhoto(organiser, path))).toEqual([403, 403]);
  });
});

describe('paging', () => {
  test('an id cursor lists each photo once, even with equal timestamps', async () => {
    const { competition, path } = await createCompetition(server);
    const photoIds = await insertPhotoRows(server, competition.id, 100);
    const firstPage = await follower.get(`${path}/photos`);
    const secondPage = await follower.get(`${path}/photos?before=${firstPage.at(-1).id}`);
    expect(firstPage).toHaveLength(60);
    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(photoIds.sort());
  });

  test('a timestamp cursor lists the older photos', async () => {
    const { organiser, path } = await createCompetition(server);
    const olderPhoto = await uploadPhoto(organiser, path);
    const newerPhoto = await uploadPhoto(organiser, path);
    expect(await follower.get(`${path}/photos?before=${newerPhoto.createdAt}`)).toEqual([olderPhoto]);
  });

  test('a malformed cursor is refused', async () => {
    const { path } = await createCompetition(server);
    expect((await follower.send('GET', `${path}/photos?before=yesterday`)).status).toBe(400);
  });
});
