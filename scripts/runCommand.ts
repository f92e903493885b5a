import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/**
 * Runs a command in the project's root, and resolves to its standard output.
 * The message of a rejection is the command's standard error.
 */
export async function runCommand(
  executable: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(executable, args, {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...environment },
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    const { stderr, message } = error as Error & { stderr?: string };
    throw new Error(stderr?.trim() || message, { cause: error });
  }
}
