import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../../scripts/runCommand';
import { createAccountTools } from './accounts';
import { Service } from './Service';
import {
  type BackendOptions,
  buildEnvironment,
  findAddresses,
} from './settings';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

async function buildExecutables(directory: string) {
  const wetside = path.join(directory, 'wetside');
  const standins = path.join(directory, 'standins');
  await Promise.all([
    runCommand('go', ['-C', 'server', 'build', '-o', wetside, './cmd/wetside']),
    runCommand('go', ['-C', 'dev/standins', 'build', '-o', standins, '.']),
  ]);
  return { wetside, standins };
}

/**
 * Starts the API, its worker and the SMTP and S3 stand-ins on a migrated
 * database that holds the catalogue. Several backends can run at once.
 */
export async function startBackend(options: BackendOptions = {}) {
  const { dataDirectory, onOutput } = options;
  const directory =
    dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'wetside-')));
  const cleanups: (() => Promise<unknown>)[] = [];

  /** Ends the processes and deletes the temporary data, last created first. */
  async function stop(): Promise<void> {
    for (const cleanUp of cleanups.splice(0).reverse()) {
      await cleanUp();
    }
  }

  async function start() {
    const { wetside, standins } = await buildExecutables(directory);
    const addresses = await findAddresses(options);
    const environment = buildEnvironment(addresses, options);
    const { DATABASE_URL, REDIS_URL, REDIS_NAMESPACE, S3_BUCKET } = environment;
    const apiUrl = `http://${addresses.api}`;
    const inboxUrl = `http://${addresses.inbox}`;
    const s3Url = `http://${addresses.s3}`;

    await runCommand(standins, ['create-storage', DATABASE_URL, REDIS_URL]);
    if (!dataDirectory) {
      const args = ['drop-storage', DATABASE_URL, REDIS_URL, REDIS_NAMESPACE];
      cleanups.push(() => runCommand(standins, args));
    }
    await runCommand(wetside, ['migrate'], environment);
    await runCommand(wetside, ['import-catalogue'], environment);

    async function startService(
      executable: string,
      args: string[],
      readinessUrl?: string,
    ): Promise<Service> {
      const service = new Service({
        executable,
        args,
        environment,
        readinessUrl,
        onOutput,
      });
      cleanups.push(() => service.stop());
      await service.start();
      return service;
    }

    const objectsFile = path.join(directory, 'objects.db');
    const services = {
      mail: await startService(
        standins,
        ['mail', addresses.smtp, addresses.inbox],
        inboxUrl,
      ),
      s3: await startService(
        standins,
        ['s3', addresses.s3, objectsFile, S3_BUCKET],
        s3Url,
      ),
      worker: await startService(wetside, ['worker']),
      api: await startService(wetside, ['serve'], `${apiUrl}/healthz`),
    };
    const grantCurator = (email: string) =>
      runCommand(wetside, ['grant-curator', email], environment);

    return {
      apiUrl,
      inboxUrl,
      s3Url,
      smtpAddress: addresses.smtp,
      databaseUrl: DATABASE_URL,
      services,
      grantCurator,
      ...createAccountTools({ apiUrl, inboxUrl, grantCurator }),
      stop,
    };
  }

  if (!dataDirectory) {
    cleanups.push(() => rm(directory, { recursive: true }));
  }
  try {
    return await start();
  } catch (error) {
    await stop();
    throw error;
  }
}
