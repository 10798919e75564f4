import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { addDaysToDate, getVenueDate, parseVenueTime } from '@loadcall/shared/time/venueTime';
import type { ApiClient } from '../apiClient';
import type { DemoCompetitionKey, DemoMeet } from './meet';
import { EVENT_PROGRAMME, PROGRAMMES, type ProgrammeRow } from './programmes';

async function seedProgramme(
  organiser: ApiClient,
  path: string,
  { startsAt: firstDayStart, zone }: Pick<Competition, 'startsAt' | 'zone'>,
  programme: ProgrammeRow[],
): Promise<void> {
  for (const [dayNumbers, times, type, title, location, options = {}] of programme) {
    const [start = '', end = ''] = times.split('-');
    const { provisional, cancelled, originalStart } = options;
    for (const dayNumber of dayNumbers) {
      const date = addDaysToDate(getVenueDate(firstDayStart, zone), dayNumber - 1);
      const { id } = await organiser.post<Activity>(path, {
        type,
        title,
        location,
        provisional,
        startsAt: parseVenueTime(date, originalStart ?? start, zone),
        endsAt: parseVenueTime(addDaysToDate(date, end < start ? 1 : 0), end, zone),
      });
      if (cancelled || originalStart) {
        await organiser.patch(`${path}/${id}`, { cancelled, startsAt: parseVenueTime(date, start, zone) });
      }
    }
  }
}

export async function seedSchedule({ organiser, event, competitions }: DemoMeet): Promise<void> {
  await Promise.all([
    seedProgramme(organiser, `/events/${event.id}/activities`, event, EVENT_PROGRAMME),
    ...Object.entries(competitions).map(([key, competition]) =>
      seedProgramme(
        organiser,
        `/competitions/${competition.id}/activities`,
        competition,
        PROGRAMMES[key as DemoCompetitionKey],
      ),
    ),
  ]);
}
