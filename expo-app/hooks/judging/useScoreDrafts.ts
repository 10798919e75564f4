import { useShallow } from 'zustand/react/shallow';
import { useScoreDraftStore, type ScoreDraft } from '@/store/scoreDraftStore';

export function useScoreDrafts(...disciplineIds: string[]): ScoreDraft[] {
  return useScoreDraftStore(
    useShallow(({ drafts }) => drafts.filter((draft) => disciplineIds.includes(draft.disciplineId))),
  );
}
