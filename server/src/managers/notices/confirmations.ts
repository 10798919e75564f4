import { findRole, type Viewer } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type {
  AthleteIdentity,
  ConfirmationSummary,
  Notice,
  NoticeRead,
} from '@loadcall/shared/models/notice';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { getEvent } from '../competitions/events';
import { NEWEST_NOTICE_FIRST, NOTICE_HEADER_COLUMNS } from './notices';

type NoticeHeader = ConfirmationSummary['notice'];

const READS_WITH_CODES = `notice_reads reads
  JOIN participants ON participants.id = reads.participant_id
  JOIN invitation_codes codes ON codes.id = participants.invitation_code_id`;

/** `version` is the one that the participant read, which is older when the confirmation was queued offline. */
export async function confirmNotice(
  context: ServerContext,
  notice: Notice,
  participantId: string,
  version: number = notice.version,
): Promise<NoticeRead> {
  if (!notice.priority) throw new ApiError('notice_not_priority', 'Only a priority notice can be confirmed');
  if (version !== notice.version) {
    throw new ApiError('notice_amended', `version ${version} is not the current version ${notice.version}`);
  }
  return context.database.runTransaction(async (transaction) => {
    await transaction.query(
      `INSERT INTO notice_reads (notice_id, version, participant_id, confirmed_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [notice.id, version, participantId, context.clock.now()],
    );
    const sports = await transaction.query<{ id: string }>(
      'SELECT id FROM competitions WHERE id = $1 OR event_id = $2',
      [notice.competitionId, notice.eventId],
    );
    for (const { id } of sports) transaction.announceChange(buildTopic('organise', id));
    return transaction.queryOne<NoticeRead>(
      `SELECT notice_id AS "noticeId", version, device_id AS "deviceId", confirmed_at AS "confirmedAt"
       FROM notice_reads JOIN participants ON participants.id = participant_id
       WHERE (notice_id, version, participant_id) = ($1, $2, $3)`,
      [notice.id, version, participantId],
    );
  });
}

/** A report on a notice of the whole event covers only the sports that the viewer organises. */
async function listOrganisedSportIds(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
): Promise<string[]> {
  if (!competition.eventId) return [competition.id];
  const { sportIds } = await getEvent(context, competition.eventId);
  return sportIds.filter((sportId) => findRole(viewer, sportId) === 'organiser');
}

export async function listConfirmationSummaries(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
): Promise<ConfirmationSummary[]> {
  const rows = await context.database.query<NoticeHeader & Omit<ConfirmationSummary, 'notice'>>(
    `WITH expected AS (
       SELECT competition_id AS owner_id, athlete_id FROM entries WHERE competition_id = $1 AND NOT withdrawn
       UNION
       SELECT $2::uuid, athlete_id FROM entries WHERE competition_id = ANY($3) AND NOT withdrawn
     ), totals AS (
       SELECT owner_id, count(*) AS athlete_count FROM expected GROUP BY owner_id
     ), confirmed AS (
       SELECT notices.id, count(DISTINCT expected.athlete_id) AS athlete_count,
              count(DISTINCT device_id)
                FILTER (WHERE codes.athlete_id IS NULL AND codes.competition_id = ANY($3)) AS anonymous_count
       FROM ${READS_WITH_CODES}
       JOIN notices ON (notices.id, notices.version) = (reads.notice_id, reads.version)
       LEFT JOIN expected ON (expected.owner_id, expected.athlete_id) = (notices.owner_id, codes.athlete_id)
       WHERE notices.owner_id IN ($1, $2)
       GROUP BY notices.id
     )
     SELECT ${NOTICE_HEADER_COLUMNS}, coalesce(totals.athlete_count, 0) AS "athleteCount",
            coalesce(confirmed.athlete_count, 0) AS "confirmedAthleteCount",
            coalesce(confirmed.anonymous_count, 0) AS "anonymousCount"
     FROM notices LEFT JOIN totals USING (owner_id) LEFT JOIN confirmed USING (id)
     WHERE owner_id IN ($1, $2) AND priority AND withdrawn_at IS NULL
     ORDER BY pinned DESC, ${NEWEST_NOTICE_FIRST}`,
    [competition.id, competition.eventId, await listOrganisedSportIds(context, viewer, competition)],
  );
  return rows.map(({ athleteCount, confirmedAthleteCount, anonymousCount, ...notice }) => ({
    notice,
    athleteCount,
    confirmedAthleteCount,
    anonymousCount,
  }));
}

/** Ordered by delegation, then name. */
export async function listUnconfirmedAthletes(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
  notice: Notice,
): Promise<AthleteIdentity[]> {
  const sportIds = notice.eventId
    ? await listOrganisedSportIds(context, viewer, competition)
    : [competition.id];
  return context.database.query(
    `SELECT id, name, bib, delegation FROM athletes
     WHERE id IN (SELECT athlete_id FROM entries WHERE competition_id = ANY($1) AND NOT withdrawn
                  EXCEPT
                  SELECT codes.athlete_id FROM ${READS_WITH_CODES} WHERE (notice_id, reads.version) = ($2, $3))
     ORDER BY delegation, name, id`,
    [sportIds, notice.id, notice.version],
  );
}
