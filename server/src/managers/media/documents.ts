import type { Audience } from '@loadcall/shared/access/viewer';
import type { CompetitionDocument, DocumentChanges, DocumentInput } from '@loadcall/shared/models/document';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { prepareDocumentFile } from '../../services/documentFiles';
import { deleteMediaFiles, storeMediaFiles } from '../../services/mediaFiles';
import { assertMediaCountInLimit } from './mediaLimits';

const DOCUMENT_COLUMNS = `id, competition_id AS "competitionId", title, reserved, file_id AS "fileId",
  mime_type AS "mimeType", byte_count AS "byteCount", published_at AS "publishedAt"`;

interface DocumentRow extends Omit<CompetitionDocument, 'url'> {
  fileId: string;
}

function toDocument({ fileId, ...row }: DocumentRow): CompetitionDocument {
  return { ...row, url: `/api/competitions/${row.competitionId}/documents/files/${fileId}` };
}

function listDocumentRows(context: ServerContext, competitionId: string): Promise<DocumentRow[]> {
  const topic = buildTopic('documents', competitionId);
  return context.cache.getOrLoad(topic, [topic], () =>
    context.database.query<DocumentRow>(
      `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE competition_id = $1 ORDER BY published_at DESC, id`,
      [competitionId],
    ),
  );
}

function canOpenDocument(row: DocumentRow, audience: Audience): boolean {
  return !row.reserved || audience !== 'follower';
}

/** A follower's list leaves out reserved documents, because a title can disclose as much as a file. */
export async function listDocuments(
  context: ServerContext,
  competitionId: string,
  audience: Audience,
): Promise<CompetitionDocument[]> {
  const rows = await listDocumentRows(context, competitionId);
  return rows.filter((row) => canOpenDocument(row, audience)).map(toDocument);
}

export async function getDocumentByFileId(
  context: ServerContext,
  competitionId: string,
  fileId: string,
  audience: Audience,
): Promise<CompetitionDocument> {
  const rows = await listDocumentRows(context, competitionId);
  const row = requireFound(
    rows.find((candidate) => candidate.fileId === fileId),
    'Document',
  );
  if (!canOpenDocument(row, audience))
    throw new ApiError('reserved', 'The document is reserved for participants');
  return toDocument(row);
}

/** A repeated `clientId` returns the first document. */
export async function createDocument(
  context: ServerContext,
  competitionId: string,
  { title, reserved, clientId }: DocumentInput,
  upload: Buffer,
): Promise<CompetitionDocument> {
  const file = await prepareDocumentFile(upload);
  const row = await storeMediaFiles(context, competitionId, { [file.id]: file.bytes }, () =>
    context.database.runTransaction(async (transaction) => {
      const savedRow = await transaction.queryOne<DocumentRow>(
        `INSERT INTO documents
           (competition_id, client_id, title, reserved, file_id, mime_type, byte_count, published_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (competition_id, client_id) DO UPDATE SET client_id = excluded.client_id
         RETURNING ${DOCUMENT_COLUMNS}`,
        [
          competitionId,
          clientId,
          title,
          reserved,
          file.id,
          file.mimeType,
          file.bytes.length,
          context.clock.now(),
        ],
      );
      await assertMediaCountInLimit(transaction, competitionId, 'documents');
      transaction.announceChange(buildTopic('documents', competitionId));
      return savedRow;
    }),
  );
  if (row.fileId !== file.id) await deleteMediaFiles(context, competitionId, [file.id]);
  return toDocument(row);
}

/** With an `upload`, also replaces the file and renews `publishedAt`. */
export async function updateDocument(
  context: ServerContext,
  competitionId: string,
  documentId: string,
  changes: DocumentChanges,
  upload: Buffer | undefined,
): Promise<CompetitionDocument> {
  const file = upload && (await prepareDocumentFile(upload));
  const fileChanges = file && {
    fileId: file.id,
    mimeType: file.mimeType,
    byteCount: file.bytes.length,
    publishedAt: context.clock.now().toISOString(),
  };

  async function saveChanges(
    transaction: Transaction,
  ): Promise<{ row: DocumentRow; previousFileId: string }> {
    const storedRow = requireFound(
      await transaction.queryFirst<DocumentRow>(
        `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE competition_id = $1 AND id = $2 FOR UPDATE`,
        [competitionId, documentId],
      ),
      'Document',
    );
    const row = { ...storedRow, ...changes, ...fileChanges };
    await transaction.query(
      `UPDATE documents
       SET (title, reserved, file_id, mime_type, byte_count, published_at) = ($2, $3, $4, $5, $6, $7)
       WHERE id = $1`,
      [row.id, row.title, row.reserved, row.fileId, row.mimeType, row.byteCount, row.publishedAt],
    );
    transaction.announceChange(buildTopic('documents', competitionId));
    return { row, previousFileId: storedRow.fileId };
  }

  const { row, previousFileId } = await storeMediaFiles(
    context,
    competitionId,
    file ? { [file.id]: file.bytes } : {},
    () => context.database.runTransaction(saveChanges),
  );
  if (file) await deleteMediaFiles(context, competitionId, [previousFileId]);
  return toDocument(row);
}

export async function deleteDocument(
  context: ServerContext,
  competitionId: string,
  documentId: string,
): Promise<void> {
  const { fileId } = await context.database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst<{ fileId: string }>(
      'DELETE FROM documents WHERE competition_id = $1 AND id = $2 RETURNING file_id AS "fileId"',
      [competitionId, documentId],
    );
    transaction.announceChange(buildTopic('documents', competitionId));
    return requireFound(row, 'Document');
  });
  await deleteMediaFiles(context, competitionId, [fileId]);
}
