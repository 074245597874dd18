import Papa from "papaparse";

/** Matches a cell that a spreadsheet would evaluate, other than a negative amount. */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

/** Maps each column's heading to the function that returns its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

export function formatCsvPounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

export function createCsvFile<Row>(fileName: string, columns: CsvColumns<Row>, rows: Row[]): File {
  const records = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
  const csv = Papa.unparse([Object.keys(columns), ...records], { escapeFormulae: FORMULA_PATTERN });
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return new File([Papa.BYTE_ORDER_MARK, csv], fileName, { type: "text/csv;charset=utf-8" });
}
