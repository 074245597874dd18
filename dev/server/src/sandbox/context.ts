import type { Clock } from "@dailies/core/ports/clock";
import type { Database } from "@dailies/db/client";
import type { Logger } from "@dailies/logger/logger";
import type { ProviderCallback } from "@dailies/server/adapters/payment-protocol";

/** The dependencies of the sandbox provider. */
export interface SandboxContext {
  /** A database on which `migrateSandbox` has run. */
  db: Database;
  clock: Clock;
  logger: Logger;
  /** The absolute URL at which the sandbox app is mounted, without a trailing slash. */
  baseUrl: string;
  apiKey: string;
  deliverCallback(callback: ProviderCallback): Promise<void>;
}

/** The effect of submitting a hosted page. `callbacks` is empty if nothing changed. */
export interface PageResult {
  returnUrl: string;
  callbacks: ProviderCallback[];
}
