import type { ZodType } from "zod";

import type { Database } from "@dailies/db/client";

/** Names a kind of background work. Its handler is registered in the server's `tasks` directory. */
export interface Task<Payload extends object> {
  name: string;
  /** Payloads hold ids and no personal data. */
  payloadSchema: ZodType<Payload>;
  /** The system time that each payload waits before its first run. */
  delaySeconds?: number;
}

export interface TaskQueue {
  /**
   * Stores one task per element of `payloads` through `db`, so that they commit or roll back with
   * its transaction. Each runs at least once and is retried with backoff.
   */
  enqueue<Payload extends object>(
    db: Database,
    task: Task<Payload>,
    payloads: Payload[],
  ): Promise<void>;
}
