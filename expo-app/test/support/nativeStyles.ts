import { beforeEach } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Compiles the app's classes as Metro does for a phone. Without this, Jest ignores `className`. */
export function registerNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
