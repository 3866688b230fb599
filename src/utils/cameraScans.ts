import type {DetectedCode} from '../types/device';
import {isIsbn13} from './barcodes';

/** A label must be out of view for this long before it counts as a new scan. */
export const RESCAN_DELAY_MS = 2_000;

function compareCodes(left: DetectedCode, right: DetectedCode): number {
  return (
    Number(isIsbn13(left.value)) - Number(isIsbn13(right.value)) ||
    left.centerDistance - right.centerDistance
  );
}

/** Converts the camera's per-frame detections to one scan per label. */
export class CameraScanFilter {
  private readonly lastSeenMsByBarcode = new Map<string, number>();

  /** Returns the barcode to process for this frame, if there is a new one. */
  selectBarcode(
    codes: readonly DetectedCode[],
    nowMs: number,
  ): string | undefined {
    this.trackScannedLabels(codes, nowMs);
    const barcode = [...codes].sort(compareCodes)[0]?.value;
    if (barcode === undefined || this.lastSeenMsByBarcode.has(barcode)) {
      return undefined;
    }
    const isIsbnOfScannedItem =
      isIsbn13(barcode) && this.hasRecentLibraryLabel();
    this.lastSeenMsByBarcode.set(barcode, nowMs);
    return isIsbnOfScannedItem ? undefined : barcode;
  }

  /** Records which scanned labels are still in view, without selecting a new one. */
  trackScannedLabels(codes: readonly DetectedCode[], nowMs: number): void {
    for (const [barcode, lastSeenMs] of this.lastSeenMsByBarcode) {
      if (nowMs - lastSeenMs >= RESCAN_DELAY_MS) {
        this.lastSeenMsByBarcode.delete(barcode);
      } else if (codes.some(code => code.value === barcode)) {
        this.lastSeenMsByBarcode.set(barcode, nowMs);
      }
    }
  }

  private hasRecentLibraryLabel(): boolean {
    return [...this.lastSeenMsByBarcode.keys()].some(
      barcode => !isIsbn13(barcode),
    );
  }
}
