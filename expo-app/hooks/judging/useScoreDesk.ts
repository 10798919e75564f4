import type { Entrant, RoundAddress, ScoreSheet } from '@loadcall/shared/models/results';
import type { StartListEntry } from '@loadcall/shared/scoring/startList';
import { useMemo, useState } from 'react';
import { useStandingsView } from '@/hooks/results/useStandingsView';
import { commitDraft, typeDraft } from '@/services/judging/scoreDrafts';
import { getCellKey, removeDraft, type CellAddress, type ScoreDraft } from '@/store/scoreDraftStore';
import {
  findFirstOpenEntry,
  findInitialRound,
  isExpectedToJump,
  listDeskEntries,
} from '@/utils/judging/deskRounds';
import type { StandingsView } from '@/utils/results/standingsView';
import { useScoreDrafts } from './useScoreDrafts';

export interface ScoreDesk {
  view: StandingsView;
  rounds: RoundAddress[];
  /** The entrants of the selected round, in jump order. */
  entries: StartListEntry[];
  drafts: ScoreDraft[];
  selection: CellAddress;
  selectedEntrant: Entrant | undefined;
  selectedDraft: ScoreDraft | undefined;
  isAskingForReason: boolean;
  getAddress: (entrantId: string, round: RoundAddress) => CellAddress;
  getDraft: (address: CellAddress) => ScoreDraft | undefined;
  /** Commits the selected cell first. */
  selectCell: (address: CellAddress) => void;
  selectRound: (round: RoundAddress) => void;
  typeValue: (value: string) => void;
  /** Commits the selected cell and, if it is accepted, moves on to the next jumper. */
  submitValue: (reason?: string) => void;
  enterValue: (value: string) => void;
  discardValue: () => void;
}

/** The state of the judges' desk, shared by the keypad and the grid. */
export function useScoreDesk(sheet: ScoreSheet, rounds: RoundAddress[], prefersJumpOff: boolean): ScoreDesk {
  const { id: disciplineId, competitionId } = sheet.discipline;
  const view = useStandingsView(sheet);
  const drafts = useScoreDrafts(disciplineId);
  const draftsByKey = new Map(drafts.map((draft) => [getCellKey(draft), draft]));

  function getAddress(entrantId: string, { round, isJumpOff }: RoundAddress): CellAddress {
    return { competitionId, disciplineId, entrantId, round, isJumpOff };
  }
  function getFirstOpenAddress(round: RoundAddress): CellAddress {
    return getAddress(findFirstOpenEntry(listDeskEntries(sheet, round))?.entrant.id ?? '', round);
  }

  const [isAskingForReason, setIsAskingForReason] = useState(false);
  const [selection, setSelection] = useState(() =>
    getFirstOpenAddress(findInitialRound(sheet, rounds, prefersJumpOff)),
  );
  const { round, isJumpOff } = selection;
  const entries = useMemo(() => listDeskEntries(sheet, { round, isJumpOff }), [sheet, round, isJumpOff]);

  function selectCell(address: CellAddress): void {
    if (getCellKey(address) === getCellKey(selection)) return;
    if (commitDraft(sheet, selection) === 'needs-reason') setIsAskingForReason(true);
    else setSelection(getAddress(address.entrantId, address));
  }

  function submitValue(reason?: string): void {
    const outcome = commitDraft(sheet, selection, reason);
    setIsAskingForReason(outcome === 'needs-reason');
    const selectedIndex = entries.findIndex(({ entrant }) => entrant.id === selection.entrantId);
    const nextEntry = entries.slice(selectedIndex + 1).find(isExpectedToJump);
    if (outcome === 'accepted' && nextEntry) setSelection(getAddress(nextEntry.entrant.id, selection));
  }

  return {
    view,
    rounds,
    entries,
    drafts,
    selection,
    selectedEntrant: sheet.entrants.find(({ id }) => id === selection.entrantId),
    selectedDraft: draftsByKey.get(getCellKey(selection)),
    isAskingForReason,
    getAddress,
    getDraft: (address) => draftsByKey.get(getCellKey(address)),
    selectCell,
    selectRound: (newRound) => selectCell(getFirstOpenAddress(newRound)),
    typeValue: (value) => typeDraft(sheet, selection, value),
    submitValue,
    enterValue(value) {
      typeDraft(sheet, selection, value);
      submitValue();
    },
    discardValue() {
      removeDraft(selection);
      setIsAskingForReason(false);
    },
  };
}
