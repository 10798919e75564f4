import type { CompetitionKind, Section } from '@loadcall/shared/constants/competition';
import { competitionChangesSchema, type Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { buildDatesValues, datesSchema } from './datesForm';

export const competitionFormSchema = competitionChangesSchema
  .required()
  .omit({ eventId: true, timeZone: true, startsAt: true, endsAt: true })
  .extend({ dates: datesSchema });
export type CompetitionFormValues = z.output<typeof competitionFormSchema>;

export const DEFAULT_RESERVED_SECTIONS: Record<CompetitionKind, Section[]> = {
  military: ['teams', 'documents', 'photos'],
  civilian: [],
};

export function buildCompetitionValues(competition: Competition): CompetitionFormValues {
  const { name, discipline, sport, kind, venueName, lat, lon, reservedSections, listed } = competition;
  return {
    name,
    discipline,
    sport,
    kind,
    venueName,
    lat,
    lon,
    reservedSections,
    listed,
    dates: buildDatesValues(competition),
  };
}

/** A new sport of `event` starts with the event's dates, and the kind and venue of its latest sport. */
export function buildNewCompetitionValues(event?: MultiSportEvent): DefaultValues<CompetitionFormValues> {
  const latestSport = event?.sports.at(-1);
  const kind = latestSport?.kind ?? 'civilian';
  return {
    name: '',
    discipline: '',
    sport: latestSport ? undefined : 'parachuting',
    kind,
    venueName: latestSport?.venueName ?? '',
    lat: latestSport?.lat,
    lon: latestSport?.lon,
    reservedSections: DEFAULT_RESERVED_SECTIONS[kind],
    listed: latestSport?.listed ?? true,
    dates: buildDatesValues(event),
  };
}
