import { MAX_SLOT_COUNT } from '@loadcall/shared/constants/manifest';
import type { Load, LoadReference, SlotInput } from '@loadcall/shared/models/manifest';
import type { Queryable } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import type { ManifestChange } from './changes';
import type { StoredLoad } from './queries';

/** Returns the referenced load, provided that nobody has changed it since the referenced version. */
export function requireCurrentLoad(loads: StoredLoad[], reference: LoadReference): StoredLoad {
  const load = requireFound(
    loads.find(({ id }) => id === reference.id),
    'Load',
  );
  if (load.version !== reference.version) {
    throw new ApiError(
      'manifest_changed',
      `Load ${load.number} has version ${load.version}, not ${reference.version}`,
      {
        version: load.version,
      },
    );
  }
  return load;
}

export async function assertSlotReferencesExist(
  { transaction, competition }: ManifestChange,
  slots: SlotInput[],
): Promise<void> {
  const unknownReference = await transaction.queryFirst<{ id: string }>(
    `(SELECT unnest($2::uuid[]) AS id EXCEPT SELECT athlete_id FROM entries WHERE competition_id = $1)
     UNION (SELECT unnest($3::uuid[]) EXCEPT SELECT id FROM teams WHERE competition_id = $1)
     UNION (SELECT unnest($4::uuid[]) EXCEPT SELECT id FROM disciplines WHERE competition_id = $1)`,
    [
      competition.id,
      slots.flatMap(({ athleteId }) => athleteId ?? []),
      slots.flatMap(({ teamId }) => teamId ?? []),
      slots.flatMap(({ disciplineId }) => disciplineId ?? []),
    ],
  );
  if (unknownReference) {
    throw new ApiError(
      'invalid_input',
      `slots: ${unknownReference.id} is not an athlete, team or discipline of this competition`,
    );
  }
}

export async function assertWithinCapacity(transaction: Queryable, loadIds: string[]): Promise<void> {
  const excess = await transaction.queryFirst<{ aircraft: string; capacity: number; loadNumber: number }>(
    `SELECT aircraft.name AS aircraft, coalesce(capacity, $2) AS capacity, number AS "loadNumber"
     FROM loads JOIN aircraft ON aircraft.id = aircraft_id
     WHERE loads.id = ANY($1) AND status <> 'cancelled'
       AND coalesce(capacity, $2) < (SELECT count(*) FROM slots WHERE load_id = loads.id)`,
    [loadIds, MAX_SLOT_COUNT],
  );
  if (excess) {
    throw new ApiError(
      'aircraft_full',
      `Load ${excess.loadNumber} exceeds its aircraft's capacity of ${excess.capacity}`,
      excess,
    );
  }
}

/** An athlete may be on several planned loads, but on only one that is boarding or airborne. */
export async function assertNoDoubleBoarding(transaction: Queryable, load: Load): Promise<void> {
  if (load.status !== 'boarding' && load.status !== 'airborne') return;
  const athleteIds = load.slots.flatMap(({ athleteId }) => athleteId ?? []);
  if (athleteIds.length === 0) return;
  const overlap = await transaction.queryFirst<{ name: string; loadNumber: number }>(
    `SELECT athletes.name, number AS "loadNumber"
     FROM loads JOIN slots ON load_id = loads.id JOIN athletes ON athletes.id = athlete_id
     WHERE loads.competition_id = $1 AND loads.id <> $2 AND status IN ('boarding', 'airborne')
       AND athlete_id = ANY($3)`,
    [load.competitionId, load.id, athleteIds],
  );
  if (overlap) {
    throw new ApiError(
      'athlete_on_other_load',
      `An athlete is on load ${overlap.loadNumber}, which is boarding or airborne`,
      overlap,
    );
  }
}
