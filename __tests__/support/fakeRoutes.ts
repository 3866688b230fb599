/** The routes of FakeServer. They return plausible data; the server's own tests cover the rules. */
import type {
  ErrorCode,
  ScanEntry,
  ScanSubmission,
  ShelfItem,
} from '../../src/types/api';
import {buildStaffSession} from './builders';
import type {FakeServer, RecordedRequest} from './FakeServer';
import {BRANCHES, DUE_AT, VALID_PASSWORD} from './fixtures';
import {HttpError} from './HttpError';

type RouteHandler = (
  server: FakeServer,
  request: RecordedRequest & {id: string},
) => unknown;

function requireRecord<T>(record: T | undefined, code: ErrorCode): T {
  if (!record) {
    throw new HttpError(404, code);
  }
  return record;
}

function getItem(server: FakeServer, barcode: string) {
  return requireRecord(
    server.items.find(item => item.barcode === barcode),
    'item_not_found',
  );
}

function getHold(server: FakeServer, holdId: string) {
  return requireRecord(
    server.holds.find(hold => hold.id === holdId),
    'hold_not_found',
  );
}

function createPage(
  server: FakeServer,
  items: ShelfItem[],
  cursor: string | null,
) {
  const endIndex = Number(cursor) + server.pageSize;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    totalCount: items.length,
  };
}

function storeScan(
  server: FakeServer,
  sessionId: string,
  submission: ScanSubmission,
): ScanEntry {
  const storedScan = server.scans.find(({id}) => id === submission.id);
  if (storedScan) {
    return storedScan;
  }
  const item = server.items.find(({barcode}) => barcode === submission.barcode);
  const scan: ScanEntry = {
    ...submission,
    sessionId,
    item: null,
    result: 'notFound',
    exceptionType: 'notInCatalog',
    clearedStatus: null,
  };
  if (item) {
    Object.assign(scan, {
      item,
      exceptionType: item.exceptionType,
      result: submission.result ?? (item.exceptionType ? 'exception' : 'ok'),
    });
  }
  if (submission.result && item?.status === 'missing') {
    Object.assign(scan, {exceptionType: null, clearedStatus: 'missing'});
  }
  server.scans.push(scan);
  return scan;
}

function createCatalogRecord(item: ShelfItem) {
  return {
    ...item,
    id: item.barcode,
    publicationYear: null,
    isbn: null,
    publisher: null,
    items: [item],
    availability: [{branchId: item.branchId, availableCount: 1, totalCount: 2}],
  };
}

export const ROUTES: Record<string, RouteHandler> = {
  'GET /institutions': (_, {params}) =>
    [{id: 'riverbend', name: 'Riverbend Library'}].filter(({name}) =>
      name.includes(params.q),
    ),
  'POST /institutions': (_, {body}) => body,
  'POST /auth/sign-in': (_, {body}) => {
    if (body.password !== VALID_PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return buildStaffSession({userId: body.username});
  },
  'POST /auth/sign-out': () => ({}),
  'GET /branches': () => BRANCHES,

  'GET /items': (server, {params}) =>
    createPage(
      server,
      server.items.filter(item => item.permanentLocation === params.location),
      params.cursor,
    ),
  'GET /items/:id': (server, {id}) => getItem(server, id),
  'GET /items/:id/neighbors': (server, {id}) => {
    const index = server.items.indexOf(getItem(server, id));
    return {
      previous: server.items[index - 1] ?? null,
      next: server.items[index + 1] ?? null,
    };
  },
  'PATCH /items/:id/location': (server, {id, body}) =>
    Object.assign(getItem(server, id), body),
  'GET /shelf-list': (server, {params}) => {
    const startItem = getItem(server, params.startBarcode);
    const items = server.items
      .slice(server.items.indexOf(startItem) + 1)
      .filter(item => item.permanentLocation === startItem.permanentLocation);
    return createPage(
      server,
      items.slice(0, params.requestedCount),
      params.cursor,
    );
  },
  'GET /catalog': (server, {params}) => {
    const items = server.items.filter(
      item =>
        item.title.includes(params.q) &&
        item.format === (params.format ?? item.format),
    );
    return {
      records: items.map(createCatalogRecord),
      nextCursor: null,
      totalCount: items.length,
      truncated: false,
    };
  },
  'GET /catalog/:id': (server, {id}) =>
    createCatalogRecord(getItem(server, id)),

  'POST /checkin': (server, {body}) => {
    const item = getItem(server, body.itemBarcode);
    const hold = server.holds.find(
      ({itemBarcode}) => itemBarcode === item.barcode,
    );
    return {
      item,
      clearedStatus: item.status === 'lost' ? 'lost' : null,
      routing: hold?.routing ?? 'shelve',
      destinationBranchId: hold?.pickupBranchId ?? null,
    };
  },
  'GET /patrons/:id': (server, {id}) =>
    requireRecord(
      server.patrons.find(patron => patron.barcode === id),
      'patron_not_found',
    ),
  'POST /loans': (server, {body}) => {
    const item = getItem(server, body.itemBarcode);
    if (item.hasOpenHold) {
      throw new HttpError(409, 'item_held_for_another_patron', item.title);
    }
    return {...body, item, dueAt: DUE_AT};
  },
  'POST /receipts': () => ({id: 'receipt', html: '<p>Receipt</p>'}),
  'POST /receipts/:id/email': (_, {id}) => ({id, deliveryState: 'queued'}),
  'GET /receipts/:id': (server, {id}) => ({
    id,
    deliveryState: server.deliveryState,
  }),

  'GET /pulllists': server => ({holds: server.holds}),
  'GET /circulation-groups': () => [{id: 'ill', name: 'Interlibrary Loan'}],
  'POST /holds/:id/pulled': (server, {id}) => {
    const hold = getHold(server, id);
    return hold.pulled
      ? hold
      : Object.assign(hold, {pulled: true, pulledByUserId: 'maya'});
  },
  'DELETE /holds/:id/pulled': (server, {id}) =>
    Object.assign(getHold(server, id), {pulled: false, pulledByUserId: null}),
  'POST /holds/:id/forward': (server, {id, body}) =>
    Object.assign(getHold(server, id), body, {
      circulationGroupName: 'Interlibrary Loan',
    }),
  'POST /holds/:id/dismissed': (server, {id}) =>
    server.holds.splice(server.holds.indexOf(getHold(server, id)), 1),

  'GET /sessions': server => ({
    sessions: server.workSessions,
    nextCursor: null,
  }),
  'PUT /sessions/:id': (_, {id, body}) => ({...body, id}),
  'POST /sessions/:id/scans': (server, {id, body}) => ({
    scans: body.scans.map((scan: ScanSubmission) =>
      storeScan(server, id, scan),
    ),
  }),
  'GET /sessions/:id/scans': server => ({
    scans: server.scans,
    nextCursor: null,
  }),
  'PUT /sessions/:id/report': (server, {id, body}) => {
    server.reports.push({...body, sessionId: id});
    return server.reports.at(-1);
  },
  'GET /sessions/:id/report': (server, {id}) =>
    requireRecord(
      server.reports.find(report => report.sessionId === id),
      'not_found',
    ),
};
