import { randomUUID } from 'node:crypto';
import { announceRosterChange } from '../../server/src/managers/roster/rosterChanges';
import {
  addTeams,
  insertAthletes,
  insertEntries,
  type AthleteRow,
} from '../../server/src/managers/roster/rosterInserts';
import type { DemoCompetitionKey, DemoMeet } from './meet';
import { buildPersonName, type Gender, type Nation } from './people';

/** The only athlete in two sports: a member of Spain's accuracy team who also runs orienteering. */
const TWO_SPORT_ATHLETE_BIB = '16';

interface Squad {
  nation: Nation;
  genders: Gender[];
  team?: { name: string; category: string };
}

const NATIONS: Nation[] = [
  'Czechia',
  'Slovenia',
  'Italy',
  'Spain',
  'Qatar',
  'France',
  'Morocco',
  'Brazil',
  'Austria',
  'Germany',
  'Poland',
  'Türkiye',
  'Switzerland',
  'Hungary',
  'South Korea',
  'Romania',
];
const ALPINE_NATIONS: Nation[] = ['Slovenia', 'Austria', 'Italy', 'Switzerland', 'Germany', 'Czechia'];
const CLUB_NATIONS: Record<string, Nation> = {
  'Bora Four': 'Croatia',
  'Jugo Flyers': 'Croatia',
  'Triglav Air': 'Slovenia',
  'Quattro Venti': 'Italy',
  'Danube Drift': 'Hungary',
  'Föhn Force': 'Austria',
  'Vltava Vortex': 'Czechia',
  'Mistral Blue': 'France',
  'Baltic Exit': 'Poland',
  Nordwind: 'Germany',
};
const JUNIOR_INTERVAL = 7;

function buildAccuracySquad(nation: Nation): Squad {
  const genders: Gender[] = ['men', 'men', 'women', 'men', 'men'];
  return { nation, genders, team: { name: nation, category: 'Accuracy' } };
}

function buildFormationSquad(name: string, nation: Nation): Squad {
  return { nation, genders: ['men', 'women', 'men', 'men'], team: { name, category: '4-way' } };
}

function buildIndividualSquad(nation: Nation): Squad {
  return { nation, genders: ['men', 'women'] };
}

const ROSTERS: { key: DemoCompetitionKey; firstBib: number; squads: Squad[] }[] = [
  { key: 'parachuting', firstBib: 1, squads: NATIONS.map(buildAccuracySquad) },
  {
    key: 'parachuting',
    firstBib: 101,
    squads: NATIONS.slice(0, 8).map((nation) => buildFormationSquad(nation, nation)),
  },
  { key: 'orienteering', firstBib: 201, squads: NATIONS.slice(0, 12).map(buildIndividualSquad) },
  { key: 'shooting', firstBib: 301, squads: NATIONS.slice(2, 12).map(buildIndividualSquad) },
  {
    key: 'adriatic',
    firstBib: 1,
    squads: Object.entries(CLUB_NATIONS).map(([name, nation]) => buildFormationSquad(name, nation)),
  },
  { key: 'gulf', firstBib: 1, squads: NATIONS.slice(2, 8).map(buildAccuracySquad) },
  { key: 'alpine', firstBib: 1, squads: ALPINE_NATIONS.map(buildIndividualSquad) },
];

export async function seedRoster({ context, competitions }: DemoMeet): Promise<void> {
  const personCounts = new Map<Nation, number>();

  function buildAthlete(nation: Nation, gender: Gender, bib: number): AthleteRow {
    const personIndex = personCounts.get(nation) ?? 0;
    personCounts.set(nation, personIndex + 1);
    return {
      id: randomUUID(),
      name: buildPersonName(nation, gender, personIndex),
      bib: String(bib),
      delegation: nation,
      classes: bib % JUNIOR_INTERVAL === 0 ? [gender, 'junior'] : [gender],
    };
  }

  await context.database.runTransaction(async (transaction) => {
    for (const { key, firstBib, squads } of ROSTERS) {
      const competition = competitions[key];
      let nextBib = firstBib;
      const groups = squads.map((squad) => ({
        ...squad,
        athletes: squad.genders.map((gender) => buildAthlete(squad.nation, gender, nextBib++)),
      }));
      const athletes = groups.flatMap((group) => group.athletes);
      const teams = groups.flatMap(({ team, nation, athletes: members }) =>
        team ? [{ ...team, delegation: nation, athleteIds: members.map(({ id }) => id) }] : [],
      );
      await insertAthletes(transaction, competition, athletes);
      await insertEntries(
        transaction,
        competition,
        athletes.map(({ id }) => ({ competitionId: competition.id, athleteId: id })),
      );
      await addTeams(transaction, competition, teams);
      announceRosterChange(transaction, competition);
    }
    await transaction.query(
      'INSERT INTO entries (competition_id, athlete_id) SELECT $1, id FROM athletes WHERE event_id = $2 AND bib = $3',
      [competitions.orienteering.id, competitions.orienteering.eventId, TWO_SPORT_ATHLETE_BIB],
    );
  });
}
