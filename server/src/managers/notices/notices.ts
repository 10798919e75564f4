import { canOpenSection, getAudience, type Viewer } from '@loadcall/shared/access/viewer';
import {
  RECENT_PINNED_NOTICE_COUNT,
  RECENT_UNPINNED_NOTICE_COUNT,
} from '@loadcall/shared/constants/messaging';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { Notice } from '@loadcall/shared/models/notice';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';

export const NOTICE_HEADER_COLUMNS = `id, competition_id AS "competitionId", event_id AS "eventId", number, title,
  priority, pinned, audience, version, published_at AS "publishedAt", amended_at AS "amendedAt",
  author_id AS "authorId"`;
export const NOTICE_COLUMNS = `${NOTICE_HEADER_COLUMNS}, body`;

/** An amended notice sorts by amended_at, so that it cannot fall outside the recent list. */
export const NEWEST_NOTICE_FIRST = 'coalesce(amended_at, published_at) DESC, number DESC';

const VISIBILITY_CONDITION = `owner_id = ANY($1) AND withdrawn_at IS NULL AND (audience = 'all' OR owner_id = ANY($2))`;

/** The ids of the competitions and events whose notices a viewer reads. Equal values give equal lists. */
interface NoticeVisibility {
  ownerIds: string[];
  /** The subset in which the viewer also reads participants-only notices. */
  unlockedOwnerIds: string[];
}

/** The competition and its event, whose notices appear in every sport. */
function listNoticeOwnerIds({ id, eventId }: Competition): string[] {
  return eventId ? [id, eventId] : [id];
}

export function getCompetitionNoticeVisibility(viewer: Viewer, competition: Competition): NoticeVisibility {
  const ownerIds = canOpenSection(viewer, competition, 'notices') ? listNoticeOwnerIds(competition) : [];
  return { ownerIds, unlockedOwnerIds: getAudience(viewer, competition.id) === 'follower' ? [] : ownerIds };
}

/** Covers the sports in `sportIds`, and the event's own notices as far as any of its sports shows them. */
export function getEventNoticeVisibility(
  viewer: Viewer,
  event: MultiSportEvent,
  sportIds: string[],
): NoticeVisibility {
  const visibilities = event.sports.map((sport) => getCompetitionNoticeVisibility(viewer, sport));
  const requestedIds = [event.id, ...sportIds];
  const selectIds = (field: keyof NoticeVisibility): string[] =>
    requestedIds.filter((id) => visibilities.some((visibility) => visibility[field].includes(id)));
  return { ownerIds: selectIds('ownerIds'), unlockedOwnerIds: selectIds('unlockedOwnerIds') };
}

/** Pinned notices first, then newest first. `recent` limits the list to what a phone can store. */
export function listNotices(
  database: Queryable,
  { ownerIds, unlockedOwnerIds }: NoticeVisibility,
  { recent }: { recent: boolean },
): Promise<Notice[]> {
  return database.query(
    `SELECT ${NOTICE_COLUMNS}
     FROM notices
     JOIN (SELECT id, row_number() OVER (PARTITION BY pinned ORDER BY ${NEWEST_NOTICE_FIRST}) AS recency
           FROM notices
           WHERE ${VISIBILITY_CONDITION}
          ) visible USING (id)
     WHERE NOT $3 OR recency <= CASE WHEN pinned THEN $4::integer ELSE $5::integer END
     ORDER BY pinned DESC, recency`,
    [ownerIds, unlockedOwnerIds, recent, RECENT_PINNED_NOTICE_COUNT, RECENT_UNPINNED_NOTICE_COUNT],
  );
}

export async function getNotice(
  database: Queryable,
  viewer: Viewer,
  competition: Competition,
  noticeId: string,
): Promise<Notice> {
  const { ownerIds, unlockedOwnerIds } = getCompetitionNoticeVisibility(viewer, competition);
  const notice = await database.queryFirst<Notice>(
    `SELECT ${NOTICE_COLUMNS} FROM notices WHERE ${VISIBILITY_CONDITION} AND id = $3`,
    [ownerIds, unlockedOwnerIds, noticeId],
  );
  return requireFound(notice, 'Notice');
}
