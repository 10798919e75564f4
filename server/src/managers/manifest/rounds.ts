import { planRound } from '@loadcall/shared/manifest/planRound';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Load, RoundPlan } from '@loadcall/shared/models/manifest';
import { acceptsScores, getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { ServerContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { listJudgedRejumps } from '../results/corrections';
import { findSheet, loadScoreSheets } from '../results/scoreSheets';
import { listTeams } from '../roster/rosterQueries';
import { listAircraft } from './aircraft';
import { runBulkChange } from './changes';
import { insertLoads } from './loads';
import { listPendingGroups } from './pendingRounds';
import { queryLoads, toPublicLoad } from './queries';

/** Reads who is left while it holds the manifest's lock, so two clerks cannot plan the same jumpers twice. */
export function createRoundLoads(
  context: ServerContext,
  competition: Competition,
  plan: RoundPlan,
): Promise<Load[]> {
  return runBulkChange(context, competition, async (change) => {
    const { transaction } = change;
    const state = {
      sheets: await loadScoreSheets(transaction, [competition.id]),
      teams: await listTeams(transaction, competition.id),
      loads: await queryLoads(transaction, competition.id),
      judgedRejumps: await listJudgedRejumps(transaction, competition.id),
    };
    const sheet = findSheet(state.sheets, plan.disciplineId);
    if (!acceptsScores(sheet.discipline, plan)) {
      throw new ApiError('invalid_input', `round: this discipline has no ${getRoundKey(plan)} to jump`);
    }
    const groups = listPendingGroups(state, sheet, plan);
    if (groups.length === 0)
      throw new ApiError('manifest_changed', `Nobody is left to jump ${getRoundKey(plan)}`);

    const allAircraft = await listAircraft(transaction, competition.id);
    const fleet = plan.aircraftIds.map((aircraftId) =>
      requireFound(
        allAircraft.find(({ id }) => id === aircraftId),
        'Aircraft',
      ),
    );
    const {
      loads,
      oversizedGroups: [oversizedGroup],
    } = planRound(groups, fleet, plan);
    if (oversizedGroup) {
      throw new ApiError(
        'team_exceeds_capacity',
        `No aircraft in aircraftIds has a capacity of ${oversizedGroup.slots.length}`,
        {
          name: oversizedGroup.name,
        },
      );
    }
    return (await insertLoads(change, loads)).map((load) => toPublicLoad(load, false));
  });
}
