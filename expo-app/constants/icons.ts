import type glyphs from '@/assets/fonts/ionicons.json';

/** The app ships only the Ionicons that it uses. After writing another name, run `npm run assets` in expo-app. */
export type IconName = keyof typeof glyphs;
