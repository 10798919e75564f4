import { randomUUID } from 'node:crypto';
import { MAX_LOAD_COUNT } from '@loadcall/shared/constants/manifest';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Load, LoadChanges, LoadInput, SlotInput } from '@loadcall/shared/models/manifest';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { findOrAddAircraft } from './aircraft';
import { runLoadChange, type ManifestChange } from './changes';
import {
  assertNoDoubleBoarding,
  assertSlotReferencesExist,
  assertWithinCapacity,
  requireCurrentLoad,
} from './loadChecks';
import { LOAD_COLUMNS, queryLoads, toPublicLoad, type StoredLoad } from './queries';

interface LoadSlots {
  id: string;
  slots: SlotInput[];
}

async function insertSlots(transaction: Queryable, loads: LoadSlots[]): Promise<void> {
  const rows = loads.flatMap(({ id, slots }) =>
    slots.map((slot, sequence) => ({ ...slot, loadId: id, sequence })),
  );
  await transaction.query(
    `INSERT INTO slots (load_id, sequence, position, athlete_id, guest_name, team_id, discipline_id, round,
                        is_jump_off)
     SELECT "loadId", sequence, position, "athleteId", CASE WHEN "athleteId" IS NULL THEN "jumperName" END,
            "teamId", "disciplineId", round, coalesce("isJumpOff", false)
     FROM json_to_recordset($1) AS slot("loadId" uuid, sequence integer, position integer, "athleteId" uuid,
                                        "jumperName" text, "teamId" uuid, "disciplineId" uuid, round integer,
                                        "isJumpOff" boolean)`,
    [JSON.stringify(rows)],
  );
}

export async function replaceSlots(transaction: Queryable, loads: LoadSlots[]): Promise<void> {
  await transaction.query('DELETE FROM slots WHERE load_id = ANY($1)', [loads.map(({ id }) => id)]);
  await insertSlots(transaction, loads);
}

/** Each input's `aircraft` must be the exact name of a stored aircraft. */
export async function insertLoads(
  { transaction, competition, updatedAt }: ManifestChange,
  inputs: LoadInput[],
): Promise<StoredLoad[]> {
  const newLoads = inputs.map((input, index) => ({ ...input, id: randomUUID(), ordinal: index + 1 }));
  const insertedRows = await transaction.query<{ id: string; number: number }>(
    `INSERT INTO loads (id, competition_id, aircraft_id, client_id, number, sequence, call_time, updated_at)
     SELECT input.id, $1, aircraft.id, "clientId", last_number + ordinal, last_number + ordinal, "callTime", $3
     FROM json_to_recordset($2)
            AS input(id uuid, ordinal integer, aircraft text, "clientId" text, "callTime" timestamptz)
     JOIN aircraft ON aircraft.competition_id = $1 AND aircraft.name = input.aircraft
     CROSS JOIN (SELECT coalesce(max(number), 0) AS last_number FROM loads WHERE competition_id = $1) numbers
     RETURNING id, number`,
    [competition.id, JSON.stringify(newLoads.map(({ slots, ...fields }) => fields)), updatedAt],
  );
  if (insertedRows.some(({ number }) => number > MAX_LOAD_COUNT)) {
    throw new ApiError('too_large', `A competition has at most ${MAX_LOAD_COUNT} loads`);
  }
  const loadIds = insertedRows.map(({ id }) => id);
  await insertSlots(transaction, newLoads);
  await assertWithinCapacity(transaction, loadIds);
  return queryLoads(transaction, competition.id, 'id = ANY($2)', [loadIds]);
}

export async function createLoad(
  context: ServerContext,
  competition: Competition,
  input: LoadInput,
): Promise<Load> {
  try {
    return await runLoadChange(context, competition, async (change) => {
      await assertSlotReferencesExist(change, input.slots);
      const aircraft = await findOrAddAircraft(change, input.aircraft);
      const [load] = await insertLoads(change, [{ ...input, aircraft: aircraft.name }]);
      return requireFound(load, 'Load');
    });
  } catch (error) {
    // A repeated clientId violates a unique constraint, which rolls the whole change back.
    const isConflict = error instanceof ApiError && error.code === 'conflict';
    const [firstLoad] = isConflict
      ? await queryLoads(context.database, competition.id, 'client_id = $2', [input.clientId])
      : [];
    if (!firstLoad) throw error;
    return toPublicLoad(firstLoad, false);
  }
}

/** Returns nothing for an unknown load or an outdated version. */
function updateLoadRow(
  { transaction, competition, updatedAt }: ManifestChange,
  loadId: string,
  { version, callTime, status, cancelReason }: LoadChanges,
  aircraftId: string | undefined,
): Promise<(StoredLoad & { wasCancelled: boolean }) | undefined> {
  return transaction.queryFirst(
    `UPDATE loads SET
       version = version + 1, updated_at = $4, aircraft_id = coalesce($5, aircraft_id),
       call_time = coalesce($6, call_time), status = coalesce($7, status),
       previous_call_time = CASE WHEN $6 <> call_time THEN call_time ELSE previous_call_time END,
       cancel_reason = CASE WHEN coalesce($7, status) = 'cancelled' THEN nullif(coalesce($8, cancel_reason), '') END
     FROM (SELECT status = 'cancelled' AS "wasCancelled" FROM loads WHERE id = $2) previous
     WHERE competition_id = $1 AND id = $2 AND version = $3
     RETURNING ${LOAD_COLUMNS}, "wasCancelled"`,
    [competition.id, loadId, version, updatedAt, aircraftId, callTime, status, cancelReason],
  );
}

/** A change of status or call time, which every follower waits for, skips the queries that it does not need. */
export function updateLoad(
  context: ServerContext,
  competition: Competition,
  loadId: string,
  changes: LoadChanges,
): Promise<Load> {
  return runLoadChange(context, competition, async (change) => {
    const { transaction } = change;
    async function readLoad(version: number): Promise<StoredLoad> {
      return requireCurrentLoad(await queryLoads(transaction, competition.id, 'id = $2', [loadId]), {
        id: loadId,
        version,
      });
    }

    const aircraft = changes.aircraft ? await findOrAddAircraft(change, changes.aircraft) : undefined;
    const updatedRow = await updateLoadRow(change, loadId, changes, aircraft?.id);
    // Reading the requested version throws the reason why no row matched.
    if (!updatedRow) return readLoad(changes.version);
    const { wasCancelled, ...updatedLoad } = updatedRow;

    if (changes.slots) {
      await assertSlotReferencesExist(change, changes.slots);
      await replaceSlots(transaction, [{ id: loadId, slots: changes.slots }]);
    }
    if (changes.slots || aircraft || wasCancelled) await assertWithinCapacity(transaction, [loadId]);
    const load = changes.slots ? await readLoad(updatedLoad.version) : updatedLoad;
    await assertNoDoubleBoarding(transaction, load);
    return load;
  });
}
