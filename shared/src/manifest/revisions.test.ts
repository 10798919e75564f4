import { describe, expect, test } from 'vitest';
import { buildLoad, buildManifest, buildTimestamp } from '../../../test/manifestBuilders';
import { applyManifestEvent, mergeFetchedManifest } from './revisions';

const manifest = buildManifest({ revision: 5, loads: [buildLoad(1), buildLoad(2)] });
const earlierTime = buildTimestamp('07:59');
const laterTime = buildTimestamp('08:01');
const boardingLoad = buildLoad(2, { status: 'boarding' });

describe('applyManifestEvent', () => {
  test('the next revision replaces its load and keeps the identity of the others', () => {
    const updated = applyManifestEvent(manifest, { revision: 6, updatedAt: laterTime, load: boardingLoad });
    expect(updated.loads[0]).toBe(manifest.loads[0]);
    expect(updated.loads[1]).toBe(boardingLoad);
  });

  test('a new load is appended', () => {
    const updated = applyManifestEvent(manifest, { revision: 6, updatedAt: laterTime, load: buildLoad(3) });
    expect(updated.loads.map(({ number }) => number)).toEqual([1, 2, 3]);
  });

  test('a gap in the revisions requires a fetch', () => {
    expect(
      applyManifestEvent(manifest, { revision: 7, updatedAt: laterTime, load: boardingLoad }),
    ).toBeNull();
  });

  test('an older event is ignored', () => {
    expect(applyManifestEvent(manifest, { revision: 4, updatedAt: earlierTime, load: boardingLoad })).toBe(
      manifest,
    );
  });

  test('a check-in for the current revision renews updatedAt', () => {
    const checkIn = { competitionId: 'competition', revision: 5, updatedAt: laterTime };
    expect(applyManifestEvent(manifest, checkIn).updatedAt).toBe(laterTime);
  });

  test('a check-in for the next revision requires a fetch', () => {
    const checkIn = { competitionId: 'competition', revision: 6, updatedAt: laterTime };
    expect(applyManifestEvent(manifest, checkIn)).toBeNull();
  });
});

describe('mergeFetchedManifest', () => {
  test('an older response never replaces a newer manifest', () => {
    expect(mergeFetchedManifest(manifest, buildManifest({ revision: 4, updatedAt: earlierTime }))).toBe(
      manifest,
    );
  });

  test('a response of the same revision keeps a later check-in', () => {
    const merged = mergeFetchedManifest(manifest, buildManifest({ revision: 5, updatedAt: earlierTime }));
    expect(merged.updatedAt).toBe(manifest.updatedAt);
  });

  test('a restored backup is accepted once its desk has checked in', () => {
    const restored = buildManifest({ revision: 2, updatedAt: laterTime });
    expect(mergeFetchedManifest(manifest, restored)).toBe(restored);
  });
});
