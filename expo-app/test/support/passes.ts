import type { EventPass } from '@loadcall/shared/models/pass';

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
