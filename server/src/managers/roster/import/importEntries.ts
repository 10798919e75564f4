import { findRole, type Viewer } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type {
  EntryImportOptions,
  EntryImportSummary,
  EntryOutcome,
  ImportedAthlete,
} from '@loadcall/shared/models/entryImport';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import { RIGHTS_TAG } from '../../../database/readCache';
import { ApiError } from '../../../errors';
import { assertNoRowErrors, summarizeRowErrors } from '../../../services/sheets/sheetRowErrors';
import { getEvent } from '../../competitions/events';
import { updateAthleteRecords } from '../athletes';
import { announceRosterChange, runRosterTransaction } from '../rosterChanges';
import { insertAthletes, insertEntries, insertMembers, insertTeams } from '../rosterInserts';
import { parseEntryRows, type ImportTarget } from './entryRows';
import { readEntrySheet } from './entrySheet';
import { mergeRows } from './mergeRows';
import { planAthletes, type PlannedAthlete } from './planAthletes';
import { planTeams, type TeamPlan } from './planTeams';
import { loadStoredRoster } from './storedRoster';

async function getImportTarget(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
): Promise<ImportTarget> {
  const sports = competition.eventId ? (await getEvent(context, competition.eventId)).sports : [competition];
  return { competition, sports: sports.filter(({ id }) => findRole(viewer, id) === 'organiser') };
}

async function savePlan(
  transaction: Transaction,
  competition: Competition,
  athletes: PlannedAthlete[],
  { addedTeams, addedMembers }: TeamPlan,
): Promise<void> {
  const entries = athletes.flatMap(({ id, addedSportIds }) =>
    addedSportIds.map((competitionId) => ({ competitionId, athleteId: id })),
  );
  await insertAthletes(
    transaction,
    competition,
    athletes.filter(({ stored }) => !stored),
  );
  await updateAthleteRecords(
    transaction,
    athletes.filter(({ hasChangedDetails }) => hasChangedDetails),
  );
  await insertEntries(transaction, competition, entries);
  await insertTeams(transaction, addedTeams);
  await insertMembers(transaction, addedMembers);

  const sportIds = athletes.flatMap((athlete) => [...athlete.sportIds, ...(athlete.stored?.sportIds ?? [])]);
  announceRosterChange(transaction, competition, new Set(sportIds));
  if (athletes.some(({ stored, addedSportIds }) => stored && addedSportIds.length > 0)) {
    transaction.invalidateTag(RIGHTS_TAG);
  }
}

function getOutcome(athlete: PlannedAthlete, addedMemberIds: Set<string>): EntryOutcome {
  if (!athlete.stored) return 'added';
  if (athlete.addedSportIds.length > 0) return 'entered';
  return athlete.hasChangedDetails || addedMemberIds.has(athlete.id) ? 'updated' : 'unchanged';
}

function summarizePlan(
  plannedAthletes: PlannedAthlete[],
  { addedTeams, addedMembers }: TeamPlan,
  { sports }: ImportTarget,
): Pick<EntryImportSummary, 'athletes' | 'athleteCounts' | 'addedTeamCount'> {
  const addedMemberIds = new Set(addedMembers.map(({ athleteId }) => athleteId));
  const athletes = plannedAthletes.map((athlete): ImportedAthlete => {
    const { rowNumber, name, bib, delegation, classes, teams, sportIds } = athlete;
    return {
      rowNumber,
      name,
      bib,
      delegation,
      classes,
      outcome: getOutcome(athlete, addedMemberIds),
      teamNames: [...new Set(teams.map((team) => team.name))],
      sportNames: sports.filter(({ id }) => sportIds.includes(id)).map((sport) => sport.name),
    };
  });
  const athleteCounts = { added: 0, entered: 0, updated: 0, unchanged: 0 };
  for (const { outcome } of athletes) athleteCounts[outcome] += 1;
  return { athletes, athleteCounts, addedTeamCount: addedTeams.length };
}

/** A preview reports row errors and a missing name column in its summary, where an import throws. */
export async function importEntries(
  context: ServerContext,
  viewer: Viewer,
  competition: Competition,
  body: unknown,
  options: EntryImportOptions,
): Promise<EntryImportSummary> {
  const { rows, ...layout } = await readEntrySheet(body, competition, options);
  if (!layout.hasNameColumn && !options.preview) {
    throw new ApiError('sheet_header_missing', 'The sheet needs a column headed "Name" or "Last name"');
  }
  const target = await getImportTarget(context, viewer, competition);
  const fields = layout.columns.map(({ field }) => field);
  const parsed = await parseEntryRows(layout.hasNameColumn ? rows : [], fields, target);
  const merged = await mergeRows(parsed.athletes);

  return runRosterTransaction(context.database, competition, async (transaction) => {
    const roster = await loadStoredRoster(transaction, viewer, target);
    const athletePlan = await planAthletes(merged.athletes, roster.athletes);
    const teamPlan = await planTeams(athletePlan.athletes, roster.teams);
    const errors = [parsed, merged, athletePlan, teamPlan].flatMap((step) => step.errors);
    if (!options.preview) {
      assertNoRowErrors(errors);
      await savePlan(transaction, competition, athletePlan.athletes, teamPlan);
    }
    return {
      ...layout,
      ...summarizePlan(athletePlan.athletes, teamPlan, target),
      ...summarizeRowErrors(errors),
    };
  });
}
