import { createPersistedStore } from './persistedStore';

/** Unsent composer text, so that leaving a thread loses nothing. */
export const useDraftStore = createPersistedStore<{ textsByThreadKey: Record<string, string> }>('drafts', {
  textsByThreadKey: {},
});

export function saveDraft(threadKey: string, text: string): void {
  const { [threadKey]: _previousText, ...otherTexts } = useDraftStore.getState().textsByThreadKey;
  useDraftStore.setState({ textsByThreadKey: text ? { ...otherTexts, [threadKey]: text } : otherTexts });
}
