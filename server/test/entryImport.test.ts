import { MAX_SHEET_BYTE_COUNT } from '@loadcall/shared/constants/sheets';
import { describe, expect, test } from 'vitest';
import { countQueries } from '../../test/countQueries';
import { buildEntrySheet } from '../../test/entrySheets';
import { createCompetition, createEvent, createStaff } from '../../test/factories';
import { findTablesContaining } from './findTablesContaining';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

const SHEET = `Name,Bib,Delegation,Gender,Class,Team,Category
Ana Peña,7,Spain,F,Junior,Spain,Accuracy
Iñigo Robles,8,Spain,M,,Spain,Accuracy`;

function importSheet({ organiser, path }, text: string, query = '') {
  return organiser.send('POST', `${path}/entries/import${query}`, new Blob([text], { type: 'text/csv' }));
}

function listAthletes({ organiser, path }) {
  return organiser.get(`${path}/athletes`);
}

async function createTwoSports() {
  const { sports } = await createEvent(server, [
    { name: 'Parachuting' },
    { name: 'Shooting', sport: 'shooting', reservedSections: ['teams'] },
  ]);
  return sports;
}

describe('entry import', () => {
  test.each([
    ['the template’s headings', SHEET],
    ['a sheet with a total row', `${SHEET}\nTotal,2`],
    [
      'two name columns',
      'Start No.;Surname;First name;NATION;Sex (M/F);Age group\n7;Peña;Ana;Spain;female;jr\n8;Robles;Iñigo;SPAIN;male;-',
    ],
    [
      'German headings',
      'Nr.\tStartnummer\tName\tVorname\tLand\tKlasse\n1\t7\tPeña\tAna\tSpain\tW, Junioren\n2\t8\tRobles\tIñigo\tSpain\tHerren',
    ],
    [
      'a category without teams',
      'Athlete,Bib,Country,Category\nAna Peña,#7,Spain,Women Junior\nIñigo Robles,8.0,Spain,Men',
    ],
  ])('reads the same athletes from %s', async (_description, text) => {
    const sport = await createCompetition(server);
    await importSheet(sport, text);
    expect(await listAthletes(sport)).toMatchObject([
      { name: 'Ana Peña', bib: '7', delegation: 'Spain', classes: ['women', 'junior'] },
      { name: 'Iñigo Robles', bib: '8', delegation: 'Spain', classes: ['men'] },
    ]);
  });

  test('creates teams with their members in sheet order', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, SHEET);
    expect(await server.follower.get(`${sport.path}/teams`)).toMatchObject([
      { name: 'Spain', category: 'Accuracy', delegation: 'Spain', members: ['Ana Peña', 'Iñigo Robles'] },
    ]);
  });

  test.each(['1,204', '1.204', '1 204', '1204.00', '١٢٠٤'])('reads the bib %s as 1204', async (bib) => {
    const { body } = await importSheet(await createCompetition(server), `Name;Bib\nAna;${bib}`);
    expect(body.athletes).toMatchObject([{ bib: '1204' }]);
  });

  test('a preview saves nothing', async () => {
    const sport = await createCompetition(server);
    const { body } = await importSheet(sport, SHEET, '?preview=true');
    expect(body.athleteCounts.added).toBe(2);
    expect(await listAthletes(sport)).toEqual([]);
  });

  test.each([
    ['bibs', SHEET],
    ['names alone', 'Name\nAna Peña\nIñigo Robles'],
    ['one name with two bibs', 'Name,Bib\nKim Min-jun,1\nKim Min-jun,2'],
    ['one name in two delegations', 'Name,Country\nJan Novak,Czechia\nJan Novak,Slovenia'],
    ['one name with and without a delegation', 'Name,Country\nJan Novak,Czechia\nJan Novak,'],
  ])('a second import of %s keeps two athletes', async (_description, text) => {
    const sport = await createCompetition(server);
    await importSheet(sport, text);
    const { body } = await importSheet(sport, text);
    expect(body).toMatchObject({ athleteCounts: { unchanged: 2 }, addedTeamCount: 0 });
    expect(await listAthletes(sport)).toHaveLength(2);
  });

  test('a later sheet adds a bib to a stored athlete', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, 'Name,Country\nAna Peña,Spain');
    await importSheet(sport, 'Name,Country,Bib\nANA PENA,,7');
    expect(await listAthletes(sport)).toMatchObject([{ name: 'Ana Peña', delegation: 'Spain', bib: '7' }]);
  });

  test('one athlete can have a row for each team', async () => {
    const sport = await createCompetition(server);
    const { body } = await importSheet(
      sport,
      'Name,Team,Category\nAna Peña,Spain,Accuracy\nAna Peña,Spain,4-way',
    );
    expect(body).toMatchObject({ athleteCounts: { added: 1 }, addedTeamCount: 2 });
  });

  test('a row without a category joins the only team of that name', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, SHEET);
    await importSheet(sport, 'Name,Team\nEva Robles,Spain');
    expect(await server.follower.get(`${sport.path}/teams`)).toMatchObject([
      { members: ['Ana Peña', 'Iñigo Robles', 'Eva Robles'] },
    ]);
  });

  test('an unneeded column is stored nowhere', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, 'Name,Passport number\nAna Peña,XK9912345');
    expect(await listAthletes(sport)).toHaveLength(1);
    expect(await findTablesContaining(server, 'XK9912345')).toEqual([]);
  });

  test('columns can be assigned in place of unknown headings', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, 'Kilpailija,Passi,Maa\nAino Koski,X1,Finland', '?columns=name,,delegation');
    expect(await listAthletes(sport)).toMatchObject([
      { name: 'Aino Koski', bib: null, delegation: 'Finland' },
    ]);
  });

  test('a sheet without headings keeps its first rows', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, 'Aino Koski\t\nAna Peña\t7', '?columns=name,bib&headings=false');
    expect(await listAthletes(sport)).toHaveLength(2);
  });

  test('a sheet without a name column is refused', async () => {
    const { body } = await importSheet(await createCompetition(server), 'Bib,Country\n1,Spain');
    expect(body.error.code).toBe('sheet_header_missing');
  });

  test.each([
    ['name_missing', 'Name,Bib\nAna,1\n,2'],
    ['extra_cells', 'Name,Bib\nAna,1\nPeña, Eva,2'],
    ['formula_error', 'Name,Country\nAna,Spain\nEva,#REF!'],
    ['unknown_gender', 'Name,Gender\nAna,F\nIñigo,H'],
    ['text_too_long', 'Name,Bib\nAna,1\nEva,1234567890123'],
    ['bib_taken', 'Name,Bib\nAna,7\nEva,007'],
    ['duplicate_name', 'Name,Country\nAna,Spain\nAna,Spain'],
    ['conflicting_rows', 'Name,Bib,Country\nAna,1,Spain\nAna,1,Italy'],
  ])('%s names the row and saves nothing', async (code, text) => {
    const sport = await createCompetition(server);
    const { body } = await importSheet(sport, text);
    expect(body.error).toMatchObject({
      message: expect.stringContaining('Row 3'),
      details: { rowErrors: [{ rowNumber: 3, code }] },
    });
    expect(await listAthletes(sport)).toEqual([]);
  });

  test('a name that two stored athletes share needs a bib', async () => {
    const sport = await createCompetition(server);
    await importSheet(sport, 'Name,Bib\nKim Min-jun,1\nKim Min-jun,2');
    const { body } = await importSheet(sport, 'Name,Team\nKim Min-jun,Korea');
    expect(body.error.details.rowErrors).toMatchObject([{ code: 'ambiguous_name' }]);
  });

  test('concurrent imports of one sheet add each athlete once', async () => {
    const sport = await createCompetition(server);
    await Promise.all([importSheet(sport, SHEET), importSheet(sport, SHEET)]);
    expect(await listAthletes(sport)).toHaveLength(2);
  });

  test('the query count does not grow with the sheet', async () => {
    async function countImportQueries(athleteCount: number) {
      const sport = await createCompetition(server);
      await listAthletes(sport);
      return countQueries(() => importSheet(sport, buildEntrySheet(athleteCount)));
    }
    expect(await countImportQueries(400)).toBe(await countImportQueries(5));
  });

  test('a body over the size limit is refused', async () => {
    const { status } = await importSheet(
      await createCompetition(server),
      'x'.repeat(MAX_SHEET_BYTE_COUNT + 1),
    );
    expect(status).toBe(413);
  });
});

