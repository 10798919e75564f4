import type { SearchResults } from '@loadcall/shared/models/event';
import type { IssuedSignInCode } from '@loadcall/shared/models/staff';
import type { TimeRange } from '@loadcall/shared/time/status';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { findAccountByEmail } from './accounts';
import { addCompetitionStatus, queryCompetitions } from '../competitions/competitions';
import { addEventStatus, queryEvents } from '../competitions/events';
import { issueSignInCode } from './signIn';

const MAX_CATALOG_ROW_COUNT = 2000;

function compareLatestFirst(first: TimeRange, second: TimeRange): number {
  return second.startsAt.localeCompare(first.startsAt);
}

/** Events with their sports, and the competitions outside events. Includes unlisted and ended ones. */
export async function getFullCatalog({ database, clock }: ServerContext): Promise<SearchResults> {
  const events = await queryEvents(
    database,
    'id IN (SELECT id FROM events ORDER BY starts_at DESC LIMIT $1)',
    [MAX_CATALOG_ROW_COUNT],
  );
  const competitions = await queryCompetitions(
    database,
    'id IN (SELECT id FROM competitions WHERE event_id IS NULL ORDER BY starts_at DESC LIMIT $1)',
    [MAX_CATALOG_ROW_COUNT],
  );
  const now = clock.now();
  return {
    events: events.map((event) => addEventStatus(event, now)).sort(compareLatestFirst),
    competitions: competitions
      .map((competition) => addCompetitionStatus(competition, now))
      .sort(compareLatestFirst),
  };
}

export async function issueStaffSignInCode(context: ServerContext, email: string): Promise<IssuedSignInCode> {
  const account = await findAccountByEmail(context.database, email);
  if (!account) throw new ApiError('unknown_account', 'No account has this email');
  return {
    email,
    code: await issueSignInCode(context.database, account.id, 'administrator', context.clock.now()),
  };
}
