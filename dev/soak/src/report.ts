import { formatCount, formatInteger } from "@dailies/rules/text";

import { FAULTS } from "./faults/registry";
import { INVARIANTS } from "./invariants/registry";
import { OPERATIONS } from "./operations/registry";
import type { SoakResult } from "./run-soak";

const COUNT_WIDTH = 8;
const MAX_DETAIL_COUNT = 3;

function formatRow(count: number, label: string): string {
  return `${formatInteger(count).padStart(COUNT_WIDTH)}  ${label}`;
}

function countEqual(values: string[], expected: string): number {
  return values.filter((value) => value === expected).length;
}

function summariseOperations({ operations }: SoakResult) {
  return [...new Set(OPERATIONS.map(({ name }) => name))].map((name) => {
    const outcomes = operations
      .filter((result) => result.name === name)
      .map(({ outcome }) => outcome);
    const failures = [...new Set(outcomes)]
      .filter((outcome) => outcome !== "ok")
      .map((outcome) => `${outcome} ${countEqual(outcomes, outcome)}`);
    return { name, successCount: countEqual(outcomes, "ok"), failures };
  });
}

/** Lists the transitions that never happened and the operations that never succeeded. */
export function listZeroCounts(result: SoakResult): string[] {
  return [
    ...[...result.transitionCounts].filter(([, count]) => count === 0).map(([name]) => name),
    ...summariseOperations(result)
      .filter(({ successCount }) => successCount === 0)
      .map(({ name }) => name),
  ];
}

function formatViolations({ violations }: SoakResult): string[] {
  const rules = new Set([...Object.keys(INVARIANTS), ...violations.map(({ rule }) => rule)]);
  return [...rules].flatMap((rule) => {
    const details = violations
      .filter((violation) => violation.rule === rule)
      .map(({ detail }) => `${" ".repeat(COUNT_WIDTH + 4)}${detail}`);
    return [formatRow(details.length, rule), ...details.slice(0, MAX_DETAIL_COUNT)];
  });
}

export function formatReport(result: SoakResult): string {
  const { operations, faultNames, transitionCounts, violations, trafficDurationMs } = result;
  const operationsPerSecond = Math.round((operations.length * 1000) / trafficDurationMs);
  return [
    "Operations that succeeded (and other outcomes)",
    ...summariseOperations(result).map(({ name, successCount, failures }) =>
      formatRow(successCount, failures.length > 0 ? `${name} (${failures.join(", ")})` : name),
    ),
    "\nFaults",
    ...FAULTS.map(({ name }) => formatRow(countEqual(faultNames, name), name)),
    "\nTransitions",
    ...[...transitionCounts].map(([name, count]) => formatRow(count, name)),
    "\nViolations",
    ...formatViolations(result),
    "",
    ...listZeroCounts(result).map((name) => `Count is zero: ${name}`),
    `${formatCount(operations.length, "operation")} at ${operationsPerSecond} per second, ` +
      `${formatCount(faultNames.length, "fault")}, ${formatCount(violations.length, "violation")}`,
  ].join("\n");
}
