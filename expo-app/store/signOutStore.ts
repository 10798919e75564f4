import { secureStorage } from '@/services/device/secureStorage';
import { createPersistedStore } from './persistedStore';

/** The tokens of sessions that the user has signed out of and the server has not ended yet. */
export const useSignOutStore = createPersistedStore<{ sessionTokens: string[] }>(
  'signOuts',
  { sessionTokens: [] },
  secureStorage,
);
