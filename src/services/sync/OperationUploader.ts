import type {HoldRequest, ScanEntry, ScanSubmission} from '../../types/api';
import type {
  Operation,
  PulledMarkOperation,
  Scan,
} from '../../types/operations';
import type {WorkSessionHeader} from '../../types/workSessions';
import {AppError, convertToAppError} from '../../utils/errors';
import {isShelvedAt} from '../../utils/items';
import {findItemsInOrder} from '../../utils/reportRows';
import {createReportContent} from '../../utils/reports';
import {MARKS} from '../../utils/shelfReading';
import type {Api} from '../api';
import {fetchShelfRange} from './itemListDownloads';
import {buildReport, type Stores} from './stores';

/** A captive portal also answers 200, so only an echoed id acknowledges an operation. */
function requireEchoedId(actualId: string, expectedId: string): void {
  if (actualId !== expectedId) {
    throw new AppError('unexpected_response');
  }
}

function createScanSubmission({
  id,
  barcode,
  scannedAt,
  result,
}: Scan): ScanSubmission {
  return {id, barcode, scannedAt, result: MARKS.find(mark => mark === result)};
}

/** Sends operations to the server. A method resolves only if the server acknowledged. */
export class OperationUploader {
  constructor(
    private readonly api: Api,
    private readonly stores: Stores,
    private readonly onHoldUpdated: (
      holdId: string,
      hold: HoldRequest | null,
    ) => void,
  ) {}

  /** Returns the server's entries by scan id. At least one of `scans` has an entry. */
  async uploadScans(
    workSessionId: string,
    scans: readonly Scan[],
  ): Promise<Map<string, ScanEntry>> {
    const response = await this.api.submitScans(
      workSessionId,
      scans.map(createScanSubmission),
    );
    const entriesById = new Map(response.scans.map(entry => [entry.id, entry]));
    if (!scans.some(scan => entriesById.has(scan.id))) {
      throw new AppError('unexpected_response');
    }
    return entriesById;
  }

  uploadOperation(operation: Exclude<Operation, Scan>): Promise<void> {
    switch (operation.type) {
      case 'workSession':
        return this.uploadWorkSession(operation.workSession);
      case 'pulledMark':
        return this.uploadPulledMark(operation);
      case 'report':
        return this.uploadReport(
          this.stores.workSessions.getWorkSession(operation.workSessionId),
        );
    }
  }

  private async uploadWorkSession({
    id,
    ...update
  }: WorkSessionHeader): Promise<void> {
    const workSession = await this.api.saveWorkSession(id, update);
    requireEchoedId(workSession.id, id);
  }

  private async uploadPulledMark({
    holdId,
    pulled,
  }: PulledMarkOperation): Promise<void> {
    try {
      const hold = await this.api.setPulledMark(holdId, pulled);
      requireEchoedId(hold.id, holdId);
      this.onHoldUpdated(holdId, hold);
    } catch (error) {
      // A hold that has left the pull list, usually by check-in, needs no mark.
      if (convertToAppError(error).code !== 'hold_closed') {
        throw error;
      }
      this.onHoldUpdated(holdId, null);
    }
  }

  private async uploadReport(workSession: WorkSessionHeader): Promise<void> {
    if (workSession.kind === 'inventory') {
      await this.refreshScannedRange(workSession);
    }
    const content = createReportContent(
      buildReport(this.stores, workSession),
      new Date().toISOString(),
    );
    const report = await this.api.saveReport(workSession.id, content);
    requireEchoedId(report.sessionId, workSession.id);
  }

  /**
   * Reloads the scanned range, so that Not seen uses current statuses. The stored list is kept
   * if the range's first item has since been moved or deleted.
   */
  private async refreshScannedRange(
    workSession: WorkSessionHeader,
  ): Promise<void> {
    const itemsInOrder = findItemsInOrder(
      workSession,
      this.stores.operations.getScanLog(workSession.id).listScans(),
    );
    const firstItem = itemsInOrder.at(0);
    const lastItem = itemsInOrder.at(-1);
    if (!firstItem || !lastItem) {
      return;
    }
    try {
      const items = await fetchShelfRange(this.api, firstItem, lastItem);
      if (items.some(item => isShelvedAt(item, workSession))) {
        await this.stores.itemLists.replaceItems(workSession.id, items);
      }
    } catch (error) {
      if (convertToAppError(error).code !== 'item_not_found') {
        throw error;
      }
    }
  }
}
