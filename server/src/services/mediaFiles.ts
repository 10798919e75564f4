import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';

/** Each competition has one directory under `MEDIA_DIR`. File names in it are generated, never a user's. */
export function getMediaDirectory(context: ServerContext, competitionId: string): string {
  return path.join(context.settings.mediaDirectory, competitionId);
}

/** A file that remains is unreachable without its row, so a failure is only logged. */
async function deletePaths(context: ServerContext, paths: string[]): Promise<void> {
  for (const filePath of paths) {
    await rm(filePath, { recursive: true, force: true }).catch((error: Error) =>
      context.logger.warn(`Cannot delete from MEDIA_DIR: ${error.message}`),
    );
  }
}

export function deleteMediaFiles(
  context: ServerContext,
  competitionId: string,
  fileNames: string[],
): Promise<void> {
  const directory = getMediaDirectory(context, competitionId);
  return deletePaths(
    context,
    fileNames.map((fileName) => path.join(directory, fileName)),
  );
}

export function deleteCompetitionMedia(context: ServerContext, competitionIds: string[]): Promise<void> {
  return deletePaths(
    context,
    competitionIds.map((competitionId) => getMediaDirectory(context, competitionId)),
  );
}

async function writeMediaFiles(
  context: ServerContext,
  competitionId: string,
  bytesByFileName: Record<string, Buffer>,
): Promise<void> {
  const directory = getMediaDirectory(context, competitionId);
  try {
    for (const [fileName, bytes] of Object.entries(bytesByFileName)) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, fileName), bytes, { flush: true });
    }
  } catch (error) {
    context.logger.warn(`Cannot write to MEDIA_DIR: ${(error as Error).message}`);
    throw new ApiError('storage_failed', 'The file was not stored: MEDIA_DIR is full or not writable');
  }
}

/** Flushes the files to disk before `saveRow` runs, so that no row exists without its files. */
export async function storeMediaFiles<Result>(
  context: ServerContext,
  competitionId: string,
  bytesByFileName: Record<string, Buffer>,
  saveRow: () => Promise<Result>,
): Promise<Result> {
  try {
    await writeMediaFiles(context, competitionId, bytesByFileName);
    return await saveRow();
  } catch (error) {
    // After a lost connection the row may have been committed, and then it needs its files.
    const isOutcomeKnown = error instanceof ApiError && error.code !== 'unavailable';
    if (isOutcomeKnown) await deleteMediaFiles(context, competitionId, Object.keys(bytesByFileName));
    throw error;
  }
}
