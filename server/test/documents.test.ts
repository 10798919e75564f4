import { MEGABYTE } from '@loadcall/shared/media/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { buildUploadForm } from '../../dev/uploadForm';
import { createCompetition, createParticipant } from '../../test/factories';
import {
  createImage,
  createPdf,
  downloadFile,
  listMediaFiles,
  uploadDocument,
} from '../../test/mediaFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const { follower } = server;

async function createDocument(fields = {}, bytes?: Buffer) {
  const { competition, organiser, path } = await createCompetition(server);
  const document = await uploadDocument(organiser, path, fields, bytes);
  return { competition, organiser, path, document, documentPath: `${path}/documents/${document.id}` };
}

describe('upload', () => {
  test('a PDF is listed with its title, type and size', async () => {
    const bytes = await createPdf();
    const { path } = await createDocument({ title: 'Pravidla soutěže' }, bytes);
    expect(await follower.get(`${path}/documents`)).toMatchObject([
      { title: 'Pravidla soutěže', mimeType: 'application/pdf', byteCount: bytes.length, reserved: false },
    ]);
  });

  test('a spreadsheet is recognized by its content', async () => {
    const { document } = await createDocument({}, await writeExcelFile([['Load', 1]]).toBuffer());
    expect(document.mimeType).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  });

  test('an image loses its metadata', async () => {
    const { document } = await createDocument({}, await createImage().jpeg().toBuffer());
    const { body } = await downloadFile(follower, document.url);
    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  test.each(['<!doctype html><script>alert(1)</script>', '<svg xmlns="http://www.w3.org/2000/svg"/>', ''])(
    'the content "%s" is refused although it is sent as a PDF',
    async (content) => {
      const { organiser, path } = await createCompetition(server);
      const form = new FormData();
      form.append('title', 'Rules');
      form.append('document', new Blob([content], { type: 'application/pdf' }), 'rules.pdf');
      await expect(organiser.post(`${path}/documents`, form)).rejects.toThrow('unsupported_document');
    },
  );

  test('a file over 25 MB is refused', async () => {
    await expect(createDocument({}, Buffer.alloc(25 * MEGABYTE + 1))).rejects.toThrow('file_too_large');
  });

  test('a repeated clientId is stored once', async () => {
    const { competition, organiser, path, document } = await createDocument({ clientId: 'first' });
    expect(await uploadDocument(organiser, path, { clientId: 'first' })).toEqual(document);
    expect(await listMediaFiles(server, competition.id)).toHaveLength(1);
  });
});

describe('download', () => {
  test('returns the uploaded bytes', async () => {
    const bytes = await createPdf();
    const { document } = await createDocument({}, bytes);
    expect((await downloadFile(follower, document.url)).body).toEqual(bytes);
  });

  test('cannot run as a page', async () => {
    const { document } = await createDocument();
    const { headers } = await downloadFile(follower, document.url);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining('sandbox'),
    });
  });
});

describe('a reserved document', () => {
  test("is left out of a follower's list", async () => {
    const { organiser, path } = await createDocument({ reserved: true });
    expect(await organiser.get(`${path}/documents`)).toHaveLength(1);
    expect(await follower.get(`${path}/documents`)).toEqual([]);
  });

  test('closes to followers as soon as it is reserved', async () => {
    const { organiser, document, documentPath } = await createDocument();
    await downloadFile(follower, document.url);
    await organiser.patch(documentPath, { reserved: true });
    expect((await downloadFile(follower, document.url)).status).toBe(403);
  });

  test('opens for a participant', async () => {
    const { competition, organiser, document } = await createDocument({ reserved: true });
    const { participant } = await createParticipant(server, competition.id, organiser);
    expect((await downloadFile(participant, document.url)).status).toBe(200);
  });

  test('stays reserved when it is renamed', async () => {
    const { organiser, document, documentPath } = await createDocument({ reserved: true });
    expect(await organiser.patch(documentPath, { title: 'Rules' })).toEqual({ ...document, title: 'Rules' });
  });
});

describe('replacement and removal', () => {
  test('a replaced document has a new url with the new bytes', async () => {
    const { organiser, document, documentPath } = await createDocument();
    const bytes = await createPdf('Land to the north.');
    const replaced = await organiser.patch(documentPath, buildUploadForm('document', bytes));
    expect(replaced.url).not.toBe(document.url);
    expect((await downloadFile(follower, replaced.url)).body).toEqual(bytes);
  });

  test('a replacement deletes the previous file', async () => {
    const { competition, organiser, documentPath } = await createDocument();
    await organiser.patch(documentPath, buildUploadForm('document', await createPdf()));
    expect(await listMediaFiles(server, competition.id)).toHaveLength(1);
  });

  test('a refused replacement keeps the previous file', async () => {
    const { organiser, document, documentPath } = await createDocument();
    await organiser.send('PATCH', documentPath, buildUploadForm('document', Buffer.from('text')));
    expect((await downloadFile(follower, document.url)).status).toBe(200);
  });

  test('removal deletes the row and the file', async () => {
    const { competition, organiser, path, documentPath } = await createDocument();
    await organiser.delete(documentPath);
    expect(await follower.get(`${path}/documents`)).toEqual([]);
    expect(await listMediaFiles(server, competition.id)).toEqual([]);
  });

  test("an organiser cannot remove another competition's document through their own", async () => {
    const { document } = await createDocument();
    const { organiser, path } = await createCompetition(server);
    expect((await organiser.send('DELETE', `${path}/documents/${document.id}`)).status).toBe(404);
  });
});
