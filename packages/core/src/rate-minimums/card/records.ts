import type { Department } from "@dailies/rules/roles";

import { type Columns, isHeaderRow, isRoleHeading, readColumns } from "./columns";
import { findDepartment, findRole } from "./roles";
import type { TableRow } from "./table";

/** The text of a row that should hold a minimum. A missing column gives an empty string. */
export interface CardRecord {
  line: number;
  role: string;
  rate: string;
  department: string;
  date: string;
  section: Department | undefined;
  hasExtraCells: boolean;
}

function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? "" : (cells[index] ?? "");
}

/** Recognises a later header even without a day rate column, as above a table of weekly rates. */
function isTableStart(cells: string[], columns: Columns): boolean {
  const roleCell = getCell(cells, columns.role);
  const hasAmount = cells.some((cell) => /\d{3}/.test(cell));
  const hasSeveralCells = cells.filter(Boolean).length > 1;
  return (
    hasSeveralCells &&
    !hasAmount &&
    !findRole(roleCell) &&
    (isRoleHeading(roleCell) || isHeaderRow(cells))
  );
}

/** A lone cell is a title or a footnote, unless it starts with a role: "Gaffer", "Gaffer £400". */
function isCaption(text: string): boolean {
  const [leadingText = ""] = text.split(/[£,;|]| \d\d/, 1);
  return findDepartment(text) !== undefined || findRole(leadingText) === undefined;
}

/** Drops header, blank, section and footnote rows. The first of `rows` is a header. */
export function listRecords(rows: TableRow[]): CardRecord[] {
  const records: CardRecord[] = [];
  let columns: Columns | undefined;
  let section: Department | undefined;

  for (const { line, cells } of rows) {
    if (!columns || isTableStart(cells, columns)) {
      columns = readColumns(cells);
      continue;
    }
    const texts = {
      role: getCell(cells, columns.role),
      rate: getCell(cells, columns.rate),
      department: getCell(cells, columns.department),
      date: getCell(cells, columns.date),
    };
    const [firstText, ...otherTexts] = Object.values(texts).filter(Boolean);
    if (firstText === undefined) continue;
    if (otherTexts.length === 0 && isCaption(firstText)) {
      section = findDepartment(firstText);
    } else {
      const hasExtraCells = cells.slice(columns.columnCount).some(Boolean);
      records.push({ ...texts, line, section, hasExtraCells });
    }
  }
  return records;
}
