import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Notice } from '@loadcall/shared/models/notice';
import type { EventPass } from '@loadcall/shared/models/pass';

/** A negative `durationMs` gives a past instant. */
export function getTimestampIn(durationMs: number) {
  return new Date(Date.now() + durationMs).toISOString();
}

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
    startsAt: getTimestampIn(-DAY_MS),
    endsAt: getTimestampIn(2 * DAY_MS),
    status: 'live',
    eventId: null,
    eventName: null,
    reservedSections: [],
    listed: true,
    hasAircraft: true,
    ...fields,
  };
}

export function buildOrganiser(competitionId: string) {
  return { account: { id: 'organiser', roles: [{ competitionId, role: 'organiser' }] }, participations: [] };
}

export function buildPass(competitionId: string): EventPass {
  return {
    eventId: 'sierra-games',
    eventName: 'Sierra Games',
    participantId: 'participant-1',
    athleteId: 'athlete-1',
    holderName: 'Lucía Ortega',
    category: 'Athlete',
    bib: '16',
    delegation: 'Spain',
    teamIds: ['team-1'],
    sports: [{ id: competitionId, name: 'Parachuting', sport: 'parachuting' }],
    qrPayload: 'loadcall-pass:1',
    issuedAt: '2026-05-12T08:00:00.000Z',
  };
}

export function buildNotice(fields: Partial<Notice> = {}): Notice {
  return {
    id: 'landing',
    competitionId: 'sierra-open',
    eventId: null,
    number: 1,
    title: 'Landing area moved',
    body: 'North field',
    priority: true,
    pinned: true,
    audience: 'all',
    version: 1,
    publishedAt: '2026-05-14T08:20:00.000Z',
    amendedAt: null,
    ...fields,
  };
}
