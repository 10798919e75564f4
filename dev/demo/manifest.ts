import { addMinutes } from '@loadcall/shared/manifest/callTimes';
import { planRound } from '@loadcall/shared/manifest/planRound';
import type { Aircraft, JumpGroup, Load, PendingRound } from '@loadcall/shared/models/manifest';
import { createAircraft } from '../../server/src/managers/manifest/aircraft';
import {
  CALL_INTERVAL_MINUTES,
  planPendingRound,
  stepManifestDesk,
  type SimulatedDesk,
} from '../simulation/manifestDesk';
import type { DemoCompetitionKey, DemoMeet } from './meet';

const DEMO_AIRCRAFT: [key: DemoCompetitionKey, name: string, capacity: number][] = [
  ['parachuting', 'CASA 212', 15],
  ['parachuting', 'Pilatus PC-6', 10],
  ['adriatic', 'Cessna Caravan', 15],
  ['gulf', 'Twin Otter', 15],
  ['alpine', 'Cessna 182', 4],
];
const CANCELLED_LOAD_INDEX = 2;

function setRound(groups: JumpGroup[], round: number): JumpGroup[] {
  return groups.map((group) => ({ ...group, slots: group.slots.map((slot) => ({ ...slot, round })) }));
}

/** Adds landed loads for the previous round and for those who have a score in the current one. */
async function seedFlownLoads(
  { organiser, path }: SimulatedDesk,
  current: PendingRound,
  allGroups: JumpGroup[],
  endMs: number,
): Promise<void> {
  const fleet = await organiser.get<Aircraft[]>(`${path}/aircraft`);
  const scoredGroups = allGroups.filter(
    ({ id }) => !current.groups.some((group) => group.id === id && !group.isRejump),
  );
  const groupsByRound = [
    current.round > 1 ? setRound(allGroups, current.round - 1) : [],
    setRound(scoredGroups, current.round),
  ];
  const timing = { firstCallTime: addMinutes(endMs, 0), intervalMinutes: 0 };
  const flights = groupsByRound
    .flatMap((groups) => planRound(groups, fleet, timing).loads)
    .flatMap((input, index) => [
      ...(index === CANCELLED_LOAD_INDEX
        ? [{ input, outcome: { status: 'cancelled', cancelReason: 'Wind over the limit' } }]
        : []),
      { input, outcome: { status: 'landed' } },
    ]);
  for (const [index, { input, outcome }] of flights.entries()) {
    const callTime = addMinutes(endMs, (index - flights.length) * CALL_INTERVAL_MINUTES);
    const { id, version } = await organiser.post<Load>(`${path}/loads`, { ...input, callTime });
    await organiser.patch(`${path}/loads/${id}`, { version, ...outcome });
  }
}

export async function seedManifest({ context, organiser, competitions }: DemoMeet): Promise<void> {
  // Not through the API, which refuses changes to the manifest of the ended competition.
  for (const [key, name, capacity] of DEMO_AIRCRAFT)
    await createAircraft(context, competitions[key], { name, capacity });

  for (const competition of [competitions.parachuting, competitions.adriatic]) {
    const desk = { organiser, path: `/competitions/${competition.id}` };
    const [current, following] = await organiser.get<PendingRound[]>(`${desk.path}/still-to-jump`);
    if (current) {
      const firstCallTime = addMinutes(Date.now(), -CALL_INTERVAL_MINUTES);
      await seedFlownLoads(desk, current, (following ?? current).groups, Date.parse(firstCallTime));
      await planPendingRound(desk, current, firstCallTime);
    }
    // Two steps leave one load airborne and the next one boarding.
    await stepManifestDesk(organiser, competition);
    await stepManifestDesk(organiser, competition);
  }
}
