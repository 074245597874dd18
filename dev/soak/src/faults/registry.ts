import { createRandom } from "../random";
import { callbackFaults } from "./callbacks";
import { crashFaults } from "./crashes";
import type { Fault } from "./fault";
import { outageFaults } from "./outages";

export const FAULTS: Fault[] = [...crashFaults, ...outageFaults, ...callbackFaults];

/** Uses every fault once, in random order, before it repeats any. */
export function planFaults(seed: number, faultCount: number): Fault[] {
  const random = createRandom(seed);
  const length = Math.ceil(faultCount / FAULTS.length);
  return Array.from({ length }, () => random.shuffleItems(FAULTS))
    .flat()
    .slice(0, faultCount);
}
