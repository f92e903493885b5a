import assert from 'node:assert/strict';

import { buildReleaseBundle, type PhonePlatform } from './buildReleaseBundle';

const DEVELOPMENT_PATH =
  /^(dev|e2e|bench|scripts|src\/testing|node_modules\/react-(dom|native-web))\//;

export async function checkBundle(platform: PhonePlatform): Promise<string> {
  const { bytecodeByteCount, sourcePaths } = await buildReleaseBundle(platform);

  assert(
    sourcePaths.includes('src/App.tsx'),
    'The source map does not list src/App.tsx.',
  );
  assert.deepEqual(
    sourcePaths.filter(sourcePath => DEVELOPMENT_PATH.test(sourcePath)),
    [],
    'The release bundle contains development code.',
  );
  return `${sourcePaths.length} modules, ${(bytecodeByteCount / 1e6).toFixed(2)} MB of bytecode`;
}
