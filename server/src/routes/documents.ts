import { MAX_DOCUMENT_MEGABYTES } from '@loadcall/shared/media/limits';
import { documentChangesSchema, documentInputSchema } from '@loadcall/shared/models/document';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { createUploadParser, requireUploadedFile, sendDownload } from '../http/fileTransfer';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import {
  createDocument,
  deleteDocument,
  getDocumentByFileId,
  listDocuments,
  updateDocument,
} from '../managers/media/documents';
import { parseIdParam, requireOrganiser, requireSection } from '../managers/policies';
import { getMediaDirectory } from '../services/mediaFiles';

const DOCUMENTS_PATH = '/competitions/:competitionId/documents';
const FILE_FIELD_NAME = 'document';
const parseDocumentUpload = createUploadParser(FILE_FIELD_NAME, MAX_DOCUMENT_MEGABYTES);

export const documentRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: DOCUMENTS_PATH,
    policy: requireSection('documents'),
    handle({ context, competition, audience }) {
      const topic = buildTopic('documents', competition.id);
      return getCachedJson(context, `${topic}:${audience}`, [topic], () =>
        listDocuments(context, competition.id, audience),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: `${DOCUMENTS_PATH}/files/:fileId`,
    policy: requireSection('documents'),
    async handle({ context, competition, audience, params, response }) {
      const fileId = parseIdParam(params, 'fileId');
      const { mimeType } = await getDocumentByFileId(context, competition.id, fileId, audience);
      const directory = getMediaDirectory(context, competition.id);
      await sendDownload(response, { directory, fileName: fileId, mimeType });
    },
  }),
  defineRoute({
    method: 'post',
    path: DOCUMENTS_PATH,
    policy: requireOrganiser,
    bodyParser: parseDocumentUpload,
    status: 201,
    handle({ context, competition, request }) {
      const upload = requireUploadedFile(request, FILE_FIELD_NAME);
      return createDocument(context, competition.id, documentInputSchema.parse(request.body), upload);
    },
  }),
  defineRoute({
    method: 'patch',
    path: `${DOCUMENTS_PATH}/:documentId`,
    policy: requireOrganiser,
    bodyParser: parseDocumentUpload,
    handle({ context, competition, params, request }) {
      const documentId = parseIdParam(params, 'documentId');
      const changes = documentChangesSchema.parse(request.body);
      return updateDocument(context, competition.id, documentId, changes, request.file?.buffer);
    },
  }),
  defineRoute({
    method: 'delete',
    path: `${DOCUMENTS_PATH}/:documentId`,
    policy: requireOrganiser,
    handle: ({ context, competition, params }) =>
      deleteDocument(context, competition.id, parseIdParam(params, 'documentId')),
  }),
];
