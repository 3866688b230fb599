import concurrently from 'concurrently';
import type {Writable} from 'node:stream';
import waitOn from 'wait-on';
import {PYTHON, runCommand, STACKHAND} from './commands';

type ServicePorts = Record<
  'API_PORT' | 'PREVIEW_PORT' | 'SMTP_PORT' | 'INBOX_PORT',
  number
>;

type ServiceCommand = {name: string; command: string};

const SHUTDOWN_TIMEOUT_MS = 5_000;

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Creates the database of `env.DATABASE_URL` if it is absent, and migrates it. */
export function prepareDatabase(env: NodeJS.ProcessEnv): void {
  runCommand(PYTHON, ['-m', 'dev.database', 'create'], {env});
  runCommand(STACKHAND, ['migrate-database'], {env});
}

export function seedDemoData(env: NodeJS.ProcessEnv): void {
  runCommand(PYTHON, ['-m', 'dev.seed'], {env});
}

export function getServerCommands(
  ports: ServicePorts,
  apiHost: string,
): ServiceCommand[] {
  return [
    {
      name: 'api',
      command: `${STACKHAND} run-server --host ${apiHost} --port ${ports.API_PORT}`,
    },
    {name: 'worker', command: `${STACKHAND} run-worker`},
    {
      name: 'inbox',
      command: `node_modules/.bin/maildev --silent --ip 127.0.0.1 --smtp ${ports.SMTP_PORT} --web-ip 127.0.0.1 --web ${ports.INBOX_PORT}`,
    },
  ];
}

/**
 * Starts `services` and resolves when they accept requests. When one of them
 * ends, or on SIGINT or SIGTERM, the others are stopped and this process exits.
 */
export async function startServices(
  services: ServiceCommand[],
  ports: ServicePorts,
  env: NodeJS.ProcessEnv,
  outputStream: Writable = process.stdout,
): Promise<void> {
  const {result} = concurrently(
    services.map(({name, command}) => ({
      name,
      command: `exec ${command}`,
      env: {...env, ...ports},
    })),
    {
      killOthersOn: ['success', 'failure'],
      killTimeout: SHUTDOWN_TIMEOUT_MS,
      outputStream,
      prefixColors: ['auto'],
    },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await waitOn({
    resources: [
      `http-get://127.0.0.1:${ports.API_PORT}/health`,
      `tcp:127.0.0.1:${ports.PREVIEW_PORT}`,
      `tcp:127.0.0.1:${ports.INBOX_PORT}`,
    ],
    proxy: false,
  });
}
