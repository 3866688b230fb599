import {serverEnvironment} from '../dev/settings';
import {
  PYTHON,
  requireServerPackages,
  runCommand,
  STACKHAND,
} from './support/commands';

requireServerPackages();
runCommand(PYTHON, ['-m', 'dev.database', 'create'], {env: serverEnvironment});
runCommand(STACKHAND, process.argv.slice(2), {env: serverEnvironment});
