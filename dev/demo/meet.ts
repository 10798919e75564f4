import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Competition, CompetitionInput } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildVenueZone } from '@loadcall/shared/time/buildVenueZone';
import type { TimeRange } from '@loadcall/shared/time/status';
import { addDaysToDate, getVenueDate, getVenueDayStart } from '@loadcall/shared/time/venueTime';
import type { ServerContext } from '../../server/src/context';
import type { ApiClient } from '../apiClient';

export const ORGANISER_EMAIL = 'organiser@loadcall.test';
export const VOLUNTEER_EMAIL = 'volunteer@loadcall.test';

export type DemoCompetitionKey = 'parachuting' | 'orienteering' | 'shooting' | 'adriatic' | 'gulf' | 'alpine';

export interface DemoMeet {
  context: ServerContext;
  /** An administrator, and the organiser of every demo competition. */
  organiser: ApiClient;
  volunteer: ApiClient;
  event: MultiSportEvent;
  competitions: Record<DemoCompetitionKey, Competition>;
}

/** Whole venue days, counted from the venue's today. */
function buildDates(
  timeZone: string,
  firstDayOffset: number,
  dayCount: number,
): TimeRange & { timeZone: string } {
  const nowMs = Date.now();
  const zone = buildVenueZone(timeZone, {
    startsAt: new Date(nowMs).toISOString(),
    endsAt: new Date(nowMs + DAY_MS).toISOString(),
  });
  const firstDate = addDaysToDate(getVenueDate(nowMs, zone), firstDayOffset);
  return {
    timeZone,
    startsAt: getVenueDayStart(firstDate, zone),
    endsAt: getVenueDayStart(addDaysToDate(firstDate, dayCount), zone),
  };
}

export async function createDemoRecords(
  organiser: ApiClient,
): Promise<Pick<DemoMeet, 'event' | 'competitions'>> {
  function createCompetition(input: Partial<CompetitionInput>): Promise<Competition> {
    return organiser.post('/competitions', input);
  }
  const eventDates = buildDates('Europe/Madrid', -2, 6);
  const event = await organiser.post<MultiSportEvent>('/events', {
    name: 'Sierra Military Games',
    ...eventDates,
  });
  const sport = {
    ...eventDates,
    eventId: event.id,
    kind: 'military',
    venueName: 'Murcia',
    lat: 37.951,
    lon: -1.23,
  } as const;

  const competitions = {
    parachuting: await createCompetition({
      ...sport,
      name: 'Parachuting',
      discipline: 'Accuracy, style and 4-way',
      reservedSections: ['documents'],
    }),
    orienteering: await createCompetition({
      ...sport,
      name: 'Orienteering',
      sport: 'orienteering',
      discipline: 'Sprint and middle distance',
    }),
    shooting: await createCompetition({
      ...sport,
      name: 'Shooting',
      sport: 'shooting',
      discipline: 'Rifle and pistol',
      reservedSections: ['teams', 'documents', 'photos'],
    }),
    adriatic: await createCompetition({
      ...buildDates('Europe/Zagreb', -1, 3),
      name: 'Adriatic 4-way Open',
      discipline: 'Formation skydiving',
      kind: 'civilian',
      venueName: 'Zadar',
      lat: 44.108,
      lon: 15.347,
      reservedSections: ['results'],
    }),
    gulf: await createCompetition({
      ...buildDates('Asia/Qatar', 19, 5),
      name: 'Gulf Accuracy Cup',
      discipline: 'Accuracy landing',
      kind: 'military',
      venueName: 'Doha',
      lat: 25.63,
      lon: 51.505,
    }),
    alpine: await createCompetition({
      ...buildDates('Europe/Ljubljana', -26, 3),
      name: 'Alpine Style Trophy',
      discipline: 'Freefall style',
      kind: 'civilian',
      venueName: 'Lesce',
      lat: 46.357,
      lon: 14.174,
    }),
  };
  return { event, competitions };
}
