import { format } from 'date-fns-tz/format';
import { DAY_MS, MINUTE_MS } from '../constants/durations';
import type { TimeRange } from './status';
import type { VenueZone, ZonePeriod } from './venueTime';

// Notices and documents are dated long before and after the competition itself.
const MARGIN_MS = 366 * DAY_MS;
const SCAN_STEP_MS = 14 * DAY_MS;

// Intl knows an abbreviation only in the locales of the regions that use it.
const ABBREVIATION_LOCALES = ['en-GB', 'en-US', 'en-AU', 'en-IN', 'en-ZA', 'en-CA', 'en-SG', 'en-IE'];
const labelsByZoneAndOffset = new Map<string, string>();

/** The offset as `±HH:MM`. */
function formatOffset(timeZone: string, epochMs: number): string {
  return format(epochMs, 'xxx', { timeZone });
}

function findLabel(timeZone: string, epochMs: number, offset: string): string {
  for (const locale of ABBREVIATION_LOCALES) {
    const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }).formatToParts(epochMs);
    const name = parts.find((part) => part.type === 'timeZoneName')?.value ?? '';
    if (/^[A-Z]+$/.test(name)) return name;
  }
  return `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

function buildPeriod(timeZone: string, startsAtMs: number): ZonePeriod {
  const offset = formatOffset(timeZone, startsAtMs);
  const labelKey = `${timeZone} ${offset}`;
  const label = labelsByZoneAndOffset.get(labelKey) ?? findLabel(timeZone, startsAtMs, offset);
  labelsByZoneAndOffset.set(labelKey, label);
  const offsetMs = Date.parse('2000-01-01T00:00Z') - Date.parse(`2000-01-01T00:00${offset}`);
  return { startsAtMs, offsetMinutes: offsetMs / MINUTE_MS, label };
}

/** Bisects to the first minute after `beforeMs` that has another offset. */
function findTransition(timeZone: string, beforeMs: number, afterMs: number): number {
  if (afterMs - beforeMs <= MINUTE_MS) return afterMs;
  const middleMs = beforeMs + Math.floor((afterMs - beforeMs) / 2 / MINUTE_MS) * MINUTE_MS;
  return formatOffset(timeZone, middleMs) === formatOffset(timeZone, beforeMs)
    ? findTransition(timeZone, middleMs, afterMs)
    : findTransition(timeZone, beforeMs, middleMs);
}

/** Lists the offsets of `timeZone` from a year before `range` to a year after it. */
export function buildVenueZone(timeZone: string, range: TimeRange): VenueZone {
  const firstMs = Math.floor((Date.parse(range.startsAt) - MARGIN_MS) / DAY_MS) * DAY_MS;
  const lastMs = Date.parse(range.endsAt) + MARGIN_MS;
  const zone: VenueZone = [buildPeriod(timeZone, firstMs)];
  for (let beforeMs = firstMs; beforeMs < lastMs; beforeMs += SCAN_STEP_MS) {
    const afterMs = beforeMs + SCAN_STEP_MS;
    if (formatOffset(timeZone, beforeMs) !== formatOffset(timeZone, afterMs)) {
      zone.push(buildPeriod(timeZone, findTransition(timeZone, beforeMs, afterMs)));
    }
  }
  return zone;
}
