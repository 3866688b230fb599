import {execFileSync} from 'node:child_process';
import {randomBytes, randomUUID} from 'node:crypto';
import {PYTHON, STACKHAND} from '../../scripts/support/commands';
import type {components} from '../../src/types/api.generated';
import {getServerEnvironment} from './serviceUrls';

type Schemas = components['schemas'];

export type StaffAccount = {
  username: string;
  password: string;
  displayName: string;
  roles: ('circulation' | 'student' | 'cataloger' | 'administrator')[];
  branch?: string;
};

export type ItemDescription = {
  barcode: string;
  title: string;
  branch: string;
  location: string;
  author?: string;
  callNumber?: string;
  callNumberScheme?: string;
  volume?: string;
  copy?: string;
  temporaryLocation?: string;
  status?: Schemas['Item']['status'];
  format?: string;
  isbn?: string;
  publisher?: string;
  publicationYear?: number;
};

export type HoldDescription = {
  itemBarcode: string;
  patronBarcode: string;
  pickupBranch: string;
  holdType?: Schemas['HoldRequest']['holdType'];
  external?: boolean;
  staffNote?: string;
  cancelled?: boolean;
  /** A staff member's username. */
  pulledBy?: string;
};

/** The input of `python -m dev.seed.create_library`. Branches are given by name. */
export type LibraryDescription = {
  id?: string;
  name?: string;
  timeZone?: string;
  activated?: boolean;
  loanPeriodDays?: number;
  /** Defaults to one administrator. */
  staff?: [Partial<StaffAccount>, ...Partial<StaffAccount>[]];
  items?: ItemDescription[];
  patrons?: {
    barcode: string;
    name: string;
    email?: string;
    blockReason?: string;
  }[];
  loans?: {itemBarcode: string; patronBarcode: string}[];
  holds?: HoldDescription[];
  circulationGroups?: string[];
};

export type Library = {
  id: string;
  name: string;
  staff: [StaffAccount, ...StaffAccount[]];
  /** Keyed by branch name. */
  branchIds: Record<string, string>;
  /** In the order of the description's `holds`. */
  holdIds: string[];
};

function generateSuffix(): string {
  return randomBytes(4).toString('hex');
}

function buildStaffAccount(overrides: Partial<StaffAccount>): StaffAccount {
  return {
    username: `staff-${generateSuffix()}`,
    password: randomUUID(),
    displayName: 'Robin Ellis',
    roles: ['administrator'],
    ...overrides,
  };
}

/** Creates an institution with a unique id and name, so that tests share no data. */
export async function createLibrary(
  description: LibraryDescription = {},
): Promise<Library> {
  const suffix = generateSuffix();
  const {id = `library-${suffix}`, name = `Library ${suffix}`} = description;
  const staff = (description.staff ?? [{}]).map(buildStaffAccount);
  const output = execFileSync(PYTHON, ['-m', 'dev.seed.create_library'], {
    input: JSON.stringify({...description, id, name, staff}),
    env: getServerEnvironment(),
    encoding: 'utf8',
  });
  return {id, name, staff, ...JSON.parse(output)};
}

/** Runs the `stackhand` command on the test database, and returns its standard output. */
export function runServerCommand(...commandArguments: string[]): string {
  return execFileSync(STACKHAND, commandArguments, {
    env: getServerEnvironment(),
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
