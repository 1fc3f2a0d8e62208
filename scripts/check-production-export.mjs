// Usage: node scripts/check-production-export.mjs EXPORT_DIRECTORY
// Fails if a source map of the iOS or Android export lists a module from outside the app's source.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

function readBundleSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(path.dirname(import.meta.dirname), ''));
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(process.argv[2], platform);

  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `the ${platform} source maps do not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or server/`);
}
