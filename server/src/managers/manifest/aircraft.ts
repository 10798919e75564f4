import { MAX_AIRCRAFT_COUNT } from '@loadcall/shared/constants/manifest';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Aircraft, AircraftInput } from '@loadcall/shared/models/manifest';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { foldText } from '@loadcall/shared/text/normalize';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { ApiError, requireFound } from '../../errors';
import { announceCompetitionChange } from '../competitions/competitionSetup';
import { runBulkChange, type ManifestChange } from './changes';
import { assertWithinCapacity } from './loadChecks';

export function listAircraft(database: Queryable, competitionId: string): Promise<Aircraft[]> {
  return database.query('SELECT id, name, capacity FROM aircraft WHERE competition_id = $1 ORDER BY name', [
    competitionId,
  ]);
}

function findByName(fleet: Aircraft[], name: string): Aircraft | undefined {
  return fleet.find((aircraft) => foldText(aircraft.name) === foldText(name));
}

function assertNameIsFree(fleet: Aircraft[], name: string): void {
  if (findByName(fleet, name)) throw new ApiError('aircraft_exists', 'Another aircraft has this name');
}

function announceFleetChange({ transaction, competition }: ManifestChange, aircraftCount: number): void {
  transaction.announceChange(buildTopic('organise', competition.id));
  // Only the first and the last aircraft change the competition's `hasAircraft`.
  if (aircraftCount <= 1) announceCompetitionChange(transaction, competition);
}

function insertAircraft(change: ManifestChange, fleet: Aircraft[], input: AircraftInput): Promise<Aircraft> {
  if (fleet.length >= MAX_AIRCRAFT_COUNT) {
    throw new ApiError('too_large', `A competition has at most ${MAX_AIRCRAFT_COUNT} aircraft`);
  }
  announceFleetChange(change, fleet.length + 1);
  return change.transaction.queryOne(
    'INSERT INTO aircraft (competition_id, name, capacity) VALUES ($1, $2, $3) RETURNING id, name, capacity',
    [change.competition.id, input.name, input.capacity],
  );
}

export async function findOrAddAircraft(change: ManifestChange, name: string): Promise<Aircraft> {
  const fleet = await listAircraft(change.transaction, change.competition.id);
  return findByName(fleet, name) ?? insertAircraft(change, fleet, { name, capacity: null });
}

export function createAircraft(
  context: ServerContext,
  competition: Competition,
  input: AircraftInput,
): Promise<Aircraft> {
  return runBulkChange(context, competition, async (change) => {
    const fleet = await listAircraft(change.transaction, competition.id);
    assertNameIsFree(fleet, input.name);
    return insertAircraft(change, fleet, input);
  });
}

export function updateAircraft(
  context: ServerContext,
  competition: Competition,
  aircraftId: string,
  input: AircraftInput,
): Promise<Aircraft> {
  return runBulkChange(context, competition, async ({ transaction }) => {
    const fleet = await listAircraft(transaction, competition.id);
    requireFound(
      fleet.find(({ id }) => id === aircraftId),
      'Aircraft',
    );
    assertNameIsFree(
      fleet.filter(({ id }) => id !== aircraftId),
      input.name,
    );
    const { openLoadIds } = await transaction.queryOne<{ openLoadIds: string[] }>(
      `UPDATE aircraft SET name = $2, capacity = $3 WHERE id = $1
       RETURNING ARRAY(SELECT id FROM loads WHERE aircraft_id = $1 AND status IN ('planned', 'boarding'))
                 AS "openLoadIds"`,
      [aircraftId, input.name, input.capacity],
    );
    await assertWithinCapacity(transaction, openLoadIds);
    transaction.announceChange(buildTopic('organise', competition.id));
    return { id: aircraftId, ...input };
  });
}

export function deleteAircraft(
  context: ServerContext,
  competition: Competition,
  aircraftId: string,
): Promise<void> {
  return runBulkChange(context, competition, async (change) => {
    const { transaction } = change;
    const fleet = await listAircraft(transaction, competition.id);
    requireFound(
      fleet.find(({ id }) => id === aircraftId),
      'Aircraft',
    );
    if (await transaction.queryFirst('SELECT id FROM loads WHERE aircraft_id = $1 LIMIT 1', [aircraftId])) {
      throw new ApiError('aircraft_in_use', 'An aircraft that has loads cannot be deleted');
    }
    await transaction.query('DELETE FROM aircraft WHERE id = $1', [aircraftId]);
    announceFleetChange(change, fleet.length - 1);
  });
}
