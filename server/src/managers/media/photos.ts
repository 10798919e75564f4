import { findRole, type Viewer } from '@loadcall/shared/access/viewer';
import { PHOTO_PAGE_SIZE } from '@loadcall/shared/media/limits';
import type { Photo, PhotoCursor, ReviewQueue } from '@loadcall/shared/models/photo';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';

const REVIEW_BATCH_SIZE = 12;

export const PHOTO_COLUMNS = `id, competition_id AS "competitionId", uploader_id AS "uploaderId",
  uploader_role AS "uploaderRole", state, caption, width, height, created_at AS "createdAt"`;

export type PhotoRow = Omit<Photo, 'url' | 'thumbUrl'>;

export const PHOTO_VARIANTS = ['image', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return `${photoId}.${variant}.jpg`;
}

export function toPhoto(row: PhotoRow): Photo {
  const path = `/api/competitions/${row.competitionId}/photos/${row.id}`;
  return { ...row, url: `${path}/image`, thumbUrl: `${path}/thumbnail` };
}

/** One page, newest first, of the photos whose `column` equals `value`. Its cost does not grow with the table. */
async function queryPhotoPage(
  database: Queryable,
  competitionId: string,
  [column, value]: ['state' | 'uploader_id', string],
  before: PhotoCursor,
): Promise<Photo[]> {
  const rows = await database.query<PhotoRow>(
    `SELECT ${PHOTO_COLUMNS} FROM photos
     WHERE competition_id = $1 AND ${column} = $2
       AND ($3::timestamptz IS NULL OR created_at < $3)
       AND ($4::uuid IS NULL
            OR (created_at, id) < ((SELECT created_at FROM photos WHERE competition_id = $1 AND id = $4), $4))
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [competitionId, value, before?.time, before?.id, PHOTO_PAGE_SIZE],
  );
  return rows.map(toPhoto);
}

export function listPublishedPhotos(
  database: Queryable,
  competitionId: string,
  before: PhotoCursor,
): Promise<Photo[]> {
  return queryPhotoPage(database, competitionId, ['state', 'published'], before);
}

export function listUploaderPhotos(
  database: Queryable,
  competitionId: string,
  uploaderId: string,
  before: PhotoCursor,
): Promise<Photo[]> {
  return queryPhotoPage(database, competitionId, ['uploader_id', uploaderId], before);
}

export async function getReviewQueue(database: Queryable, competitionId: string): Promise<ReviewQueue> {
  const rows = await database.query<PhotoRow & { pendingCount: number }>(
    `SELECT ${PHOTO_COLUMNS}, count(*) OVER () AS "pendingCount" FROM photos
     WHERE competition_id = $1 AND state = 'pending' ORDER BY created_at, id LIMIT $2`,
    [competitionId, REVIEW_BATCH_SIZE],
  );
  return {
    pendingCount: rows[0]?.pendingCount ?? 0,
    photos: rows.map(({ pendingCount, ...row }) => toPhoto(row)),
  };
}

function canSeePhoto(viewer: Viewer, photo: PhotoRow): boolean {
  if (photo.state === 'published') return true;
  const role = findRole(viewer, photo.competitionId);
  return role === 'organiser' || (role === 'volunteer' && viewer.account?.id === photo.uploaderId);
}

/** An unpublished photo is `not_found` for everyone but the organisers and its uploader. */
export async function getVisiblePhoto(
  context: ServerContext,
  viewer: Viewer,
  competitionId: string,
  photoId: string,
): Promise<Photo> {
  const topic = buildTopic('photos', competitionId);
  const row = await context.cache.getOrLoad(`${topic}:${photoId}`, [topic], async () => {
    const storedRow = await context.database.queryFirst<PhotoRow>(
      `SELECT ${PHOTO_COLUMNS} FROM photos WHERE competition_id = $1 AND id = $2`,
      [competitionId, photoId],
    );
    return requireFound(storedRow, 'Photo');
  });
  return toPhoto(requireFound(canSeePhoto(viewer, row) ? row : null, 'Photo'));
}
