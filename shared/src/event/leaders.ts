import type { DisciplineSummary, RankedEntrant } from '../models/results';

export interface Lead {
  discipline: DisciplineSummary;
  className: string | null;
  leaders: RankedEntrant[];
}

/** Who leads each discipline that is under way, followed by the winners of each official podium. */
export function listLeads(disciplines: DisciplineSummary[]): Lead[] {
  const openLeads = disciplines
    .filter(({ state }) => state !== 'official')
    .map((discipline) => ({ discipline, className: null, leaders: discipline.leaders }));
  const officialLeads = disciplines.flatMap((discipline) =>
    discipline.podiums.map(({ className, medallists }) => ({
      discipline,
      className,
      leaders: medallists.filter(({ rank }) => rank === 1),
    })),
  );
  return [...openLeads, ...officialLeads].filter(({ leaders }) => leaders.length > 0);
}
