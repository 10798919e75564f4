import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';

/** A competition in Madrid's summer time that is live now. */
export function buildCompetition(fields: Partial<Competition> = {}): Competition {
  return {
    id: 'sierra-open',
    name: 'Sierra Open',
    discipline: 'Accuracy',
    sport: 'parachuting',
    kind: 'civilian',
    venueName: 'Murcia',
    lat: 37.95,
    lon: -1.23,
    timeZone: 'Europe/Madrid',
    zone: [{ startsAtMs: 0, offsetMinutes: 120, label: 'CEST' }],
    startsAt: new Date(Date.now() - DAY_MS).toISOString(),
    endsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    status: 'live',
    eventId: null,
    eventName: null,
    reservedSections: [],
    listed: true,
    hasAircraft: true,
    ...fields,
  };
}
