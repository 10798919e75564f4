const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const APP_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'utils'];
const IONICONS_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function readSourceText() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'))
    .join('\n');
}

/** Writes the subset of Ionicons whose names occur as string literals in the app's source. */
async function buildIconFont() {
  const sourceText = readSourceText();
  const glyphEntries = Object.entries(require(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => sourceText.includes(`'${name}'`) || sourceText.includes(`"${name}"`),
  );
  const fullFont = readFileSync(require.resolve(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphEntries.map(([, codePoint]) => codePoint));
  const outputPath = path.join(APP_DIRECTORY, 'assets/fonts/ionicons');
  writeFileSync(`${outputPath}.ttf`, await subsetFont(fullFont, characters, { targetFormat: 'sfnt' }));
  writeFileSync(`${outputPath}.json`, `${JSON.stringify(Object.fromEntries(glyphEntries), null, 2)}\n`);
}

buildIconFont();
