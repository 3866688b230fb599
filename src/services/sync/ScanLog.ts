import type {Item} from '../../types/api';
import type {Scan} from '../../types/operations';

function addToCount<Key>(
  counts: Map<Key, number>,
  key: Key,
  amount: number,
): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** The scans of one work session, with running totals, so that a scan costs constant time. */
export class ScanLog {
  readonly scansById = new Map<string, Scan>();
  readonly latestScansByBarcode = new Map<string, Scan>();
  readonly scanCountsByDate = new Map<string, number>();
  private readonly scanCountsByResult = new Map<Scan['result'], number>();
  private readonly barcodeCountsByResult = new Map<Scan['result'], number>();
  private snapshot: Scan[] | undefined;
  lastScan: Scan | undefined;

  /** Returns the scans in submission order. The array is the same until the log changes. */
  listScans(): readonly Scan[] {
    this.snapshot ??= [...this.scansById.values()];
    return this.snapshot;
  }

  listItems(): Item[] {
    return this.listScans().flatMap(scan => scan.item ?? []);
  }

  countInHouseUses(): number {
    return this.scansById.size - (this.scanCountsByResult.get('notFound') ?? 0);
  }

  /** Returns the number of barcodes whose latest scan has `result`. */
  countBarcodes(result: Scan['result']): number {
    return this.barcodeCountsByResult.get(result) ?? 0;
  }

  /** Appends `scan`, or replaces the scan that has its id. */
  setScan(scan: Scan): void {
    const replacedScan = this.scansById.get(scan.id);
    if (replacedScan) {
      addToCount(this.scanCountsByResult, replacedScan.result, -1);
    } else {
      addToCount(this.scanCountsByDate, scan.dateKey, 1);
    }
    addToCount(this.scanCountsByResult, scan.result, 1);
    this.scansById.set(scan.id, scan);
    this.snapshot = undefined;
    if (scan.sequenceNumber >= (this.lastScan?.sequenceNumber ?? 0)) {
      this.lastScan = scan;
    }

    // The server removes Codabar start and stop letters, which changes a scan's barcode.
    if (replacedScan && replacedScan.barcode !== scan.barcode) {
      this.removeFromBarcodeIndex(replacedScan);
    }
    this.addToBarcodeIndex(scan);
  }

  private addToBarcodeIndex(scan: Scan): void {
    const latestScan = this.latestScansByBarcode.get(scan.barcode);
    if (latestScan && latestScan.sequenceNumber > scan.sequenceNumber) {
      return;
    }
    if (latestScan) {
      addToCount(this.barcodeCountsByResult, latestScan.result, -1);
    }
    addToCount(this.barcodeCountsByResult, scan.result, 1);
    this.latestScansByBarcode.set(scan.barcode, scan);
  }

  private removeFromBarcodeIndex(scan: Scan): void {
    if (this.latestScansByBarcode.get(scan.barcode) === scan) {
      addToCount(this.barcodeCountsByResult, scan.result, -1);
      this.latestScansByBarcode.delete(scan.barcode);
    }
  }
}
