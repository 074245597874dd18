import type { RateCardPreview, RateMinimum } from "@dailies/api/rate-minimums";
import type { IsoDate } from "@dailies/rules/dates";
import { getGradeName } from "@dailies/rules/roles";

import { InvalidFieldError } from "../../refusal";
import { createDateParser, describeDateOrder } from "./dates";
import { parseRate } from "./rates";
import { type CardRecord, listRecords } from "./records";
import { parseRole } from "./roles";
import { RowError } from "./row-error";
import { readTable } from "./table";

interface ParsedRecord {
  line: number;
  minimum: RateMinimum;
}

function parseRecord(
  record: CardRecord,
  parseDate: (text: string) => IsoDate,
  defaultDate: IsoDate | undefined,
): RateMinimum {
  if (record.hasExtraCells) {
    throw new RowError(
      "This row has more cells than there are headings. Put quotes around an amount with a comma.",
    );
  }
  const { department, grade } = parseRole(record.role, record.department, record.section);
  const minDayRatePence = parseRate(record.rate, grade.name);
  const effectiveFrom = record.date === "" ? defaultDate : parseDate(record.date);
  if (!effectiveFrom) {
    throw new RowError(`${grade.name} has no date. Choose a start date for such rows.`);
  }
  return { department: department.id, grade: grade.id, minDayRatePence, effectiveFrom };
}

/** Keeps the first of identical rows, and none of the rows that disagree on a role and date. */
function resolveDuplicates(parsedRecords: ParsedRecord[]) {
  const rows: RateMinimum[] = [];
  const conflicts: RateCardPreview["problems"] = [];
  for (const { line, minimum } of parsedRecords) {
    const duplicates = parsedRecords.filter(
      (other) =>
        other.minimum.grade === minimum.grade &&
        other.minimum.effectiveFrom === minimum.effectiveFrom,
    );
    const conflict = duplicates.find(
      (other) => other.minimum.minDayRatePence !== minimum.minDayRatePence,
    );
    if (conflict) {
      const message = `${getGradeName(minimum.grade)} has a different rate for the same date on line ${conflict.line}.`;
      conflicts.push({ line, message });
    } else if (duplicates[0]?.line === line) {
      rows.push(minimum);
    }
  }
  return { rows, conflicts };
}

/** Reads a CSV rate card. `defaultDate` applies to rows without a date of their own. */
export function parseRateCard(content: Buffer, defaultDate?: IsoDate): RateCardPreview {
  const records = listRecords(readTable(content));
  if (records.length === 0) {
    throw new InvalidFieldError("file", "That card has headings but no rates.");
  }
  const dateCells = records.map((record) => record.date).filter(Boolean);
  if (dateCells.length === 0 && !defaultDate) {
    throw new InvalidFieldError(
      "effectiveFrom",
      "This card has no dates. Choose the date that its rates start.",
    );
  }

  const parseDate = createDateParser(dateCells);
  const parsedRecords: ParsedRecord[] = [];
  const problems: RateCardPreview["problems"] = [];
  let dateNote: string | undefined;
  for (const record of records) {
    try {
      parsedRecords.push({
        line: record.line,
        minimum: parseRecord(record, parseDate, defaultDate),
      });
      dateNote ??= describeDateOrder(record.date);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ line: record.line, message: error.message });
    }
  }

  const { rows, conflicts } = resolveDuplicates(parsedRecords);
  return {
    rows,
    problems: [...problems, ...conflicts].sort((first, second) => first.line - second.line),
    dateNote: dateNote ?? null,
  };
}
