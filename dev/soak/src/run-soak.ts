import type { Pool } from "pg";

import { type Cleanup, startCluster } from "./cluster/cluster";
import { settleCluster } from "./cluster/settle";
import type { Fault } from "./faults/fault";
import { storeEvidence } from "./invariants/evidence";
import { checkInvariants } from "./invariants/registry";
import { createMarket, type Market } from "./market/market";
import { createPopulation } from "./market/population";
import { createMonitor, type Violation } from "./monitor";
import { recordMoveNotices } from "./move-notices";
import { createRandom } from "./random";
import { type OperationResult, startTraffic } from "./traffic";
import { countTransitions, recordChanges } from "./transitions";

export interface SoakOptions {
  seed: number;
  /** A minimum: operations continue until the last fault has ended. */
  operationCount: number;
  faults: Fault[];
  userCount: number;
  onProgress?(operationCount: number): void;
}

export interface SoakResult {
  /** The run's database, which stays readable until its cleanups run. */
  pool: Pool;
  operations: OperationResult[];
  trafficDurationMs: number;
  faultNames: string[];
  transitionCounts: Map<string, number>;
  violations: Violation[];
}

/** Injects `faults` one at a time, spread evenly over the operations. */
async function runTraffic(market: Market, { operationCount, faults, onProgress }: SoakOptions) {
  const traffic = startTraffic(market, onProgress);
  const interval = operationCount / (faults.length + 1);
  const faultNames: string[] = [];
  try {
    for (const [index, fault] of faults.entries()) {
      await traffic.waitForOperations((index + 1) * interval - traffic.results.length);
      await fault.inject({ ...market, traffic });
      faultNames.push(fault.name);
    }
    await traffic.waitForOperations(operationCount - traffic.results.length);
  } finally {
    await traffic.stop();
  }
  return { operations: traffic.results, faultNames };
}

/** Runs the soak. The caller must pass `cleanups` to `runCleanups`, also after a rejection. */
export async function runSoak(options: SoakOptions, cleanups: Cleanup[]): Promise<SoakResult> {
  const random = createRandom(options.seed);
  const monitor = createMonitor();
  const cluster = await startCluster(monitor, random, cleanups);
  const { pool } = cluster;
  await recordChanges(pool);
  await recordMoveNotices(pool);
  const market = createMarket({ cluster, monitor, random, targetUserCount: options.userCount });
  await createPopulation(market);

  const startTick = performance.now();
  const { operations, faultNames } = await runTraffic(market, options);
  const trafficDurationMs = performance.now() - startTick;

  await settleCluster(cluster, monitor);
  await storeEvidence(market);
  return {
    pool,
    operations,
    trafficDurationMs,
    faultNames,
    transitionCounts: await countTransitions(pool),
    violations: [...monitor.violations, ...(await checkInvariants(pool))],
  };
}

/** Stops what a run started and drops its databases, in reverse order of creation. */
export async function runCleanups(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
