const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[=+\-@\t\r]/;

function formatCell(text: string): string {
  // The apostrophe makes a spreadsheet read the cell as text.
  const escapedText = FORMULA_START.test(text) ? `'${text}` : text;
  return `"${escapedText.replace(/"/g, '""')}"`;
}

export function formatCsv(rows: readonly string[][]): string {
  return (
    BYTE_ORDER_MARK +
    rows.map(row => `${row.map(formatCell).join(',')}\r\n`).join('')
  );
}
