import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countQueries } from '../../test/countQueries';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function setUpDiscipline(csv?: string, fields = {}) {
  const meet = await createCompetition(server);
  return { meet, discipline: await createDiscipline(meet, csv, { rounds: 2, ...fields }) };
}

function listRowErrors({ body }) {
  return body.error.details.rowErrors.map(({ rowNumber, code }) => `${rowNumber} ${code}`);
}

test.each([
  ['commas', 'entrant,r1,r2\nAna,7.16,7\nBen,6.5,8.01'],
  ['semicolons and decimal commas', 'Name;Round 1;Round 2\r\nAna;7,16;7\r\nBen;6,5;8,01\r\n'],
  ['tabs', 'ATHLETE\t1\t2\nAna\t7.16\t7\nBen\t6.5\t8.01'],
  [
    'a byte order mark, a title and empty rows',
    '\uFEFFStyle 2027,,\n\nname,R1,R2\n,,\nAna,7.16,7\n\nBen,6.5,8.01',
  ],
  ['columns in another order', 'r2,total,name,r1\n7,14.16,Ana,7.16\n8.01,14.51,Ben,6.5'],
  ['Arabic-Indic digits', 'name;r1;r2\nAna;٧٫١٦;٧\nBen;٦٫٥;٨٫٠١'],
])('a sheet with %s gives the same scores', async (_description, csv) => {
  const { discipline } = await setUpDiscipline(csv, { preset: 'style' });

  expect((await discipline.getResults()).results).toMatchObject([
    { rank: 1, entrantName: 'Ana', roundScores: [7.16, 7], total: 14.16 },
    { rank: 2, entrantName: 'Ben', roundScores: [6.5, 8.01], total: 14.51 },
  ]);
});

test('a class such as "Junior women" reads as two classes', async () => {
  const discipline = await createDiscipline(
    await createCompetition(server),
    'name,class,r1\nAna,Junior women,1',
  );

  expect(await discipline.getResults()).toMatchObject({ results: [{ category: 'junior, women' }] });
});

test('round columns are ordered by number, not as text', async () => {
  const { discipline } = await setUpDiscipline('name,r10,r2,r1,r11\nAna,10,2,1,11', { rounds: 11 });

  const [result] = (await discipline.getResults()).results;

  expect(result.roundScores.filter((score) => score !== null)).toEqual([1, 2, 10, 11]);
});

test('every bad row is named and nothing is saved', async () => {
  const { meet, discipline } = await setUpDiscipline();

  const response = await discipline.importCsv('name,r1\nAna,1\nBen,17\nCy,1.5\n,2\nana,3\nDi,1,5');

  expect(response.status).toBe(400);
  expect(listRowErrors(response)).toEqual([
    '3 out_of_range',
    '4 too_many_decimals',
    '5 invalid_entrant',
    '6 duplicate_entrant',
    '7 extra_cells',
  ]);
  expect(await meet.organiser.get(`${meet.path}/athletes`)).toEqual([]);
});

test.each([
  ['name,r1,r3\nAna,1,1', '1 unknown_round'],
  ['name,r1,Round 1\nAna,1,2', '1 duplicate_column'],
])('the header of %j is refused', async (csv, expectedError) => {
  const { discipline } = await setUpDiscipline();

  expect(listRowErrors(await discipline.importCsv(csv))).toEqual([expectedError]);
});

test('a file that is not UTF-8 is refused', async () => {
  const { discipline } = await setUpDiscipline();

  const response = await discipline.importCsv(Buffer.from('name,r1\nJosé,1', 'latin1'));

  expect(response.body.error.code).toBe('sheet_not_utf8');
});

test('a preview saves nothing', async () => {
  const { meet, discipline } = await setUpDiscipline();

  const { body } = await discipline.importCsv('name,r1\nAna,1', '?preview=true');

  expect(body).toMatchObject({ newEntrantCount: 1, newScoreCount: 1 });
  expect(await meet.organiser.get(`${meet.path}/athletes`)).toEqual([]);
});

test('a preview flags the ranks and totals that differ from the computed ones', async () => {
  const { discipline } = await setUpDiscipline();

  const { body } = await discipline.importCsv(
    'rank,name,r1,total\n1,Ana,1,1.0000000001\n1,Ben,2,3',
    '?preview=true',
  );

  expect(body.differences).toEqual([
    { rowNumber: 3, entrantName: 'Ben', field: 'rank', sheetValue: '1', computedValue: '2' },
    { rowNumber: 3, entrantName: 'Ben', field: 'total', sheetValue: '3', computedValue: '2' },
  ]);
});

test('importing twice changes nothing', async () => {
  const csv = 'name,r1,jump-off\nAna,1,0\nBen,DSQ,';
  const { meet, discipline } = await setUpDiscipline(csv);
  const sheet = await meet.organiser.get(discipline.path);

  await discipline.importCsv(csv);

  expect(await meet.organiser.get(discipline.path)).toEqual(sheet);
});

