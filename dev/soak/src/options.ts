import { parseArgs } from "node:util";

import * as z from "zod";

import { planFaults } from "./faults/registry";
import type { SoakOptions } from "./run-soak";

export const USAGE = `Usage: npm run soak -- [options]
  --seed N        seed of the random choices (default 1)
  --operations N  minimum number of operations (default 100000)
  --faults N      number of faults (default 200)
  --users N       active users, at least 20 (default 300)`;

const Options = z.object({
  seed: z.coerce.number().int(),
  operations: z.coerce.number().int().min(1),
  faults: z.coerce.number().int().min(0),
  users: z.coerce.number().int().min(20),
});

export function parseOptions(args: string[]): SoakOptions {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: "string", default: "1" },
      operations: { type: "string", default: "100000" },
      faults: { type: "string", default: "200" },
      users: { type: "string", default: "300" },
    },
  });
  const result = Options.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { seed, operations, faults, users } = result.data;
  return { seed, operationCount: operations, faults: planFaults(seed, faults), userCount: users };
}
