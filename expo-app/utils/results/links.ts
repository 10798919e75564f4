import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Href } from 'expo-router';

type DisciplineReference = Pick<Discipline, 'id' | 'competitionId'>;

export function getResultsHref({ competitionId, id }: DisciplineReference): Href {
  return `/competitions/${competitionId}/results?discipline=${id}`;
}

export function getEntrantHref(
  { competitionId, id }: DisciplineReference,
  entrantId: string,
  className: string | null = null,
): Href {
  const classQuery = className ? `&class=${encodeURIComponent(className)}` : '';
  return `/competitions/${competitionId}/entrants/${entrantId}?discipline=${id}${classQuery}`;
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
