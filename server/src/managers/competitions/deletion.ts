import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { foldText } from '@loadcall/shared/text/normalize';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { deleteCompetitionMedia } from '../../services/mediaFiles';
import { announceCompetitionChange } from './competitionSetup';
import { deleteAthletesWithoutEntries } from '../roster/athletes';
import { runRosterTransaction } from '../roster/rosterChanges';
import { SEARCH_TAG } from './search';

function assertNameConfirmed(storedName: string, typedName: string): void {
  if (foldText(typedName) !== foldText(storedName)) {
    throw new ApiError('name_mismatch', `name must be "${storedName}" to confirm the deletion`);
  }
}

export async function deleteCompetition(
  context: ServerContext,
  competition: Competition,
  typedName: string,
): Promise<void> {
  assertNameConfirmed(competition.name, typedName);
  await runRosterTransaction(context.database, competition, async (transaction) => {
    await transaction.query('DELETE FROM competitions WHERE id = $1', [competition.id]);
    await deleteAthletesWithoutEntries(transaction, competition);
    announceCompetitionChange(transaction, competition);
  });
  await deleteCompetitionMedia(context, [competition.id]);
}

export async function deleteEvent(
  context: ServerContext,
  event: MultiSportEvent,
  typedName: string,
): Promise<void> {
  assertNameConfirmed(event.name, typedName);
  const sportIds = await context.database.runTransaction(async (transaction) => {
    const sports = await transaction.query<{ id: string }>(
      'DELETE FROM competitions WHERE event_id = $1 RETURNING id',
      [event.id],
    );
    await transaction.query('DELETE FROM events WHERE id = $1', [event.id]);
    for (const { id } of sports) announceCompetitionChange(transaction, { id, eventId: event.id });
    transaction.announceChange(buildTopic('event', event.id));
    transaction.invalidateTag(SEARCH_TAG);
    return sports.map(({ id }) => id);
  });
  await deleteCompetitionMedia(context, sportIds);
}
