import { getMaskedName } from '@loadcall/shared/access/maskedName';
import type { Load, Slot } from '@loadcall/shared/models/manifest';
import type { Queryable } from '../../database/database';

/** A load before masking. The delegations never leave the server except in a masked name. */
export interface StoredLoad extends Load {
  slots: (Slot & { delegation?: string })[];
}

const SLOTS_SQL = `
  SELECT json_strip_nulls(coalesce(json_agg(json_build_object(
           'jumperName', coalesce(athletes.name, slots.guest_name), 'position', slots.position,
           'athleteId', athletes.id, 'bib', athletes.bib, 'delegation', athletes.delegation,
           'teamId', teams.id, 'teamName', teams.name,
           'disciplineId', disciplines.id, 'disciplineName', disciplines.name, 'round', slots.round,
           'isJumpOff', nullif(slots.is_jump_off, false)
         ) ORDER BY slots.position, slots.sequence), '[]'))
  FROM slots
  LEFT JOIN athletes ON athletes.id = slots.athlete_id
  LEFT JOIN teams ON teams.id = slots.team_id
  LEFT JOIN disciplines ON disciplines.id = slots.discipline_id
  WHERE slots.load_id = loads.id`;

/** The columns of a StoredLoad, for SELECT or RETURNING on `loads`. */
export const LOAD_COLUMNS = `
  loads.id, loads.competition_id AS "competitionId", loads.number, loads.sequence,
  (SELECT name FROM aircraft WHERE aircraft.id = loads.aircraft_id) AS aircraft,
  loads.call_time AS "callTime", loads.previous_call_time AS "previousCallTime", loads.status,
  loads.cancel_reason AS "cancelReason", (${SLOTS_SQL}) AS slots,
  loads.updated_at AS "updatedAt", loads.version`;

export const HOLD_COLUMNS = 'reason, started_at AS "startedAt", review_at AS "reviewAt"';

/** `condition` is a constant SQL expression whose parameters start at $2. */
export function queryLoads(
  database: Queryable,
  competitionId: string,
  condition = 'true',
  values: unknown[] = [],
): Promise<StoredLoad[]> {
  return database.query(
    `SELECT ${LOAD_COLUMNS} FROM loads WHERE competition_id = $1 AND ${condition} ORDER BY number`,
    [competitionId, ...values],
  );
}

export function toPublicLoad(load: StoredLoad, isMasked: boolean): Load {
  const slots = load.slots.map(({ delegation, ...slot }) =>
    isMasked ? { ...slot, jumperName: getMaskedName({ delegation, bib: slot.bib }) } : slot,
  );
  return { ...load, slots };
}
