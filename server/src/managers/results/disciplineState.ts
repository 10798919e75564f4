import type { StateChange } from '@loadcall/shared/models/discipline';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { findEntrantWithoutPodium, listClasses } from '@loadcall/shared/scoring/classes';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { ApiError } from '../../errors';
import { recordCorrections } from './corrections';
import { updateIdentities } from './identities';
import { publishDisciplineChange, runDisciplineWrite, type DisciplineRequest } from './scoringTransaction';

// Names, bibs and delegations decide no rank, so an official result keeps reading them from the roster.
const BLANK_IDENTITY = { name: '', bib: null, delegation: null };

/** A protest against a source can change a derived result too. */
function isUnderProtest({ discipline, sources }: ScoreSheet): boolean {
  return discipline.state === 'protest' || sources.some(isUnderProtest);
}

function assertCanBeOfficial(sheet: ScoreSheet): void {
  if (isUnderProtest(sheet))
    throw new ApiError('discipline_under_protest', 'The discipline or one of its sources is under protest');
  const classNames = [null, ...listClasses(sheet.entrants)];
  if (classNames.every((className) => computeStandings(sheet, className).countedRounds === 0)) {
    throw new ApiError('no_complete_round', 'No round is complete');
  }
  const entrant = findEntrantWithoutPodium(sheet);
  if (entrant) {
    throw new ApiError('entrant_without_class', `Entrant ${entrant.id} is in no class that awards medals`, {
      name: entrant.name,
    });
  }
}

export function setDisciplineState(
  request: DisciplineRequest,
  { state, reason }: StateChange,
): Promise<void> {
  return runDisciplineWrite(request, async (write) => {
    const previousState = write.sheet.discipline.state;
    if (state === previousState) return;
    if (state === 'official') assertCanBeOfficial(write.sheet);
    if (previousState === 'official' && !reason)
      throw new ApiError('reason_required', 'Reopening requires a reason');

    const snapshot =
      state === 'official' ? JSON.stringify(updateIdentities(write.sheet, () => BLANK_IDENTITY)) : null;
    await write.transaction.query('UPDATE disciplines SET state = $2, official_snapshot = $3 WHERE id = $1', [
      write.disciplineId,
      state,
      snapshot,
    ]);
    await recordCorrections(write, [{ kind: 'state', oldValue: previousState, newValue: state, reason }]);
    await publishDisciplineChange(write);
  });
}
