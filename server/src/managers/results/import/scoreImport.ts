import { randomUUID } from 'node:crypto';
import type { Entrant, ImportSummary } from '@loadcall/shared/models/results';
import type { AthleteInput } from '@loadcall/shared/models/roster';
import { applyCellChanges } from '@loadcall/shared/scoring/applyChanges';
import { applyWithdrawal, getCell } from '@loadcall/shared/scoring/cells';
import { ApiError } from '../../../errors';
import { assertNoRowErrors } from '../../../services/sheets/sheetRowErrors';
import { addAthletes, addTeams } from '../../roster/rosterInserts';
import { listAthletes, listTeams } from '../../roster/rosterQueries';
import { storeDisqualifications, upsertEntrants } from '../entrants';
import { storeCellEdits, type CellEdit } from '../scores';
import {
  editDiscipline,
  publishDisciplineChange,
  type DisciplineRequest,
  type DisciplineWrite,
} from '../scoringTransaction';
import { listDifferences } from './differences';
import { matchRows, type MatchedRow, type RosterEntry } from './matching';
import { readScoreTable } from './rows';

const MAX_LISTED_DIFFERENCE_COUNT = 100;

interface IdentifiedRow extends MatchedRow {
  entrantId: string;
}

interface ImportPlan {
  newEntrants: Entrant[];
  edits: CellEdit[];
  disqualifiedIds: string[];
}

async function loadRoster({ transaction, competition, sheet }: DisciplineWrite): Promise<RosterEntry[]> {
  if (sheet.discipline.entrantKind === 'athlete') return listAthletes(transaction, competition.id);
  const teams = await listTeams(transaction, competition.id);
  return teams.map(({ id, name, delegation, category }) => ({
    id,
    name,
    delegation,
    bib: null,
    classes: [category],
  }));
}

function addToRoster(
  { transaction, competition, sheet }: DisciplineWrite,
  identities: AthleteInput[],
): Promise<string[]> {
  if (sheet.discipline.entrantKind === 'athlete') return addAthletes(transaction, competition, identities);
  return addTeams(
    transaction,
    competition,
    identities.map(({ name, delegation, classes }) => ({ name, delegation, category: classes[0] })),
  );
}

/** Gives every row an entrant id. Outside a preview, those who are new join the roster. */
async function identifyRows(
  write: DisciplineWrite,
  rows: MatchedRow[],
  isPreview: boolean,
): Promise<IdentifiedRow[]> {
  const newRows = rows.filter(({ entry }) => !entry);
  const newIds = isPreview
    ? []
    : await addToRoster(
        write,
        newRows.map(({ identity }) => identity),
      );
  const newIdsByRow = new Map(newRows.map((row, index) => [row, newIds[index]]));
  return rows.map((row) => ({ ...row, entrantId: row.entry?.id ?? newIdsByRow.get(row) ?? randomUUID() }));
}

function createEntrant({ entrantId, entry, identity }: IdentifiedRow): Entrant {
  return {
    withdrawn: false,
    ...(entry ?? identity),
    id: entrantId,
    disqualified: false,
    members: [],
    cells: [],
    jumpOffCells: [],
  };
}

function planImport(entrants: Entrant[], rows: IdentifiedRow[]): ImportPlan {
  const entrantsById = new Map(entrants.map((entrant) => [entrant.id, entrant]));
  const plan: ImportPlan = { newEntrants: [], edits: [], disqualifiedIds: [] };
  for (const row of rows) {
    const entrant = entrantsById.get(row.entrantId) ?? createEntrant(row);
    if (!entrantsById.has(entrant.id)) plan.newEntrants.push(entrant);
    if (row.isDisqualified && !entrant.disqualified) plan.disqualifiedIds.push(entrant.id);
    for (const { cell, round, isJumpOff } of row.cells) {
      const storedCell = getCell(entrant, { round, isJumpOff });
      // An export writes a withdrawn entrant's implied DNS, which importing it must not make permanent.
      const isUnchanged = cell === storedCell || cell === applyWithdrawal(entrant, storedCell);
      if (!isUnchanged) plan.edits.push({ entrantId: entrant.id, round, isJumpOff, cell, storedCell });
    }
  }
  return plan;
}

function applyPlan(entrants: Entrant[], plan: ImportPlan): Entrant[] {
  const disqualifiedIds = new Set(plan.disqualifiedIds);
  return applyCellChanges([...entrants, ...plan.newEntrants], plan.edits).map((entrant) =>
    disqualifiedIds.has(entrant.id) ? { ...entrant, disqualified: true } : entrant,
  );
}

async function storePlan(
  write: DisciplineWrite,
  { newEntrants, edits, disqualifiedIds }: ImportPlan,
): Promise<void> {
  if (newEntrants.length + edits.length + disqualifiedIds.length === 0) return;
  const { transaction, sheet } = write;
  if (newEntrants.length > 0) {
    await upsertEntrants(
      transaction,
      sheet.discipline,
      [...sheet.entrants, ...newEntrants].map(({ id }) => id),
    );
  }
  await storeCellEdits(write, edits, 'import');
  await storeDisqualifications(write, disqualifiedIds, true, null);
  await publishDisciplineChange(write);
}

/** Imports the whole sheet or nothing. A preview gives the same summary and writes nothing. */
export function importScores(
  request: DisciplineRequest,
  body: unknown,
  isPreview: boolean,
): Promise<ImportSummary> {
  return editDiscipline(request, async (write) => {
    const { sheet } = write;
    const table = await readScoreTable(body, sheet.discipline);
    const { matchedRows, errors } = matchRows(table.rows, await loadRoster(write), sheet);
    assertNoRowErrors([...table.errors, ...errors]);
    if (matchedRows.length === 0) throw new ApiError('sheet_empty', 'The sheet has no rows below its header');

    const rows = await identifyRows(write, matchedRows, isPreview);
    const plan = planImport(sheet.entrants, rows);
    if (!isPreview) await storePlan(write, plan);

    const differences = listDifferences(rows, { ...sheet, entrants: applyPlan(sheet.entrants, plan) });
    const newScoreCount = plan.edits.filter(({ storedCell }) => storedCell === null).length;
    return {
      rowCount: rows.length,
      newEntrantCount: plan.newEntrants.length,
      newScoreCount,
      changedScoreCount: plan.edits.length - newScoreCount,
      ignoredColumns: table.ignoredColumns,
      differences: differences.slice(0, MAX_LISTED_DIFFERENCE_COUNT),
      differenceCount: differences.length,
    };
  });
}
