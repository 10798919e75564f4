import { shiftWaitingCalls } from '@loadcall/shared/manifest/resume';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Hold, HoldInput, ResumeInput } from '@loadcall/shared/models/manifest';
import type { HoldEvent } from '@loadcall/shared/protocol/manifestEvents';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { runBulkChange, runManifestChange } from './changes';
import { HOLD_COLUMNS, queryLoads } from './queries';
import { assignCalls } from './rearrangement';

/** Starts a hold, or changes the reason and review time of the one in force. */
export function setHold(
  context: ServerContext,
  competition: Competition,
  input: HoldInput,
): Promise<HoldEvent> {
  return runManifestChange(context, competition, async ({ transaction, revision, updatedAt }) => {
    const hold = await transaction.queryOne<Hold>(
      `INSERT INTO holds (competition_id, reason, review_at, started_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (competition_id) DO UPDATE SET reason = $2, review_at = $3
       RETURNING ${HOLD_COLUMNS}`,
      [competition.id, input.reason, input.reviewAt, updatedAt],
    );
    const event = { competitionId: competition.id, revision, updatedAt, hold };
    transaction.runAfterCommit(() =>
      context.selectSubscribers(buildTopic('manifest', competition.id)).emit('hold', event),
    );
    return event;
  });
}

export function resumeJumping(
  context: ServerContext,
  competition: Competition,
  input: ResumeInput,
): Promise<void> {
  return runBulkChange(context, competition, async (change) => {
    const { transaction } = change;
    const previousRevision = change.revision - 1;
    if ((input.revision ?? previousRevision) !== previousRevision) {
      throw new ApiError(
        'manifest_changed',
        `The manifest has revision ${previousRevision}, not ${input.revision}`,
      );
    }
    // Refusing here keeps a repeated request from shifting the calls twice.
    const endedHold = await transaction.queryFirst(
      'DELETE FROM holds WHERE competition_id = $1 RETURNING reason',
      [competition.id],
    );
    if (!endedHold) throw new ApiError('manifest_changed', 'The manifest is not on hold');

    const plannedLoads = await queryLoads(transaction, competition.id, "status = 'planned'");
    const shiftedCalls = shiftWaitingCalls(plannedLoads, input.shiftMinutes, Date.parse(change.updatedAt));
    await assignCalls(
      change,
      shiftedCalls.map(({ load }) => load.id),
      shiftedCalls.map(({ load, callTime }) => ({ callTime, sequence: load.sequence })),
    );
  });
}
