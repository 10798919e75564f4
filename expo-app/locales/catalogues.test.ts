import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@loadcall/shared/constants/languages';
import { ERROR_STATUSES } from '@loadcall/shared/errors/errorCode';
import { describe, expect, test } from 'vitest';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'services', 'store', 'utils'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Units, abbreviations and loanwords such as "Manifest" are the same as in English.
const MAX_UNTRANSLATED_SHARE = 0.12;

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function readCatalogue(language): Map<string, string> {
  return new Map(
    flattenCatalogue(JSON.parse(readFileSync(path.join(import.meta.dirname, `${language}.json`), 'utf8'))),
  );
}

function readSourceCode() {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true }).map((name) =>
      path.join(directory, name),
    ),
  );
  return [...filePaths, ...readdirSync(APP_DIRECTORY)]
    .filter((filePath) => /\.(tsx?|js)$/.test(filePath))
    .map((filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{[^}]*}}/g))].sort();
}

/** True for a form such as the Arabic dual, which stands for one number and so need not print it. */
function isSingleNumberForm(language, key) {
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => key.endsWith(`_${rules.select(count)}`)).length === 1;
}

const english = readCatalogue('en');
const baseKeys = [...new Set([...english.keys()].map(removePluralSuffix))];

test('every key is used', () => {
  const sourceCode = readSourceCode();
  const errorKeys = ['offline', ...Object.keys(ERROR_STATUSES)].map((code) => `errors.${code}`);
  const isInterpolated = (key) =>
    !key.startsWith('errors.') && sourceCode.includes(key.replace(/[^.]+$/, '$${'));
  const isLiteral = (key) => new RegExp(`\\b${key.replaceAll('.', '\\.')}\\b`).test(sourceCode);
  expect(
    baseKeys.filter((key) => !errorKeys.includes(key) && !isInterpolated(key) && !isLiteral(key)),
  ).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const catalogue = readCatalogue(language);

  test('has exactly the English keys, in each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      english.has(`${key}_other`) ? pluralCategories.map((category) => `${key}_${category}`) : [key],
    );
    expect({
      missingKeys: expectedKeys.filter((key) => !catalogue.get(key)),
      extraKeys: [...catalogue.keys()].filter((key) => !expectedKeys.includes(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('keeps the English placeholders', () => {
    const changedEntries = [...catalogue].filter(([key, text]) => {
      const isCountOptional = PLURAL_SUFFIX_PATTERN.test(key) && isSingleNumberForm(language, key);
      const isRequired = (placeholder) => !(isCountOptional && placeholder.startsWith('{{count'));
      const englishText = english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? text;
      return (
        String(listPlaceholders(text).filter(isRequired)) !==
        String(listPlaceholders(englishText).filter(isRequired))
      );
    });
    expect(changedEntries).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s is not largely English', (language) => {
  const untranslatedCount = [...readCatalogue(language)].filter(
    ([key, text]) => text === english.get(key),
  ).length;
  expect(untranslatedCount / english.size).toBeLessThan(MAX_UNTRANSLATED_SHARE);
});
