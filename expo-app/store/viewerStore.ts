import type { Viewer } from '@loadcall/shared/access/viewer';
import { createPersistedStore } from './persistedStore';

/** The rights that the server last confirmed for this device's credentials. */
export const useViewerStore = createPersistedStore<Viewer>('viewer', { account: null, participations: [] });
