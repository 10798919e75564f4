import { MAX_PHOTO_MEGABYTES } from '@loadcall/shared/media/limits';
import { photoChangesSchema, photoInputSchema, photoPageSchema } from '@loadcall/shared/models/photo';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { createUploadParser, requireUploadedFile, sendDownload } from '../http/fileTransfer';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { createPhoto, deletePhoto, updatePhoto } from '../managers/media/photoChanges';
import {
  getPhotoFileName,
  getReviewQueue,
  getVisiblePhoto,
  listPublishedPhotos,
  listUploaderPhotos,
  PHOTO_VARIANTS,
  type PhotoVariant,
} from '../managers/media/photos';
import { parseIdParam, requireOrganiser, requireSection, requireStaff } from '../managers/policies';
import { getMediaDirectory } from '../services/mediaFiles';
import type { RateLimit } from '../services/rateLimiter';

const PHOTOS_PATH = '/competitions/:competitionId/photos';
const FILE_FIELD_NAME = 'photo';
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'photo-uploads', maxCount: 6000, windowSeconds: 3600 };

function defineFileRoute(variant: PhotoVariant): Route {
  return defineRoute({
    method: 'get',
    path: `${PHOTOS_PATH}/:photoId/${variant}`,
    policy: requireSection('photos'),
    async handle({ context, viewer, competition, params, response }) {
      const photo = await getVisiblePhoto(context, viewer, competition.id, parseIdParam(params, 'photoId'));
      await sendDownload(response, {
        directory: getMediaDirectory(context, competition.id),
        fileName: getPhotoFileName(photo.id, variant),
        mimeType: 'image/jpeg',
      });
    },
  });
}

export const photoRoutes: Route[] = [
  ...PHOTO_VARIANTS.map(defineFileRoute),
  defineRoute({
    method: 'get',
    path: PHOTOS_PATH,
    policy: requireSection('photos'),
    handle({ context, competition, request }) {
      const { before } = photoPageSchema.parse(request.query);
      // Only the first page is cached: callers choose the cursor, and could fill the cache with them.
      if (before) return listPublishedPhotos(context.database, competition.id, before);
      const topic = buildTopic('photos', competition.id);
      return getCachedJson(context, topic, [topic], () =>
        listPublishedPhotos(context.database, competition.id, before),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: `${PHOTOS_PATH}/mine`,
    policy: requireStaff,
    handle: ({ context, competition, account, request }) =>
      listUploaderPhotos(
        context.database,
        competition.id,
        account.id,
        photoPageSchema.parse(request.query).before,
      ),
  }),
  defineRoute({
    method: 'get',
    path: `${PHOTOS_PATH}/review-queue`,
    policy: requireOrganiser,
    handle: ({ context, competition }) => getReviewQueue(context.database, competition.id),
  }),
  defineRoute({
    method: 'get',
    path: `${PHOTOS_PATH}/:photoId`,
    policy: requireSection('photos'),
    handle: ({ context, viewer, competition, params }) =>
      getVisiblePhoto(context, viewer, competition.id, parseIdParam(params, 'photoId')),
  }),
  defineRoute({
    method: 'post',
    path: PHOTOS_PATH,
    policy: requireStaff,
    bodyParser: createUploadParser(FILE_FIELD_NAME, MAX_PHOTO_MEGABYTES),
    status: 201,
    async handle({ context, request, ...grant }) {
      const { caption } = photoInputSchema.parse(request.body);
      await context.rateLimiter.consumeQuota(UPLOAD_RATE_LIMIT, grant.account.id);
      return createPhoto(context, grant, requireUploadedFile(request, FILE_FIELD_NAME), caption);
    },
  }),
  defineRoute({
    method: 'patch',
    path: `${PHOTOS_PATH}/:photoId`,
    policy: requireOrganiser,
    handle: ({ context, competition, params, request }) =>
      updatePhoto(
        context,
        competition.id,
        parseIdParam(params, 'photoId'),
        photoChangesSchema.parse(request.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: `${PHOTOS_PATH}/:photoId`,
    policy: requireOrganiser,
    handle: ({ context, competition, params }) =>
      deletePhoto(context, competition.id, parseIdParam(params, 'photoId')),
  }),
];