test('a blank cell never erases a score', async () => {
  const { discipline } = await setUpDiscipline('name,r1\nAna,1');

  await discipline.importCsv('name,r1,r2\nANA,,2');

  expect((await discipline.getResults()).results).toMatchObject([{ roundScores: [1, 2] }]);
});

test('a changed score is logged as a correction', async () => {
  const { meet, discipline } = await setUpDiscipline('name,r1\nAna,1');

  await discipline.importCsv('name,r1\nAna,2');

  expect(await meet.organiser.get(`${discipline.path}/corrections`)).toMatchObject([
    { kind: 'import', oldValue: '1', newValue: '2' },
  ]);
});

test('new entrants of a team discipline become teams', async () => {
  const { meet } = await setUpDiscipline('team,category,r1\nBora Four,Open,21', { preset: 'formation' });

  expect(await meet.organiser.get(`${meet.path}/teams`)).toMatchObject([
    { name: 'Bora Four', category: 'Open' },
  ]);
});

test('namesakes are told apart by bib', async () => {
  const { discipline } = await setUpDiscipline('bib,name,r1\n1,Kim Lee,1\n2,Kim Lee,2');

  await discipline.importCsv('bib,name,r2\n002,Kim Lee,9');

  expect((await discipline.getResults()).results).toMatchObject([
    { roundScores: [1, null] },
    { roundScores: [2, 9] },
  ]);
});

test.each([
  ['a name that two entrants share', 'name,r2\nKim Lee,9', '2 ambiguous_name'],
  ['a bib that belongs to someone else', 'bib,name,r2\n1,Ana,9', '2 bib_mismatch'],
  ['a new name that is listed with and without a bib', 'bib,name,r2\n7,Ana,9\n,Ana,8', '3 duplicate_entrant'],
])('%s is refused', async (_description, csv, expectedError) => {
  const { discipline } = await setUpDiscipline('bib,name,r1\n1,Kim Lee,1\n2,Kim Lee,2');

  expect(listRowErrors(await discipline.importCsv(csv))).toEqual([expectedError]);
});

test('a namesake from another delegation never gets the scores', async () => {
  const { discipline } = await setUpDiscipline('name,nation,r1\nKim Lee,Canada,1');

  expect(listRowErrors(await discipline.importCsv('name,nation,r1\nKim Lee,Korea,9'))).toEqual([
    '2 delegation_mismatch',
  ]);
});

test('the number of queries does not grow with the rows', async () => {
  async function countImportQueries(rowCount: number) {
    const { discipline } = await setUpDiscipline();
    const rows = Array.from({ length: rowCount }, (_, index) => `Jumper ${index},1`);
    return countQueries(() => discipline.importCsv(['name,r1', ...rows].join('\n')));
  }

  expect(await countImportQueries(200)).toBe(await countImportQueries(2));
});

test('an export keeps a name that starts with = as text', async () => {
  const { discipline } = await setUpDiscipline('name,r1\n=1+1,0');

  const csv = String(await server.follower.get(`${discipline.path}/scores/export`));

  expect(csv).toBe("\uFEFFrank,bib,entrant,delegation,class,r1,r2,total\r\n1,,'=1+1,,,0,,0\r\n");
});

test('export then import gives the same standings', async () => {
  const cellArbitrary = fc.constantFrom('1', '1', '2', '2', '2.5', '2.5', '', 'RJ', 'DNS', 'CUT', 'DSQ');
  const rowArbitrary = fc.tuple(
    fc.constantFrom('=Ana', 'Lee, Kim', 'Žan'),
    fc.constantFrom('', 'women', 'women/junior'),
    cellArbitrary,
    cellArbitrary,
    fc.constantFrom('', '1', '2'),
  );
  const presetArbitrary = fc.constantFrom('style', 'speed', 'time', 'wingsuit');

  await fc.assert(
    fc.asyncProperty(
      presetArbitrary,
      fc.array(rowArbitrary, { minLength: 2, maxLength: 4 }),
      fc.constantFrom('point', 'comma'),
      async (preset, rows, decimal) => {
        const fields = { preset, cuts: [{ afterRound: 1, keep: 2 }], tieBreaks: ['jump-off'] };
        const csv = [
          'bib;name;class;r1;r2;jump-off',
          ...rows.map((row, index) => [index, ...row].join(';')),
        ].join('\n');
        const { discipline: original } = await setUpDiscipline(csv, fields);
        const exportedCsv = String(
          await server.follower.get(`${original.path}/scores/export?decimal=${decimal}`),
        );
        const { discipline: copy } = await setUpDiscipline(exportedCsv, fields);

        const expectedResults = (await original.getResults()).results.map(
          ({ competitionId, entrantId, ...result }) => result,
        );
        expect((await copy.getResults()).results).toMatchObject(expectedResults);
      },
    ),
    { seed: 20_270_108, numRuns: 20 },
  );
});
