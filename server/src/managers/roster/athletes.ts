import { randomUUID } from 'node:crypto';
import type { Viewer } from '@loadcall/shared/access/viewer';
import type { Athlete, AthleteChanges, AthleteInput } from '@loadcall/shared/models/roster';
import { getBibKey } from '@loadcall/shared/roster/rosterKeys';
import type { Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { assertAthleteControl } from './athleteControl';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { insertAthletes, insertEntries, type AthleteRow } from './rosterInserts';
import { getAthlete, getAthleteRecord, listAthleteRecords, type AthleteRecord } from './rosterQueries';
import { assertNotInSubstitution, assertUnused } from './rosterUsage';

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
  await insertEntries(transaction, competition, [{ competitionId: competition.id, athleteId: id }]);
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
  await insertEntries(transaction, competition, [{ competitionId: competition.id, athleteId }]);
  announceRosterChange(transaction, competition, [competition.id, ...athlete.sportIds]);
  transaction.invalidateTag(RIGHTS_TAG);
  return getAthlete(transaction, competition.id, athleteId);
}

export async function updateAthleteRecords(
  transaction: Transaction,
  rows: Required<AthleteRow>[],
): Promise<void> {
  await transaction.query(
    `UPDATE athletes SET (name, bib, delegation, classes) = (input.name, input.bib, input.delegation, input.classes)
     FROM json_to_recordset($1) AS input (id uuid, name text, bib text, delegation text, classes text[])
     WHERE athletes.id = input.id`,
    [JSON.stringify(rows)],
  );
}

/** `withdrawn` applies to this competition, and the other fields to all of the athlete's sports. */
export async function updateAthlete(
  transaction: Transaction,
  competition: RosterScope,
  viewer: Viewer,
  athleteId: string,
  { withdrawn, ...details }: AthleteChanges,
): Promise<Athlete> {
  const stored = await getAthleteRecord(transaction, competition, athleteId);
  if (Object.keys(details).length > 0) {
    const updated = { ...stored, ...details };
    assertAthleteControl(viewer, stored);
    if (stored.anonymised && updated.name !== stored.name) {
      throw new ApiError('athlete_anonymised', 'The name of an anonymised athlete cannot change');
    }
    if (updated.bib !== stored.bib) await assertBibAvailable(transaction, updated);
    await updateAthleteRecords(transaction, [updated]);
  }
  await transaction.query(
    'UPDATE entries SET withdrawn = coalesce($3, withdrawn) WHERE competition_id = $1 AND athlete_id = $2',
    [competition.id, athleteId, withdrawn],
  );
  announceRosterChange(transaction, competition, stored.sportIds);
  return getAthlete(transaction, competition.id, athleteId);
}

/** Deletes the athletes that are no longer entered in any sport, and with them their personal codes. */
export async function deleteAthletesWithoutEntries(
  transaction: Transaction,
  competition: RosterScope,
): Promise<void> {
  await transaction.query(
    `DELETE FROM athletes WHERE (competition_id = $1 OR event_id = $2)
       AND NOT EXISTS (SELECT FROM entries WHERE athlete_id = athletes.id)`,
    [competition.id, competition.eventId],
  );
  transaction.invalidateTag(RIGHTS_TAG);
}

/** Removes an athlete from this competition, its teams and its disciplines. Other sports keep the athlete. */
export async function removeAthlete(
  transaction: Transaction,
  competition: RosterScope,
  athleteId: string,
): Promise<void> {
  const { sportIds } = await getAthleteRecord(transaction, competition, athleteId);
  await assertUnused(transaction, competition.id, athleteId);
  await assertNotInSubstitution(transaction, competition.id, athleteId);
  await transaction.query(
    `WITH deleted_members AS (
       DELETE FROM team_members
       WHERE athlete_id = $2 AND team_id IN (SELECT id FROM teams WHERE competition_id = $1)
     ), deleted_entrants AS (
       DELETE FROM entrants
       WHERE athlete_id = $2 AND discipline_id IN (SELECT id FROM disciplines WHERE competition_id = $1)
     )
     DELETE FROM entries WHERE competition_id = $1 AND athlete_id = $2`,
    [competition.id, athleteId],
  );
  await deleteAthletesWithoutEntries(transaction, competition);
  announceRosterChange(transaction, competition, sportIds);
}
