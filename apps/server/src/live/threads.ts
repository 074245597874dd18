import pLimit from "p-limit";
import type { ZodType } from "zod";

import type { Acknowledgement, ClientEventResults } from "@dailies/api/live";
import { MessageInput, ThreadJoinInput } from "@dailies/api/threads";
import type { ActorContext, Context } from "@dailies/core/context";
import { InvalidFieldError } from "@dailies/core/refusal";
import { joinThread } from "@dailies/core/threads/read";
import { sendMessage } from "@dailies/core/threads/send";

import type { Auth } from "../auth/create-auth";
import type { RateLimiter } from "../guards/rate-limiter";
import { RATE_LIMITS } from "../guards/rate-limits";
import { toErrorResponse } from "../http/errors";
import { requireActor } from "../orpc/context";
import type { LiveSocket } from "./socket-server";

/** Bounds the memory that one socket can hold by sending faster than it is answered. */
const MAX_PENDING_EVENT_COUNT = 1000;

export interface LiveDependencies {
  context: Context;
  auth: Auth;
  rateLimiter: RateLimiter;
}

function parsePayload<Input>(schema: ZodType<Input>, payload: unknown): Input {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? new InvalidFieldError(issue.path.join("."), issue.message) : result.error;
}

/** Handles the socket's events one at a time, so that messages are stored in the order sent. */
export function handleThreadEvents(
  socket: LiveSocket,
  { context, auth, rateLimiter }: LiveDependencies,
): void {
  const enqueueEvent = pLimit(1);
  void enqueueEvent(disconnectIfSignedOut);

  /** Reads the session again, because it can end or be suspended after the handshake. */
  async function authenticateSocket(): Promise<ActorContext> {
    const findActor = () => auth.findActor(socket.data.credentials);
    return { ...context, actor: await requireActor({ settings: context.settings, findActor }) };
  }

  /** A sign-out during the handshake misses the socket, which has not joined its rooms yet. */
  async function disconnectIfSignedOut(): Promise<void> {
    try {
      if (!(await auth.findActor(socket.data.credentials))) socket.disconnect();
    } catch (error) {
      context.logger.warn({ err: error }, "Socket session check failed");
      // Unlike `disconnect`, closing the transport makes the client reconnect.
      socket.conn.close();
    }
  }

  function registerHandler(
    name: keyof ClientEventResults,
    handle: (payload: unknown) => Promise<object>,
  ): void {
    async function runHandler(payload: unknown): Promise<Acknowledgement<object>> {
      try {
        return { ok: true, ...(await handle(payload)) };
      } catch (error) {
        const { status, body } = toErrorResponse(error, context.logger);
        return { ok: false, status, error: body };
      }
    }

    socket.on(name, (payload: unknown, acknowledge: unknown) => {
      if (enqueueEvent.pendingCount >= MAX_PENDING_EVENT_COUNT) {
        socket.disconnect(true);
        return;
      }
      void enqueueEvent(async () => {
        const result = await runHandler(payload);
        if (typeof acknowledge === "function") acknowledge(result);
        if (!result.ok && result.status === 401) socket.disconnect();
      });
    });
  }

  registerHandler("thread:join", async (payload) => {
    const input = parsePayload(ThreadJoinInput, payload);
    return joinThread(await authenticateSocket(), input);
  });

  registerHandler("message:send", async (payload) => {
    const input = parsePayload(MessageInput, payload);
    const [actorContext] = await Promise.all([
      authenticateSocket(),
      rateLimiter.consume(RATE_LIMITS.messages, socket.data.actor.userId),
    ]);
    return { message: await sendMessage(actorContext, input) };
  });
}
