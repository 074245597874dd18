import { createHmac } from "node:crypto";

import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { Refusal } from "@dailies/core/refusal";
import { createPool } from "@dailies/db/pool";
import type { Logger } from "@dailies/logger/logger";
import { formatCount, formatInteger } from "@dailies/rules/text";

import type { RateLimit } from "./rate-limits";

export interface RateLimiter {
  /** Counts `useCount` uses (default 1) by `subject`. Throws a 429 Refusal past `limit`. */
  consume(limit: RateLimit, subject: string, useCount?: number): Promise<void>;
}

const POOL_SIZE = 2;
const WINDOW_SECONDS = { minute: 60, hour: 3600 };

class RateLimitRefusal extends Refusal {
  constructor({ label, max, window }: RateLimit, retryAfterMs: number) {
    const delay = formatCount(Math.max(1, Math.ceil(retryAfterMs / 60_000)), "minute");
    super(
      429,
      "rate_limited",
      `The limit is ${formatInteger(max)} ${label} per ${window}. Try again in ${delay}.`,
    );
  }
}

/** Keeps the counters in PostgreSQL, so that all servers share them. */
export function createPostgresRateLimiter(
  databaseUrl: string,
  secret: string,
  logger: Logger,
): RateLimiter & { close(): Promise<void> } {
  const pool = createPool({
    databaseUrl,
    size: POOL_SIZE,
    // Requests do not wait for a disk flush. A database crash loses under a second of counts.
    options: "-c synchronous_commit=off",
    onConnectionError: (error) => logger.warn({ err: error }, "Rate limiter connection lost"),
  });
  const limitersByLimit = new Map<RateLimit, RateLimiterPostgres>();

  function createLimiter(limit: RateLimit) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix: limit.label,
      points: limit.max,
      duration: WINDOW_SECONDS[limit.window],
    });
    limitersByLimit.set(limit, limiter);
    return limiter;
  }

  return {
    async consume(limit, subject, useCount = 1) {
      const limiter = limitersByLimit.get(limit) ?? createLimiter(limit);
      // `subject` can be an e-mail or IP address, so only its keyed hash is stored.
      const key = createHmac("sha256", secret).update(`rate-limit:${subject}`).digest("base64url");
      try {
        await limiter.consume(key, useCount);
      } catch (error) {
        if (error instanceof RateLimiterRes) throw new RateLimitRefusal(limit, error.msBeforeNext);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
