import path from 'node:path';

import { PROJECT_ROOT, runCommand } from '../runCommand';

export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

export function runReactNative(args: string[]): Promise<string> {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}
