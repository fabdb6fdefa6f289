import Papa from 'papaparse';

// Rows are arrays of text, numbers and nulls. Numbers must be passed as numbers, or "-5" is escaped like a formula.

const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

export const CSV_NEWLINE = '\r\n';

const unparse = (rows) => Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: CSV_NEWLINE });

export const toCsv = (rows) => BYTE_ORDER_MARK + unparse(rows) + CSV_NEWLINE;

/** Neighbouring cells of a CSV line, for a long file in which the same ones recur. */
export const toCsvCells = (cells) => unparse([cells]);

function columnWidths(rows) {
  const widths = [];
  for (const row of rows.slice(0, 200)) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(widths[index] ?? 10, String(cell ?? '').length + 2);
    });
  }
  return widths.map((width) => ({ width: Math.min(width, 60) }));
}

/** A workbook of `{name, rows}` sheets, each with its first row as a bold, pinned heading. */
export async function toXlsx(sheets) {
  // Slow to load, and most job threads never need it.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  return writeXlsxFile(
    sheets.map(({ name, rows }) => ({
      sheet: name,
      columns: columnWidths(rows),
      stickyRowsCount: 1,
      data: [rows[0].map((value) => ({ value, fontWeight: 'bold' })), ...rows.slice(1)],
    })),
  ).toBuffer();
}
