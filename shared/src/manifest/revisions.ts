import type { Load, Manifest, ManifestVersion } from '../models/manifest';
import type { CheckInEvent, HoldEvent, LoadEvent } from '../protocol/manifestEvents';

export type ManifestEvent = LoadEvent | HoldEvent | CheckInEvent;

/** A lower revision with a later `updatedAt` is not older: it comes from a database restored from a backup. */
function isOlder(candidate: ManifestVersion, current: ManifestVersion): boolean {
  return candidate.revision < current.revision && candidate.updatedAt <= current.updatedAt;
}

function renewManifest(manifest: Manifest, updatedAt: string): Manifest {
  return updatedAt > manifest.updatedAt ? { ...manifest, updatedAt } : manifest;
}

function upsertLoad(loads: Load[], changedLoad: Load): Load[] {
  return loads.some(({ id }) => id === changedLoad.id)
    ? loads.map((load) => (load.id === changedLoad.id ? changedLoad : load))
    : [...loads, changedLoad];
}

/** Combines a response with the current manifest, which events may have advanced during the request. */
export function mergeFetchedManifest(current: Manifest | undefined, fetched: Manifest): Manifest {
  if (!current) return fetched;
  if (fetched.revision === current.revision) return renewManifest(fetched, current.updatedAt);
  return isOlder(fetched, current) ? current : fetched;
}

/** Returns null when the event shows that a revision was missed, and the whole manifest must be fetched. */
export function applyManifestEvent(manifest: Manifest, event: ManifestEvent): Manifest | null {
  const { revision, updatedAt } = event;
  if (revision === manifest.revision) return renewManifest(manifest, updatedAt);
  if (isOlder(event, manifest)) return manifest;
  if (revision !== manifest.revision + 1) return null;
  if ('load' in event)
    return { ...manifest, revision, updatedAt, loads: upsertLoad(manifest.loads, event.load) };
  if ('hold' in event) return { ...manifest, revision, updatedAt, hold: event.hold };
  return null;
}
