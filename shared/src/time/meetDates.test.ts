import { expect, test } from 'vitest';
import { buildVenueZone } from './buildVenueZone';
import { convertToMeetDates, convertToTimeRange, DEFAULT_MEET_TIMES } from './meetDates';

const MADRID = buildVenueZone('Europe/Madrid', {
  startsAt: '2026-03-01T00:00:00Z',
  endsAt: '2026-04-01T00:00:00Z',
});
const WHOLE_DAYS = { firstDate: '2026-03-28', lastDate: '2026-03-29', ...DEFAULT_MEET_TIMES };
const EXACT_TIMES = { ...WHOLE_DAYS, isWholeDays: false };

test('whole days end at the close of the last venue day, across a clock change', () => {
  expect(convertToTimeRange(WHOLE_DAYS, MADRID)).toEqual({
    startsAt: '2026-03-27T23:00:00.000Z',
    endsAt: '2026-03-29T22:00:00.000Z',
  });
});

test.each([WHOLE_DAYS, EXACT_TIMES, { ...EXACT_TIMES, endTime: '00:00' }])(
  '%o survives a round trip',
  (dates) => {
    expect(convertToMeetDates(convertToTimeRange(dates, MADRID), MADRID)).toEqual(dates);
  },
);

test('a time that the clock change skips is an error', () => {
  expect(convertToTimeRange({ ...EXACT_TIMES, endTime: '02:30' }, MADRID)).toEqual({
    field: 'endTime',
    reason: 'skipped_time',
  });
});

test('an end before the start is an error', () => {
  const dates = { ...EXACT_TIMES, lastDate: '2026-03-28', endTime: '07:00' };
  expect(convertToTimeRange(dates, MADRID)).toEqual({ field: 'endTime', reason: 'end_before_start' });
});
