import { toAthleteSlot } from '@loadcall/shared/manifest/jumpGroups';
import type { JumpGroup } from '@loadcall/shared/models/manifest';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes, useTeams } from '@/hooks/roster/useRoster';
import { joinDetails } from '@/utils/text/bidi';

function isActive({ withdrawn }: { withdrawn: boolean }): boolean {
  return !withdrawn;
}

/** Every team, then every athlete, for a jump that belongs to no round. */
export function useRosterGroups(): JumpGroup[] {
  const competition = useCompetition();
  const { data: teams = [] } = useTeams(competition);
  const { data: athletes = [] } = useAthletes(competition);
  const teamGroups = teams.filter(isActive).map((team) => ({
    id: team.id,
    name: joinDetails(team.name, team.category),
    slots: listCurrentMembers(team)
      .filter(isActive)
      .map((member) => ({ ...toAthleteSlot(member), teamId: team.id, teamName: team.name })),
  }));
  // A member who is added alone keeps the team, so that those who starred the team see the call.
  const teamSlotsByAthleteId = new Map(
    teamGroups.flatMap(({ slots }) => slots.map((slot) => [slot.athleteId, slot])),
  );
  const athleteGroups = athletes.filter(isActive).map((athlete) => ({
    id: athlete.id,
    name: athlete.name,
    slots: [teamSlotsByAthleteId.get(athlete.id) ?? toAthleteSlot(athlete)],
  }));
  return [...teamGroups, ...athleteGroups].map((group) => ({ ...group, isRejump: false }));
}
