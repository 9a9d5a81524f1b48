import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo.js';

const PLATFORMS = ['android', 'ios'];
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|bench|server)\//;

async function listBundledSources(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(join(bundleDirectory, mapName), 'utf8')).sources;
}

function checkSources(platform, sources) {
  if (!sources.includes('/src/App.js')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.js, so it cannot be checked`,
    );
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'calfside-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      EXPO_PUBLIC_API_URL: 'https://api.calfside.invalid',
    },
  );
  for (const platform of PLATFORMS)
    checkSources(platform, await listBundledSources(outputDirectory, platform));
} finally {
  await rm(outputDirectory, { recursive: true });
}
