import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_COUNT, MEGABYTE } from '@loadcall/shared/media/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { buildUploadForm } from '../../dev/uploadForm';
import { createCompetition, createStaff } from '../../test/factories';
import {
  createImage,
  createPhonePhoto,
  downloadFile,
  insertPhotoRows,
  listMediaFiles,
  uploadPhoto,
} from '../../test/mediaFactories';
import { getMediaDirectory } from '../src/services/mediaFiles';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function sendPhoto(bytes: Buffer) {
  const { organiser, path } = await createCompetition(server);
  return organiser.send('POST', `${path}/photos`, buildUploadForm('photo', bytes));
}

async function readMetadata(url: string) {
  return sharp((await downloadFile(server.follower, url)).body).metadata();
}

describe('a 4032×3024 photo with orientation 6 and GPS', async () => {
  const { body: photo } = await sendPhoto(await createPhonePhoto());

  test('is stored upright at 1920×2560', async () => {
    expect(await readMetadata(photo.url)).toMatchObject({ width: 1920, height: 2560 });
  });

  test('gets an upright thumbnail', async () => {
    expect(await readMetadata(photo.thumbUrl)).toMatchObject({ width: 360, height: 480 });
  });

  test.each(['url', 'thumbUrl'])('has no EXIF data at its %s', async (field) => {
    expect((await readMetadata(photo[field])).exif).toBeUndefined();
  });
});

describe('accepted photos', () => {
  test('an 800×600 photo is not enlarged', async () => {
    const { body: photo } = await sendPhoto(await createImage(800, 600).jpeg().toBuffer());
    expect(await readMetadata(photo.url)).toMatchObject({ width: 800, height: 600 });
  });

  test.each(['png', 'webp'])('a %s image is stored as JPEG', async (format) => {
    const { body: photo } = await sendPhoto(await createImage().toFormat(format).toBuffer());
    expect((await readMetadata(photo.url)).format).toBe('jpeg');
  });

  test('a file of exactly 15 MB is accepted', async () => {
    const bytes = Buffer.concat([await createImage().jpeg().toBuffer()], 15 * MEGABYTE);
    expect((await sendPhoto(bytes)).status).toBe(201);
  });
});

describe('refused photos', () => {
  test('a file over 15 MB is refused with the limit', async () => {
    expect(await sendPhoto(Buffer.alloc(15 * MEGABYTE + 1))).toMatchObject({
      status: 413,
      body: { error: { code: 'file_too_large', details: { maxMegabytes: 15 } } },
    });
  });

  test('a small file that declares 400 megapixels is refused', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 7);
    expect((await sendPhoto(bytes)).body.error.code).toBe('too_many_pixels');
  });

  test.each([
    ['an SVG image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['an empty file', ''],
  ])('%s is refused', async (_name, content) => {
    expect((await sendPhoto(Buffer.from(content))).body.error.code).toBe('unsupported_photo');
  });

  test('a truncated JPEG is refused', async () => {
    const bytes = await createImage(800, 600).jpeg().toBuffer();
    expect((await sendPhoto(bytes.subarray(0, bytes.length / 2))).body.error.code).toBe('unsupported_photo');
  });

  test.each([
    ['JSON', {}],
    ['a file in another field', buildUploadForm('document', Buffer.from('x'))],
    ['broken multipart data', new Blob(['--x\r\nbroken'], { type: 'multipart/form-data; boundary=x' })],
  ])('a body of %s names the expected field', async (_name, body) => {
    const { organiser, path } = await createCompetition(server);
    expect(await organiser.send('POST', `${path}/photos`, body)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining('"photo"') } },
    });
  });

  test('a photo over the count limit leaves no file', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    await insertPhotoRows(server, competition.id, MAX_PHOTO_COUNT);
    await expect(uploadPhoto(organiser, path)).rejects.toThrow('media_limit_reached');
    expect(await listMediaFiles(server, competition.id)).toEqual([]);
  });

  test('a failed write leaves no row', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    await writeFile(getMediaDirectory(server.context, competition.id), 'a file in place of the directory');
    await expect(uploadPhoto(organiser, path)).rejects.toThrow('storage_failed');
    expect(await organiser.get(`${path}/photos/mine`)).toEqual([]);
  });
});

describe('a repeated upload', () => {
  test('is stored once when the repeats run concurrently', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const bytes = await createImage().jpeg().toBuffer();
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(organiser, path, {}, bytes)),
    );
    expect(repeats).toEqual([first, first]);
    expect(await listMediaFiles(server, competition.id)).toEqual([
      `${first.id}.image.jpg`,
      `${first.id}.thumbnail.jpg`,
    ]);
  });

  test("leaves a volunteer's rejected photo rejected", async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const volunteer = await createStaff(server, competition.id, 'volunteer');
    const bytes = await createImage().jpeg().toBuffer();
    const photo = await uploadPhoto(volunteer, path, {}, bytes);
    await organiser.patch(`${path}/photos/${photo.id}`, { state: 'rejected' });
    expect((await uploadPhoto(volunteer, path, {}, bytes)).state).toBe('rejected');
  });

  test("publishes an organiser's unpublished photo again", async () => {
    const { organiser, path } = await createCompetition(server);
    const bytes = await createImage().jpeg().toBuffer();
    const photo = await uploadPhoto(organiser, path, {}, bytes);
    await organiser.patch(`${path}/photos/${photo.id}`, { state: 'rejected' });
    expect(await uploadPhoto(organiser, path, {}, bytes)).toEqual(photo);
  });
});
