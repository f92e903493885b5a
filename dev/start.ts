// `npm run dev`: the backend, Metro and the browser preview, until Ctrl-C.
import path from 'node:path';

import concurrently from 'concurrently';

import { DEMO_ACCOUNTS, seedDemoData } from './backend/demoData';
import { type Backend, startBackend } from './backend/startBackend';

const {
  // Set it to this computer's network address to reach the API from a phone.
  API_HOST = '127.0.0.1',
  API_PORT = '8080',
  INBOX_PORT = '8025',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const API_URL = `http://${API_HOST}:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Returns undefined after a failure, because the app also works offline. */
async function tryStartBackend(): Promise<Backend | undefined> {
  try {
    return await startBackend({
      apiHost: API_HOST,
      apiPort: Number(API_PORT),
      inboxPort: Number(INBOX_PORT),
      allowedOrigins: [PREVIEW_URL, `http://127.0.0.1:${PREVIEW_PORT}`],
      dataDirectory: path.resolve(__dirname, '../build/dev'),
      onOutput: console.log,
    });
  } catch (error) {
    console.error(`\nThe server did not start:\n${(error as Error).message}`);
    return undefined;
  }
}

function printAddresses(backend: Backend | undefined): void {
  const demoAccounts = DEMO_ACCOUNTS.map(account => account.email).join(', ');
  const rows = {
    'Browser preview': PREVIEW_URL,
    Metro: `http://localhost:${METRO_PORT}`,
    API: backend?.apiUrl ?? 'not running; the app works offline',
    ...(backend && {
      'Sign-in codes': backend.inboxUrl,
      'Demo accounts': demoAccounts,
      'SMTP stand-in': backend.smtpAddress,
      'S3 stand-in': backend.s3Url,
    }),
  };
  const lines = Object.entries(rows).map(
    ([label, value]) => `  ${label.padEnd(17)}${value}`,
  );
  console.log(`\n${lines.join('\n')}\n\nCtrl-C stops everything.\n`);
}

async function runDevelopmentServers(): Promise<void> {
  // concurrently passes SIGINT and SIGTERM on, and settles when both have ended.
  const { commands, result } = concurrently(
    [
      {
        name: 'metro',
        command: `npm run --silent start -- --no-interactive --port ${METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `npm run --silent preview -- --port ${PREVIEW_PORT}`,
        env: { VITE_API_URL: API_URL },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  const appServersEnded = result.catch(() => {
    process.exitCode = 1;
  });

  console.log('Building the server. The first build takes a few minutes.');
  const backend = await tryStartBackend();
  if (backend) {
    await seedDemoData(backend).catch((error: Error) =>
      console.error(`The demo data is incomplete: ${error.message}`),
    );
  }
  if (commands.every(command => !command.exited)) {
    printAddresses(backend);
  }

  await appServersEnded;
  await backend?.stop();
}

runDevelopmentServers();
