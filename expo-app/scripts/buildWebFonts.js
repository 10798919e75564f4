const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const subsets = require('../assets/fonts/subsets.json');

function listCodePoints(unicodeRange) {
  return unicodeRange.split(',').flatMap((range) => {
    const [first, last = first] = range.match(/[0-9A-F]{4}/g).map((digits) => parseInt(digits, 16));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

/** Reduces each font to the characters and weights in use, to keep the first visit small. */
async function buildWebFonts() {
  for (const [name, { source, unicodeRange }] of Object.entries(subsets)) {
    const characters = String.fromCodePoint(...listCodePoints(unicodeRange));
    const font = await subsetFont(readFileSync(require.resolve(source)), characters, {
      variationAxes: { wght: { min: 400, max: 700 } },
    });
    writeFileSync(path.join(__dirname, `../assets/fonts/${name}.woff2`), font);
  }
}

buildWebFonts();
