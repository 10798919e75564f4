const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

// Latin Extended-A and the Romanian comma letters. services/fonts.web.ts declares the same ranges.
const CODE_POINT_RANGES = [
  [0x100, 0x17f],
  [0x218, 0x21b],
];

/** One Czech or Polish name would otherwise download all of Inter's extended Latin, which is far larger. */
async function buildLatinFont() {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  const fullFont = readFileSync(
    require.resolve('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
  );
  const font = await subsetFont(fullFont, String.fromCodePoint(...codePoints), {
    variationAxes: { wght: { min: 400, max: 700 } },
  });
  writeFileSync(path.join(__dirname, '../assets/fonts/inter-european.woff2'), font);
}

buildLatinFont();
