// Fails if a release bundle contains a module from dev/, judged by the bundle's source map.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORIES = [
  'mobile/dist/_expo/static/js/ios',
  'mobile/dist/_expo/static/js/android',
  'backend/dist',
];
const DEV_SOURCE = /^[./]*(node_modules\/@marram\/)?dev\//;

for (const directory of BUNDLE_DIRECTORIES) {
  const mapPath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  // Proves that sibling workspaces appear in the form that DEV_SOURCE matches.
  if (!sources.some((source) => /^[./]*core\/src\//.test(source))) {
    throw new Error(`${mapPath} lists no module of core/, so its paths have an unexpected form`);
  }

  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`${directory} contains ${devSources.join(', ')}`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${directory}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}
