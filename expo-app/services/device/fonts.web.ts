import '@/web.css';
import interRanges from '@fontsource-variable/inter/unicode.json';
import latinExt from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import orbitron700 from '@fontsource/orbitron/files/orbitron-latin-700-normal.woff2';
import { Asset } from 'expo-asset';
import european from '@/assets/fonts/inter-european.woff2';
import latin from '@/assets/fonts/inter-latin.woff2';
import arabic from '@/assets/fonts/noto-sans-arabic.woff2';
import subsets from '@/assets/fonts/subsets.json';

// Where ranges overlap, the browser tries the later face first.
const FONT_FACES = [
  { family: 'Inter', file: latinExt, weight: '400 700', unicodeRange: interRanges['latin-ext'] },
  {
    family: 'Inter',
    file: european,
    weight: '400 700',
    unicodeRange: subsets['inter-european'].unicodeRange,
  },
  { family: 'Inter', file: cyrillic, weight: '400 700', unicodeRange: interRanges.cyrillic },
  { family: 'Inter', file: greek, weight: '400 700', unicodeRange: interRanges.greek },
  { family: 'Inter', file: latin, weight: '400 700', unicodeRange: subsets['inter-latin'].unicodeRange },
  {
    family: 'Noto Sans Arabic',
    file: arabic,
    weight: '400 700',
    unicodeRange: subsets['noto-sans-arabic'].unicodeRange,
  },
  { family: 'Orbitron', file: orbitron700, weight: '700' },
];

/** The browser downloads a subset only when a character of its range is on screen. */
export function registerFonts(): void {
  for (const { family, file, ...descriptors } of FONT_FACES) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { ...descriptors, display: 'swap' }));
  }
}
