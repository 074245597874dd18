import { afterAll, expect, test } from "vitest";

import { SERVER_TIME_HEADER } from "@dailies/api/http";
import { openListener } from "@dailies/server/http/listener";
import { createOfferedPencil } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { ensureDatabase } from "../src/database";

const server = await startTestServer();
afterAll(() => server.stop());
const { anonymous } = server;

test.each([true, false])("POST /dev/sessions signs in with staff=%s", async (staff) => {
  const email = `staff-${staff}@example.com`;
  const { body: session } = await anonymous.post("/dev/sessions", { email, staff });
  expect((await server.createClient(session).get("/me")).body).toMatchObject({
    email,
    isStaff: staff,
  });
});

test("POST /dev/clock answers once the work that fell due is done", async () => {
  const { pencil } = await createOfferedPencil(server);
  await anonymous.post("/dev/clock", { now: pencil.expiresAt });
  expect(await server.query("select status from pencils")).toEqual([{ status: "expired" }]);
});

test("POST /dev/clock sets the product time", async () => {
  await anonymous.post("/dev/clock", { now: "2027-07-01T12:00:00+01:00" });
  const { headers } = await anonymous.get("/api/health");
  expect(headers.get(SERVER_TIME_HEADER)).toMatch(/^2027-07-01T11:/);
});

test("POST /dev/clock refuses an invalid instant", async () => {
  expect((await anonymous.post("/dev/clock", { now: "tomorrow" })).status).toBe(400);
});

test("GET /dev/mail waits for queued mail and filters by recipient", async () => {
  await anonymous.post("/sign-in/codes", { email: "tom@example.com" });
  await anonymous.post("/sign-in/codes", { email: "sian@example.com" });
  const { body } = await anonymous.get("/dev/mail?to=sian@example.com");
  expect(body.items).toMatchObject([
    { to: "sian@example.com", subject: expect.stringContaining("sign-in code") },
  ]);
});

test("the /dev page offers each existing account", async () => {
  const { email } = await server.signIn();
  expect((await anonymous.get(`${server.url}/dev`)).body).toContain(`Sign in as ${email}`);
});

test("an unreachable database is reported with what to do", async () => {
  const listener = await openListener("127.0.0.1", 0);
  await listener.close();
  const databaseUrl = `${listener.url.replace("http", "postgres")}/dailies_dev`;
  await expect(ensureDatabase(databaseUrl)).rejects.toThrow("start it, or set DATABASE_URL");
});
