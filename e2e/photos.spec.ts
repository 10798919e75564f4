import { MEGABYTE } from '@loadcall/shared/media/limits';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createCompetition, createStaff } from '../test/factories';
import { createImage, createPhonePhoto, insertPhotoRows, uploadPhoto } from '../test/mediaFactories';
import type { TestServer } from '../test/testServer';
import { chooseFiles } from './support/actions';
import { seedCredentials } from './support/deviceState';
import { expect, test } from './support/fixtures';

function choosePhotos(page: Page, buffers: Buffer[]) {
  const files = buffers.map((buffer, index) => ({
    name: `IMG_${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  return chooseFiles(page, 'Choose photos', files);
}

async function openUploadScreen(page: Page, server: TestServer) {
  const { organiser, path } = await createCompetition(server);
  await seedCredentials(page, organiser);
  await page.goto(`${path}/upload`);
  return { organiser, path };
}

test("acceptance check 8: a volunteer's photo appears in Photos only after approval", async ({
  page,
  server,
  openDevice,
}) => {
  const { competition, organiser, path } = await createCompetition(server);
  await seedCredentials(page, await createStaff(server, competition.id, 'volunteer'));
  await page.goto(`${path}/photos`);
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await choosePhotos(page, [await createImage().jpeg().toBuffer()]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('On finals');
  await page.getByRole('button', { name: 'Upload 1 photo' }).click();
  await expect(page.getByText('Waiting for review')).toBeVisible();

  const followerPage = await openDevice();
  await followerPage.goto(`${path}/photos`);
  await expect(followerPage.getByText('No photos yet')).toBeVisible();

  const organiserPage = await openDevice();
  await seedCredentials(organiserPage, organiser);
  await organiserPage.goto(`${path}/organise/review`);
  await organiserPage.getByRole('button', { name: 'Approve' }).click();

  await expect(followerPage.getByRole('link', { name: 'On finals' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
});

test('a rotated 4032×3024 photo leaves the browser as an upright 1920×2560 JPEG without EXIF data', async ({
  page,
  server,
}) => {
  const sentPhotos: Buffer[] = [];
  await page.exposeFunction('recordPhoto', (bytes: number[]) => sentPhotos.push(Buffer.from(bytes)));
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData)
        body
          .get('photo')
          .arrayBuffer()
          .then((bytes) => window.recordPhoto([...new Uint8Array(bytes)]));
      send.call(this, body);
    };
  });
  await openUploadScreen(page, server);
  await choosePhotos(page, [await createPhonePhoto()]);

  await page.getByRole('button', { name: 'Upload 1 photo' }).click();

  await expect.poll(() => sentPhotos.length).toBe(1);
  const { format, width, height, exif } = await sharp(sentPhotos[0]).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1920,
    height: 2560,
    exif: undefined,
  });
});

test('each refused photo of a batch shows its reason, and the others upload', async ({ page, server }) => {
  await openUploadScreen(page, server);
  await choosePhotos(page, [
    Buffer.alloc(15 * MEGABYTE + 1),
    Buffer.from('text'),
    await createImage().jpeg().toBuffer(),
  ]);

  await page.getByRole('button', { name: 'Upload 2 photos' }).click();

  await expect(page.getByText('This file is larger than 15 MB.')).toBeVisible();
  await expect(page.getByText('This image cannot be read.')).toBeVisible();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
});

test('a swipe in the full-screen view shows the next photo and its caption', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const olderPhoto = await uploadPhoto(organiser, path, { caption: 'Exit' });
  await uploadPhoto(organiser, path, { caption: 'Landing' });
  await page.goto(`${path}/photos`);
  await page.getByRole('link', { name: 'Landing' }).click();

  await page.getByRole('img', { name: 'Landing' }).hover({ position: { x: 370, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(10, 380, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('Exit', { exact: true })).toBeVisible();
  await expect(page).toHaveURL(`${path}/photos/${olderPhoto.id}`);
});

test('the full-screen view zooms', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const photo = await uploadPhoto(organiser, path, { caption: 'Landing' });
  await page.goto(`${path}/photos/${photo.id}`);

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect
    .poll(async () => (await page.getByRole('img', { name: 'Landing' }).boundingBox())?.width)
    .toBe(390 * 1.5);
});

test('an organiser unpublishes a photo and undoes it', async ({ page, server }) => {
  const { organiser, path } = await createCompetition(server);
  const photo = await uploadPhoto(organiser, path, { caption: 'Landing' });
  await seedCredentials(page, organiser);
  await page.goto(`${path}/photos/${photo.id}`);
  await page.getByRole('button', { name: 'Edit photo' }).click();

  await page.getByRole('button', { name: 'Unpublish' }).click();
  await expect(page.getByText('No photos yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('link', { name: 'Landing' })).toBeVisible();
});

test('scrolling the grid loads the next page', async ({ page, server }) => {
  const { competition, organiser, path } = await createCompetition(server);
  await uploadPhoto(organiser, path, { caption: 'Oldest' });
  await insertPhotoRows(server, competition.id, 70);
  await page.goto(`${path}/photos`);
  await page.getByRole('link', { name: 'Photo' }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByRole('link', { name: 'Oldest' }).count()).toBe(1);
  }).toPass();
});
