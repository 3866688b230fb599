/** Playwright's web server: runs all services on free ports and a temporary database. */
import getPort from 'get-port';
import {randomBytes} from 'node:crypto';
import {createWriteStream, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {serverEnvironment} from '../../dev/settings';
import {
  PYTHON,
  requireServerPackages,
  runCommand,
} from '../../scripts/support/commands';
import {
  getLocalUrl,
  getServerCommands,
  prepareDatabase,
  startServices,
} from '../../scripts/support/services';
import type {ServiceUrls} from './serviceUrls';

const VITE = 'node_modules/.bin/vite';
const VITE_CONFIG_OPTION = '--config=dev/vite.config.mts';

function generateDatabaseUrl(): string {
  const url = new URL(serverEnvironment.DATABASE_URL);
  url.pathname = `/stackhand_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

function createLogStream() {
  const outputDirectory = process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results';
  mkdirSync(outputDirectory, {recursive: true});
  return createWriteStream(path.join(outputDirectory, 'services.log'));
}

async function runTestServices(): Promise<void> {
  requireServerPackages();
  const databaseUrl = generateDatabaseUrl();
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'stackhand-preview-'));
  const env = {
    ...serverEnvironment,
    DATABASE_URL: databaseUrl,
    BROKER_URL: '',
    PREVIEW_WORK_DIRECTORY: workDirectory,
  };
  process.on('exit', () => {
    rmSync(workDirectory, {recursive: true});
    runCommand(PYTHON, ['-m', 'dev.database', 'drop'], {env});
  });
  // Without a listener, SIGTERM during the build would skip the exit listener.
  process.on('SIGTERM', () => {});

  prepareDatabase(env);
  runCommand(VITE, ['build', VITE_CONFIG_OPTION], {env});

  const ports = {
    API_PORT: await getPort(),
    PREVIEW_PORT: await getPort(),
    SMTP_PORT: await getPort(),
    INBOX_PORT: await getPort(),
  };
  const commands = [
    ...getServerCommands(ports, '127.0.0.1'),
    {name: 'preview', command: `${VITE} preview ${VITE_CONFIG_OPTION}`},
  ];
  await startServices(commands, ports, env, createLogStream());

  const urls: ServiceUrls = {
    databaseUrl,
    apiUrl: getLocalUrl(ports.API_PORT),
    previewUrl: getLocalUrl(ports.PREVIEW_PORT),
    inboxUrl: getLocalUrl(ports.INBOX_PORT),
  };
  console.log(`Test services: ${JSON.stringify(urls)}`);
}

runTestServices();
