import getPort from 'get-port';
import {barcodes, logins} from '../dev/seed/samples.json';
import {apiHost, ports, serverEnvironment} from '../dev/settings';
import {exitWithError, requireServerPackages} from './support/commands';
import {
  getLocalUrl,
  getServerCommands,
  prepareDatabase,
  seedDemoData,
  startServices,
} from './support/services';

async function requireFreePorts(): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      exitWithError(`${variableName} must be an integer from 1 to 65535.`);
    }
    if ((await getPort({port})) !== port) {
      exitWithError(
        `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to a free port.`,
      );
    }
  }
}

function printTable(title: string, rows: string[][]): void {
  const getColumnWidth = (index: number) =>
    Math.max(...rows.map(row => row[index]?.length ?? 0));
  console.log(`\n${title}`);
  for (const row of rows) {
    const cells = row.map((cell, index) => cell.padEnd(getColumnWidth(index)));
    console.log(`  ${cells.join('  ').trimEnd()}`);
  }
}

function printSummary(): void {
  printTable(
    'Sample barcodes (barcode, case, screens)',
    barcodes.map(({barcode, label, screens}) => [
      barcode,
      label,
      screens.join(', '),
    ]),
  );
  printTable(
    'Test logins (institution, username, password, roles)',
    logins.map(login => [
      login.institutionName,
      login.username,
      login.password,
      login.roles.join(', '),
    ]),
  );
  printTable('Stackhand is running. Ctrl-C stops it.', [
    ['App preview', getLocalUrl(ports.PREVIEW_PORT)],
    ['API', getLocalUrl(ports.API_PORT)],
    ['Mail inbox', getLocalUrl(ports.INBOX_PORT)],
    ['Metro', getLocalUrl(ports.METRO_PORT)],
  ]);
}

async function runDevelopmentServices(): Promise<void> {
  requireServerPackages();
  await requireFreePorts();
  prepareDatabase(serverEnvironment);
  seedDemoData(serverEnvironment);

  const commands = [
    ...getServerCommands(ports, apiHost),
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${ports.METRO_PORT}`,
    },
    {name: 'preview', command: 'vite --config dev/vite.config.mts'},
  ];
  await startServices(commands, ports, serverEnvironment);
  printSummary();
}

runDevelopmentServices();
