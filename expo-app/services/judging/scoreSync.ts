import type { ScoresDelta } from '@loadcall/shared/protocol/resultsEvents';
import { api } from '@/services/api/httpClient';
import { isTransientError, RequestError } from '@/services/api/requestError';
import { getDisciplinePath, storeScoresDelta } from '@/services/results/scoreSheetCache';
import { useCredentialsStore } from '@/store/credentialsStore';
import {
  findDraft,
  removeDraft,
  storeDraft,
  useScoreDraftStore,
  type ScoreDraft,
} from '@/store/scoreDraftStore';

const RETRY_INTERVAL_MS = 3000;

let isSending = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function findQueuedDraft(): ScoreDraft | undefined {
  return useScoreDraftStore.getState().drafts.find(({ isQueued }) => isQueued);
}

/** Returns false when the draft has to be sent again later. */
async function sendDraft(draft: ScoreDraft): Promise<boolean> {
  const { competitionId, disciplineId, isQueued, refusal, ...score } = draft;
  try {
    const path = `${getDisciplinePath({ competitionId, id: disciplineId })}/scores`;
    storeScoresDelta(await api.put<ScoresDelta>(path, { scores: [score] }));
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    if (isTransientError(error) || error.code === 'unauthenticated') return false;
    const { code, details } = error;
    if (findDraft(draft) === draft) storeDraft({ ...draft, isQueued: false, refusal: { code, details } });
    return true;
  }
  // The judge may have typed over the draft while it was being sent.
  const latestDraft = findDraft(draft);
  if (latestDraft && latestDraft !== draft) storeDraft({ ...latestDraft, previousValue: draft.value });
  else removeDraft(draft);
  return true;
}

/** Sends the queued drafts in order, and tries again later when one fails. They wait while signed out. */
export async function sendQueuedDrafts(): Promise<void> {
  if (isSending || useCredentialsStore.getState().sessionToken === null) return;
  isSending = true;
  clearTimeout(retryTimer);
  try {
    let draft = findQueuedDraft();
    while (draft && (await sendDraft(draft))) draft = findQueuedDraft();
    if (draft) retryTimer = setTimeout(() => void sendQueuedDrafts(), RETRY_INTERVAL_MS);
  } finally {
    isSending = false;
  }
}

/** Sends what an earlier run left queued, now and after each sign-in. Returns a function that stops it. */
export function startScoreSync(): () => void {
  void sendQueuedDrafts();
  const unsubscribe = useCredentialsStore.subscribe(() => void sendQueuedDrafts());
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
  };
}
