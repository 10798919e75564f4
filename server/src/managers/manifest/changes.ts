import { areNamesMasked } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Load, ManifestVersion } from '@loadcall/shared/models/manifest';
import type { CheckInEvent } from '@loadcall/shared/protocol/manifestEvents';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { toPublicLoad, type StoredLoad } from './queries';
import { buildCheckInTag } from './snapshot';

/** A transaction that holds the manifest's lock, with the version that it will commit. */
export interface ManifestChange extends ManifestVersion {
  transaction: Transaction;
  competition: Competition;
}

/** Also reads the reservations, which may have changed since the request was authorized. */
function renewManifest(
  transaction: Transaction,
  competitionId: string,
  revisionIncrement: 0 | 1,
  now: Date,
): Promise<ManifestVersion & Pick<Competition, 'reservedSections'>> {
  return transaction.queryOne(
    `INSERT INTO manifests (competition_id, revision, updated_at) VALUES ($1, $2, $3)
     ON CONFLICT (competition_id) DO UPDATE
       SET revision = manifests.revision + $2, updated_at = greatest(manifests.updated_at, $3)
     RETURNING revision, updated_at AS "updatedAt",
               (SELECT reserved_sections FROM competitions WHERE id = $1) AS "reservedSections"`,
    [competitionId, revisionIncrement, now],
  );
}

export function recordCheckIn(context: ServerContext, competitionId: string): Promise<CheckInEvent> {
  return context.database.runTransaction(async (transaction) => {
    const { revision, updatedAt } = await renewManifest(transaction, competitionId, 0, context.clock.now());
    const event = { competitionId, revision, updatedAt };
    transaction.invalidateTag(buildCheckInTag(competitionId));
    transaction.runAfterCommit(() =>
      context.selectSubscribers(buildTopic('manifest', competitionId)).emit('check-in', event),
    );
    return event;
  });
}

/** Commits `work` as the manifest's next revision. `work` decides what subscribers are sent. */
export function runManifestChange<Result>(
  context: ServerContext,
  competition: Competition,
  work: (change: ManifestChange) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const { reservedSections, ...version } = await renewManifest(
      transaction,
      competition.id,
      1,
      context.clock.now(),
    );
    transaction.invalidateTag(buildTopic('manifest', competition.id));
    return work({ ...version, transaction, competition: { ...competition, reservedSections } });
  });
}

function publishLoad(
  context: ServerContext,
  { competition, revision, updatedAt }: ManifestChange,
  load: StoredLoad,
): void {
  const topic = buildTopic('manifest', competition.id);
  const event = { revision, updatedAt, load: toPublicLoad(load, false) };
  if (areNamesMasked(competition, 'follower')) {
    context.selectSubscribers(topic, ['participant', 'organiser']).emit('load', event);
    context.selectSubscribers(topic, ['follower']).emit('load', { ...event, load: toPublicLoad(load, true) });
  } else {
    context.selectSubscribers(topic).emit('load', event);
  }
}

/** For a change of one load, which is sent to subscribers. */
export function runLoadChange(
  context: ServerContext,
  competition: Competition,
  work: (change: ManifestChange) => Promise<StoredLoad>,
): Promise<Load> {
  return runManifestChange(context, competition, async (change) => {
    const load = await work(change);
    change.transaction.runAfterCommit(() => publishLoad(context, change, load));
    return toPublicLoad(load, false);
  });
}

/** For a change of several loads. Subscribers fetch the manifest, so none of them sees a part of it. */
export function runBulkChange<Result>(
  context: ServerContext,
  competition: Competition,
  work: (change: ManifestChange) => Promise<Result>,
): Promise<Result> {
  return runManifestChange(context, competition, (change) => {
    change.transaction.announceChange(buildTopic('manifest', competition.id));
    return work(change);
  });
}
