import type { Participation, Viewer } from '@loadcall/shared/access/viewer';
import type { SignInResult } from '@loadcall/shared/models/account';
import { api } from '@/services/api/httpClient';
import { getCredentials, useCredentialsStore } from '@/store/credentialsStore';
import { useViewerStore } from '@/store/viewerStore';

export function storeSession({ token, ...account }: SignInResult): void {
  useCredentialsStore.setState({ sessionToken: token });
  useViewerStore.setState({ account });
}

export function clearSession(): void {
  useCredentialsStore.setState({ sessionToken: null });
}

export function storeParticipation(participation: Participation, accessToken: string): void {
  useCredentialsStore.setState(({ accessTokensByParticipantId }) => ({
    accessTokensByParticipantId: {
      ...accessTokensByParticipantId,
      [participation.participantId]: accessToken,
    },
  }));
  useViewerStore.setState(({ participations }) => ({ participations: [...participations, participation] }));
}

/** Asks the server what the credentials still open, and forgets those that open nothing. */
export async function refreshViewer(): Promise<void> {
  const { token, accessTokens } = getCredentials();
  const credentials = useCredentialsStore.getState();
  const viewer =
    token || accessTokens?.length
      ? await api.get<Viewer>('/viewer').catch(() => null)
      : { account: null, participations: [] };
  // Without an answer, or with one about earlier credentials, nothing is known to be revoked.
  if (!viewer || useCredentialsStore.getState() !== credentials) return;

  const validTokenEntries = Object.entries(credentials.accessTokensByParticipantId).filter(
    ([participantId]) =>
      viewer.participations.some((participation) => participation.participantId === participantId),
  );
  const sessionToken = viewer.account ? credentials.sessionToken : null;
  if (sessionToken !== credentials.sessionToken || validTokenEntries.length !== accessTokens?.length) {
    useCredentialsStore.setState({
      sessionToken,
      accessTokensByParticipantId: Object.fromEntries(validTokenEntries),
    });
  }
  useViewerStore.setState(viewer);
}
