import type { Market } from "../market/market";
import type { Traffic } from "../traffic";

/** A fault that is still waiting for its trigger after this many operations fails the run. */
const MAX_TRIGGER_OPERATION_COUNT = 10_000;

export interface FaultContext extends Market {
  traffic: Traffic;
}

export interface Fault {
  name: string;
  /** Resolves once the fault has happened and everything that it stopped is running again. */
  inject(context: FaultContext): Promise<void>;
}

export async function waitForTrigger(traffic: Traffic, isTriggered: () => boolean): Promise<void> {
  for (let count = 0; !isTriggered(); count++) {
    if (count === MAX_TRIGGER_OPERATION_COUNT) {
      throw new Error(`The fault was not triggered in ${count} operations`);
    }
    await traffic.waitForOperations(1);
  }
}
