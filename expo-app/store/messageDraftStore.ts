import { createPersistedStore } from './persistedStore';

/** Unsent composer text, so that leaving a thread loses nothing. */
export const useMessageDraftStore = createPersistedStore<{ textsByThreadKey: Record<string, string> }>(
  'drafts',
  {
    textsByThreadKey: {},
  },
);

export function saveMessageDraft(threadKey: string, text: string): void {
  const { [threadKey]: _previousText, ...otherTexts } = useMessageDraftStore.getState().textsByThreadKey;
  useMessageDraftStore.setState({
    textsByThreadKey: text ? { ...otherTexts, [threadKey]: text } : otherTexts,
  });
}
