import { randomUUID } from 'node:crypto';
import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Athlete, AthleteInput } from '@loadcall/shared/models/roster';
import { getBibKey } from '@loadcall/shared/roster/rosterKeys';
import type { Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { assertAthleteControl } from './athleteControl';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { insertAthletes, insertEntries } from './rosterInserts';
import { getAthlete, listAthleteRecords, type AthleteRecord } from './rosterQueries';

async function assertBibAvailable(
  transaction: Transaction,
  { id, bib, sportIds }: Pick<AthleteRecord, 'id' | 'bib' | 'sportIds'>,
): Promise<void> {
  if (bib === null) return;
  const otherAthletes = await transaction.query<{ bib: string }>(
    `SELECT bib FROM entries JOIN athletes ON athletes.id = athlete_id
     WHERE entries.competition_id = ANY($1) AND athlete_id <> $2 AND bib IS NOT NULL`,
    [sportIds, id],
  );
  const bibKey = getBibKey(bib);
  if (otherAthletes.some((other) => getBibKey(other.bib) === bibKey)) {
    throw new ApiError('bib_taken', `Another athlete has bib ${bib}`, { bib });
  }
}

export async function createAthlete(
  transaction: Transaction,
  competition: RosterScope,
  input: AthleteInput,
): Promise<Athlete> {
  const id = randomUUID();
  await assertBibAvailable(transaction, { id, bib: input.bib, sportIds: [competition.id] });
  await insertAthletes(transaction, competition, [{ ...input, id }]);
  await insertEntries(transaction, [{ competitionId: competition.id, athleteId: id }]);
  announceRosterChange(transaction, competition);
  return getAthlete(transaction, competition.id, id);
}

/** Enters an athlete of another sport of the same event. */
export async function enterAthlete(
  transaction: Transaction,
  competition: RosterScope,
  viewer: Viewer,
  athleteId: string,
): Promise<Athlete> {
  const [record] = await listAthleteRecords(transaction, competition, athleteId);
  const athlete = requireFound(record, 'Athlete');
  assertAthleteControl(viewer, athlete);
  await assertBibAvailable(transaction, { ...athlete, sportIds: [competition.id] });
  await insertEntries(transaction, [{ competitionId: competition.id, athleteId }]);
  announceRosterChange(transaction, competition, [competition.id, ...athlete.sportIds]);
  transaction.invalidateTag(RIGHTS_TAG);
  return getAthlete(transaction, competition.id, athleteId);
}
