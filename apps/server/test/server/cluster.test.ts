import { afterAll, describe, expect, test } from "vitest";

import { createLogger } from "@dailies/logger/logger";
import { LIMITS } from "@dailies/rules/limits";
import { startTestServer, type TestUser } from "@dailies/test/server";
import type { TestSocket } from "@dailies/test/socket";

const server = await startTestServer({ logger: createLogger("silent") });
const secondServer = await server.startSecondServer();
afterAll(() => server.stop());

const { liveEvents } = server.context;
const PENCIL_UPDATE = { pencilId: "pencil", jobId: "job", status: "held" } as const;

/** Emits from the first server until `socket` receives it. Earlier events have then arrived too. */
async function waitForDelivery(user: TestUser, socket: TestSocket) {
  await expect
    .poll(() => {
      liveEvents.emit([user.userId], "data:update", {});
      return socket.listEvents("data:update");
    })
    .not.toHaveLength(0);
}

describe("socket handshake", () => {
  test.each([undefined, "unknown", "line\nbreak"])("the token %j is refused", async (token) => {
    await expect(server.connectSocket({ token })).rejects.toMatchObject({
      data: { code: "unauthenticated" },
    });
  });
});

describe("a new socket's idle time", () => {
  async function readIdleMs(user: TestUser): Promise<number> {
    const socket = await secondServer.connectSocket(user);
    await expect.poll(() => socket.listEvents("connection:ready")).toHaveLength(1);
    return socket.listEvents("connection:ready")[0].idleMs;
  }

  test("starts at its user's last event on any server", async () => {
    const user = await server.signIn();
    const startTick = performance.now();
    await waitForDelivery(user, await secondServer.connectSocket(user));

    expect(await readIdleMs(user)).toBeLessThan(performance.now() - startTick);
  });

  test("ignores another user's events", async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const previousIdleMs = await readIdleMs(user);
    await waitForDelivery(otherUser, await secondServer.connectSocket(otherUser));

    expect(await readIdleMs(user)).toBeGreaterThan(previousIdleMs);
  });
});

test("a frame over the limit closes the socket", async () => {
  const socket = await server.connectSocket(await server.signIn());
  socket.emit("message:send", "x".repeat(LIMITS.socketFrameBytes));
  await expect.poll(() => socket.connected).toBe(false);
});

describe("two servers on one database", () => {
  test("a session works on both", async () => {
    const user = await server.signIn();
    expect((await secondServer.createClient(user).get("/me")).body.id).toBe(user.userId);
  });

  test("an event reaches a socket on the other server", async () => {
    const user = await server.signIn();
    const socket = await secondServer.connectSocket(user);
    liveEvents.emit([user.userId], "pencil:update", PENCIL_UPDATE);
    await expect.poll(() => socket.listEvents("pencil:update")).toEqual([PENCIL_UPDATE]);
  });

  test("an event over NOTIFY's size limit reaches the other server", async () => {
    const user = await server.signIn();
    const socket = await secondServer.connectSocket(user);
    const payload = { ...PENCIL_UPDATE, jobId: "x".repeat(10_000) };
    liveEvents.emit([user.userId], "pencil:update", payload);
    await expect.poll(() => socket.listEvents("pencil:update")).toEqual([payload]);
  });

  test.each([[[]], [["another-user"]]])("an event for %j reaches nobody else", async (userIds) => {
    const user = await server.signIn();
    const socket = await secondServer.connectSocket(user);
    liveEvents.emit(userIds, "pencil:update", PENCIL_UPDATE);
    await waitForDelivery(user, socket);
    expect(socket.listEvents("pencil:update")).toEqual([]);
  });

  test("disconnecting a user closes their socket on the other server", async () => {
    const user = await server.signIn();
    const socket = await secondServer.connectSocket(user);
    liveEvents.disconnect({ userId: user.userId });
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe("terminated database connections", () => {
  test("an interrupted transaction is rolled back", async () => {
    const user = await server.signIn();
    const transaction = server.context.db.transaction(async (db) => {
      await db.execute("update users set is_staff = true");
      await server.database.terminateConnections();
    });
    await expect(transaction).rejects.toThrow("Failed query");
    await expect.poll(async () => (await user.get("/me")).body.isStaff).toBe(false);
  });

  test("the pool recovers clients that were never released", async () => {
    await Promise.all(Array.from({ length: server.pool.options.max }, () => server.pool.connect()));
    await server.database.terminateConnections();
    await expect.poll(async () => (await server.anonymous.get("/api/health")).status).toBe(200);
  });

  test("events cross servers again", async () => {
    const user = await server.signIn();
    const socket = await secondServer.connectSocket(user);
    // An event waits for the socket's session check, whose failure would close the socket.
    await socket.emitWithAck("thread:join", {});
    await server.database.terminateConnections();
    await waitForDelivery(user, socket);
    expect(socket.connected).toBe(true);
  });
});
