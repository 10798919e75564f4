// Fails when the source maps of an export show development or test code in a production bundle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\./;

function listProjectSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules/'));
}

for (const platform of PLATFORMS) {
  const sources = listProjectSources(path.join(process.argv[2] ?? '', '_expo/static/js', platform));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (sources.length === 0) throw new Error(`The ${platform} bundle has no source map to check`);
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
}
