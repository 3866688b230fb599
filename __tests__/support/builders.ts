import type {
  HoldRequest,
  Patron,
  ShelfItem,
  StaffSession,
} from '../../src/types/api';
import {staffSessionSchema} from '../../src/types/apiSchemas';
import type {Scan} from '../../src/types/operations';
import type {WorkSessionHeader} from '../../src/types/workSessions';

/** Returns an available book in the main branch's Stacks. Items sort by `barcode`. */
export function buildItem(
  barcode: string,
  overrides: Partial<ShelfItem> = {},
): ShelfItem {
  return {
    barcode,
    catalogRecordId: `record-${barcode}`,
    title: `Title ${barcode}`,
    author: 'Author',
    format: 'book',
    callNumber: `PS${barcode}`,
    volume: null,
    copyNumber: null,
    normalizedCallNumber: barcode.padStart(8, '0'),
    branchId: 'main',
    permanentLocation: 'Stacks',
    temporaryLocation: null,
    status: 'available',
    hasOpenHold: false,
    dueAt: null,
    exceptionType: null,
    ...overrides,
  };
}

/** Returns items with the barcodes 1 to `itemCount`. */
export function buildItems(itemCount: number): ShelfItem[] {
  return Array.from({length: itemCount}, (_, index) =>
    buildItem(String(index + 1)),
  );
}

export function buildPatron(
  barcode: string,
  overrides: Partial<Patron> = {},
): Patron {
  return {
    barcode,
    name: 'Amara Diallo',
    email: 'amara@example.org',
    blocked: false,
    blockReason: null,
    blockCode: null,
    loanCount: 0,
    ...overrides,
  };
}

export function buildHold(
  item: ShelfItem,
  overrides: Partial<HoldRequest> = {},
): HoldRequest {
  return {
    id: `hold-${item.barcode}`,
    itemBarcode: item.barcode,
    item,
    pickupBranchId: 'main',
    destination: 'Main',
    routing: 'holdShelf',
    holdType: 'standard',
    external: false,
    staffNote: null,
    cancelled: false,
    pulled: false,
    pulledAt: null,
    pulledByUserId: null,
    pulledByName: null,
    circulationGroupId: null,
    circulationGroupName: null,
    ...overrides,
  };
}

export function buildStaffSession(
  overrides: Partial<StaffSession> = {},
): StaffSession {
  const {userId = 'maya'} = overrides;
  return {
    token: `token-${userId}`,
    tokenExpiresAt: '2099-01-01T00:00:00Z',
    userId,
    displayName: userId,
    permissions: staffSessionSchema.shape.permissions.element.options,
    detectsHolds: true,
    institutionId: 'riverbend',
    institutionName: 'Riverbend Library',
    timeZone: 'America/Chicago',
    branchId: 'main',
    language: 'en',
    ...overrides,
  };
}

export function buildWorkSession(
  kind: WorkSessionHeader['kind'],
): WorkSessionHeader {
  return {
    id: 'session',
    kind,
    branchId: 'main',
    location: 'Stacks',
    state: 'finished',
    startedAt: '2027-01-09T15:00:00Z',
    finishedAt: null,
  };
}

/** Returns acknowledged scans of `items`, in that order. */
export function buildScans(
  items: readonly ShelfItem[],
  overrides: Partial<Scan> = {},
): Scan[] {
  return items.map((item, index) => ({
    type: 'scan',
    id: `scan-${index}`,
    sequenceNumber: index + 1,
    status: 'acknowledged',
    workSessionId: 'session',
    scannedAt: '2027-01-09T15:00:00Z',
    dateKey: '2027-01-09',
    barcode: item.barcode,
    result: 'ok',
    item,
    exceptionType: item.exceptionType,
    clearedStatus: null,
    ...overrides,
  }));
}