describe('entry import in an event', () => {
  test.each([
    ['one row', 'Name,Bib,Sport\nAna Peña,7,parachuting / shooting'],
    ['two rows', 'Name,Bib,Sport\nAna Peña,7,\nAna Peña,7,Shooting'],
  ])('%s can enter one athlete in two sports', async (_description, text) => {
    const [parachuting, shooting] = await createTwoSports();
    await importSheet(parachuting, text);
    const [athlete] = await listAthletes(parachuting);
    expect(await listAthletes(shooting)).toEqual([athlete]);
  });

  test('a second sport’s sheet reuses the event’s athlete', async () => {
    const [parachuting, shooting] = await createTwoSports();
    await importSheet(shooting, SHEET);
    const { body } = await importSheet(parachuting, SHEET);
    expect(body.athleteCounts).toMatchObject({ added: 0, entered: 2 });
  });

  test('a sport that the caller does not organise is unknown', async () => {
    const [{ competition, path }] = await createTwoSports();
    const organiser = await createStaff(server, competition.id, 'organiser');
    const { body } = await importSheet({ organiser, path }, 'Name,Sport\nAna Peña,Shooting');
    expect(body.error.details.rowErrors).toMatchObject([{ code: 'unknown_sport' }]);
  });

  test('rows never match the athletes of a sport that the caller does not organise', async () => {
    const [{ competition, path }, shooting] = await createTwoSports();
    await importSheet(shooting, SHEET);
    const organiser = await createStaff(server, competition.id, 'organiser');
    const { body } = await importSheet({ organiser, path }, SHEET);
    expect(body.athleteCounts).toMatchObject({ added: 2, entered: 0 });
  });

  test('a row cannot change an athlete who is also in a sport that the caller does not organise', async () => {
    const [parachuting] = await createTwoSports();
    await importSheet(parachuting, 'Name,Bib,Sport\nAna Peña,7,Parachuting + Shooting');
    const organiser = await createStaff(server, parachuting.competition.id, 'organiser');
    const { body } = await importSheet({ ...parachuting, organiser }, 'Name,Bib,Country\nAna Peña,7,Italy');
    expect(body.error.details.rowErrors).toMatchObject([{ code: 'athlete_in_other_sport' }]);
  });
});
