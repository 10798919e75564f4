import type { Competition } from '@loadcall/shared/models/competition';
import type { Discipline, DisciplineInput } from '@loadcall/shared/models/discipline';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import type { Athlete, Team } from '@loadcall/shared/models/roster';
import { listUnscoredEntrants } from '../../server/src/managers/results/resultReads';
import type { ApiClient } from '../apiClient';
import type { DemoMeet } from './meet';
import { generateScore } from './scoreGenerator';

const ACCURACY_TEAM_SIZE = 5;

/** Sets up and scores one discipline through the API. */
class DemoDiscipline {
  private constructor(
    private readonly organiser: ApiClient,
    private readonly path: string,
  ) {}

  static async create(
    organiser: ApiClient,
    competition: Competition,
    input: DisciplineInput,
    entrants: { id: string }[],
  ): Promise<DemoDiscipline> {
    const path = `/competitions/${competition.id}/disciplines`;
    const { id } = await organiser.post<Discipline>(path, {
      ...input,
      entrantIds: entrants.map((entrant) => entrant.id),
    });
    return new DemoDiscipline(organiser, `${path}/${id}`);
  }

  async scoreRound(round: number, maxEntrantCount = Infinity): Promise<void> {
    const sheet = await this.organiser.get<ScoreSheet>(this.path);
    const scores = listUnscoredEntrants(sheet, round)
      .slice(0, maxEntrantCount)
      .map((entrant) => ({ entrantId: entrant.id, round, value: generateScore(sheet, entrant, round) }));
    await this.organiser.put(`${this.path}/scores`, { scores });
  }

  async scoreRounds(roundCount: number): Promise<void> {
    for (let round = 1; round <= roundCount; round += 1) await this.scoreRound(round);
  }

  async correctFirstScore(reason: string): Promise<void> {
    const { entrants } = await this.organiser.get<ScoreSheet>(this.path);
    const scores = entrants.slice(0, 1).map(({ id, cells: [score] }) => ({
      entrantId: id,
      round: 1,
      previousValue: score,
      value: Number(score) + 1,
      reason,
    }));
    await this.organiser.put(`${this.path}/scores`, { scores });
  }

  async finishOfficially(): Promise<void> {
    const { discipline } = await this.organiser.get<ScoreSheet>(this.path);
    await this.scoreRounds(discipline.rounds);
    await this.organiser.put(`${this.path}/state`, { state: 'official' });
  }
}

function listAthletes(organiser: ApiClient, competition: Competition): Promise<Athlete[]> {
  return organiser
    .get<Athlete[]>(`/competitions/${competition.id}/athletes`)
    .then((athletes) => athletes.sort((first, second) => Number(first.bib) - Number(second.bib)));
}

async function listTeams(organiser: ApiClient, competition: Competition, category: string): Promise<Team[]> {
  const teams = await organiser.get<Team[]>(`/competitions/${competition.id}/teams`);
  const getFirstBib = ({ athletes }: Team): number => Number(athletes[0]?.bib);
  return teams
    .filter((team) => team.category === category)
    .sort((first, second) => getFirstBib(first) - getFirstBib(second));
}

async function seedParachuting(organiser: ApiClient, competition: Competition): Promise<void> {
  const teams = await listTeams(organiser, competition, 'Accuracy');
  const accuracy = await DemoDiscipline.create(
    organiser,
    competition,
    { name: 'Individual', preset: 'accuracy' },
    teams.flatMap(({ athletes }) => athletes),
  );
  await DemoDiscipline.create(
    organiser,
    competition,
    { name: 'Team accuracy', preset: 'team-accuracy' },
    teams,
  );
  await accuracy.scoreRounds(5);
  await accuracy.scoreRound(6, 2 * ACCURACY_TEAM_SIZE);
  await accuracy.correctFirstScore('Pad reading checked against the video');

  const cuts = [
    { afterRound: 2, keep: 12 },
    { afterRound: 4, keep: 8 },
  ];
  const styleJumpers = teams.flatMap(({ athletes }) => athletes.slice(0, 1));
  const style = await DemoDiscipline.create(
    organiser,
    competition,
    { name: 'Style', preset: 'style', cuts },
    styleJumpers.filter(({ classes }) => !classes.includes('junior')),
  );
  await style.finishOfficially();

  const formation = await DemoDiscipline.create(
    organiser,
    competition,
    { name: '4-way', preset: 'formation', rounds: 8 },
    await listTeams(organiser, competition, '4-way'),
  );
  await formation.scoreRounds(4);
}

async function seedOfficialDisciplines(
  organiser: ApiClient,
  competition: Competition,
  inputs: DisciplineInput[],
): Promise<void> {
  const athletes = await listAthletes(organiser, competition);
  for (const input of inputs) {
    const discipline = await DemoDiscipline.create(organiser, competition, input, athletes);
    await discipline.finishOfficially();
  }
}

export async function seedResults({ organiser, competitions }: DemoMeet): Promise<void> {
  await seedParachuting(organiser, competitions.parachuting);
  await seedOfficialDisciplines(organiser, competitions.orienteering, [
    { name: 'Middle distance', preset: 'time', decimals: 0 },
  ]);
  await seedOfficialDisciplines(organiser, competitions.shooting, [
    { name: '300 m rifle', preset: 'points', decimals: 0, maxScore: 100 },
    { name: '25 m pistol', preset: 'points', decimals: 0, maxScore: 100 },
  ]);
  await seedOfficialDisciplines(organiser, competitions.alpine, [
    { name: 'Style', preset: 'style', hasCombinedMedals: true },
  ]);

  const clubTeams = await listTeams(organiser, competitions.adriatic, '4-way');
  const open = await DemoDiscipline.create(
    organiser,
    competitions.adriatic,
    { name: '4-way Open', preset: 'formation' },
    clubTeams,
  );
  await open.scoreRounds(6);
  await DemoDiscipline.create(
    organiser,
    competitions.gulf,
    { name: 'Accuracy', preset: 'accuracy' },
    await listAthletes(organiser, competitions.gulf),
  );
}
