import type { Load } from '../models/manifest';
import { groupLoadsByPhase } from './loadOrder';

// More pages would keep the next calls off the screen for too long.
const MAX_PAGE_COUNT = 3;

/** Splits the open loads into pages of `rowCount`. Boarding loads repeat on every page while they fill at most half. */
export function listBoardPages(loads: Load[], rowCount: number): Load[][] {
  const { now, next } = groupLoadsByPhase(loads);
  const boardingLoads = now.filter(({ status }) => status === 'boarding');
  const pinnedLoads = boardingLoads.length <= rowCount / 2 ? boardingLoads : [];
  const airborneLoads = now.filter(({ status }) => status === 'airborne').slice(-Math.ceil(rowCount / 2));
  const pagedLoads = [...boardingLoads, ...airborneLoads, ...next].slice(pinnedLoads.length);
  const pageSize = rowCount - pinnedLoads.length;
  const pageCount = Math.min(MAX_PAGE_COUNT, Math.max(1, Math.ceil(pagedLoads.length / pageSize)));
  return Array.from({ length: pageCount }, (_, pageIndex) => [
    ...pinnedLoads,
    ...pagedLoads.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  ]);
}
