import type { Credentials } from '@loadcall/shared/protocol/events';
import { MAX_ACCESS_TOKEN_COUNT } from '@loadcall/shared/protocol/headers';
import { secureStorage } from '@/services/device/secureStorage';
import { createPersistedStore } from './persistedStore';

interface CredentialsState {
  sessionToken: string | null;
  accessTokensByParticipantId: Record<string, string>;
}

export const useCredentialsStore = createPersistedStore<CredentialsState>(
  'credentials',
  { sessionToken: null, accessTokensByParticipantId: {} },
  secureStorage,
);

export function getCredentials(): Credentials {
  const { sessionToken, accessTokensByParticipantId } = useCredentialsStore.getState();
  return {
    token: sessionToken ?? undefined,
    accessTokens: Object.values(accessTokensByParticipantId).slice(-MAX_ACCESS_TOKEN_COUNT),
  };
}
