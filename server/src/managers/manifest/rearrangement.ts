import { sortLoadsByCall } from '@loadcall/shared/manifest/loadOrder';
import { renumberSlots } from '@loadcall/shared/manifest/slots';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Load, LoadReference, SlotMove } from '@loadcall/shared/models/manifest';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { runBulkChange, type ManifestChange } from './changes';
import { assertNoDoubleBoarding, assertWithinCapacity, requireCurrentLoad } from './loadChecks';
import { replaceSlots } from './loads';
import { queryLoads } from './queries';

/** Gives each of `loadIds` the call at the same index. */
export async function assignCalls(
  { transaction, updatedAt }: ManifestChange,
  loadIds: string[],
  calls: Pick<Load, 'callTime' | 'sequence'>[],
): Promise<void> {
  await transaction.query(
    `UPDATE loads SET
       call_time = new_time, sequence = new_sequence, version = version + 1, updated_at = $4,
       previous_call_time = CASE WHEN new_time <> call_time THEN call_time ELSE previous_call_time END
     FROM unnest($1::uuid[], $2::timestamptz[], $3::integer[]) AS calls(load_id, new_time, new_sequence)
     WHERE id = load_id AND (call_time, sequence) <> (new_time, new_sequence)`,
    [loadIds, calls.map(({ callTime }) => callTime), calls.map(({ sequence }) => sequence), updatedAt],
  );
}

/** The loads exchange their call times so that they are called in the order of `references`. */
export function reorderLoads(
  context: ServerContext,
  competition: Competition,
  references: LoadReference[],
): Promise<void> {
  return runBulkChange(context, competition, async (change) => {
    const loadIds = references.map(({ id }) => id);
    const storedLoads = await queryLoads(change.transaction, competition.id, 'id = ANY($2)', [loadIds]);
    const loads = references.map((reference) => requireCurrentLoad(storedLoads, reference));
    if (loads.some(({ status }) => status !== 'planned')) {
      throw new ApiError('invalid_input', 'loads: only planned loads can be reordered');
    }
    await assignCalls(change, loadIds, sortLoadsByCall(loads));
  });
}

export function moveSlots(context: ServerContext, competition: Competition, move: SlotMove): Promise<void> {
  return runBulkChange(context, competition, async ({ transaction, updatedAt }) => {
    const loadIds = [move.source.id, move.target.id];
    const storedLoads = await queryLoads(transaction, competition.id, 'id = ANY($2)', [loadIds]);
    const source = requireCurrentLoad(storedLoads, move.source);
    const target = requireCurrentLoad(storedLoads, move.target);
    if (move.slotIndexes.some((index) => index >= source.slots.length)) {
      throw new ApiError('invalid_input', `slotIndexes: the source load has ${source.slots.length} slots`);
    }
    const movedSlots = source.slots.filter((_, index) => move.slotIndexes.includes(index));
    const updatedSource = {
      ...source,
      slots: renumberSlots(source.slots.filter((slot) => !movedSlots.includes(slot))),
    };
    const updatedTarget = { ...target, slots: renumberSlots([...target.slots, ...movedSlots]) };
    const repeatedSlot = movedSlots.find(
      ({ athleteId }) => athleteId && target.slots.some((slot) => slot.athleteId === athleteId),
    );
    if (repeatedSlot) {
      throw new ApiError('athlete_on_other_load', `An athlete is already on load ${target.number}`, {
        name: repeatedSlot.jumperName,
        loadNumber: target.number,
      });
    }
    await replaceSlots(transaction, [updatedSource, updatedTarget]);
    await assertWithinCapacity(transaction, [target.id]);
    await assertNoDoubleBoarding(transaction, updatedTarget);
    await transaction.query('UPDATE loads SET version = version + 1, updated_at = $2 WHERE id = ANY($1)', [
      loadIds,
      updatedAt,
    ]);
  });
}
