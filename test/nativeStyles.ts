import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Metro runs the same command for a phone build.
const nativeCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  { encoding: 'utf8', env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
);

/** Turns on NativeWind's phone runtime for one test. Without it, Jest ignores every className. */
export function registerNativeStyles(): void {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
}
