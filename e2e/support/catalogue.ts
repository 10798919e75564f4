import { readFileSync } from 'node:fs';

export function readCatalogue(language: string) {
  return JSON.parse(
    readFileSync(new URL(`../../expo-app/locales/${language}.json`, import.meta.url), 'utf8'),
  );
}
