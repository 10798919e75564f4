import type { RoundAddress, ScoreSheet } from '@loadcall/shared/models/results';
import { getCell, isOpenCell } from '@loadcall/shared/scoring/cells';
import { listJumpOffEntrants, listPendingJumpOffs } from '@loadcall/shared/scoring/jumpOffs';
import {
  acceptsScores,
  countJumpOffs,
  getRoundCount,
  listRoundAddresses,
} from '@loadcall/shared/scoring/rounds';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { buildStartList, type StartListEntry } from '@loadcall/shared/scoring/startList';

/** The rounds that take scores. A further jump-off is offered while there is a tie that it could break. */
export function listDeskRounds(sheet: ScoreSheet): RoundAddress[] {
  const { discipline, entrants } = sheet;
  const jumpOffCount = listJumpOffEntrants(sheet).length > 0 ? countJumpOffs(entrants) + 1 : 0;
  return listRoundAddresses(getRoundCount(discipline), jumpOffCount).filter((address) =>
    acceptsScores(discipline, address),
  );
}

export function listDeskEntries(sheet: ScoreSheet, address: RoundAddress): StartListEntry[] {
  if (!address.isJumpOff) return buildStartList(sheet, address.round);
  return listJumpOffEntrants(sheet).map((entrant) => ({ entrant, cell: getCell(entrant, address) }));
}

export function isExpectedToJump({ entrant, cell }: StartListEntry): boolean {
  return cell !== 'CUT' && !entrant.disqualified && !entrant.withdrawn;
}

/** The first entry without a result, or the first of all in a complete round. */
export function findFirstOpenEntry(entries: StartListEntry[]): StartListEntry | undefined {
  return entries.find((entry) => isExpectedToJump(entry) && isOpenCell(entry.cell)) ?? entries[0];
}

/** The open round, or the pending jump-off once every round is complete. */
export function findInitialRound(
  sheet: ScoreSheet,
  rounds: RoundAddress[],
  prefersJumpOff: boolean,
): RoundAddress {
  const { openRound, countedRounds } = computeStandings(sheet);
  const jumpOffRound = listPendingJumpOffs(sheet)[0]?.round ?? 1;
  const jumpOff = rounds.find((address) => address.isJumpOff && address.round === jumpOffRound);
  const round = { round: openRound?.round ?? countedRounds, isJumpOff: false };
  const skipsRounds = prefersJumpOff || !openRound || !acceptsScores(sheet.discipline, round);
  return skipsRounds && jumpOff ? jumpOff : round;
}
