import type { MiddlewareHandler, Next } from "hono";

import type { ServerProcess } from "../cluster/server-process";
import { type FaultContext, waitForTrigger } from "./fault";

/** The provider calls of the payment path, each as a pattern for its request path. */
export const PROVIDER_CALLS = {
  "opens a checkout": /^\/v1\/checkouts$/,
  "looks up a payment": /^\/v1\/payments\/[\w-]+$/,
  "captures a payment": /\/capture$/,
  "voids a payment": /\/void$/,
  "refunds a payment": /\/refund$/,
};

/** Runs `intercept` around the next provider call that matches `pathPattern`, before it answers. */
export async function interceptProviderCall(
  { cluster, traffic }: FaultContext,
  pathPattern: RegExp,
  intercept: (call: { caller: ServerProcess; applyCall: Next }) => Promise<void>,
): Promise<void> {
  let interception: Promise<void> | undefined;
  const middleware: MiddlewareHandler = async (c, next) => {
    const { origin } = new URL(c.req.url);
    const caller = cluster.servers.listRunning().find(({ providerUrl }) => providerUrl === origin);
    if (interception || !caller || !pathPattern.test(c.req.path)) return next();
    interception = intercept({ caller, applyCall: next });
    await interception;
    // The caller has crashed or timed out, so nothing reads this response.
    return c.body(null, 504);
  };
  await cluster.provider.applyOverrides(
    { middleware },
    waitForTrigger(traffic, () => interception !== undefined),
  );
  await interception;
}
