import { getMaskedName } from '@loadcall/shared/access/maskedName';
import type { Identity, ScoreSheet } from '@loadcall/shared/models/results';

type IdentityUpdate = (identity: Identity, kind: 'athlete' | 'team') => Partial<Identity>;

/** Returns a copy of `sheet` in which `getChanges` updates every entrant and team member, in its sources too. */
export function updateIdentities(sheet: ScoreSheet, getChanges: IdentityUpdate): ScoreSheet {
  return {
    ...sheet,
    sources: sheet.sources.map((source) => updateIdentities(source, getChanges)),
    entrants: sheet.entrants.map((entrant) => ({
      ...entrant,
      ...getChanges(entrant, sheet.discipline.entrantKind),
      members: entrant.members.map((member) => ({ ...member, ...getChanges(member, 'athlete') })),
    })),
  };
}

function removeJuryReasons(sheet: ScoreSheet): ScoreSheet {
  return {
    ...sheet,
    sources: sheet.sources.map(removeJuryReasons),
    juryDecisions: sheet.juryDecisions.map((decision) => ({ ...decision, reason: '' })),
  };
}

/** The sheet for followers where Teams is reserved. A jury's reason is free text, which can name people. */
export function maskSheet(sheet: ScoreSheet): ScoreSheet {
  return updateIdentities(removeJuryReasons(sheet), (identity, kind) =>
    kind === 'athlete' ? { name: getMaskedName(identity) } : {},
  );
}

export function listIdentityIds(sheet: ScoreSheet): string[] {
  return [
    ...sheet.entrants.flatMap((entrant) => [entrant, ...entrant.members]).map(({ id }) => id),
    ...sheet.sources.flatMap(listIdentityIds),
  ];
}
