import {spawnSync, type SpawnSyncOptions} from 'node:child_process';
import {existsSync} from 'node:fs';

// Paths are relative to the repository root, where npm runs every script.
export const PYTHON = 'server/.venv/bin/python';
export const STACKHAND = 'server/.venv/bin/stackhand';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` to completion; exits with its status if it fails. */
export function runCommand(
  command: string,
  args: string[],
  options: SpawnSyncOptions = {},
): void {
  const {status, error} = spawnSync(command, args, {
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    exitWithError(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function requireServerPackages(): void {
  if (!existsSync(STACKHAND)) {
    exitWithError(
      "The server's packages are not installed. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server",
    );
  }
}
