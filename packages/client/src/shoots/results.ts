import type { PencilResult } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { getGradeName } from "@dailies/rules/roles";

const RESULT_TAGS = {
  offered: { label: "Offered", tone: "primary" },
  released: { label: "Released", tone: "neutral" },
  refused: { label: "Not done", tone: "danger" },
} as const;

/** Example: "11 offered, 1 not done". */
export function summariseResults(results: PencilResult[]): string {
  return Object.entries(RESULT_TAGS)
    .flatMap(([outcome, { label }]) => {
      const count = results.filter((result) => result.outcome === outcome).length;
      return count > 0 ? `${count} ${label.toLowerCase()}` : [];
    })
    .join(", ");
}

/** Lists the results that have a problem first. */
export function listResultRows(results: PencilResult[], today: IsoDate) {
  const orderedResults = [
    ...results.filter((result) => result.problem),
    ...results.filter((result) => !result.problem),
  ];
  return orderedResults.map(({ crew, grade, outcome, dates, problem }, index) => ({
    key: String(index),
    name: crew?.displayName ?? "Crew member",
    detail: `${getGradeName(grade)} · ${problem?.message ?? summariseDates(dates, today)}`,
    tag: RESULT_TAGS[outcome],
  }));
}

export type ResultRow = ReturnType<typeof listResultRows>[number];

export type ShowResults = (results: PencilResult[]) => void;
