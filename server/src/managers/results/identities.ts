import { getMaskedName } from '@loadcall/shared/access/maskedName';
import type { Identity, ScoreSheet } from '@loadcall/shared/models/results';

type NameFunction = (identity: Identity, kind: 'athlete' | 'team') => string;

/** Returns a copy of `sheet` in which `getName` names every entrant and team member, in its sources too. */
export function replaceNames(sheet: ScoreSheet, getName: NameFunction): ScoreSheet {
  return {
    ...sheet,
    sources: sheet.sources.map((source) => replaceNames(source, getName)),
    entrants: sheet.entrants.map((entrant) => ({
      ...entrant,
      name: getName(entrant, sheet.discipline.entrantKind),
      members: entrant.members.map((member) => ({ ...member, name: getName(member, 'athlete') })),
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
  return replaceNames(removeJuryReasons(sheet), (identity, kind) =>
    kind === 'athlete' ? getMaskedName(identity) : identity.name,
  );
}

export function listIdentityIds(sheet: ScoreSheet): string[] {
  return [
    ...sheet.entrants.flatMap((entrant) => [entrant, ...entrant.members]).map(({ id }) => id),
    ...sheet.sources.flatMap(listIdentityIds),
  ];
}
