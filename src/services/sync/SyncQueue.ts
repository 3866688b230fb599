import type {ScanEntry} from '../../types/api';
import type {Operation, Scan} from '../../types/operations';
import {getRetryDelayMs} from '../../utils/backoff';
import {type AppError, convertToAppError} from '../../utils/errors';
import type {OperationUploader} from './OperationUploader';
import type {Stores} from './stores';

/** Small enough for a slow library system to answer within the request timeout. */
export const SCAN_BATCH_SIZE = 50;
/** After this time the user has put the item down, so its exception is announced as late. */
export const SCAN_RESULT_TIMEOUT_MS = 3_000;

/** `isLate` is true if no screen is waiting to show the result. */
function applyScanEntry(scan: Scan, entry: ScanEntry, isLate: boolean): Scan {
  const {barcode, result, exceptionType} = entry;
  // An item that is marked missing is not on the shelf, so there is nothing to pull.
  const isNewException =
    exceptionType !== null && !scan.exceptionType && result !== 'missing';
  return {
    ...scan,
    status: 'acknowledged',
    barcode,
    result,
    exceptionType,
    item: scan.isItemFinal ? scan.item : entry.item,
    clearedStatus: scan.clearedStatus ?? entry.clearedStatus,
    hasLateException: isLate && isNewException,
  };
}

/** Uploads one account's pending operations in order, and retries with backoff. */
export class SyncQueue {
  isSending = false;
  /** Scans acknowledged since the queue was last empty. */
  sentScanCount = 0;
  /** The error of the last attempt, if it failed. */
  lastError: AppError | undefined;
  private isEnabled = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly resultListenersByScanId = new Map<
    string,
    (scan: Scan) => void
  >();

  constructor(
    private readonly stores: Stores,
    private readonly uploader: OperationUploader,
  ) {
    stores.changes.addListener(() => {
      if (!this.lastError) {
        this.flushQueue();
      }
    });
  }

  /** Whether a new operation is expected to reach the server at once. */
  get isConnected(): boolean {
    return this.isEnabled && !this.lastError;
  }

  /** The queue sends only while it is enabled: online, with its owner signed in. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    this.lastError = undefined;
    clearTimeout(this.retryTimer);
    this.stores.changes.notifyListeners();
  }

  /** Sends the pending operations now, without waiting for a scheduled retry. Never rejects. */
  async flushQueue(): Promise<void> {
    if (this.isSending || !this.getNextOperation()) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    this.stores.changes.notifyListeners();
    try {
      for (
        let operation = this.getNextOperation();
        operation;
        operation = this.getNextOperation()
      ) {
        await this.sendBatch(operation);
        this.failureCount = 0;
        this.lastError = undefined;
      }
      this.sentScanCount = 0;
    } catch (error) {
      this.scheduleRetry(convertToAppError(error));
    }
    this.isSending = false;
    this.stores.changes.notifyListeners();
  }

  /** Resolves with the acknowledged scan, or with `scan` itself if the server does not answer soon. */
  waitForScanResult(scan: Scan): Promise<Scan> {
    if (!this.isConnected) {
      return Promise.resolve(scan);
    }
    return new Promise(resolve => {
      const resolveResult = (result: Scan): void => {
        clearTimeout(timer);
        this.resultListenersByScanId.delete(scan.id);
        resolve(result);
      };
      const timer = setTimeout(
        () => this.resultListenersByScanId.get(scan.id)?.(scan),
        SCAN_RESULT_TIMEOUT_MS,
      );
      this.resultListenersByScanId.set(scan.id, resolveResult);
    });
  }

  /** The cancelled waits never resolve. */
  cancelScanResultWaits(): void {
    this.resultListenersByScanId.clear();
  }

  private getNextOperation(): Operation | undefined {
    return this.isEnabled
      ? this.stores.operations.pendingOperations.values().next().value
      : undefined;
  }

  /** Returns the consecutive scans of one work session at the head of the queue. */
  private getScanBatch(workSessionId: string): Scan[] {
    const scans: Scan[] = [];
    for (const operation of this.stores.operations.pendingOperations.values()) {
      if (
        operation.type !== 'scan' ||
        operation.workSessionId !== workSessionId ||
        scans.length === SCAN_BATCH_SIZE
      ) {
        break;
      }
      scans.push(operation);
    }
    return scans;
  }

  private async sendBatch(firstOperation: Operation): Promise<void> {
    if (firstOperation.type === 'scan') {
      const scans = this.getScanBatch(firstOperation.workSessionId);
      await this.runUpload(scans, async () => {
        const entriesById = await this.uploader.uploadScans(
          firstOperation.workSessionId,
          scans,
        );
        await this.acknowledgeScans(scans, entriesById);
      });
    } else {
      await this.runUpload([firstOperation], async () => {
        await this.uploader.uploadOperation(firstOperation);
        await this.stores.operations.removeOperations([firstOperation]);
      });
    }
  }

  /** Marks `batch` as rejected if the server refuses it permanently, and rethrows other errors. */
  private async runUpload(
    batch: readonly Operation[],
    uploadBatch: () => Promise<void>,
  ): Promise<void> {
    try {
      await uploadBatch();
    } catch (cause) {
      const error = convertToAppError(cause);
      if (error.isRetryable || error.isUnauthorized) {
        throw error;
      }
      await this.stores.operations.saveOperations(
        batch.map(operation => ({
          ...operation,
          status: 'rejected',
          rejectionCode: error.code,
        })),
      );
    }
  }

  private async acknowledgeScans(
    scans: readonly Scan[],
    entriesById: Map<string, ScanEntry>,
  ): Promise<void> {
    const acknowledgedScans: Scan[] = [];
    for (const scan of scans) {
      const entry = entriesById.get(scan.id);
      if (entry) {
        const resultListener = this.resultListenersByScanId.get(scan.id);
        const acknowledgedScan = applyScanEntry(scan, entry, !resultListener);
        resultListener?.(acknowledgedScan);
        acknowledgedScans.push(acknowledgedScan);
      }
    }
    this.sentScanCount += acknowledgedScans.length;
    await this.stores.operations.saveOperations(acknowledgedScans);
  }

  /** After HTTP 401 no retry is scheduled: the next sign-in creates a new queue. */
  private scheduleRetry(error: AppError): void {
    this.lastError = error;
    this.failureCount += 1;
    if (this.isEnabled && !error.isUnauthorized) {
      this.retryTimer = setTimeout(
        () => this.flushQueue(),
        getRetryDelayMs(this.failureCount),
      );
    }
  }
}
