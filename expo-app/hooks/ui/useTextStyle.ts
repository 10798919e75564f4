import type { Language } from '@loadcall/shared/constants/languages';
import { PixelRatio, Platform, type TextStyle } from 'react-native';
import { FONT_WEIGHTS, type TextVariantStyle } from '@/constants/typography';
import { useLanguageStore } from '@/store/languageStore';
import { MAX_TEXT_SCALE, useSettingsStore } from '@/store/settingsStore';
import { useIsLargeText } from './useIsLargeText';

// Spacing breaks Arabic joins, Korean and Chinese have no capitals, and Greek capitals drop their accents.
const LANGUAGES_WITHOUT_UPPERCASE: Language[] = ['ar', 'el', 'ko', 'zh-Hans'];
const WEB_FONT_STACK = 'Inter, "Noto Sans Arabic", system-ui, sans-serif';

function getFontFamily(language: Language, isDisplay: boolean): string {
  if (Platform.OS === 'web') return isDisplay ? `Orbitron, ${WEB_FONT_STACK}` : WEB_FONT_STACK;
  if (isDisplay) return 'Orbitron';
  return language === 'ar' ? 'Noto Sans Arabic' : 'Inter';
}

function getLineHeightRatio(language: Language, isDisplay: boolean): number {
  if (isDisplay) return 1.2;
  return language === 'ar' ? 1.6 : 1.35;
}

export function useTextStyle(variant: TextVariantStyle): TextStyle {
  const { size, weight, maxScale = MAX_TEXT_SCALE, isDisplay = false, isUppercase } = variant;
  const language = useLanguageStore((state) => state.language);
  const textScale = useSettingsStore((settings) => settings.textScale);
  // React Native multiplies by the system's font scale, so only the remainder is applied here.
  const fontSize = size * Math.max(1, Math.min(textScale, maxScale) / Math.max(1, PixelRatio.getFontScale()));
  const isLargeText = useIsLargeText();
  // Spaced capitals are a third wider, for which large text has no room.
  const hasCapitals = isUppercase && !isLargeText && !LANGUAGES_WITHOUT_UPPERCASE.includes(language);
  return {
    fontFamily: getFontFamily(language, isDisplay),
    fontWeight: FONT_WEIGHTS[weight],
    fontSize,
    lineHeight: Math.round(fontSize * getLineHeightRatio(language, isDisplay)),
    ...(isDisplay && { letterSpacing: 0.8 }),
    ...(hasCapitals && { letterSpacing: 1, textTransform: 'uppercase' }),
  };
}
