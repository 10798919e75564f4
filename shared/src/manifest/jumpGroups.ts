import type { Discipline } from '../models/discipline';
import type { JumpGroup, Load, Slot } from '../models/manifest';
import type { Identity, RoundAddress } from '../models/results';
import type { Team, TeamMember } from '../models/roster';
import { getRoundCount } from '../scoring/rounds';
import { isAwaitingTakeoff } from './loadOrder';

export interface UnscoredEntrant extends Identity {
  /** How many rejumps were granted in this round. 0 unless one is open. */
  rejumpCount: number;
}

interface RoundInput extends RoundAddress {
  discipline: Discipline;
  /** In jump order. */
  entrants: UnscoredEntrant[];
  /** An athlete who is in several teams jumps with the first. */
  teams: Team[];
  loads: Load[];
}

function listMembers(team: Team, round: number): TeamMember[] {
  return team.athletes.filter(
    ({ firstRound, lastRound, withdrawn }) =>
      !withdrawn && firstRound <= round && round <= (lastRound ?? round),
  );
}

export function toAthleteSlot({ id, name, bib }: Identity): Slot {
  return { athleteId: id, jumperName: name, bib: bib ?? undefined, position: 0 };
}

/** The round's loads that are not cancelled, by the id of each athlete and team on them. */
function indexLoads({ discipline, round, isJumpOff, loads }: RoundInput): Map<string | undefined, Set<Load>> {
  const loadsByEntrantId = new Map<string | undefined, Set<Load>>();
  for (const load of loads.filter(({ status }) => status !== 'cancelled')) {
    const roundSlots = load.slots.filter(
      (slot) =>
        slot.disciplineId === discipline.id && slot.round === round && Boolean(slot.isJumpOff) === isJumpOff,
    );
    for (const entrantId of roundSlots.flatMap(({ athleteId, teamId }) => [athleteId, teamId])) {
      loadsByEntrantId.set(entrantId, (loadsByEntrantId.get(entrantId) ?? new Set<Load>()).add(load));
    }
  }
  return loadsByEntrantId;
}

/** Each rejump replaces the jump of one load that has taken off. */
function isManifested({ rejumpCount }: UnscoredEntrant, entrantLoads: Load[]): boolean {
  return entrantLoads.some(isAwaitingTakeoff) || entrantLoads.length > rejumpCount;
}

function listEntrantSlots(entrant: Identity, team: Team | undefined, round: number): Slot[] {
  if (entrant.id !== team?.id) return [toAthleteSlot(entrant)];
  const members = listMembers(team, round);
  // A team that came from a score sheet has no members, and takes one slot under its own name.
  return members.length > 0 ? members.map(toAthleteSlot) : [{ jumperName: team.name, position: 0 }];
}

/** The unscored entrants that have no slot for the round, in jump order, with each team as one group. */
export function listJumpGroups(input: RoundInput): JumpGroup[] {
  const { discipline, round, isJumpOff, entrants, teams } = input;
  // A jump-off is jumped by the members of the last round.
  const memberRound = isJumpOff ? getRoundCount(discipline) : round;
  const loadsByEntrantId = indexLoads(input);
  const teamsByEntrantId = new Map(
    [...teams]
      .reverse()
      .flatMap((team) => [team, ...listMembers(team, memberRound)].map(({ id }) => [id, team] as const)),
  );
  const groupsById = new Map<string, JumpGroup>();
  for (const entrant of entrants) {
    if (isManifested(entrant, [...(loadsByEntrantId.get(entrant.id) ?? [])])) continue;
    const team = teamsByEntrantId.get(entrant.id);
    const { id, name } = team ?? entrant;
    const group = groupsById.get(id) ?? { id, name: entrant.name, isRejump: false, slots: [] };
    // An athlete who jumps without their team is called by their own name.
    if (group.slots.length > 0) group.name = name;
    group.isRejump ||= entrant.rejumpCount > 0;
    for (const slot of listEntrantSlots(entrant, team, memberRound)) {
      group.slots.push({
        ...slot,
        position: group.slots.length + 1,
        teamId: team?.id,
        teamName: team?.name,
        disciplineId: discipline.id,
        disciplineName: discipline.name,
        round,
        isJumpOff,
      });
    }
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}
