import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { LoadStatus } from '@loadcall/shared/constants/manifest';
import { addMinutes } from '@loadcall/shared/manifest/callTimes';
import { getNextStatus, sortLoadsByCall } from '@loadcall/shared/manifest/loadOrder';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Aircraft, Load, LoadChanges, Manifest, PendingRound } from '@loadcall/shared/models/manifest';
import type { Team } from '@loadcall/shared/models/roster';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import type { ApiClient } from '../apiClient';

export const CALL_INTERVAL_MINUTES = 6;
const MIN_PLANNED_LOAD_COUNT = 6;
const MAX_OVERDUE_MINUTES = 15;

/** How many minutes after its call a load leaves each status. */
const ADVANCE_AFTER_MINUTES: Partial<Record<LoadStatus, number>> = { planned: 0, boarding: 5, airborne: 11 };

export interface SimulatedDesk {
  organiser: ApiClient;
  path: string;
}

function getMinutesSinceCall({ callTime }: Load, nowMs: number): number {
  return (nowMs - Date.parse(callTime)) / MINUTE_MS;
}

/** Ignores a refusal, which means that the user is working on the same load. */
async function tryUpdateLoad(
  { organiser, path }: SimulatedDesk,
  load: Load,
  changes: Partial<LoadChanges>,
): Promise<void> {
  await organiser.send('PATCH', `${path}/loads/${load.id}`, { version: load.version, ...changes });
}

export async function planPendingRound(
  { organiser, path }: SimulatedDesk,
  { disciplineId, round, isJumpOff }: PendingRound,
  firstCallTime: string,
): Promise<Load[]> {
  const fleet = await organiser.get<Aircraft[]>(`${path}/aircraft`);
  const aircraftIds = fleet.map(({ id }) => id);
  return organiser.post(`${path}/manifest/plan`, {
    disciplineId,
    round,
    isJumpOff,
    aircraftIds,
    firstCallTime,
    intervalMinutes: CALL_INTERVAL_MINUTES,
  });
}

async function planTrainingLoad(
  { organiser, path }: SimulatedDesk,
  loadCount: number,
  callTime: string,
): Promise<void> {
  const teams = await organiser.get<Team[]>(`${path}/teams`);
  const fleet = await organiser.get<Aircraft[]>(`${path}/aircraft`);
  const team = teams[loadCount % teams.length];
  if (!team) return;
  const slots = listCurrentMembers(team).map(({ id, position }) => ({
    athleteId: id,
    teamId: team.id,
    position,
  }));
  await organiser.post(`${path}/loads`, { aircraft: fleet[loadCount % fleet.length]?.name, callTime, slots });
}

/** Plans the next round, or a training load once every round has been jumped. */
async function planMoreLoads(desk: SimulatedDesk, loadCount: number, firstCallTime: string): Promise<void> {
  const [pendingRound] = await desk.organiser.get<PendingRound[]>(`${desk.path}/still-to-jump`);
  if (pendingRound) await planPendingRound(desk, pendingRound, firstCallTime);
  else await planTrainingLoad(desk, loadCount, firstCallTime);
}

export async function stepManifestDesk(organiser: ApiClient, competition: Competition): Promise<void> {
  const desk = { organiser, path: `/competitions/${competition.id}` };
  await organiser.post(`${desk.path}/manifest/check-in`);
  const { hold, loads, updatedAt } = await organiser.get<Manifest>(`${desk.path}/manifest`);
  if (hold) return;

  const nowMs = Date.parse(updatedAt);
  const plannedLoads = sortLoadsByCall(loads.filter(({ status }) => status === 'planned'));
  // After a restart, the calls that passed meanwhile are rescheduled and not flown all at once.
  if (plannedLoads.some((load) => getMinutesSinceCall(load, nowMs) > MAX_OVERDUE_MINUTES)) {
    for (const [index, load] of plannedLoads.entries()) {
      await tryUpdateLoad(desk, load, { callTime: addMinutes(nowMs, index * CALL_INTERVAL_MINUTES) });
    }
    return;
  }

  for (const load of sortLoadsByCall(loads)) {
    const status = getNextStatus(load.status);
    const isDue = getMinutesSinceCall(load, nowMs) >= (ADVANCE_AFTER_MINUTES[load.status] ?? Infinity);
    if (status && isDue) await tryUpdateLoad(desk, load, { status });
  }
  if (plannedLoads.length < MIN_PLANNED_LOAD_COUNT) {
    const lastCallMs = Math.max(nowMs, ...plannedLoads.map(({ callTime }) => Date.parse(callTime)));
    await planMoreLoads(desk, loads.length, addMinutes(lastCallMs, CALL_INTERVAL_MINUTES));
  }
}
