import { randomInt } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import type { Photo } from '@loadcall/shared/models/photo';
import sharp from 'sharp';
import type { ApiClient } from '../dev/apiClient';
import { buildPdf } from '../dev/demo/documents/pdf';
import { buildUploadForm } from '../dev/uploadForm';
import { getMediaDirectory } from '../server/src/services/mediaFiles';
import type { TestServer } from './testServer';

/** An image of one random color, so that the server does not take two of them for a retry. */
export function createImage(width = 80, height = 60) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } }).withExif({
    IFD0: { ImageDescription: String(randomInt(2 ** 40)) },
  });
}

/** A landscape sensor image from a phone held upright, with a GPS position. */
export function createPhonePhoto() {
  return createImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 57/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function createPdf(text = 'Land into the wind.') {
  return buildPdf('Sierra Open', { title: 'Bulletin', pages: [[['Landing', text]]] });
}

export async function uploadPhoto(client: ApiClient, competitionPath: string, fields = {}, bytes?: Buffer) {
  const form = buildUploadForm('photo', bytes ?? (await createImage().jpeg().toBuffer()), fields);
  return client.post<Photo>(`${competitionPath}/photos`, form);
}

export async function uploadDocument(
  client: ApiClient,
  competitionPath: string,
  fields = {},
  bytes?: Buffer,
) {
  const form = buildUploadForm('document', bytes ?? (await createPdf()), { title: 'Bulletin 1', ...fields });
  return client.post<CompetitionDocument>(`${competitionPath}/documents`, form);
}

/** Requests a record's `url` or `thumbUrl` with the client's headers. */
export function downloadFile(client: ApiClient, url: string) {
  return client.send<Buffer>('GET', url.replace(/^\/api/, ''));
}

export function listMediaFiles(server: TestServer, competitionId: string) {
  return readdir(getMediaDirectory(server.context, competitionId));
}

/** Inserts published photos without files, all with the same timestamp. Returns their ids. */
export async function insertPhotoRows(server: TestServer, competitionId: string, photoCount: number) {
  const rows = await server.database.query<{ id: string }>(
    `INSERT INTO photos (id, competition_id, uploader_id, uploader_role, upload_hash, state, caption,
                         width, height, created_at)
     SELECT gen_random_uuid(), $1, gen_random_uuid(), 'organiser', '', 'published', '', 1500, 1000, now()
     FROM generate_series(1, $2) RETURNING id`,
    [competitionId, photoCount],
  );
  return rows.map(({ id }) => id);
}
