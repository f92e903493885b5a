import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { type PhonePlatform, PLATFORMS } from './buildReleaseBundle';
import { PROJECT_ROOT } from '../runCommand';
import { OUTPUT_DIRECTORY, runReactNative } from './runReactNative';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<PhonePlatform, object | null> }
  >;
}

function hasNativeCode(packageName: string, platform: PhonePlatform): boolean {
  const packageDirectory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return platform === 'android'
    ? existsSync(path.join(packageDirectory, 'android'))
    : readdirSync(packageDirectory).some(name => name.endsWith('.podspec'));
}

export async function checkAutolinking(): Promise<string> {
  const config: AutolinkingConfig = JSON.parse(
    await runReactNative(['config']),
  );
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native',
  );

  for (const platform of PLATFORMS) {
    const unlinkedNames = libraryNames.filter(
      name =>
        hasNativeCode(name, platform) &&
        !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(
      unlinkedNames,
      [],
      `These libraries are not linked on ${platform}.`,
    );
  }
  return `${Object.keys(config.dependencies).length} libraries`;
}

export async function checkCodegen(): Promise<string> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  rmSync(outputDirectory, { recursive: true, force: true });
  await runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const fileName of [
    'NativeAlarmChannelsSpec.java',
    'RCTAppDependencyProvider.mm',
  ]) {
    assert(
      generatedPaths.some(
        generatedPath => path.basename(generatedPath) === fileName,
      ),
      `Codegen did not write ${fileName}.`,
    );
  }
  return 'Android and iOS';
}
