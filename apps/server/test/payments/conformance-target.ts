import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { Webhook } from "standardwebhooks";
import { expect, vi } from "vitest";
import * as z from "zod";

import { HttpUrl, parseEnvironment, Port } from "@dailies/config/environment";
import { createDatabase } from "@dailies/db/client";
import { createPool } from "@dailies/db/pool";
import { createCallbackSender } from "@dailies/dev-server/sandbox/callbacks";
import type { PageCompletion } from "@dailies/dev-server/sandbox/control-routes";
import { migrateSandbox } from "@dailies/dev-server/sandbox/migrate";
import { startSandboxServer } from "@dailies/dev-server/sandbox/server";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";
import { createLogger } from "@dailies/logger/logger";
import { systemClock } from "@dailies/server/adapters/system-clock";
import { openListener } from "@dailies/server/http/listener";
import { verifyCallback } from "@dailies/server/http/payment-callback";
import { createApiClient } from "@dailies/test/api-client";
import { createUnmigratedDatabase } from "@dailies/test/database";
import { requireSuccess } from "@dailies/test/fixtures";

type Outcome = PageCompletion["outcome"];

const OPERATOR_INSTRUCTIONS: Record<Outcome, string> = {
  success: "Complete this page with test details that succeed",
  declined: "Enter a test card that is declined",
  cancelled: "Cancel this page",
};

const BridgeConfig = z.object({
  CONFORMANCE_URL: HttpUrl,
  CONFORMANCE_API_KEY: z.string("is required"),
  CONFORMANCE_CALLBACK_SECRET: z.string("is required"),
  CONFORMANCE_CALLBACK_PORT: Port,
});

/** Records the id of each correctly signed callback, and serves the page at `returnUrl`. */
async function startCallbackReceiver(secret: string, port: number) {
  const receivedIds = new Set<string>();
  const app = new Hono()
    .get("*", (c) => c.text("Done. Return to the terminal."))
    .post("*", async (c) => {
      receivedIds.add((await verifyCallback(new Webhook(secret), c.req)).data.id);
      return c.body(null, 204);
    });
  const listener = await openListener("127.0.0.1", port);
  listener.setRequestHandler(getRequestListener(app.fetch));
  return { ...listener, receivedIds };
}

async function startSandbox() {
  const apiKey = "conformance-api-key";
  const receiver = await startCallbackReceiver(SANDBOX_CALLBACK_SECRET, 0);
  const database = await createUnmigratedDatabase();
  await migrateSandbox(database.url);
  const pool = createPool({ databaseUrl: database.url, size: 2, onConnectionError: () => {} });
  const sandbox = await startSandboxServer({
    db: createDatabase(pool),
    clock: systemClock,
    logger: createLogger("warn"),
    apiKey,
    deliverCallback: createCallbackSender(receiver.url, SANDBOX_CALLBACK_SECRET),
  });
  return {
    url: sandbox.url,
    apiKey,
    receiver,
    pageTimeoutMs: 20_000,
    requestSubmission: (url: string, outcome: Outcome) =>
      requireSuccess(
        createApiClient(sandbox.url).post(`${sandbox.url}/complete`, { url, outcome }),
      ),
    async stop() {
      await Promise.all([receiver.close(), sandbox.stop(), pool.end()]);
      await database.drop();
    },
  };
}

async function connectBridge() {
  const config = parseEnvironment(BridgeConfig, process.env);
  const receiver = await startCallbackReceiver(
    config.CONFORMANCE_CALLBACK_SECRET,
    config.CONFORMANCE_CALLBACK_PORT,
  );
  return {
    url: config.CONFORMANCE_URL,
    apiKey: config.CONFORMANCE_API_KEY,
    receiver,
    pageTimeoutMs: 5 * 60_000,
    requestSubmission: (url: string, outcome: Outcome) =>
      console.log(`${OPERATOR_INSTRUCTIONS[outcome]}: ${url}`),
    stop: () => receiver.close(),
  };
}

/** Targets the operator's bridge if CONFORMANCE_URL is set, and a new sandbox otherwise. */
export async function startConformanceTarget() {
  const { receiver, requestSubmission, ...target } = process.env.CONFORMANCE_URL
    ? await connectBridge()
    : await startSandbox();
  return {
    ...target,
    returnUrl: receiver.url,
    /** Has the page at `url` submitted, then waits for a callback for each of `expectedIds`. */
    async submitPage(url: string, outcome: Outcome, expectedIds: string[]) {
      receiver.receivedIds.clear();
      await requestSubmission(url, outcome);
      await vi.waitFor(
        () =>
          expect([...receiver.receivedIds], "callback ids").toEqual(
            expect.arrayContaining(expectedIds),
          ),
        target.pageTimeoutMs,
      );
    },
  };
}
