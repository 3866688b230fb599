import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {PYTHON, requireServerPackages, runCommand} from './support/commands';

const OPENAPI_PATH = 'server/openapi.json';

requireServerPackages();
writeFileSync(OPENAPI_PATH, execFileSync(PYTHON, ['-m', 'stackhand.openapi']));
runCommand('openapi-typescript', [
  OPENAPI_PATH,
  '--default-non-nullable=false',
  '--output=src/types/api.generated.ts',
]);
