import type { Language } from '@loadcall/shared/constants/languages';
import { create } from 'zustand';

/** The language on screen. It follows the setting once that language's catalogue has loaded. */
export const useLanguageStore = create<{ language: Language; isRtl: boolean }>(() => ({
  language: 'en',
  isRtl: false,
}));
