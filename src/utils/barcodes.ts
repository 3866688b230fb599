const CODABAR_WITH_START_AND_STOP = /^[A-D]([\d$:/.+-]+)[A-D]$/i;

function removeCodabarLetters(barcode: string): string {
  return barcode.replace(CODABAR_WITH_START_AND_STOP, '$1');
}

export function matchesBarcode(
  expectedBarcode: string,
  scannedBarcode: string,
): boolean {
  return [scannedBarcode, removeCodabarLetters(scannedBarcode)].includes(
    expectedBarcode,
  );
}

/** Looks up the exact `barcode`, then `barcode` without Codabar start and stop letters. */
export function findByBarcode<T>(
  valuesByBarcode: ReadonlyMap<string, T>,
  barcode: string,
): T | undefined {
  return (
    valuesByBarcode.get(barcode) ??
    valuesByBarcode.get(removeCodabarLetters(barcode))
  );
}

export function isIsbn13(barcode: string): boolean {
  if (!/^97[89]\d{10}$/.test(barcode)) {
    return false;
  }
  const checksum = [...barcode].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0;
}
