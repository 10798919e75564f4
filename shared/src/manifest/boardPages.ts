import type { Load } from '../models/manifest';
import { groupLoadsByPhase } from './loadOrder';

// More pages would keep the next calls off the screen for too long.
const MAX_PAGE_COUNT = 3;

/** Splits the open loads into pages of `rowCount`. Boarding loads and the next call repeat on every page. */
export function listBoardPages(loads: Load[], rowCount: number): Load[][] {
  const { now, next } = groupLoadsByPhase(loads);
  const boardingLoads = now.filter(({ status }) => status === 'boarding');
  const latestAirborneLoads = now
    .filter(({ status }) => status === 'airborne')
    .slice(-Math.ceil(rowCount / 3));
  const queue = [...latestAirborneLoads, ...boardingLoads, ...next];
  const firstPage = queue.splice(0, rowCount);
  const nextCall = next.find(({ status }) => status === 'planned');
  const pinnedLoads = firstPage
    .filter((load) => load.status === 'boarding' || load === nextCall)
    .slice(0, Math.floor(rowCount / 2));
  const pages = [firstPage];
  while (queue.length > 0 && pages.length < MAX_PAGE_COUNT) {
    pages.push([...pinnedLoads, ...queue.splice(0, rowCount - pinnedLoads.length)]);
  }
  return pages;
}
