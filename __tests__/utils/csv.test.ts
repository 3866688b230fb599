import {formatCsv} from '../../src/utils/csv';

it('starts with a byte-order mark', () => {
  expect(formatCsv([['a', 'b']])).toBe('\ufeff"a","b"\r\n');
});

it('quotes separators, quotes and line breaks', () => {
  expect(formatCsv([['a, "b"\nc']])).toContain('"a, ""b""\nc"');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])('keeps %j as text', cell => {
  expect(formatCsv([[cell]])).toContain(`"'${cell}"`);
});
