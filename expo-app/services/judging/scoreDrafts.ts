import type { ScoreSheet } from '@loadcall/shared/models/results';
import { getCell, isCellChange, requiresReason } from '@loadcall/shared/scoring/cells';
import { formatCell } from '@loadcall/shared/scoring/formatScore';
import { parseCell } from '@loadcall/shared/scoring/parseScore';
import { findDraft, removeDraft, storeDraft, type CellAddress } from '@/store/scoreDraftStore';
import { sendQueuedDrafts } from './scoreSync';

export function typeDraft({ discipline, entrants }: ScoreSheet, address: CellAddress, value: string): void {
  const entrant = entrants.find(({ id }) => id === address.entrantId);
  const storedValue = formatCell(entrant ? getCell(entrant, address) : null, discipline);
  storeDraft({
    ...address,
    value,
    previousValue: findDraft(address)?.previousValue ?? storedValue,
    isQueued: false,
  });
}

/** Checks the cell's draft with the server's own rules, and queues it when they pass. */
export function commitDraft(
  { discipline }: ScoreSheet,
  address: CellAddress,
  reason?: string,
): 'accepted' | 'refused' | 'needs-reason' {
  const draft = findDraft(address);
  if (!draft || draft.isQueued) return 'accepted';
  const typed = parseCell(draft.value, discipline);
  if (typed.problem) {
    storeDraft({ ...draft, refusal: { code: typed.problem, details: { value: draft.value } } });
    return 'refused';
  }
  const previous = parseCell(draft.previousValue, discipline);
  const previousCell = previous.problem ? null : previous.cell;
  if (!isCellChange(previousCell, typed.cell)) {
    removeDraft(address);
    return 'accepted';
  }
  if (requiresReason(previousCell, typed.cell) && !reason) return 'needs-reason';
  storeDraft({ ...draft, reason, isQueued: true, refusal: undefined });
  void sendQueuedDrafts();
  return 'accepted';
}
