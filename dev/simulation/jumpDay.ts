import { setTimeout } from 'node:timers/promises';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ApiClient } from '../apiClient';
import { stepJudgesDesk } from './judgesDesk';
import { stepManifestDesk } from './manifestDesk';

const STEP_INTERVAL_MS = 5000;

async function stepCompetition(
  organiser: ApiClient,
  competitionId: string,
  stepIndex: number,
): Promise<void> {
  const { status, body: competition } = await organiser.send<Competition>(
    'GET',
    `/competitions/${competitionId}`,
  );
  // The user may have deleted or closed the competition.
  if (status !== 200 || competition.status !== 'live' || !competition.hasAircraft) return;
  await stepManifestDesk(organiser, competition);
  await stepJudgesDesk(organiser, competition, stepIndex);
}

/** Moves loads and posts scores through the API, as the two desks would, until `signal` aborts. */
export async function simulateJumpDay(
  organiser: ApiClient,
  competitionIds: string[],
  signal: AbortSignal,
): Promise<void> {
  for (let stepIndex = 0; !signal.aborted; stepIndex += 1) {
    for (const competitionId of competitionIds) {
      await stepCompetition(organiser, competitionId, stepIndex).catch((error: Error) => {
        if (!signal.aborted) console.warn(`Simulation step ${stepIndex} failed: ${error.message}`);
      });
    }
    await setTimeout(STEP_INTERVAL_MS);
  }
}
