import { z } from 'zod';
import { MAX_EVENT_SPORT_COUNT } from '../constants/competition';
import type { Activity } from './activity';
import { idSchema } from './fields';
import type { Notice } from './notice';
import type { DisciplineSummary, Identity, RankedEntrant } from './results';

export const feedQuerySchema = z.object({
  /** The ids of followed sports, separated by commas. */
  sports: z
    .string()
    .default('')
    .transform((value) => value.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_EVENT_SPORT_COUNT)),
  recent: z.stringbool().default(false),
});

export interface EventFeed {
  activities: Activity[];
  notices: Notice[];
}

/** A list is empty when its section is reserved. */
export interface SportOverview {
  sportId: string;
  /** What is running and the next few, so that a cached overview stays right as time passes. */
  activities: Activity[];
  disciplines: DisciplineSummary[];
}

export interface Medal {
  sportId: string;
  disciplineId: string;
  disciplineName: string;
  className: string | null;
  /** `entrant.rank` is 1 for gold, 2 for silver and 3 for bronze. */
  entrant: RankedEntrant;
}

export interface MedalCounts {
  gold: number;
  silver: number;
  bronze: number;
  total: number;
}

export interface MedalTableRow extends MedalCounts {
  delegation: string;
  /** Null for a delegation without medals. */
  rank: number | null;
}

export interface MedalTable {
  rows: MedalTableRow[];
  officialDisciplineCount: number;
  disciplineCount: number;
}

export interface DisciplineRank {
  id: string;
  name: string;
  className: string | null;
  rank: number | null;
}

export interface DelegationEntrant extends Identity {
  sportId: string;
  /** One for each class of each discipline in which the entrant competes for medals. */
  disciplines: DisciplineRank[];
}

export interface DelegationDetails extends MedalTableRow {
  medals: Medal[];
  entrants: DelegationEntrant[];
}
