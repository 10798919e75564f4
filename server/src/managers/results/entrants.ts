import { DISQUALIFIED_MARK } from '@loadcall/shared/constants/scoring';
import type { Discipline, Disqualification } from '@loadcall/shared/models/discipline';
import { hasEnteredCells } from '@loadcall/shared/scoring/cells';
import type { Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { recordCorrections } from './corrections';
import {
  editDiscipline,
  publishDisciplineChange,
  type DisciplineRequest,
  type DisciplineWrite,
} from './scoringTransaction';

type EntryTarget = Pick<Discipline, 'id' | 'competitionId' | 'entrantKind' | 'preset'>;

function assertHasEntryList({ preset }: EntryTarget): void {
  if (preset === 'overall')
    throw new ApiError('invalid_input', 'An overall discipline takes its entrants from its sources');
}

/** Enters athletes or teams, or moves those already entered, in the jump order of `entrantIds`. */
export async function upsertEntrants(
  transaction: Transaction,
  discipline: EntryTarget,
  entrantIds: string[],
): Promise<void> {
  if (entrantIds.length === 0) return;
  assertHasEntryList(discipline);
  const isTeam = discipline.entrantKind === 'team';
  const roster = await transaction.query<{ id: string }>(
    isTeam
      ? 'SELECT id FROM teams WHERE competition_id = $1'
      : 'SELECT athlete_id AS id FROM entries WHERE competition_id = $1',
    [discipline.competitionId],
  );
  const rosterIds = new Set(roster.map(({ id }) => id));
  if (!entrantIds.every((id) => rosterIds.has(id))) {
    throw new ApiError(
      'invalid_input',
      `entrantIds: each must be the id of a ${discipline.entrantKind} entry of this competition`,
    );
  }
  await transaction.query(
    `INSERT INTO entrants (discipline_id, ${isTeam ? 'team_id' : 'athlete_id'}, jump_order)
     SELECT $1, id, position FROM unnest($2::uuid[]) WITH ORDINALITY AS input (id, position)
     ON CONFLICT (discipline_id, id) DO UPDATE SET jump_order = excluded.jump_order`,
    [discipline.id, entrantIds],
  );
}

export function replaceEntrants(request: DisciplineRequest, entrantIds: string[]): Promise<void> {
  return editDiscipline(request, async (write) => {
    const { transaction, sheet } = write;
    const keptIds = new Set(entrantIds);
    const removedEntrants = sheet.entrants.filter(({ id }) => !keptIds.has(id));
    const scoredEntrant = removedEntrants.find(hasEnteredCells);
    if (scoredEntrant) {
      throw new ApiError(
        'entrant_has_scores',
        `Entrant ${scoredEntrant.id} has scores and cannot be removed`,
        { name: scoredEntrant.name },
      );
    }
    await transaction.query('DELETE FROM entrants WHERE discipline_id = $1 AND id = ANY($2)', [
      write.disciplineId,
      removedEntrants.map(({ id }) => id),
    ]);
    await upsertEntrants(transaction, sheet.discipline, entrantIds);
    await publishDisciplineChange(write);
  });
}

export async function storeDisqualifications(
  write: DisciplineWrite,
  entrantIds: string[],
  disqualified: boolean,
  reason: string | null,
): Promise<void> {
  if (entrantIds.length === 0) return;
  assertHasEntryList(write.sheet.discipline);
  await write.transaction.query(
    'UPDATE entrants SET disqualified = $3 WHERE discipline_id = $1 AND id = ANY($2)',
    [write.disciplineId, entrantIds, disqualified],
  );
  const values = disqualified
    ? { oldValue: '', newValue: DISQUALIFIED_MARK }
    : { oldValue: DISQUALIFIED_MARK, newValue: '' };
  await recordCorrections(
    write,
    entrantIds.map((entrantId) => ({ kind: 'disqualification', entrantId, reason, ...values })),
  );
}

export function setDisqualification(
  request: DisciplineRequest,
  entrantId: string,
  { disqualified, reason }: Disqualification,
): Promise<void> {
  return editDiscipline(request, async (write) => {
    const entrant = requireFound(
      write.sheet.entrants.find(({ id }) => id === entrantId),
      'Entrant',
    );
    if (entrant.disqualified === disqualified) return;
    await storeDisqualifications(write, [entrantId], disqualified, reason);
    await publishDisciplineChange(write);
  });
}
