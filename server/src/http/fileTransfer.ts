import { MAX_SHEET_BYTE_COUNT } from '@loadcall/shared/constants/sheets';
import { MEGABYTE } from '@loadcall/shared/media/limits';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { ApiError } from '../errors';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTE_COUNT = 4096;

const parseJsonBody = express.json();

/** The `bodyParser` of a route whose body is a sheet, with any content type. */
export const parseSheetBody = express.raw({ type: () => true, limit: MAX_SHEET_BYTE_COUNT });

function translateUploadError(error: Error, fieldName: string, maxMegabytes: number): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('file_too_large', `${fieldName} exceeds ${maxMegabytes} MB`, { maxMegabytes });
  }
  return new ApiError(
    'invalid_input',
    `Expected multipart data with one file in "${fieldName}": ${error.message}`,
  );
}

/** Parses a multipart body with at most one file, or a JSON body that holds the other fields. */
export function createUploadParser(fieldName: string, maxMegabytes: number): RequestHandler {
  const parseMultipartBody = multer({
    limits: {
      fileSize: maxMegabytes * MEGABYTE,
      files: 1,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTE_COUNT,
    },
  }).single(fieldName);

  return (request, response, next) => {
    if (!request.is('multipart')) return parseJsonBody(request, response, next);
    return parseMultipartBody(request, response, (error?: unknown) =>
      next(error ? translateUploadError(error as Error, fieldName, maxMegabytes) : undefined),
    );
  };
}

export function requireUploadedFile(request: Request, fieldName: string): Buffer {
  if (!request.file)
    throw new ApiError('invalid_input', `Expected multipart data with one file in "${fieldName}"`);
  return request.file.buffer;
}

interface Download {
  directory: string;
  fileName: string;
  mimeType: string;
}

/** `no-store`, because the app keeps its own copies and must be able to delete them with the right to them. */
export function sendDownload(response: Response, { directory, fileName, mimeType }: Download): Promise<void> {
  const headers = {
    'Content-Type': mimeType,
    'Content-Disposition': 'attachment',
    'Cache-Control': 'private, no-store',
  };
  return new Promise((resolve, reject) => {
    response.sendFile(fileName, { root: directory, headers }, (error?: NodeJS.ErrnoException) => {
      const isClientGone = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (error && !isClientGone && !response.headersSent) reject(error);
      else resolve();
    });
  });
}
