import type { EventPass, PassSync } from '@loadcall/shared/models/pass';
import { addRightsReductionListener } from '@/services/access/rights';
import { api } from '@/services/api/httpClient';
import { addOnlineListener } from '@/store/connectionStore';
import { addStar } from '@/store/followStore';
import { listRecentPassPayloads, removePasses, savePass, usePassStore } from '@/store/passStore';
import { useViewerStore } from '@/store/viewerStore';

function listPersonalParticipantIds(): string[] {
  const { participations } = useViewerStore.getState();
  return participations.filter(({ athleteId }) => athleteId).map(({ participantId }) => participantId);
}

/** Also stars the teams that the holder has joined since the pass was stored. */
function updatePass(pass: EventPass): void {
  const storedPass = usePassStore.getState().passes.find(({ qrPayload }) => qrPayload === pass.qrPayload);
  const [sport] = pass.sports;
  savePass(pass);
  if (!storedPass || !sport) return;
  const newTeamIds = pass.teamIds.filter((teamId) => !storedPass.teamIds.includes(teamId));
  for (const teamId of newTeamIds) addStar(sport.id, teamId);
}

/** Updates the stored passes. A pass is removed only when the server names it as revoked. */
export async function syncPasses(): Promise<void> {
  const qrPayloads = listRecentPassPayloads();
  if (qrPayloads.length === 0 && listPersonalParticipantIds().length === 0) return;
  const sync = await api.post<PassSync>('/passes/sync', { qrPayloads }).catch(() => null);
  if (!sync) return;

  removePasses(sync.revokedPayloads);
  // The device's data can have been erased while the request was in flight.
  const participantIds = listPersonalParticipantIds();
  sync.passes.filter(({ participantId }) => participantIds.includes(participantId)).forEach(updatePass);
}

/** Syncs now, after an outage, and after the device loses a right. Returns a function that stops it. */
export function startPassSync(): () => void {
  const stopFunctions = [
    addRightsReductionListener(() => void syncPasses()),
    addOnlineListener(() => void syncPasses()),
  ];
  void syncPasses();
  return () => stopFunctions.forEach((stop) => stop());
}
