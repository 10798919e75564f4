import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Href } from 'expo-router';

type DisciplineReference = Pick<Discipline, 'id' | 'competitionId'>;

function buildStandingsQuery(disciplineId: string, className: string | null): string {
  return `discipline=${disciplineId}${className ? `&class=${encodeURIComponent(className)}` : ''}`;
}

export function getResultsHref(
  { competitionId, id }: DisciplineReference,
  className: string | null = null,
): Href {
  return `/competitions/${competitionId}/results?${buildStandingsQuery(id, className)}`;
}

export function getEntrantHref(
  { competitionId, id }: DisciplineReference,
  entrantId: string,
  className: string | null = null,
): Href {
  return `/competitions/${competitionId}/entrants/${entrantId}?${buildStandingsQuery(id, className)}`;
}

export function getJudgingListHref(competitionId: string): Href {
  return `/competitions/${competitionId}/organise/judging`;
}

export function getJudgingHref(
  { competitionId, id }: DisciplineReference,
  page?: 'scores' | 'entrants' | 'import' | 'ties' | 'settings',
): Href {
  return `/competitions/${competitionId}/organise/judging/${id}${page ? `/${page}` : ''}`;
}
