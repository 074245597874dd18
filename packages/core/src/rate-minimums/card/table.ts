import { detect } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";

import { MAX_RATE_CARD_ROW_COUNT } from "@dailies/rules/rate-minimums";
import { formatInteger } from "@dailies/rules/text";

import { InvalidFieldError } from "../../refusal";
import { isHeaderRow } from "./columns";

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

function decodeText(content: Buffer): string {
  const encoding = detect(content) ?? "";
  if (!iconv.encodingExists(encoding)) {
    throw new InvalidFieldError("file", "We can’t read that file. Save it as CSV and try again.");
  }
  return iconv.decode(content, encoding).replace(/\r\r?\n|\r/g, "\n");
}

/** Title rows and "£1,200" mislead a guess by field counts, so the header row decides. */
function findDelimiter(text: string): string {
  const headerDelimiter = DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER }).data.some(
      isHeaderRow,
    ),
  );
  if (headerDelimiter) return headerDelimiter;
  throw new InvalidFieldError(
    "file",
    "We can’t find the column headings. Save the card as CSV, with a row such as: Role, Minimum day rate, Effective from.",
  );
}

/** Returns the header row and every non-empty row after it, with trimmed cells. */
export function readTable(content: Buffer): TableRow[] {
  const text = decodeText(content);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text) });

  const rows: TableRow[] = [];
  let line = 1;
  for (const cells of data) {
    const rowText = cells.join("");
    if (rowText !== "") {
      rows.push({ line, cells: cells.map((cell) => cell.replace(/\s+/g, " ").trim()) });
    }
    line += rowText.split("\n").length;
  }

  const [quoteError] = errors;
  if (quoteError) {
    const message = `Line ${rows[quoteError.row ?? 0]?.line} has a stray quotation mark. Remove it and try again.`;
    throw new InvalidFieldError("file", message);
  }
  if (rows.length > MAX_RATE_CARD_ROW_COUNT) {
    const message = `That card is too long. The limit is ${formatInteger(MAX_RATE_CARD_ROW_COUNT)} rows.`;
    throw new InvalidFieldError("file", message);
  }
  return rows.slice(rows.findIndex(({ cells }) => isHeaderRow(cells)));
}
