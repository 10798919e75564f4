import '@/web.css';
import interRanges from '@fontsource/inter/unicode.json';
import arabicRanges from '@fontsource/noto-sans-arabic/unicode.json';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import latinExt400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import latinExt500 from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import latinExt700 from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import cyrillic400 from '@fontsource/inter/files/inter-cyrillic-400-normal.woff2';
import cyrillic500 from '@fontsource/inter/files/inter-cyrillic-500-normal.woff2';
import cyrillic700 from '@fontsource/inter/files/inter-cyrillic-700-normal.woff2';
import greek400 from '@fontsource/inter/files/inter-greek-400-normal.woff2';
import greek500 from '@fontsource/inter/files/inter-greek-500-normal.woff2';
import greek700 from '@fontsource/inter/files/inter-greek-700-normal.woff2';
import arabic400 from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2';
import arabic500 from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-500-normal.woff2';
import arabic700 from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-700-normal.woff2';
import orbitron700 from '@fontsource/orbitron/files/orbitron-latin-700-normal.woff2';
import { Asset } from 'expo-asset';

function registerSubset(family: string, filesByWeight: Record<number, string>, unicodeRange?: string): void {
  for (const [weight, file] of Object.entries(filesByWeight)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: 'swap' }));
  }
}

/** The browser downloads a subset only when a character of its range is on screen. */
export function registerFonts(): void {
  registerSubset('Inter', { 400: latinExt400, 500: latinExt500, 700: latinExt700 }, interRanges['latin-ext']);
  registerSubset('Inter', { 400: cyrillic400, 500: cyrillic500, 700: cyrillic700 }, interRanges.cyrillic);
  registerSubset('Inter', { 400: greek400, 500: greek500, 700: greek700 }, interRanges.greek);
  registerSubset('Inter', { 400: latin400, 500: latin500, 700: latin700 }, interRanges.latin);
  registerSubset('Noto Sans Arabic', { 400: arabic400, 500: arabic500, 700: arabic700 }, arabicRanges.arabic);
  registerSubset('Orbitron', { 700: orbitron700 });
}
