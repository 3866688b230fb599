import type {APIRequestContext} from '@playwright/test';
import type {ScanPage, WorkSessionPage} from '../../src/types/api';

/** Returns the body of a route below the user's newest work session, if that route has one. */
async function readLatestWorkSession<T>(
  api: APIRequestContext,
  resource: 'scans' | 'report',
): Promise<T | undefined> {
  const {sessions}: WorkSessionPage = await (await api.get('/sessions')).json();
  const response =
    sessions[0] && (await api.get(`/sessions/${sessions[0].id}/${resource}`));
  return response?.ok() ? response.json() : undefined;
}

export function getLatestReport(api: APIRequestContext): Promise<unknown> {
  return readLatestWorkSession(api, 'report');
}

export async function listLatestScanBarcodes(
  api: APIRequestContext,
): Promise<string[]> {
  const page = await readLatestWorkSession<ScanPage>(api, 'scans');
  return page?.scans.map(scan => scan.barcode) ?? [];
}
