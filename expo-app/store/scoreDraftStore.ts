import type { RoundAddress } from '@loadcall/shared/models/results';
import { getRoundKey } from '@loadcall/shared/scoring/rounds';
import type { RequestError } from '@/services/api/requestError';
import { createPersistedStore } from './persistedStore';

export interface CellAddress extends RoundAddress {
  competitionId: string;
  disciplineId: string;
  entrantId: string;
}

/** What a judge has typed into a cell and the server has not stored yet. */
export interface ScoreDraft extends CellAddress {
  value: string;
  /** What the cell held when typing began, so that the server can detect another judge's entry. */
  previousValue: string;
  reason?: string;
  /** Confirmed by the judge and waiting to be sent. */
  isQueued: boolean;
  refusal?: Pick<RequestError, 'code' | 'details'>;
}

export const useScoreDraftStore = createPersistedStore<{ drafts: ScoreDraft[] }>('scoreDrafts', {
  drafts: [],
});

export function getCellKey(address: CellAddress): string {
  return `${address.disciplineId} ${address.entrantId} ${getRoundKey(address)}`;
}

export function findDraft(address: CellAddress): ScoreDraft | undefined {
  return useScoreDraftStore.getState().drafts.find((draft) => getCellKey(draft) === getCellKey(address));
}

function listOtherDrafts(address: CellAddress): ScoreDraft[] {
  return useScoreDraftStore.getState().drafts.filter((draft) => getCellKey(draft) !== getCellKey(address));
}

export function storeDraft(draft: ScoreDraft): void {
  useScoreDraftStore.setState({ drafts: [...listOtherDrafts(draft), draft] });
}

export function removeDraft(address: CellAddress): void {
  useScoreDraftStore.setState({ drafts: listOtherDrafts(address) });
}
