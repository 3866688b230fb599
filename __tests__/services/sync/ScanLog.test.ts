import {ScanLog} from '../../../src/services/sync/ScanLog';
import type {Scan} from '../../../src/types/operations';
import {buildItem, buildScans} from '../../support/builders';

const [FIRST_SCAN, SECOND_SCAN] = buildScans([
  buildItem('1'),
  buildItem('1'),
]) as [Scan, Scan];

function createScanLog(...scans: Scan[]) {
  const scanLog = new ScanLog();
  scans.forEach(scan => scanLog.setScan(scan));
  return scanLog;
}

it('counts a barcode by its latest result', () => {
  const scanLog = createScanLog(
    {...FIRST_SCAN, result: 'missing'},
    {...SECOND_SCAN, result: 'present'},
  );

  expect([
    scanLog.countBarcodes('missing'),
    scanLog.countBarcodes('present'),
  ]).toEqual([0, 1]);
});

it('keeps the latest mark when an earlier one is acknowledged', () => {
  const scanLog = createScanLog(FIRST_SCAN, SECOND_SCAN, {...FIRST_SCAN});

  expect(scanLog.latestScansByBarcode.get('1')).toBe(SECOND_SCAN);
});

it('counts a barcode once after the server removes its Codabar letters', () => {
  const scanLog = createScanLog(
    FIRST_SCAN,
    {...SECOND_SCAN, barcode: 'A1B'},
    SECOND_SCAN,
  );

  expect([...scanLog.latestScansByBarcode.keys()]).toEqual(['1']);
});
