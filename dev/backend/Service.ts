import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { waitUntil } from './waitUntil';

const KEPT_LINE_COUNT = 20;

interface ServiceOptions {
  executable: string;
  /** The first argument names the service in its output. */
  args: string[];
  environment: NodeJS.ProcessEnv;
  /** `start` waits for any HTTP response from this URL. */
  readinessUrl?: string;
  onOutput?: (line: string) => void;
}

/** A child process that can be stopped and started again on its address. */
export class Service {
  private child?: ChildProcess;
  private lastLines: string[] = [];

  constructor(private readonly options: ServiceOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const { executable, args, environment, readinessUrl } = this.options;
    const child = spawn(executable, args, {
      env: { ...process.env, ...environment },
    });
    const killChild = () => child.kill('SIGKILL');
    this.child = child;
    process.once('exit', killChild);
    child.once('close', () => {
      process.off('exit', killChild);
      this.child = undefined;
    });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => this.recordLine(line));
    }
    await once(child, 'spawn');

    if (readinessUrl) {
      await waitUntil(`${args[0]} answers at ${readinessUrl}`, async () => {
        if (!this.child) {
          throw new Error(`${args[0]} exited:\n${this.lastLines.join('\n')}`);
        }
        return fetch(readinessUrl, { method: 'HEAD' }).catch(() => undefined);
      });
    }
  }

  /** Pass `SIGKILL` to simulate a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child) {
      const closed = once(this.child, 'close');
      this.child.kill(signal);
      await closed;
    }
  }

  private recordLine(line: string): void {
    this.lastLines = [...this.lastLines, line].slice(-KEPT_LINE_COUNT);
    this.options.onOutput?.(`[${this.options.args[0]}] ${line}`);
  }
}
