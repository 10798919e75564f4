import { createPersistedStore } from './persistedStore';

/** Mirrors the server's lockout of this device after wrong invitation codes, on the server's clock. */
export const useLockoutStore = createPersistedStore('lockout', { lockedUntilMs: 0 });
