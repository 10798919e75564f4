import { randomUUID } from 'node:crypto';
import { MAX_TEAM_SIZE } from '@loadcall/shared/constants/roster';
import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import type { MemberRow, TeamRow } from '../rosterInserts';
import { iterateInSlices } from '../../../services/iterateInSlices';
import { buildRowError } from './entryRowErrors';
import { getSportTeamKey } from './mergeRows';
import type { PlannedAthlete } from './planAthletes';
import type { StoredTeam } from './storedRoster';

interface PlannedTeam extends StoredTeam {
  isNew: boolean;
  delegation?: string | null;
}

export interface TeamPlan {
  addedTeams: TeamRow[];
  addedMembers: MemberRow[];
  errors: EntryRowError[];
}

/** Lets a row without a category refer to a stored team, provided that no other team has its name. */
function buildKeyAliases(storedTeams: StoredTeam[]): Map<string, string> {
  const aliases = new Map<string, string>();
  for (const team of storedTeams) {
    const nameKey = getSportTeamKey({ ...team, category: '' });
    aliases.set(nameKey, aliases.has(nameKey) ? nameKey : getSportTeamKey(team));
  }
  return aliases;
}

/** Adds teams and members in the order of the sheet. No member is removed. */
export async function planTeams(athletes: PlannedAthlete[], storedTeams: StoredTeam[]): Promise<TeamPlan> {
  const teamsByKey = new Map<string, PlannedTeam>(
    storedTeams.map((team) => [getSportTeamKey(team), { ...team, isNew: false }]),
  );
  const keyAliases = buildKeyAliases(storedTeams);
  const addedMembers: MemberRow[] = [];
  const errors: EntryRowError[] = [];
  for await (const { id: athleteId, rowNumber, delegation, teams } of iterateInSlices(athletes)) {
    for (const reference of teams) {
      const sheetKey = getSportTeamKey(reference);
      const key = keyAliases.get(sheetKey) ?? sheetKey;
      const team: PlannedTeam = teamsByKey.get(key) ?? {
        ...reference,
        id: randomUUID(),
        isNew: true,
        delegation,
        athleteIds: [],
        lastPosition: 0,
      };
      if (team.athleteIds.includes(athleteId)) continue;
      const position = team.lastPosition + 1;
      if (position > MAX_TEAM_SIZE) {
        errors.push(buildRowError(rowNumber, 'team_too_large', { name: team.name, limit: MAX_TEAM_SIZE }));
        continue;
      }
      addedMembers.push({ teamId: team.id, athleteId, position });
      teamsByKey.set(key, {
        ...team,
        athleteIds: [...team.athleteIds, athleteId],
        lastPosition: position,
        // A team whose members come from several delegations has none.
        delegation: team.delegation === delegation ? delegation : null,
      });
    }
  }
  return { addedTeams: [...teamsByKey.values()].filter(({ isNew }) => isNew), addedMembers, errors };
}
