import { LOAD_STAGES, type LoadStatus } from '../constants/manifest';
import type { Load } from '../models/manifest';

export type LoadPhase = 'now' | 'next' | 'done';

const PHASES_BY_STATUS: Record<LoadStatus, LoadPhase> = {
  planned: 'next',
  boarding: 'now',
  airborne: 'now',
  landed: 'done',
  cancelled: 'done',
};

export function sortLoadsByCall(loads: Load[]): Load[] {
  return [...loads].sort(
    (first, second) =>
      Date.parse(first.callTime) - Date.parse(second.callTime) || first.sequence - second.sequence,
  );
}

/** A cancelled load stays under Next until a later load has been called, so that its jumpers see it. */
export function groupLoadsByPhase(loads: Load[]): Record<LoadPhase, Load[]> {
  const sortedLoads = sortLoadsByCall(loads);
  const lastCalledIndex = sortedLoads.findLastIndex(
    ({ status }) => status !== 'planned' && status !== 'cancelled',
  );
  const loadsByPhase: Record<LoadPhase, Load[]> = { now: [], next: [], done: [] };
  sortedLoads.forEach((load, index) => {
    loadsByPhase[index > lastCalledIndex ? 'next' : PHASES_BY_STATUS[load.status]].push(load);
  });
  return loadsByPhase;
}

/** The load that is boarding, else the latest one in the air, else the next one to be called. */
export function findCurrentLoad(loads: Load[]): Load | null {
  const sortedLoads = sortLoadsByCall(loads);
  return (
    sortedLoads.find(({ status }) => status === 'boarding') ??
    sortedLoads.findLast(({ status }) => status === 'airborne') ??
    sortedLoads.find(({ status }) => status === 'planned') ??
    null
  );
}

/** True until the load takes off or is cancelled. */
export function isAwaitingTakeoff({ status }: Pick<Load, 'status'>): boolean {
  return status === 'planned' || status === 'boarding';
}

export function getNextStatus(status: LoadStatus): Exclude<LoadStatus, 'cancelled'> | null {
  return status === 'cancelled' ? null : (LOAD_STAGES[LOAD_STAGES.indexOf(status) + 1] ?? null);
}
