import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

/** Resolves to the standard output; rejects with the standard error on failure. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: PROJECT_ROOT,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNative(args: string[]): Promise<string> {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}
