import { areNamesMasked, getAudience } from '@loadcall/shared/access/viewer';
import type { DisciplineSummary } from '@loadcall/shared/models/results';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { loadDisciplineSummaries } from '../results/resultReads';
import { listOpenSportIds, type EventViewRequest } from './programme';

/** Viewers with equal values see equal results. */
interface ResultVisibility {
  sportIds: string[];
  maskedSportIds: string[];
}

export function getResultVisibility(request: EventViewRequest): ResultVisibility {
  const { viewer, event } = request;
  const maskedSports = event.sports.filter((sport) => areNamesMasked(sport, getAudience(viewer, sport.id)));
  return { sportIds: listOpenSportIds(request, 'results'), maskedSportIds: maskedSports.map(({ id }) => id) };
}

export function buildResultKey(viewName: string, request: EventViewRequest): string {
  return JSON.stringify([viewName, request.event.id, getResultVisibility(request)]);
}

/** A score that changes a leader or a medal announces the event, so other scores keep the cache valid. */
export function listSummaryTags({ event }: EventViewRequest): string[] {
  return [buildTopic('event', event.id), ...event.sportIds.map((id) => buildTopic('teams', id))];
}

/** The leaders and podiums of every discipline whose results the viewer may see. */
export function listEventSummaries(request: EventViewRequest): Promise<DisciplineSummary[]> {
  const { context } = request;
  return context.cache.getOrLoad(buildResultKey('summaries', request), listSummaryTags(request), () => {
    const { sportIds, maskedSportIds } = getResultVisibility(request);
    return loadDisciplineSummaries(context, sportIds, maskedSportIds);
  });
}
