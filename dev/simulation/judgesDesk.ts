import type { Competition } from '@loadcall/shared/models/competition';
import type { Manifest, Slot } from '@loadcall/shared/models/manifest';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { listUnscoredEntrants } from '../../server/src/managers/results/resultReads';
import type { ApiClient } from '../apiClient';
import { generateScore } from '../demo/scoreGenerator';

// One score every 15 s keeps up with a full aircraft every six minutes.
const STEPS_PER_SCORE = 3;

/** The score of the first entrant who has jumped and is still unscored. */
function findNextScore(sheet: ScoreSheet, flownSlots: Slot[]): object | null {
  for (const round of new Set(flownSlots.flatMap((slot) => slot.round ?? []))) {
    const flownIds = flownSlots.flatMap((slot) =>
      slot.round === round ? [slot.athleteId, slot.teamId] : [],
    );
    const entrant = listUnscoredEntrants(sheet, round).find(
      ({ id, cells }) => cells[round - 1] !== 'RJ' && flownIds.includes(id),
    );
    const value = entrant && generateScore(sheet, entrant, round);
    if (value) return { entrantId: entrant.id, round, value };
  }
  return null;
}

/** Scores follow the loads that have taken off, so the manifest sets their pace. */
export async function stepJudgesDesk(
  organiser: ApiClient,
  competition: Competition,
  stepIndex: number,
): Promise<void> {
  if (stepIndex % STEPS_PER_SCORE !== 0) return;
  const path = `/competitions/${competition.id}`;
  const { loads } = await organiser.get<Manifest>(`${path}/manifest`);
  const flownSlots = loads.flatMap(({ status, slots }) =>
    status === 'landed' || status === 'airborne' ? slots : [],
  );

  for (const disciplineId of new Set(flownSlots.flatMap((slot) => slot.disciplineId ?? []))) {
    const jumpedSheet = await organiser.get<ScoreSheet>(`${path}/disciplines/${disciplineId}`);
    const sheet = jumpedSheet.sources[0] ?? jumpedSheet;
    const score = findNextScore(
      sheet,
      flownSlots.filter((slot) => slot.disciplineId === disciplineId),
    );
    if (!score) continue;
    // A refusal means that the user scored the same cell.
    await organiser.send('PUT', `${path}/disciplines/${sheet.discipline.id}/scores`, { scores: [score] });
    return;
  }
}
