import { MAX_PASS_COUNT } from '@loadcall/shared/constants/access';
import type { EventPass } from '@loadcall/shared/models/pass';
import { createPersistedStore } from './persistedStore';

/** Separate from the query cache, which evicts entries and is cleared when a right is lost. Newest first. */
export const usePassStore = createPersistedStore<{ passes: EventPass[] }>('passes', { passes: [] });

/** Replaces a stored pass with the same `qrPayload` in place. */
export function savePass(pass: EventPass): void {
  usePassStore.setState(({ passes }) => ({
    passes: passes.some(({ qrPayload }) => qrPayload === pass.qrPayload)
      ? passes.map((storedPass) => (storedPass.qrPayload === pass.qrPayload ? pass : storedPass))
      : [pass, ...passes],
  }));
}

export function removePasses(qrPayloads: string[]): void {
  usePassStore.setState(({ passes }) => ({
    passes: passes.filter(({ qrPayload }) => !qrPayloads.includes(qrPayload)),
  }));
}

/** As many payloads as one sync request may carry. */
export function listRecentPassPayloads(): string[] {
  const { passes } = usePassStore.getState();
  return passes.slice(0, MAX_PASS_COUNT).map(({ qrPayload }) => qrPayload);
}
