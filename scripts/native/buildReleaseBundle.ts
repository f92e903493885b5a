import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runCommand } from '../runCommand';
import { OUTPUT_DIRECTORY, runReactNative } from './runReactNative';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

interface ReleaseBundle {
  bytecodeByteCount: number;
  /** Every bundled module, relative to the project root. */
  sourcePaths: string[];
}

const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles `index.js` and compiles it with the options of a release build. */
export async function buildReleaseBundle(
  platform: PhonePlatform,
): Promise<ReleaseBundle> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runCommand(HERMES_COMPILER, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return {
    bytecodeByteCount: (await stat(bytecodePath)).size,
    sourcePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
  };
}
