// Writes the generated files. With --check it writes nothing and fails when a
// file differs from what its source produces.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from './runCommand';

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const API_DOCUMENT = path.join(SERVER_DIRECTORY, 'api/openapi.yaml');

function readOutput(command: string, args: string[], cwd: string): string {
  return execFileSync(command, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** oapi-codegen writes into its working directory, so it runs in an empty one. */
function generateGoApi(): string {
  const generator = readOutput(
    'go',
    ['tool', '-n', 'oapi-codegen'],
    SERVER_DIRECTORY,
  ).trim();
  const configFile = path.join(SERVER_DIRECTORY, 'api/oapi-codegen.yaml');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wetside-api-'));
  try {
    readOutput(
      generator,
      ['-config', configFile, API_DOCUMENT],
      outputDirectory,
    );
    return readFileSync(path.join(outputDirectory, 'api.gen.go'), 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function generateApiTypes(): string {
  return readOutput(
    'npx',
    // A request field that has a default stays optional.
    ['openapi-typescript', API_DOCUMENT, '--default-non-nullable=false'],
    PROJECT_ROOT,
  );
}

function generateCatalogueSnapshot(): string {
  return readOutput(
    'go',
    ['run', './cmd/wetside', 'export-catalogue'],
    SERVER_DIRECTORY,
  );
}

// The snapshot comes last because its exporter compiles against api.gen.go.
const GENERATORS = {
  'server/api/api.gen.go': generateGoApi,
  'src/services/api/schema.generated.ts': generateApiTypes,
  'src/assets/catalogue/snapshot.json': generateCatalogueSnapshot,
};

const isCheck = process.argv.includes('--check');
for (const [fileName, generateContent] of Object.entries(GENERATORS)) {
  const filePath = path.join(PROJECT_ROOT, fileName);
  const content = generateContent();
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) {
    continue;
  }
  if (isCheck) {
    console.error(`${fileName} is stale. Run \`npm run generate\`.`);
    process.exitCode = 1;
  } else {
    writeFileSync(filePath, content);
    console.log(`Wrote ${fileName}`);
  }
}
