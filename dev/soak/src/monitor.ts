/** The kinds of failure that a fault can cause a client to see. */
export type FailureKind = "connection_error" | "server_error";

export interface Violation {
  rule: string;
  detail: string;
}

export type Monitor = ReturnType<typeof createMonitor>;

/** Collects violations during a run, and tracks which failures the active fault explains. */
export function createMonitor() {
  const violations: Violation[] = [];
  const windowCounts: Record<FailureKind, number> = { connection_error: 0, server_error: 0 };
  let allowedFailure: FailureKind | undefined;

  return {
    violations,
    reportViolation(rule: string, detail: string | object): void {
      violations.push({
        rule,
        detail: typeof detail === "string" ? detail : JSON.stringify(detail),
      });
    },
    /** Opens a fault window for failures of `kind` until `work` settles. */
    async allowFailures(kind: FailureKind, work: () => Promise<void>): Promise<void> {
      allowedFailure = kind;
      windowCounts[kind] += 1;
      try {
        await work();
      } finally {
        allowedFailure = undefined;
      }
    },
    isFailureAllowed: (kind: FailureKind) => allowedFailure === kind,
    /** Call it before a request. Its result tells whether a fault window overlapped the request. */
    trackWindows() {
      const initialFailure = allowedFailure;
      const initialCounts = { ...windowCounts };
      return (kind: FailureKind) =>
        initialFailure === kind || windowCounts[kind] > initialCounts[kind];
    },
  };
}
