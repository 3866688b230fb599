import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  ErrorCode,
  HoldRequest,
  Receipt,
  Report,
  ScanEntry,
  WorkSessionPage,
} from '../../src/types/api';
import {buildHold, buildItems} from './builders';
import {ROUTES} from './fakeRoutes';
import {
  BLOCKED_PATRON,
  EXPIRED_TOKEN,
  HELD_ITEM,
  LOST_ITEM,
  PATRON,
} from './fixtures';
import {HttpError} from './HttpError';

export type Fault =
  | 'timeout'
  | 'lostResponse'
  | 'captivePortal'
  | {status: number; code: ErrorCode};
export type RecordedRequest = {
  route: string;
  token?: string;
  idempotencyKey?: string;
  params: any;
  body: any;
};

/** An in-memory stand-in for the API, as an axios adapter. */
export class FakeServer {
  items = [...buildItems(5), LOST_ITEM, HELD_ITEM];
  patrons = [PATRON, BLOCKED_PATRON];
  holds: HoldRequest[] = [
    buildHold(HELD_ITEM, {
      pickupBranchId: 'law',
      destination: 'Law',
      routing: 'transit',
    }),
  ];
  scans: ScanEntry[] = [];
  workSessions: WorkSessionPage['sessions'] = [];
  reports: Report[] = [];
  deliveryState: Receipt['deliveryState'] = 'sent';
  pageSize = 1_000;
  isReachable = true;
  latencyMs = 0;
  readonly requests: RecordedRequest[] = [];
  private faults: {
    routePattern: RegExp;
    fault: Fault;
    remainingCount: number;
  }[] = [];

  /** Makes the next `requestCount` requests whose "METHOD /path" matches `routePattern` fail. */
  injectFault(routePattern: RegExp, fault: Fault, requestCount = 1): void {
    this.faults.push({routePattern, fault, remainingCount: requestCount});
  }

  clearFaults(): void {
    this.faults = [];
  }

  listRequests(routePattern: RegExp): RecordedRequest[] {
    return this.requests.filter(({route}) => routePattern.test(route));
  }

  listScannedBarcodes(): string[] {
    return this.scans.map(scan => scan.barcode);
  }

  readonly adapter: AxiosAdapter = async config => {
    if (this.latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.latencyMs));
    }
    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      return {...response, data: this.handleRequest(config)};
    } catch (error) {
      if (error instanceof HttpError) {
        throw new AxiosError(error.message, undefined, config, undefined, {
          ...response,
          status: error.status,
          data: error.body,
        });
      }
      throw error;
    }
  };

  private handleRequest({
    method = '',
    url,
    headers,
    params,
    data,
  }: InternalAxiosRequestConfig): string {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
    const request = {
      route: `${method.toUpperCase()} ${url}`,
      token: headers.Authorization?.toString().replace('Bearer ', ''),
      idempotencyKey: headers['Idempotency-Key'],
      params,
      body: data && JSON.parse(data),
    };
    this.requests.push(request);

    const fault = this.takeFault(request.route);
    if (fault === 'captivePortal') {
      return '<html>Accept the terms of use</html>';
    }
    if (typeof fault === 'object') {
      throw new HttpError(fault.status, fault.code);
    }
    const body = fault === 'timeout' ? undefined : this.routeRequest(request);
    if (fault) {
      throw new AxiosError('timeout exceeded', 'ETIMEDOUT');
    }
    return JSON.stringify(body);
  }

  private takeFault(route: string): Fault | undefined {
    const entry = this.faults.find(
      ({routePattern, remainingCount}) =>
        remainingCount > 0 && routePattern.test(route),
    );
    if (entry) {
      entry.remainingCount -= 1;
    }
    return entry?.fault;
  }

  private routeRequest(request: RecordedRequest): unknown {
    if (request.token === EXPIRED_TOKEN) {
      throw new HttpError(401, 'token_expired');
    }
    for (const [template, handleRoute] of Object.entries(ROUTES)) {
      const match = new RegExp(`^${template.replace(':id', '([^/]+)')}$`).exec(
        request.route,
      );
      if (match) {
        return handleRoute(this, {
          ...request,
          id: decodeURIComponent(match[1] ?? ''),
        });
      }
    }
    throw new HttpError(404, 'not_found');
  }
}
