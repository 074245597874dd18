import { formatList } from "@dailies/rules/text";

import { InvalidFieldError } from "../../refusal";
import { quoteCell } from "./row-error";

/** Cell indexes. */
export interface Columns {
  role: number | undefined;
  rate: number | undefined;
  department: number | undefined;
  date: number | undefined;
  columnCount: number;
}

interface HeadingRule {
  label: string;
  /** In order of preference. The first pattern that matches any heading decides. */
  patterns: RegExp[];
  exclusions?: RegExp[];
}

const ROLE_RULE: HeadingRule = {
  label: "role",
  patterns: [/\b(role|grade|position)s?\b/, /\b(job|title|occupation)s?\b/],
  exclusions: [/\b(rate|code|id|notes?)\b/],
};
const RATE_RULE: HeadingRule = {
  label: "minimum day rate",
  patterns: [/\b(min|minimum|floor)\b/, /\b(day|daily)\b/, /\b(rate|fee|pay|price|amount|gbp)s?\b/],
  exclusions: [
    /\b(hourly|per hour|min(imum)? hours|(?<!\d )hrs?|p h|half|week|weekly|wk|(?<!\d )[5-7] ?days?)\b/,
    /\b(overtime|ot|kit|rest day|[67]th|sixth|seventh)\b/,
    /^(min |minimum )?(night|prep|recce|travel|(bank )?holiday)\b(?!.*\b(shoot|inclusive)\b)/,
    /\b(max|maximum|pence|date|effective|valid|role|grade)\b/,
  ],
};
const DEPARTMENT_RULE: HeadingRule = { label: "department", patterns: [/\b(department|dept)s?\b/] };
const DATE_RULE: HeadingRule = {
  label: "start date",
  patterns: [
    /\b(effective|valid|starts?|starting|applies|since|as of|w ?e ?f)\b|^(date )?from\b/,
    /\bdate\b/,
  ],
  exclusions: [/\b(to|until|ends?|expiry|expires|review|updated)\b/],
};

/** Names an extra that a day rate leaves out, so it does not make the column that extra's. */
const EXCLUDED_EXTRA =
  / (ex|exc(l|luding|ludes)?|before|no) (kit|overtime|ot|travel)\b| (overtime|ot) after\b/g;

/** Example: "minDayRate_(£, excl. kit)" gives "min day rate". */
function normaliseHeading(heading: string): string {
  return heading
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .replace(EXCLUDED_EXTRA, "")
    .trim();
}

function listMatchingIndexes(
  cells: string[],
  { patterns, exclusions = [] }: HeadingRule,
): number[] {
  const headings = cells.map(normaliseHeading);
  for (const pattern of patterns) {
    const indexes = headings.flatMap((heading, index) =>
      pattern.test(heading) && !exclusions.some((exclusion) => exclusion.test(heading))
        ? [index]
        : [],
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

function findColumnIndex(cells: string[], rule: HeadingRule): number | undefined {
  const indexes = listMatchingIndexes(cells, rule);
  if (indexes.length <= 1) return indexes[0];
  const headings = formatList(indexes.slice(0, 2).map((index) => quoteCell(cells[index] ?? "")));
  throw new InvalidFieldError(
    "file",
    `The columns ${headings} could each be the ${rule.label}. Rename or remove one of them.`,
  );
}

export function isRoleHeading(cell: string): boolean {
  return listMatchingIndexes([cell], ROLE_RULE).length > 0;
}

export function isHeaderRow(cells: string[]): boolean {
  return (
    cells.length > 1 &&
    cells.some(isRoleHeading) &&
    listMatchingIndexes(cells, RATE_RULE).length > 0
  );
}

export function readColumns(headerCells: string[]): Columns {
  return {
    role: findColumnIndex(headerCells, ROLE_RULE),
    rate: findColumnIndex(headerCells, RATE_RULE),
    department: findColumnIndex(headerCells, DEPARTMENT_RULE),
    date: findColumnIndex(headerCells, DATE_RULE),
    columnCount: headerCells.length,
  };
}
