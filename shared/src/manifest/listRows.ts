import type { Load } from '../models/manifest';
import { matchesQuery } from '../text/normalize';
import { getVenueDate, type VenueZone } from '../time/venueTime';
import { groupLoadsByPhase, type LoadPhase } from './loadOrder';

export type ManifestRow =
  | { kind: 'phase'; key: string; phase: LoadPhase; loadCount: number }
  | { kind: 'day'; key: string; date: string }
  | { kind: 'load'; key: string; load: Load };

interface RowOptions {
  zone: VenueZone;
  /** The venue's current date. */
  today: string;
  isDoneExpanded: boolean;
}

/** All words of `query` must match one jumper, so that two people's names do not combine. */
export function filterLoads(loads: Load[], query: string): Load[] {
  if (query.trim() === '') return loads;
  return loads.filter(
    ({ aircraft, slots }) =>
      matchesQuery(query, [aircraft]) ||
      slots.some(({ jumperName, teamName, bib }) => matchesQuery(query, [jumperName, teamName, bib])),
  );
}

/** Now, Next and Done, with a day row wherever the venue date changes. Done starts with the latest load. */
export function listManifestRows(loads: Load[], { zone, today, isDoneExpanded }: RowOptions): ManifestRow[] {
  const { now, next, done } = groupLoadsByPhase(loads);
  const rows: ManifestRow[] = [];
  function addPhase(phase: LoadPhase, phaseLoads: Load[], isExpanded: boolean): void {
    if (phaseLoads.length > 0) rows.push({ kind: 'phase', key: phase, phase, loadCount: phaseLoads.length });
    if (!isExpanded) return;
    let previousDate = today;
    for (const load of phaseLoads) {
      const date = getVenueDate(load.callTime, zone);
      if (date !== previousDate) rows.push({ kind: 'day', key: `${phase} ${date}`, date });
      rows.push({ kind: 'load', key: load.id, load });
      previousDate = date;
    }
  }
  addPhase('now', now, true);
  addPhase('next', next, true);
  addPhase('done', done.reverse(), isDoneExpanded);
  return rows;
}
