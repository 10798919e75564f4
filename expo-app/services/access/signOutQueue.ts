import { sendRequest } from '@/services/api/httpClient';
import { isTransientError } from '@/services/api/requestError';
import { addOnlineListener } from '@/store/connectionStore';
import { useSignOutStore } from '@/store/signOutStore';

async function endSession(sessionToken: string): Promise<void> {
  const headers = { authorization: `Bearer ${sessionToken}` };
  try {
    await sendRequest({ method: 'POST', url: '/auth/logout', data: {}, headers });
  } catch (error) {
    if (isTransientError(error)) return;
  }
  useSignOutStore.setState(({ sessionTokens }) => ({
    sessionTokens: sessionTokens.filter((token) => token !== sessionToken),
  }));
}

async function flushSignOuts(): Promise<void> {
  await Promise.all(useSignOutStore.getState().sessionTokens.map(endSession));
}

/** Ends the session on the server now, or as soon as the server answers again. */
export function enqueueSignOut(sessionToken: string): Promise<void> {
  useSignOutStore.setState(({ sessionTokens }) => ({ sessionTokens: [...sessionTokens, sessionToken] }));
  return flushSignOuts();
}

/** Sends the queued sign-outs now and after each outage. Returns a function that stops it. */
export function startSignOutQueue(): () => void {
  void flushSignOuts();
  return addOnlineListener(() => void flushSignOuts());
}
