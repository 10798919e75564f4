import type { Competition } from '@loadcall/shared/models/competition';
import { createContext, use } from 'react';

export const CompetitionContext = createContext<Competition | null>(null);

/** The competition of the current route, which the layout of `/competitions/[competitionId]` provides. */
export function useCompetition(): Competition {
  const competition = use(CompetitionContext);
  if (!competition) throw new Error('useCompetition requires a CompetitionContext provider');
  return competition;
}
