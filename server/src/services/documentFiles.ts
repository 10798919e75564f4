import { randomUUID } from 'node:crypto';
import {
  DOCUMENT_MIME_TYPES,
  DOCUMENT_TYPES,
  type DocumentMimeType,
} from '@loadcall/shared/media/documentTypes';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../errors';
import { processDocumentImage } from './images';

interface DocumentFile {
  id: string;
  mimeType: DocumentMimeType;
  bytes: Buffer;
}

/** Decides the type from the content. The name and type that the client sent are never used. */
export async function prepareDocumentFile(upload: Buffer): Promise<DocumentFile> {
  const fileType = await fileTypeFromBuffer(upload).catch(() => undefined);
  const mimeType = DOCUMENT_MIME_TYPES.find((allowedType) => allowedType === fileType?.mime);
  if (!mimeType) {
    const extensions = Object.values(DOCUMENT_TYPES).map(({ extension }) => extension);
    throw new ApiError('unsupported_document', `The file's content must be one of: ${extensions.join(', ')}`);
  }
  const bytes = DOCUMENT_TYPES[mimeType].kind === 'image' ? await processDocumentImage(upload) : upload;
  return { id: randomUUID(), mimeType, bytes };
}
