import type { Cell } from '@loadcall/shared/models/results';
import type { TextTone } from '@/components/ui/Text';
import type { ScoreDraft } from '@/store/scoreDraftStore';
import { BLANK_TEXT, type ScoreFormat } from '@/utils/results/scoreFormat';

export interface DeskCell {
  text: string;
  tone: TextTone;
  backgroundClass: string;
}

/** How the desk shows a cell: the draft while there is one, and otherwise what is stored. */
export function getDeskCell(cell: Cell, draft: ScoreDraft | undefined, format: ScoreFormat): DeskCell {
  if (draft?.refusal)
    return { text: draft.value || BLANK_TEXT, tone: 'danger', backgroundClass: 'bg-danger-tint' };
  if (draft) return { text: draft.value || BLANK_TEXT, tone: 'warning', backgroundClass: 'bg-warning-tint' };
  return {
    text: format.formatCell(cell),
    tone: typeof cell === 'number' ? 'foreground' : 'muted',
    backgroundClass: 'bg-surface',
  };
}
