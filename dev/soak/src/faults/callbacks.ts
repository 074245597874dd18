import type { ProviderCallback } from "@dailies/server/adapters/payment-protocol";

import { type Fault, type FaultContext, waitForTrigger } from "./fault";

const INTERCEPTED_CALLBACK_COUNT = 3;
const DELAY_OPERATION_COUNT = 80;

/** Intercepts the provider's next callbacks, then passes them to `deliver` in their original order. */
function defineCallbackFault(
  name: string,
  deliver: (callbacks: ProviderCallback[], context: FaultContext) => Promise<unknown>,
): Fault {
  async function inject(context: FaultContext): Promise<void> {
    const callbacks: ProviderCallback[] = [];
    await context.cluster.provider.applyOverrides(
      { deliverCallback: async (callback) => void callbacks.push(callback) },
      waitForTrigger(context.traffic, () => callbacks.length >= INTERCEPTED_CALLBACK_COUNT),
    );
    await deliver(callbacks, context);
  }
  return { name, inject };
}

export const callbackFaults: Fault[] = [
  defineCallbackFault("Drop callbacks", async () => {}),
  defineCallbackFault("Repeat callbacks", (callbacks, { cluster }) =>
    Promise.all([...callbacks, ...callbacks, ...callbacks].map(cluster.provider.sendCallback)),
  ),
  defineCallbackFault("Delay callbacks", async (callbacks, { cluster, traffic }) => {
    await traffic.waitForOperations(DELAY_OPERATION_COUNT);
    for (const callback of callbacks) await cluster.provider.sendCallback(callback);
  }),
  defineCallbackFault("Reorder callbacks", async (callbacks, { cluster }) => {
    for (const callback of callbacks.toReversed()) await cluster.provider.sendCallback(callback);
  }),
];
