import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/wetside_dev?sslmode=disable';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';
const UNLIMITED_RATE = '10000000';

export interface BackendOptions {
  /** Origins of the browser pages that call the API. */
  allowedOrigins?: string[];
  apiHost?: string;
  /** Any free port by default. */
  apiPort?: number;
  inboxPort?: number;
  /**
   * Keeps the photos in this directory and the records in the database of
   * DATABASE_URL. Without it, `stop` deletes both, and the servers are those of
   * TEST_DATABASE_URL and TEST_REDIS_URL.
   */
  dataDirectory?: string;
  /** Overrides the server's environment variables. */
  environment?: Record<string, string>;
  onOutput?: (line: string) => void;
}

type Addresses = Record<'api' | 'inbox' | 'smtp' | 's3', string>;

/** Checks that the requested ports are free, and selects the others. */
export async function findAddresses(
  options: BackendOptions,
): Promise<Addresses> {
  // The listeners stay open until all are bound, so no port is selected twice.
  const listeners: Server[] = [];
  async function reserveAddress(port = 0, host = '127.0.0.1'): Promise<string> {
    const listener = createServer().listen(port, host);
    await once(listener, 'listening');
    listeners.push(listener);
    return `${host}:${(listener.address() as AddressInfo).port}`;
  }
  try {
    return {
      api: await reserveAddress(options.apiPort, options.apiHost),
      inbox: await reserveAddress(options.inboxPort),
      smtp: await reserveAddress(),
      s3: await reserveAddress(),
    };
  } finally {
    await Promise.all(
      listeners.map(listener => once(listener.close(), 'close')),
    );
  }
}

function getPersistentStorage() {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    REDIS_NAMESPACE: 'wetside_dev',
  };
}

function getTemporaryStorage() {
  const name = `wetside_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL,
  );
  databaseUrl.pathname = name;
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? DEFAULT_REDIS_URL,
    REDIS_NAMESPACE: name,
  };
}

/** Returns the server's development settings. */
export function buildEnvironment(
  addresses: Addresses,
  options: BackendOptions,
) {
  return {
    ...(options.dataDirectory ? getPersistentStorage() : getTemporaryStorage()),
    HTTP_ADDRESS: addresses.api,
    PUBLIC_URL: `http://${addresses.api}`,
    CORS_ORIGINS: options.allowedOrigins?.join(),
    JWT_SECRET: 'development-only-secret-of-32-bytes',
    SMTP_URL: `smtp://${addresses.smtp}?tls=none`,
    MAIL_FROM: 'Wetside <wetside@example.com>',
    S3_ENDPOINT: `http://${addresses.s3}`,
    S3_BUCKET: 'wetside',
    AWS_ACCESS_KEY_ID: 'development',
    AWS_SECRET_ACCESS_KEY: 'development',
    RATE_LIMIT_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
    RATE_LIMIT_CODES_PER_ADDRESS_PER_HOUR: UNLIMITED_RATE,
    RATE_LIMIT_CODES_PER_CLIENT_PER_HOUR: UNLIMITED_RATE,
    RATE_LIMIT_REPORTS_PER_HOUR: UNLIMITED_RATE,
    ...options.environment,
  };
}
