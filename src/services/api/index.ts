import type {AxiosInstance, AxiosRequestConfig, Method} from 'axios';
import type * as Schemas from '../../types/api';
import {type ApiConfig, type ApiCredentials, createHttpClient} from './client';

type Cursor = string | null;

/** The server's routes, grouped by resource. */
export class Api {
  private readonly client: AxiosInstance;

  constructor(config: ApiConfig, credentials?: ApiCredentials) {
    this.client = createHttpClient(config, credentials);
  }

  private async sendRequest<T>(
    method: Method,
    url: string,
    options?: AxiosRequestConfig,
  ): Promise<T> {
    const response = await this.client.request<T>({method, url, ...options});
    return response.data;
  }

  // Institutions and accounts

  listInstitutions(query: string): Promise<Schemas.Institution[]> {
    return this.sendRequest('GET', '/institutions', {
      params: {activated: true, q: query},
    });
  }

  submitApplication(
    data: Schemas.ActivationApplication,
  ): Promise<Schemas.Institution> {
    return this.sendRequest('POST', '/institutions', {data});
  }

  signIn(data: Schemas.SignInRequest): Promise<Schemas.StaffSession> {
    return this.sendRequest('POST', '/auth/sign-in', {data});
  }

  signOut(): Promise<void> {
    return this.sendRequest('POST', '/auth/sign-out');
  }

  listBranches(): Promise<Schemas.Branch[]> {
    return this.sendRequest('GET', '/branches');
  }

  // Items and catalog

  getItem(barcode: string): Promise<Schemas.Item> {
    return this.sendRequest('GET', `/items/${encodeURIComponent(barcode)}`);
  }

  getItemNeighbors(barcode: string): Promise<Schemas.ItemNeighbors> {
    return this.sendRequest(
      'GET',
      `/items/${encodeURIComponent(barcode)}/neighbors`,
    );
  }

  changeItemLocation(
    barcode: string,
    data: Schemas.LocationChange,
  ): Promise<Schemas.Item> {
    return this.sendRequest(
      'PATCH',
      `/items/${encodeURIComponent(barcode)}/location`,
      {data},
    );
  }

  listLocationItems(params: {
    branchId: string;
    location: string | null;
    cursor: Cursor;
  }): Promise<Schemas.LocationItemPage> {
    return this.sendRequest('GET', '/items', {params});
  }

  listShelfItems(params: {
    startBarcode: string;
    requestedCount: number;
    cursor: Cursor;
  }): Promise<Schemas.ShelfItemPage> {
    return this.sendRequest('GET', '/shelf-list', {params});
  }

  searchCatalog(params: {
    q: string;
    format: Schemas.ItemFormat | null;
    cursor: Cursor;
  }): Promise<Schemas.CatalogPage> {
    return this.sendRequest('GET', '/catalog', {params});
  }

  getCatalogRecord(recordId: string): Promise<Schemas.CatalogRecordDetail> {
    return this.sendRequest('GET', `/catalog/${recordId}`);
  }

  // Circulation

  checkInItem(
    data: Schemas.CheckInRequest,
    idempotencyKey: string,
  ): Promise<Schemas.CheckInResult> {
    return this.sendRequest('POST', '/checkin', {
      data,
      headers: {'Idempotency-Key': idempotencyKey},
    });
  }

  getPatron(barcode: string): Promise<Schemas.Patron> {
    return this.sendRequest('GET', `/patrons/${encodeURIComponent(barcode)}`);
  }

  createLoan(
    data: Schemas.LoanRequest,
    idempotencyKey: string,
  ): Promise<Schemas.Loan> {
    return this.sendRequest('POST', '/loans', {
      data,
      headers: {'Idempotency-Key': idempotencyKey},
    });
  }

  createReceipt(data: Schemas.ReceiptRequest): Promise<Schemas.Receipt> {
    return this.sendRequest('POST', '/receipts', {data});
  }

  getReceipt(receiptId: string): Promise<Schemas.Receipt> {
    return this.sendRequest('GET', `/receipts/${receiptId}`);
  }

  emailReceipt(
    receiptId: string,
    data: Schemas.ReceiptEmailRequest,
  ): Promise<Schemas.Receipt> {
    return this.sendRequest('POST', `/receipts/${receiptId}/email`, {data});
  }

  // Pull lists

  getPullList(branchId: string): Promise<Schemas.PullList> {
    return this.sendRequest('GET', '/pulllists', {params: {branchId}});
  }

  setPulledMark(holdId: string, pulled: boolean): Promise<Schemas.HoldRequest> {
    return this.sendRequest(
      pulled ? 'POST' : 'DELETE',
      `/holds/${holdId}/pulled`,
    );
  }

  forwardHold(
    holdId: string,
    circulationGroupId: string,
  ): Promise<Schemas.HoldRequest> {
    return this.sendRequest('POST', `/holds/${holdId}/forward`, {
      data: {circulationGroupId},
    });
  }

  dismissCancelledHold(holdId: string): Promise<void> {
    return this.sendRequest('POST', `/holds/${holdId}/dismissed`);
  }

  listCirculationGroups(): Promise<Schemas.CirculationGroup[]> {
    return this.sendRequest('GET', '/circulation-groups');
  }

  // Work sessions

  saveWorkSession(
    workSessionId: string,
    data: Schemas.WorkSessionUpdate,
  ): Promise<Schemas.WorkSession> {
    return this.sendRequest('PUT', `/sessions/${workSessionId}`, {data});
  }

  listWorkSessions(cursor: Cursor): Promise<Schemas.WorkSessionPage> {
    return this.sendRequest('GET', '/sessions', {params: {cursor}});
  }

  submitScans(
    workSessionId: string,
    scans: Schemas.ScanSubmission[],
  ): Promise<Schemas.ScanBatchResult> {
    return this.sendRequest('POST', `/sessions/${workSessionId}/scans`, {
      data: {scans},
    });
  }

  listScans(workSessionId: string, cursor: Cursor): Promise<Schemas.ScanPage> {
    return this.sendRequest('GET', `/sessions/${workSessionId}/scans`, {
      params: {cursor},
    });
  }

  saveReport(
    workSessionId: string,
    data: Schemas.ReportContent,
  ): Promise<Schemas.Report> {
    return this.sendRequest('PUT', `/sessions/${workSessionId}/report`, {data});
  }

  getReport(workSessionId: string): Promise<Schemas.Report> {
    return this.sendRequest('GET', `/sessions/${workSessionId}/report`);
  }
}
