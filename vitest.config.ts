import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server,dev}/**/*.test.ts', 'expo-app/locales/*.test.ts'],
    // Files share their imports, which otherwise take longer than the tests.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
