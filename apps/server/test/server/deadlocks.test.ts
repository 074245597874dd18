import { afterAll, beforeEach, expect, test } from "vitest";

import { runTransaction } from "@dailies/core/transaction";
import { lockUser } from "@dailies/db/queries/accounts";
import { createLogger } from "@dailies/logger/logger";
import { MINUTE_MS } from "@dailies/rules/dates";
import type { ApiResponse } from "@dailies/test/api-client";
import { createCrew, requireSuccess } from "@dailies/test/fixtures";
import { listBlockedQueries } from "@dailies/test/locks";
import { startTestServer } from "@dailies/test/server";
import { createThread, sendMessages } from "@dailies/test/threads";

let errorLines: string[] = [];
const server = await startTestServer({
  logger: createLogger("error", { write: (line) => errorLines.push(line) }),
});
beforeEach(() => {
  errorLines = [];
});
afterAll(() => server.stop());

/** Queues `requests` in order behind the rows that `lockQuery` locks. Returns their statuses. */
async function sendBehindLock(lockQuery: string, requests: (() => Promise<ApiResponse>)[]) {
  const client = await server.pool.connect();
  const responses: Promise<ApiResponse>[] = [];
  try {
    await client.query(`begin; ${lockQuery}`);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await expect.poll(() => listBlockedQueries(server)).toHaveLength(responses.length);
    }
  } finally {
    client.release(true);
  }
  return (await Promise.all(responses)).map(({ status }) => status);
}

test("a transaction that loses a deadlock runs again", async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  let attemptCount = 0;
  const lockUsers = (earlierUserId: string, laterUserId: string) =>
    runTransaction(server.context, async (tx) => {
      await lockUser(tx.db, earlierUserId);
      attemptCount += 1;
      await expect.poll(() => attemptCount).toBeGreaterThan(1);
      await runTransaction(tx, (nested) => lockUser(nested.db, laterUserId));
    });

  await Promise.all([
    lockUsers(first.userId, second.userId),
    lockUsers(second.userId, first.userId),
  ]);

  expect(attemptCount).toBeGreaterThan(2);
});

test("a deletion does not deadlock with its user reading a thread", async () => {
  const { crew, production, thread } = await createThread(server);
  await sendMessages(server, production, thread, "Are you free?");
  await server.advanceClock(MINUTE_MS);

  const statuses = await sendBehindLock(
    `select from notifications where user_id = '${crew.userId}' and type = 'message_unread' for update`,
    [() => crew.delete("/me"), () => crew.post(`/threads/${thread.id}/read`, { sequence: 1 })],
  );

  expect({ statuses, errorLines }).toEqual({ statuses: [200, 200], errorLines: [] });
});

test.each([
  ["delete", "/me"],
  ["post", "/sign-out"],
] as const)("registering a push token during %s %s causes no error", async (method, path) => {
  const crew = await createCrew(server);
  await requireSuccess(crew.put("/alert-prefs", { enabled: true }));

  const [status] = await sendBehindLock(
    `select from alert_prefs where user_id = '${crew.userId}' for update`,
    [() => crew.put("/alert-prefs", { pushToken: "device-token" }), () => crew[method](path)],
  );

  expect({ status, errorLines }).toEqual({ status: 200, errorLines: [] });
});
