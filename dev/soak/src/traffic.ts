import { EventEmitter, once } from "node:events";

import { HOUR_MS } from "@dailies/rules/dates";

import type { HttpResponse } from "./cluster/http";
import { advanceClock } from "./cluster/settle";
import type { Market } from "./market/market";
import { replenishPopulation } from "./market/population";
import { pickInput } from "./operations/pick-input";
import { OPERATIONS } from "./operations/registry";

const WORKER_COUNT = 12;
const OPERATIONS_PER_CLOCK_STEP = 60;
const CLOCK_STEP_MS = 2 * HOUR_MS;

const WEIGHTED_OPERATIONS = OPERATIONS.flatMap((operation) =>
  Array.from({ length: operation.weight }, () => operation),
);

export interface OperationResult {
  name: string;
  /** "ok", "connection_error", or the code of an error response. */
  outcome: string;
}

export type Traffic = ReturnType<typeof startTraffic>;

function getOutcome({ status, errorCode }: HttpResponse): string {
  if (status === 0) return "connection_error";
  return status < 400 ? "ok" : (errorCode ?? `status_${status}`);
}

/** Runs random operations from concurrent workers until `stop` is called. */
export function startTraffic(market: Market, onProgress?: (operationCount: number) => void) {
  const results: OperationResult[] = [];
  const events = new EventEmitter();
  const stopController = new AbortController();

  async function runWorker(): Promise<void> {
    while (!stopController.signal.aborted) {
      const operation = market.random.pickItem(WEIGHTED_OPERATIONS);
      const input = await pickInput(market, operation);
      if (!input) continue;
      const response = await operation.run(input);
      const operationCount = results.push({ name: operation.name, outcome: getOutcome(response) });
      events.emit("operation");
      onProgress?.(operationCount);
      if (operationCount % OPERATIONS_PER_CLOCK_STEP === 0) {
        await replenishPopulation(market);
        await advanceClock(market.cluster, CLOCK_STEP_MS);
      }
    }
  }

  const workers = Array.from({ length: WORKER_COUNT }, runWorker);
  // Aborting rejects `waitForOperations`, and `stop` then throws the worker's error.
  Promise.all(workers).catch(() => stopController.abort());

  return {
    results,
    /** Resolves once `count` more operations have finished. */
    async waitForOperations(count: number): Promise<void> {
      const targetCount = results.length + count;
      while (results.length < targetCount) {
        await once(events, "operation", { signal: stopController.signal });
      }
    },
    async stop(): Promise<void> {
      stopController.abort();
      await Promise.all(workers);
    },
  };
}
