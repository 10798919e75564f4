import type { Hold, Manifest, ManifestVersion } from '@loadcall/shared/models/manifest';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import { HOLD_COLUMNS, queryLoads, toPublicLoad, type StoredLoad } from './queries';

interface StoredManifest extends Manifest {
  loads: StoredLoad[];
}

/** A check-in invalidates only this tag, so the loads stay cached. */
export function buildCheckInTag(competitionId: string): string {
  return `check-in:${competitionId}`;
}

function listContentTags(competitionId: string): string[] {
  return [buildTopic('manifest', competitionId), buildTopic('teams', competitionId)];
}

export function listManifestTags(competitionId: string): string[] {
  return [...listContentTags(competitionId), buildCheckInTag(competitionId)];
}

async function queryVersion(database: Queryable, competitionId: string): Promise<ManifestVersion> {
  const version = await database.queryFirst<ManifestVersion>(
    `SELECT coalesce(revision, 0) AS revision, coalesce(updated_at, created_at) AS "updatedAt"
     FROM competitions LEFT JOIN manifests ON competition_id = id WHERE id = $1`,
    [competitionId],
  );
  return requireFound(version, 'Competition');
}

export function getStoredManifest(context: ServerContext, competitionId: string): Promise<StoredManifest> {
  return context.cache.getOrLoad(`manifest:${competitionId}`, listContentTags(competitionId), () =>
    context.database.readSnapshot(async (snapshot) => {
      const version = await queryVersion(snapshot, competitionId);
      const hold = await snapshot.queryFirst<Hold>(
        `SELECT ${HOLD_COLUMNS} FROM holds WHERE competition_id = $1`,
        [competitionId],
      );
      return { ...version, hold: hold ?? null, loads: await queryLoads(snapshot, competitionId) };
    }),
  );
}

export async function getManifest(
  context: ServerContext,
  competitionId: string,
  isMasked: boolean,
): Promise<Manifest> {
  const manifest = await getStoredManifest(context, competitionId);
  const latestVersion = await queryVersion(context.database, competitionId);
  // The timestamp of a later revision says nothing about these loads.
  const { updatedAt } = latestVersion.revision === manifest.revision ? latestVersion : manifest;
  return { ...manifest, updatedAt, loads: manifest.loads.map((load) => toPublicLoad(load, isMasked)) };
}
