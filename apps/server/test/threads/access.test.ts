import { afterAll, describe, expect, test, vi } from "vitest";

import { Refusal } from "@dailies/core/refusal";
import { DEV_GUARDS } from "@dailies/dev-server/guards";
import { RATE_LIMITS } from "@dailies/server/guards/rate-limits";
import {
  createCrew,
  createJob,
  createOfferedPencil,
  createProduction,
  createStaff,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";
import {
  buildMessageInput,
  createThread,
  listMessageTexts,
  openThread,
  sendMessages,
} from "@dailies/test/threads";

import { addColleague, removeColleague, suspendUser } from "./helpers";

const consume = vi.fn(DEV_GUARDS.rateLimiter.consume);
const server = await startTestServer({ guards: { ...DEV_GUARDS, rateLimiter: { consume } } });
afterAll(() => server.stop());

async function createUnrelatedParties(jobInput = {}) {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const production = await createProduction(server);
  const job = await createJob(production, jobInput);
  return { crew, production, job, input: { jobId: job.id, crewUserId: crew.userId } };
}

describe("opening a thread", () => {
  test("a production can open one with any listed crew member", async () => {
    const { production, input } = await createUnrelatedParties();
    expect((await production.post("/threads", input)).body).toMatchObject(input);
  });

  test("a production cannot open one for a draft job", async () => {
    const { production, input } = await createUnrelatedParties({ status: "draft" });
    expect((await production.post("/threads", input)).body.code).toBe("job_draft");
  });

  test("crew cannot open one before applying or being pencilled", async () => {
    const { crew, input } = await createUnrelatedParties();
    expect((await crew.post("/threads", input)).status).toBe(403);
  });

  test("crew can open one after applying", async () => {
    const { crew, job, input } = await createUnrelatedParties();
    await crew.post(`/jobs/${job.id}/applications`);
    expect((await crew.post("/threads", input)).status).toBe(200);
  });

  test("concurrent requests from both sides of a pencil get the same thread", async () => {
    const scenario = await createOfferedPencil(server);
    const users = [scenario.crew, scenario.production, scenario.crew, scenario.production];
    const threads = await Promise.all(users.map((user) => openThread(user, scenario)));
    expect(new Set(threads.map((thread) => thread.id)).size).toBe(1);
  });
});

describe.each([
  ["other crew", () => createCrew(server, { payoutsEnabled: false })],
  ["another production", () => createProduction(server)],
  ["staff", () => createStaff(server)],
])("%s", (_name, createNonMember) => {
  test("gets 404 from every route and event of a thread", async () => {
    const { thread } = await createThread(server);
    const nonMember = await createNonMember();
    const socket = await server.connectSocket(nonMember);

    const results = await Promise.all([
      nonMember.get(`/threads/${thread.id}`),
      nonMember.get(`/threads/${thread.id}/messages`),
      nonMember.post(`/threads/${thread.id}/read`, { sequence: 1 }),
      socket.emitWithAck("thread:join", { threadId: thread.id }),
      socket.emitWithAck("message:send", buildMessageInput(thread, "Hello")),
    ]);

    expect(results.map((result) => result.status)).toEqual([404, 404, 404, 404, 404]);
  });

  test("cannot find a thread by its job and crew member", async () => {
    const scenario = await createThread(server);
    await expect(openThread(await createNonMember(), scenario)).rejects.toThrow(/received 40[34]/);
  });
});

describe("membership", () => {
  test("a colleague receives the company's messages", async () => {
    const { crew, production, thread } = await createThread(server);
    const socket = await server.connectSocket(await addColleague(server, production));

    await sendMessages(server, crew, thread, "Hello");

    await expect.poll(() => socket.listEvents("message:new")).toMatchObject([{ text: "Hello" }]);
  });

  test.each([
    ["removed", removeColleague],
    ["suspended", suspendUser],
  ])("a %s colleague's joined socket receives nothing more", async (_name, endMembership) => {
    const { crew, production, thread } = await createThread(server);
    const colleague = await addColleague(server, production);
    const socket = await server.connectSocket(colleague);
    const ownerSocket = await server.connectSocket(production);
    await socket.emitWithAck("thread:join", { threadId: thread.id });

    await endMembership(server, colleague);
    await sendMessages(server, crew, thread, "Hello");
    await expect.poll(() => ownerSocket.listEvents("message:new")).toHaveLength(1);
    // This round trip follows any event that was written to the socket.
    await socket.emitWithAck("thread:join", { threadId: thread.id });

    expect(socket.listEvents("message:new")).toEqual([]);
  });

  test.each([
    ["removed", removeColleague, 404],
    ["suspended", suspendUser, 403],
  ])("a %s colleague's open socket cannot send", async (_name, endMembership, status) => {
    const { production, thread } = await createThread(server);
    const colleague = await addColleague(server, production);
    const socket = await server.connectSocket(colleague);

    await endMembership(server, colleague);

    const result = await socket.emitWithAck("message:send", buildMessageInput(thread, "Hello"));
    expect(result).toMatchObject({ ok: false, status });
  });

  test("a socket whose session has expired cannot send", async () => {
    const { crew, thread } = await createThread(server);
    const socket = await server.connectSocket(crew);
    await socket.emitWithAck("thread:join", { threadId: thread.id });

    await server.query("update sessions set expires_at = 'epoch' where user_id = $1", [
      crew.userId,
    ]);

    const result = await socket.emitWithAck("message:send", buildMessageInput(thread, "Hello"));
    expect(result).toMatchObject({ ok: false, status: 401 });
  });

  test("the credential clean-up closes an expired session's idle socket", async () => {
    const user = await server.signIn();
    const socket = await server.connectSocket(user);

    await server.query("update sessions set expires_at = 'epoch' where user_id = $1", [
      user.userId,
    ]);
    await server.setClock(server.clock.now());

    await expect.poll(() => socket.connected).toBe(false);
  });

  test("a message to a suspended crew member is refused", async () => {
    const { crew, production, thread } = await createThread(server);
    await suspendUser(server, crew);
    expect((await sendMessages(server, production, thread, "Hello")).error.code).toBe(
      "thread_closed",
    );
  });
});

test("a message past the sender's rate limit is refused and not stored", async () => {
  const { crew, thread } = await createThread(server);
  consume.mockRejectedValueOnce(new Refusal(429, "rate_limited", "Too many messages."));

  const result = await sendMessages(server, crew, thread, "Hello");

  expect(consume).toHaveBeenLastCalledWith(RATE_LIMITS.messages, crew.userId);
  expect(result).toMatchObject({ ok: false, status: 429 });
  expect(await listMessageTexts(crew, thread)).toEqual([]);
});
