import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildVenueZone } from './buildVenueZone';
import { getStatus } from './status';
import { getVenueDayStart, getVenueTime, getZoneLabel, listVenueDates, parseVenueTime } from './venueTime';

function buildZone(timeZone: string) {
  return buildVenueZone(timeZone, { startsAt: '2026-05-01T00:00Z', endsAt: '2026-05-05T00:00Z' });
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('getVenueTime', () => {
  test("shows a venue time that the device's own clock change skips", () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    expect(getVenueTime('2026-03-28T23:30Z', buildZone('Asia/Qatar'))).toBe('02:30');
  });

  test('changes offset at the exact minute of a half-hour transition', () => {
    const zone = buildZone('Australia/Adelaide');
    expect(getVenueTime('2026-10-03T16:29Z', zone)).toBe('01:59');
    expect(getVenueTime('2026-10-03T16:30Z', zone)).toBe('03:00');
  });

  test("works when the device's Intl rejects the zone name", () => {
    const zone = buildZone('Asia/Kolkata');
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid time zone');
    });
    expect(getVenueTime('2026-05-02T04:00Z', zone)).toBe('09:30');
  });
});

test.each([
  ['Europe/Madrid', 'CEST'],
  ['America/Los_Angeles', 'PDT'],
  ['Pacific/Auckland', 'NZST'],
  ['UTC', 'UTC'],
  ['Asia/Qatar', 'UTC+3'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/Sao_Paulo', 'UTC-3'],
])('getZoneLabel labels %s in May as %s', (timeZone, expectedLabel) => {
  expect(getZoneLabel('2026-05-02T12:00Z', buildZone(timeZone))).toBe(expectedLabel);
});

describe('parseVenueTime', () => {
  const madrid = buildZone('Europe/Madrid');

  test('converts a venue time to UTC', () => {
    expect(parseVenueTime('2026-05-02', '09:00', madrid)).toBe('2026-05-02T07:00:00.000Z');
  });

  test('rejects a time that the clock change skips', () => {
    expect(parseVenueTime('2026-03-29', '02:30', madrid)).toBeNull();
  });

  test('resolves a repeated time to its first occurrence', () => {
    expect(parseVenueTime('2026-10-25', '02:30', madrid)).toBe('2026-10-25T00:30:00.000Z');
  });

  test('rejects a date that does not exist', () => {
    expect(parseVenueTime('2026-02-30', '09:00', madrid)).toBeNull();
  });
});

test('getVenueDayStart returns 01:00 where the clock change skips midnight', () => {
  const zone = buildZone('America/Santiago');
  expect(getVenueTime(getVenueDayStart('2026-09-06', zone), zone)).toBe('01:00');
});

describe('listVenueDates', () => {
  const losAngeles = buildZone('America/Los_Angeles');

  test('lists one date for a venue day that spans two UTC dates', () => {
    const range = { startsAt: '2026-05-02T09:00-07:00', endsAt: '2026-05-02T18:00-07:00' };
    expect(listVenueDates(range, losAngeles)).toEqual(['2026-05-02']);
  });

  test('adds no date for a range that ends at midnight', () => {
    const range = { startsAt: '2026-05-02T09:00-07:00', endsAt: '2026-05-04T00:00-07:00' };
    expect(listVenueDates(range, losAngeles)).toEqual(['2026-05-02', '2026-05-03']);
  });
});

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'live'],
  ['17:59', 'live'],
  ['18:00', 'ended'],
])('getStatus of an 08:00 to 18:00 competition in Auckland at %s is %s', (time, expectedStatus) => {
  const range = { startsAt: '2026-05-02T08:00+12:00', endsAt: '2026-05-02T18:00+12:00' };
  expect(getStatus(range, Date.parse(`2026-05-02T${time}+12:00`))).toBe(expectedStatus);
});
