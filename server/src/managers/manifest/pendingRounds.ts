import { listJumpGroups } from '@loadcall/shared/manifest/jumpGroups';
import { getJumpKey } from '@loadcall/shared/manifest/slots';
import type { JumpGroup, Load, PendingRound } from '@loadcall/shared/models/manifest';
import type { Entrant, RoundAddress, ScoreSheet } from '@loadcall/shared/models/results';
import type { Team } from '@loadcall/shared/models/roster';
import { getCell } from '@loadcall/shared/scoring/cells';
import { listPendingJumpOffs } from '@loadcall/shared/scoring/jumpOffs';
import { acceptsScores, countJumpOffs, listRoundAddresses } from '@loadcall/shared/scoring/rounds';
import type { ServerContext } from '../../context';
import { listJudgedRejumps, type JudgedRejump } from '../results/corrections';
import { getScoreSheets, listUnscoredEntrants } from '../results/resultReads';
import { listTeams } from '../roster/rosterQueries';
import { getStoredManifest } from './snapshot';

interface MeetState {
  sheets: ScoreSheet[];
  teams: Team[];
  loads: Load[];
  judgedRejumps: JudgedRejump[];
}

async function getMeetState(context: ServerContext, competitionId: string): Promise<MeetState> {
  const [sheets, teams, { loads }, judgedRejumps] = await Promise.all([
    getScoreSheets(context, competitionId),
    listTeams(context.database, competitionId),
    getStoredManifest(context, competitionId),
    listJudgedRejumps(context.database, competitionId),
  ]);
  return { sheets, teams, loads, judgedRejumps };
}

/** Puts first the teams that are ranked on the scores of `disciplineId`. */
function sortTeamsByRelevance({ sheets, teams }: MeetState, disciplineId: string): Team[] {
  const derivedSheets = sheets.filter(({ discipline }) => discipline.sourceIds.includes(disciplineId));
  const rankedIds = new Set(derivedSheets.flatMap(({ entrants }) => entrants.map(({ id }) => id)));
  return teams.toSorted(
    (first, second) => Number(rankedIds.has(second.id)) - Number(rankedIds.has(first.id)),
  );
}

function listWaitingEntrants(sheet: ScoreSheet, { round, isJumpOff }: RoundAddress): Entrant[] {
  if (!isJumpOff) return listUnscoredEntrants(sheet, round);
  return listPendingJumpOffs(sheet)
    .filter((entry) => entry.round === round)
    .map(({ entrant }) => entrant);
}

export function listPendingGroups(state: MeetState, sheet: ScoreSheet, address: RoundAddress): JumpGroup[] {
  const { discipline } = sheet;
  const jumpKey = getJumpKey({ ...address, disciplineId: discipline.id });
  const judgedRejumps = state.judgedRejumps.filter((rejump) => getJumpKey(rejump) === jumpKey);

  function countRejumps(entrant: Entrant): number {
    if (getCell(entrant, address) !== 'RJ') return 0;
    return judgedRejumps.filter(({ entrantId }) => entrantId === entrant.id).length + 1;
  }

  return listJumpGroups({
    ...address,
    discipline,
    entrants: listWaitingEntrants(sheet, address).map((entrant) => ({
      ...entrant,
      rejumpCount: countRejumps(entrant),
    })),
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
    slots.map(({ disciplineId, round = 0, isJumpOff }) =>
      disciplineId === discipline.id && !isJumpOff ? round : 0,
    ),
  );
  return Math.max(0, ...new Set([...judgedRounds, ...manifestedRounds]));
}

/** Who still has to jump in each discipline's started rounds, in the round after them and in its jump-offs. */
export async function listPendingRounds(
  context: ServerContext,
  competitionId: string,
): Promise<PendingRound[]> {
  const state = await getMeetState(context, competitionId);
  const rounds = state.sheets.flatMap((sheet) => {
    const { discipline } = sheet;
    const lastStartedRound = findLastStartedRound(sheet, state.loads);
    const lastStartedJumpOff = countJumpOffs(sheet.entrants);
    return listRoundAddresses(lastStartedRound + 1, lastStartedJumpOff + 1)
      .filter((address) => acceptsScores(discipline, address))
      .map((address) => ({
        ...address,
        disciplineId: discipline.id,
        disciplineName: discipline.name,
        hasStarted: address.round <= (address.isJumpOff ? lastStartedJumpOff : lastStartedRound),
        groups: listPendingGroups(state, sheet, address),
      }));
  });
  return rounds.filter(({ groups }) => groups.length > 0);
}
