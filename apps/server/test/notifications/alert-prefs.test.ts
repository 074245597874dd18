import { afterAll, describe, expect, test } from "vitest";

import { MAX_PUSH_TOKENS_PER_USER } from "@dailies/rules/alert-prefs";
import {
  createCrew,
  createJob,
  createOfferedPencil,
  createProduction,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

import { readMatchingMail, readPushTitles, registerDevice } from "./helpers";

const server = await startTestServer();
const production = await createProduction(server);
const job = await createJob(production);
await server.drainTasks();
afterAll(() => server.stop());

const OFFER_TITLE = "Northlight has pencilled you";

function offerPencil(crew: TestUser) {
  return createOfferedPencil(server, { crew, production, job });
}

async function getToggles(user: TestUser, kind: string) {
  const { kinds } = await requireSuccess(user.get("/alert-prefs"));
  return kinds.find((row: any) => row.kind === kind);
}

describe("toggles", () => {
  test("a job alert is pushed and not mailed by default", async () => {
    const crew = await createCrew(server);
    const token = await registerDevice(crew);
    const { id } = await createJob(production);

    expect(await server.readPushes(token)).toMatchObject([
      { title: "New job: Brand film", data: { userId: crew.userId, path: `/jobs/${id}` } },
    ]);
    expect(await server.readMail(crew.email)).toEqual([]);
  });

  test("a job alert is mailed once its mail is turned on", async () => {
    const crew = await createCrew(server);
    await crew.put("/alert-prefs", { mail: { jobs: true } });
    const { id } = await createJob(production);

    expect(await server.readMail(crew.email)).toMatchObject([
      { text: expect.stringContaining(`View the job: ${server.url}/jobs/${id}`) },
    ]);
  });

  test("turning off one channel of a kind leaves the other on", async () => {
    const crew = await createCrew(server);
    const token = await registerDevice(crew);
    await crew.put("/alert-prefs", { push: { pencils: false } });
    await offerPencil(crew);

    expect(await server.readPushes(token)).toEqual([]);
    expect(await readMatchingMail(server, crew, OFFER_TITLE)).toHaveLength(1);
  });

  test("with alerts off, only the user's own events appear, and only in the app", async () => {
    const crew = await createCrew(server);
    const token = await registerDevice(crew);
    await crew.put("/alert-prefs", { enabled: false });
    await createOfferedPencil(server, { crew, production });

    expect(await listNotifications(server, crew)).toMatchObject([{ type: "pencil_offered" }]);
    expect(await server.readPushes(token)).toEqual([]);
    expect(await server.readMail(crew.email)).toEqual([]);
  });

  test("concurrent changes to different toggles are all kept", async () => {
    const user = await server.signIn();
    await Promise.all([
      user.put("/alert-prefs", { mail: { jobs: true } }),
      user.put("/alert-prefs", { mail: { pencils: false } }),
      user.put("/alert-prefs", { push: { jobs: false } }),
    ]);
    expect(await getToggles(user, "jobs")).toMatchObject({ mail: true, push: false });
    expect(await getToggles(user, "pencils")).toMatchObject({ mail: false, push: true });
  });

  test.each([
    ["a toggle that is not a boolean", { enabled: "yes" }],
    ["an unknown kind of alert", { mail: { unknown: true } }],
    ["an empty push token", { pushToken: "" }],
    ["a push token with a NUL byte", { pushToken: "a\u0000b" }],
    ["a push token over 1,024 characters", { pushToken: "a".repeat(1025) }],
  ])("%s is refused", async (_label, body) => {
    expect((await production.put("/alert-prefs", body)).status).toBe(400);
  });
});

describe("devices", () => {
  test("each of a user's devices gets one push", async () => {
    const crew = await createCrew(server);
    const tokens = [
      await registerDevice(crew),
      await registerDevice(await server.signIn(crew.email)),
    ];
    await offerPencil(crew);
    for (const token of tokens) expect(await readPushTitles(server, token)).toEqual([OFFER_TITLE]);
  });

  test("registering a device does not turn alerts back on", async () => {
    const user = await server.signIn();
    await user.put("/alert-prefs", { enabled: false });
    const { body } = await user.put("/alert-prefs", { pushToken: "fcm:muted" });
    expect(body).toMatchObject({ enabled: false, pushToken: "fcm:muted", deviceCount: 1 });
  });

  test("a token moves to the user who registered it last", async () => {
    const [first, second] = [await createCrew(server), await createCrew(server)];
    const token = await registerDevice(second, await registerDevice(first));
    await offerPencil(first);
    await offerPencil(second);
    expect(await server.readPushes(token)).toMatchObject([{ data: { userId: second.userId } }]);
  });

  test("signing out removes that session's token and no other", async () => {
    const crew = await createCrew(server);
    const otherSession = await server.signIn(crew.email);
    const [keptToken, removedToken] = [
      await registerDevice(crew),
      await registerDevice(otherSession),
    ];
    await requireSuccess(otherSession.post("/sign-out"));
    await offerPencil(crew);

    expect(await readPushTitles(server, keptToken)).toEqual([OFFER_TITLE]);
    expect(await readPushTitles(server, removedToken)).toEqual([]);
  });

  test("a null token removes the session's token", async () => {
    const user = await server.signIn();
    await registerDevice(user);
    const { body } = await user.put("/alert-prefs", { pushToken: null });
    expect(body).toMatchObject({ pushToken: null, deviceCount: 0 });
  });

  test("a device past the limit replaces an older one", async () => {
    const user = await server.signIn();
    for (let index = 0; index < MAX_PUSH_TOKENS_PER_USER; index++) await registerDevice(user);
    const { body } = await user.put("/alert-prefs", { pushToken: "fcm:newest" });
    expect(body).toMatchObject({ pushToken: "fcm:newest", deviceCount: MAX_PUSH_TOKENS_PER_USER });
  });

  test("/dev/push lists pushes by token and by e-mail address", async () => {
    const crew = await createCrew(server);
    const token = await registerDevice(crew);
    await offerPencil(crew);
    for (const to of [token, crew.email]) {
      const { body } = await server.anonymous.get(`/dev/push?to=${to}`);
      expect(body.items).toMatchObject([
        { to: token, title: OFFER_TITLE, text: expect.stringContaining("Brand film") },
      ]);
    }
  });
});

describe("unsubscribe", () => {
  async function createUnsubscribeUrl() {
    const { crew } = await offerPencil(await createCrew(server));
    const [mail] = await server.readMail(crew.email);
    return { crew, url: String(mail?.headers?.["List-Unsubscribe"]).slice(1, -1) };
  }

  test.each(["GET", "HEAD"])("a scanner's %s changes nothing", async (method) => {
    const { crew, url } = await createUnsubscribeUrl();
    expect((await fetch(url, { method })).status).toBe(200);
    expect(await getToggles(crew, "pencils")).toMatchObject({ mail: true });
  });

  test.each([
    ["URL-encoded", new URLSearchParams()],
    ["multipart", new FormData()],
  ])("a %s one-click POST turns off that kind's mail only", async (_encoding, body) => {
    const { crew, url } = await createUnsubscribeUrl();
    body.set("List-Unsubscribe", "One-Click");

    expect((await fetch(url, { method: "POST", body, redirect: "error" })).status).toBe(200);
    expect(await getToggles(crew, "pencils")).toMatchObject({ mail: false, push: true });
    expect(await getToggles(crew, "bookings")).toMatchObject({ mail: true });
  });

  test("a link whose user or kind was changed is refused", async () => {
    const { crew, url } = await createUnsubscribeUrl();
    const changedUrls = [
      url.replace(crew.userId, production.userId),
      url.replace("pencils", "bookings"),
      url.slice(0, -5),
    ];
    for (const changedUrl of changedUrls) {
      expect((await fetch(changedUrl, { method: "POST" })).status).toBe(404);
    }
  });
});
