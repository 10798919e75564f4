import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type { OrganiseSummary, SetupCounts } from '@loadcall/shared/models/organise';
import type { ServerContext } from '../../context';
import { listConfirmationSummaries } from '../notices/confirmations';
import { countUnansweredThreads } from '../channels/threads';

export async function getOrganiseSummary(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
): Promise<OrganiseSummary> {
  const [counts, unansweredThreadCount, confirmations] = await Promise.all([
    context.database.queryOne<SetupCounts & Pick<OrganiseSummary, 'pendingPhotoCount'>>(
      `SELECT (SELECT count(*) FROM entries WHERE competition_id = $1) AS "athleteCount",
              (SELECT count(*) FROM teams WHERE competition_id = $1) AS "teamCount",
              (SELECT count(*) FROM disciplines WHERE competition_id = $1) AS "disciplineCount",
              (SELECT count(*) FROM aircraft WHERE competition_id = $1) AS "aircraftCount",
              (SELECT count(*) FROM activities WHERE competition_id = $1 OR event_id = $2) AS "activityCount",
              (SELECT count(*) FROM roles WHERE competition_id = $1) AS "staffCount",
              (SELECT count(*) FROM photos WHERE competition_id = $1 AND state = 'pending') AS "pendingPhotoCount",
              (SELECT count(*) FROM invitation_codes WHERE competition_id = $1 AND revoked_at IS NULL)
              + (SELECT count(*) FROM entries JOIN active_codes USING (athlete_id)
                 WHERE competition_id = $1) AS "invitationCodeCount"`,
      [competition.id, competition.eventId],
    ),
    countUnansweredThreads(context.database, competition.id),
    listConfirmationSummaries(context, viewer, competition),
  ]);
  const unconfirmedNotices = confirmations.filter(
    ({ notice, athleteCount, confirmedAthleteCount }) =>
      notice.pinned && confirmedAthleteCount < athleteCount,
  );
  return { ...counts, unansweredThreadCount, unconfirmedNoticeCount: unconfirmedNotices.length };
}
