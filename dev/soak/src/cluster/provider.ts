import type { MiddlewareHandler } from "hono";

import type { Clock } from "@dailies/core/ports/clock";
import { createDatabase } from "@dailies/db/client";
import { createPool } from "@dailies/db/pool";
import { migrateSandbox } from "@dailies/dev-server/sandbox/migrate";
import { listLedgerEntries } from "@dailies/dev-server/sandbox/payments";
import { startSandboxServer } from "@dailies/dev-server/sandbox/server";
import { createLogger } from "@dailies/logger/logger";
import type { ProviderCallback } from "@dailies/server/adapters/payment-protocol";

import { PROVIDER_API_KEY } from "./server-config";

const POOL_SIZE = 3;

/** What the active fault has replaced in the provider. */
interface ProviderOverrides {
  middleware?: MiddlewareHandler;
  deliverCallback?(callback: ProviderCallback): Promise<void>;
}

/** Starts the sandbox provider over HTTP. `databaseUrl` must not be the product's database. */
export async function startProvider(
  databaseUrl: string,
  clock: Clock,
  sendCallback: (callback: ProviderCallback) => Promise<void>,
) {
  await migrateSandbox(databaseUrl);
  const logger = createLogger("error");
  const onConnectionError = (error: Error) =>
    logger.warn({ err: error }, "Sandbox connection lost");
  const pool = createPool({ databaseUrl, size: POOL_SIZE, onConnectionError });
  let overrides: ProviderOverrides = {};
  const context = {
    db: createDatabase(pool),
    clock,
    logger,
    apiKey: PROVIDER_API_KEY,
    deliverCallback: (callback: ProviderCallback) =>
      (overrides.deliverCallback ?? sendCallback)(callback),
  };
  const middleware: MiddlewareHandler = (c, next) => overrides.middleware?.(c, next) ?? next();
  const listeners = await Promise.all([
    startSandboxServer({ ...context, middleware }),
    startSandboxServer({ ...context, middleware }),
  ]);
  const [{ url }] = listeners;

  return {
    url,
    /** One address for each server, so that a fault can tell which server made a call. */
    apiUrls: listeners.map((listener) => listener.url),
    sendCallback,
    listLedgerEntries: () => listLedgerEntries({ ...context, baseUrl: url }),
    /** Applies `faultOverrides` until `until` settles. */
    async applyOverrides(faultOverrides: ProviderOverrides, until: Promise<unknown>) {
      overrides = faultOverrides;
      await until.finally(() => (overrides = {}));
    },
    async stop() {
      await Promise.all(listeners.map((listener) => listener.stop()));
      await pool.end();
    },
  };
}
