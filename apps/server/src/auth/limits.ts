import { RATE_LIMITS } from "../guards/rate-limits";
import type { RequestContext } from "../orpc/context";

export async function limitCodeRequests(context: RequestContext, email: string): Promise<void> {
  await context.rateLimiter.consume(RATE_LIMITS.codesPerNetwork, context.getClientAddress());
  await context.rateLimiter.consume(RATE_LIMITS.codesPerEmail, email);
}

export function limitCodeAttempts(context: RequestContext): Promise<void> {
  return context.rateLimiter.consume(RATE_LIMITS.attemptsPerNetwork, context.getClientAddress());
}
