import type { Load, Manifest } from '@loadcall/shared/models/manifest';

/** A UTC time on the fixed date of these builders. */
export function buildTimestamp(time: string) {
  return new Date(`2026-05-14T${time}Z`).toISOString();
}

export function buildLoad(number: number, fields: Partial<Load> = {}): Load {
  return {
    id: `load-${number}`,
    competitionId: 'competition',
    number,
    sequence: number,
    aircraft: 'CASA 212',
    callTime: buildTimestamp('09:00'),
    previousCallTime: null,
    status: 'planned',
    cancelReason: null,
    slots: [],
    updatedAt: buildTimestamp('08:00'),
    version: 1,
    ...fields,
  };
}

export function buildManifest(fields: Partial<Manifest> = {}): Manifest {
  return { revision: 5, updatedAt: buildTimestamp('08:00'), hold: null, loads: [], ...fields };
}

export function buildGuestSlots(slotCount: number) {
  return Array.from({ length: slotCount }, (_, index) => ({
    jumperName: `Jumper ${index + 1}`,
    position: index + 1,
  }));
}
