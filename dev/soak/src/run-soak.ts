import type { Pool } from "pg";

import { type Cleanup, startCluster } from "./cluster/cluster";
import { settleCluster } from "./cluster/settle";
import type { Fault } from "./faults/fault";
import { FAULTS } from "./faults/registry";
import { storeEvidence } from "./invariants/evidence";
import { checkInvariants } from "./invariants/registry";
import { createMarket, type Market } from "./market/market";
import { createPopulation } from "./market/population";
import { createMonitor, type Violation } from "./monitor";
import { createRandom, type Random } from "./random";
import { type OperationResult, startTraffic } from "./traffic";
import { countTransitions, recordChanges } from "./transitions";

export interface SoakOptions {
  seed: number;
  /** A minimum: operations continue until the last fault has ended. */
  operationCount: number;
  faultCount: number;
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

/** Uses every fault once, in random order, before it repeats any. */
function planFaults(random: Random, faultCount: number): Fault[] {
  const length = Math.ceil(faultCount / FAULTS.length);
  return Array.from({ length }, () => random.shuffleItems(FAULTS))
    .flat()
    .slice(0, faultCount);
}

/** Injects `faults` one at a time, spread evenly over the operations. */
async function runTraffic(market: Market, faults: Fault[], options: SoakOptions) {
  const traffic = startTraffic(market, options.onProgress);
  const interval = options.operationCount / (faults.length + 1);
  try {
    for (const [index, fault] of faults.entries()) {
      await traffic.waitForOperations((index + 1) * interval - traffic.results.length);
      await fault.inject({ ...market, traffic });
    }
    await traffic.waitForOperations(options.operationCount - traffic.results.length);
  } finally {
    await traffic.stop();
  }
  return traffic.results;
}

/** Runs the soak. The caller must pass `cleanups` to `runCleanups`, also after a rejection. */
export async function runSoak(options: SoakOptions, cleanups: Cleanup[]): Promise<SoakResult> {
  const random = createRandom(options.seed);
  const faults = planFaults(random, options.faultCount);
  const monitor = createMonitor();
  const cluster = await startCluster(monitor, random, cleanups);
  const { pool } = cluster;
  await recordChanges(pool);
  const market = createMarket({ cluster, monitor, random, targetUserCount: options.userCount });
  await createPopulation(market);

  const startTick = performance.now();
  const operations = await runTraffic(market, faults, options);
  const trafficDurationMs = performance.now() - startTick;

  await settleCluster(cluster, monitor);
  await storeEvidence(market);
  return {
    pool,
    operations,
    trafficDurationMs,
    faultNames: faults.map(({ name }) => name),
    transitionCounts: await countTransitions(pool),
    violations: [...monitor.violations, ...(await checkInvariants(pool))],
  };
}

/** Stops what a run started and drops its databases, in reverse order of creation. */
export async function runCleanups(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
