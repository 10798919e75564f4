import { randomUUID, subtle } from 'node:crypto';
import type { Photo, PhotoChanges } from '@loadcall/shared/models/photo';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { requireFound } from '../../errors';
import { processPhoto } from '../../services/images';
import { deleteMediaFiles, storeMediaFiles } from '../../services/mediaFiles';
import { assertMediaCountInLimit } from './mediaLimits';
import { getPhotoFileName, PHOTO_COLUMNS, PHOTO_VARIANTS, toPhoto, type PhotoRow } from './photos';
import type { StaffGrant } from '../policies';

function deletePhotoFiles(context: ServerContext, competitionId: string, photoId: string): Promise<void> {
  const fileNames = PHOTO_VARIANTS.map((variant) => getPhotoFileName(photoId, variant));
  return deleteMediaFiles(context, competitionId, fileNames);
}

/**
 * The same bytes from the same uploader return the first photo. A volunteer's repeat keeps its state,
 * and an organiser's repeat publishes it again.
 */
export async function createPhoto(
  context: ServerContext,
  { competition, account, role }: StaffGrant,
  upload: Buffer,
  caption: string,
): Promise<Photo> {
  const { image, thumbnail, width, height } = await processPhoto(upload);
  const uploadHash = Buffer.from(await subtle.digest('SHA-256', upload)).toString('hex');
  const photoId = randomUUID();
  const state = role === 'organiser' ? 'published' : 'pending';
  const bytesByFileName = {
    [getPhotoFileName(photoId, 'image')]: image,
    [getPhotoFileName(photoId, 'thumbnail')]: thumbnail,
  };

  const row = await storeMediaFiles(context, competition.id, bytesByFileName, () =>
    context.database.runTransaction(async (transaction) => {
      const savedRow = await transaction.queryOne<PhotoRow>(
        `INSERT INTO photos (id, competition_id, uploader_id, uploader_role, upload_hash, state, caption,
                             width, height, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (competition_id, uploader_id, upload_hash) DO UPDATE
           SET state = CASE excluded.state WHEN 'published' THEN 'published' ELSE photos.state END
         RETURNING ${PHOTO_COLUMNS}`,
        [
          photoId,
          competition.id,
          account.id,
          role,
          uploadHash,
          state,
          caption,
          width,
          height,
          context.clock.now(),
        ],
      );
      await assertMediaCountInLimit(transaction, competition.id, 'photos');
      transaction.announceChange(buildTopic(state === 'published' ? 'photos' : 'organise', competition.id));
      return savedRow;
    }),
  );
  if (row.id !== photoId) await deletePhotoFiles(context, competition.id, photoId);
  return toPhoto(row);
}

function announcePhotoChange(transaction: Transaction, competitionId: string): void {
  transaction.announceChange(buildTopic('photos', competitionId));
  transaction.announceChange(buildTopic('organise', competitionId));
}

export function updatePhoto(
  context: ServerContext,
  competitionId: string,
  photoId: string,
  { state, caption }: PhotoChanges,
): Promise<Photo> {
  return context.database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst<PhotoRow>(
      `UPDATE photos SET state = coalesce($3, state), caption = coalesce($4, caption)
       WHERE competition_id = $1 AND id = $2 RETURNING ${PHOTO_COLUMNS}`,
      [competitionId, photoId, state, caption],
    );
    announcePhotoChange(transaction, competitionId);
    return toPhoto(requireFound(row, 'Photo'));
  });
}

export async function deletePhoto(
  context: ServerContext,
  competitionId: string,
  photoId: string,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst(
      'DELETE FROM photos WHERE competition_id = $1 AND id = $2 RETURNING id',
      [competitionId, photoId],
    );
    requireFound(row, 'Photo');
    announcePhotoChange(transaction, competitionId);
  });
  await deletePhotoFiles(context, competitionId, photoId);
}
