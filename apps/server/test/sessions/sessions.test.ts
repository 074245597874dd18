import { afterAll, afterEach, describe, expect, test, vi } from "vitest";

import { createApiClient } from "@dailies/test/api-client";
import { startTestServer } from "@dailies/test/server";

import { createHostedPage } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

function advanceSystemTime(dayCount: number) {
  vi.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
}

describe("look-up", () => {
  test("refuses a token without its signature", async () => {
    const { token } = await server.signIn();
    const client = server.createClient({ token: token.split(".")[0]! });
    expect((await client.get("/me")).status).toBe(401);
  });

  test("refuses a token with another token's signature", async () => {
    const [first, second] = [await server.signIn(), await server.signIn()];
    const token = `${first.token.split(".")[0]}.${second.token.split(".")[1]}`;
    expect((await server.createClient({ token }).get("/me")).status).toBe(401);
  });

  test("refuses a malformed cookie", async () => {
    const browser = createApiClient(server.url, { cookie: "dailies.session_token=%E0%00.%" });
    expect((await browser.get("/me")).status).toBe(401);
  });

  test("refuses a deleted user's session", async () => {
    const user = await server.signIn();
    await server.query("update users set deleted_at = now() where id = $1", [user.userId]);
    expect((await user.get("/me")).status).toBe(401);
  });

  test("refuses a session that was idle for 60 days", async () => {
    const user = await server.signIn();
    advanceSystemTime(60);
    expect((await user.get("/me")).status).toBe(401);
  });

  test("renews a session that is in use", async () => {
    const user = await server.signIn();
    advanceSystemTime(59);
    await user.get("/me");
    advanceSystemTime(59);
    expect((await user.get("/me")).status).toBe(200);
  });
});

test("the clean-up task deletes only expired sessions", async () => {
  const userIds = [(await server.signIn()).userId, (await server.signIn()).userId];
  await server.query("update sessions set expires_at = created_at where user_id = $1", [
    userIds[0],
  ]);
  await server.setClock(server.clock.now());

  const rows = await server.query("select user_id from sessions where user_id = any($1)", [
    userIds,
  ]);
  expect(rows).toEqual([{ user_id: userIds[1] }]);
});

describe("sign-out", () => {
  test("ends only the current session", async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    await phone.post("/sign-out");

    expect((await phone.get("/me")).status).toBe(401);
    expect((await laptop.get("/me")).status).toBe(200);
  });

  test("closes only the current session's sockets", async () => {
    const phone = await server.signIn();
    const phoneSocket = await server.connectSocket(phone);
    const laptopSocket = await server.connectSocket(await server.signIn(phone.email));
    await phone.post("/sign-out");

    await expect.poll(() => phoneSocket.connected).toBe(false);
    expect(laptopSocket.connected).toBe(true);
  });

  test("clears the cookie", async () => {
    const { cookie } = await server.signIn();
    const response = await createApiClient(server.url, { cookie }).post("/sign-out");
    expect(response.headers.get("set-cookie")).toMatch(/^dailies.session_token=; Max-Age=0/);
  });

  test("is allowed when suspended", async () => {
    const user = await server.signIn();
    await server.query("update users set suspended_at = now() where id = $1", [user.userId]);
    expect((await user.post("/sign-out")).status).toBe(200);
  });
});

describe("signing out other devices", () => {
  test("ends every session of the account but the current one", async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    const otherUser = await server.signIn();
    await laptop.post("/sign-out/others");

    expect((await phone.get("/me")).status).toBe(401);
    expect((await laptop.get("/me")).status).toBe(200);
    expect((await otherUser.get("/me")).status).toBe(200);
  });

  test("closes their sockets", async () => {
    const phone = await server.signIn();
    const phoneSocket = await server.connectSocket(phone);
    await (await server.signIn(phone.email)).post("/sign-out/others");

    await expect.poll(() => phoneSocket.connected).toBe(false);
  });
});

describe("the development server", () => {
  const PREVIEW_ORIGIN = "http://localhost:8081";

  test("lets the phone's preview read the API and the server time", async () => {
    const { headers } = await createApiClient(server.url, { origin: PREVIEW_ORIGIN }).get("/me");

    expect(headers.get("access-control-allow-origin")).toBe(PREVIEW_ORIGIN);
    expect(headers.get("access-control-expose-headers")).toContain("x-server-time");
  });

  test("lets the hosted page return to the phone's preview", async () => {
    const { url } = createHostedPage(server, `${PREVIEW_ORIGIN}/sign-in`);
    expect((await fetch(url)).status).toBe(200);
  });
});
