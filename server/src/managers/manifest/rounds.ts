import { listJumpGroups } from '@loadcall/shared/manifest/jumpGroups';
import { planRound } from '@loadcall/shared/manifest/planRound';
import type { Competition } from '@loadcall/shared/models/competition';
import type { JumpGroup, Load, PendingRound, RoundPlan } from '@loadcall/shared/models/manifest';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import type { Team } from '@loadcall/shared/models/roster';
import { isDerived } from '@loadcall/shared/scoring/presets';
import { getRoundCount } from '@loadcall/shared/scoring/rounds';
import type { ServerContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { getScoreSheets, listUnscoredEntrants } from '../results/resultReads';
import { findSheet, loadScoreSheets } from '../results/scoreSheets';
import { listTeams } from '../roster/rosterQueries';
import { listAircraft } from './aircraft';
import { runBulkChange } from './changes';
import { insertLoads } from './loads';
import { queryLoads, toPublicLoad } from './queries';
import { getStoredManifest } from './snapshot';

interface MeetState {
  sheets: ScoreSheet[];
  teams: Team[];
  loads: Load[];
}

async function getMeetState(context: ServerContext, competitionId: string): Promise<MeetState> {
  const [sheets, teams, { loads }] = await Promise.all([
    getScoreSheets(context, competitionId),
    listTeams(context.database, competitionId),
    getStoredManifest(context, competitionId),
  ]);
  return { sheets, teams, loads };
}

/** Puts first the teams that are ranked on the scores of `disciplineId`. */
function sortTeamsByRelevance({ sheets, teams }: MeetState, disciplineId: string): Team[] {
  const derivedSheets = sheets.filter(({ discipline }) => discipline.sourceIds.includes(disciplineId));
  const rankedIds = new Set(derivedSheets.flatMap(({ entrants }) => entrants.map(({ id }) => id)));
  return teams.toSorted(
    (first, second) => Number(rankedIds.has(second.id)) - Number(rankedIds.has(first.id)),
  );
}

function listPendingGroups(state: MeetState, sheet: ScoreSheet, round: number): JumpGroup[] {
  const { discipline } = sheet;
  if (isDerived(discipline) || round > getRoundCount(discipline)) {
    throw new ApiError('invalid_input', `round: this discipline has no round ${round} to jump`);
  }
  const entrants = listUnscoredEntrants(sheet, round);
  return listJumpGroups({
    discipline,
    round,
    entrants,
    teams: sortTeamsByRelevance(state, discipline.id),
    loads: state.loads,
  });
}

/** The last round with a slot or a judged jump, and 0 when there is none. */
function findLastStartedRound({ discipline, entrants }: ScoreSheet, loads: Load[]): number {
  const judgedRounds = entrants.map(
    ({ cells }) => cells.findLastIndex((cell) => typeof cell === 'number' || cell === 'RJ') + 1,
  );
  const manifestedRounds = loads.flatMap(({ slots }) =>
    slots.map(({ disciplineId, round = 0 }) => (disciplineId === discipline.id ? round : 0)),
  );
  return Math.max(0, ...new Set([...judgedRounds, ...manifestedRounds]));
}

/** Who still has to jump in each discipline's started rounds and in the round after them. */
export async function listPendingRounds(
  context: ServerContext,
  competitionId: string,
): Promise<PendingRound[]> {
  const state = await getMeetState(context, competitionId);
  const jumpedSheets = state.sheets.filter(({ discipline }) => !isDerived(discipline));
  const rounds = jumpedSheets.flatMap((sheet) => {
    const lastStartedRound = findLastStartedRound(sheet, state.loads);
    const roundCount = Math.min(lastStartedRound + 1, getRoundCount(sheet.discipline));
    return Array.from({ length: roundCount }, (_, roundIndex) => ({
      disciplineId: sheet.discipline.id,
      disciplineName: sheet.discipline.name,
      round: roundIndex + 1,
      hasStarted: roundIndex < lastStartedRound,
      groups: listPendingGroups(state, sheet, roundIndex + 1),
    }));
  });
  return rounds.filter(({ groups }) => groups.length > 0);
}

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
    };
    const groups = listPendingGroups(state, findSheet(state.sheets, plan.disciplineId), plan.round);
    if (groups.length === 0)
      throw new ApiError('manifest_changed', `Nobody is left to jump round ${plan.round}`);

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
