import { formatCount } from "@dailies/rules/text";

import type { Cleanup } from "./cluster/cluster";
import { parseOptions, USAGE } from "./options";
import { formatReport, listZeroCounts } from "./report";
import { runCleanups, runSoak, type SoakOptions } from "./run-soak";

const PROGRESS_INTERVAL = 5000;

function readOptions(): SoakOptions {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${error}\n${USAGE}`);
    process.exit(2);
  }
}

function printProgress(operationCount: number): void {
  if (operationCount % PROGRESS_INTERVAL === 0) {
    console.error(formatCount(operationCount, "operation"));
  }
}

const cleanups: Cleanup[] = [];
const interruption = new Promise<never>((_resolve, reject) => {
  process.on("uncaughtException", reject);
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => reject(new Error(`Received ${signal}`)));
  }
});

try {
  const options = { ...readOptions(), onProgress: printProgress };
  const result = await Promise.race([runSoak(options, cleanups), interruption]);
  console.log(formatReport(result));
  if (result.violations.length > 0 || listZeroCounts(result).length > 0) process.exitCode = 1;
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
await runCleanups(cleanups);
// After an interruption, workers can still be waiting for a server.
process.exit();
