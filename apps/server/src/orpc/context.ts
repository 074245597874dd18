import { implement } from "@orpc/server";
import type { ResponseHeadersPluginContext } from "@orpc/server/plugins";

import { contract } from "@dailies/api/contract";
import type { Actor, Context } from "@dailies/core/context";
import { Refusal, UnauthenticatedError } from "@dailies/core/refusal";

import type { RateLimiter } from "../guards/rate-limiter";
import { findProcedureLimit } from "../guards/rate-limits";

export interface RequestContext extends Context, ResponseHeadersPluginContext {
  headers: Headers;
  rateLimiter: RateLimiter;
  getClientAddress(): string;
  /** Resolves the request's bearer token or session cookie, at most once per request. */
  findActor(): Promise<Actor | null>;
  /** Labels the request's log line and metrics with the matched procedure's path pattern. */
  setRoutePattern(pattern: string): void;
}

type ActorSource = Pick<RequestContext, "findActor" | "settings">;

export const os = implement(contract).$context<RequestContext>();

async function requireActorOrSuspended(context: ActorSource): Promise<Actor> {
  const actor = await context.findActor();
  if (!actor) throw new UnauthenticatedError();
  return actor;
}

export async function requireActor(context: ActorSource): Promise<Actor> {
  const actor = await requireActorOrSuspended(context);
  if (actor.isSuspended) {
    const { email } = context.settings.operator;
    throw new Refusal(403, "suspended", `Your account is suspended. Write to ${email} for help.`);
  }
  return actor;
}

// Middleware on the implementer runs before input validation.

function authenticateWith(getActor: (context: ActorSource) => Promise<Actor>) {
  return os.use(async ({ context, path, next }) => {
    const actor = await getActor(context);
    const limit = findProcedureLimit(path);
    if (limit) await context.rateLimiter.consume(limit, actor.userId);
    return next({ context: { actor } });
  });
}

export const signedIn = authenticateWith(requireActor);
export const signedInOrSuspended = authenticateWith(requireActorOrSuspended);
