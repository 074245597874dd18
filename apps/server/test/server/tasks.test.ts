import { EventEmitter, once } from "node:events";

import { afterAll, describe, expect, test } from "vitest";
import * as z from "zod";

import { runTransaction } from "@dailies/core/transaction";
import { createLogger } from "@dailies/logger/logger";
import { createInvitation } from "@dailies/test/colleagues";
import { createCrew, createOfferedPencil, createProduction } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";
import { startSmtpListener } from "@dailies/test/smtp-listener";

import { createSmtpMailer } from "../../src/adapters/smtp-mailer";
import { defineScheduledTask, defineTaskHandler } from "../../src/tasks/definitions";
import { startSchedule, startWorker } from "../../src/tasks/workers";
import { requestEmailChange } from "../email-changes/helpers";
import { createEmail } from "../sessions/helpers";

const smtp = await startSmtpListener();
const smtpMailer = createSmtpMailer(smtp.url, "Dailies <bookings@dailies.example>");
/** The next mail to each of these addresses is delivered, and then its task fails. */
const failingRecipients = new Set<string>();
const server = await startTestServer({
  logger: createLogger("silent"),
  mailer: {
    async sendMail(mail) {
      await smtpMailer.sendMail(mail);
      if (failingRecipients.delete(mail.to)) throw new Error("Simulated crash after the send");
    },
  },
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

function listMessageIds(email: string): string[] {
  return smtp.listMessages(email).map((message) => /^Message-ID:\s+(\S+)/m.exec(message)![1]!);
}

/** Starts a worker that records each attempt's `index` and then calls `handle`. */
async function startRecordingWorker(name: string, handle?: (attempts: number[]) => unknown) {
  const task = { name, payloadSchema: z.object({ index: z.number() }) };
  const attempts: number[] = [];
  const handler = defineTaskHandler(task, async (_context, { index }) => {
    attempts.push(index);
    await handle?.(attempts);
  });
  await startWorker(server, handler);

  function enqueueTasks(count: number, db = server.context.db) {
    const payloads = Array.from({ length: count }, (_, index) => ({ index }));
    return server.context.queue.enqueue(db, task, payloads);
  }
  return { attempts, enqueueTasks };
}

test("every task of a committed transaction runs once", async () => {
  const { attempts, enqueueTasks } = await startRecordingWorker("committed");
  await runTransaction(server.context, ({ db }) => enqueueTasks(250, db));
  await server.drainTasks();
  expect(attempts.sort((left, right) => left - right)).toEqual([...Array(250).keys()]);
});

test("a task of a rolled-back transaction never runs", async () => {
  const { attempts, enqueueTasks } = await startRecordingWorker("rolled-back");
  const transaction = runTransaction(server.context, async ({ db }) => {
    await enqueueTasks(1, db);
    throw new Error("Rollback");
  });
  await expect(transaction).rejects.toThrow("Rollback");
  await server.drainTasks();
  expect(attempts).toEqual([]);
});

test("draining waits for a task that another task enqueues", async () => {
  const child = await startRecordingWorker("child");
  const parent = await startRecordingWorker("parent", () => child.enqueueTasks(1));
  await parent.enqueueTasks(1);
  await server.drainTasks();
  expect(child.attempts).toEqual([0]);
});

test("a failed task is retried without the rest of its batch", async () => {
  const { attempts, enqueueTasks } = await startRecordingWorker("failing", ({ length }) => {
    if (length === 1) throw new Error("First attempt fails");
  });
  await enqueueTasks(3);
  await expect.poll(() => attempts.length).toBeGreaterThan(3);
  await server.drainTasks();

  const entries = await server.boss.findJobs("failing");
  expect(entries.map(({ state, retryCount }) => `${state} ${retryCount}`).sort()).toEqual([
    "completed 0",
    "completed 0",
    "completed 1",
  ]);
});

test("a blocked backlog does not delay another kind of task", async () => {
  const emitter = new EventEmitter();
  const unblocked = once(emitter, "unblock");
  const bulk = await startRecordingWorker("bulk", () => unblocked);
  const urgent = await startRecordingWorker("urgent");
  await bulk.enqueueTasks(100);
  await urgent.enqueueTasks(1);
  await expect.poll(() => urgent.attempts).toEqual([0]);
  emitter.emit("unblock");
});

test("a schedule is registered in London time", async () => {
  await startSchedule(
    server,
    defineScheduledTask("nightly", "0 0 * * *", async () => {}),
  );
  expect(await server.boss.getSchedule("nightly")).toMatchObject({
    cron: "0 0 * * *",
    timezone: "Europe/London",
  });
});

test("mail requested while the SMTP server is down is delivered once after it returns", async () => {
  const email = "sian@example.com";
  await smtp.stop();
  const { status } = await server.anonymous.post("/sign-in/codes", { email });
  expect(status).toBeLessThan(300);
  expect(await server.readMail(email)).toEqual([]);

  await smtp.restart();
  await expect.poll(() => server.readMail(email)).toHaveLength(1);
  expect(smtp.listMessages(email)).toEqual([expect.stringContaining("sign-in code")]);
});

describe("a mail task that runs again after SMTP accepted its mail", () => {
  /** Runs the task that `enqueueMail` queues, fails it after its send to `email`, and retries it. */
  async function failAfterSend(email: string, enqueueMail: () => Promise<unknown>) {
    failingRecipients.add(email);
    await enqueueMail();
    await server.drainTasks();
    await server.query("update pgboss.job set start_after = now() where state = 'retry'");
    await server.drainTasks();
  }

  function expectRepeatedMessageId(email: string): void {
    const [first, repeat] = listMessageIds(email).slice(-2);
    expect(first).toMatch(/^<.+@127\.0\.0\.1>$/);
    expect(repeat).toBe(first);
  }

  test("repeats the Message-ID of a sign-in code", async () => {
    const email = createEmail();
    await failAfterSend(email, () => server.anonymous.post("/sign-in/codes", { email }));
    expectRepeatedMessageId(email);
  });

  test("repeats the Message-ID of an invitation", async () => {
    const email = createEmail();
    const production = await createProduction(server);
    await failAfterSend(email, () => createInvitation(production, { email }));
    expectRepeatedMessageId(email);
  });

  test("repeats the Message-ID of a notification", async () => {
    const crew = await createCrew(server, { homePostcode: "EH1 1YZ" });
    await failAfterSend(crew.email, () => createOfferedPencil(server, { crew }));
    expectRepeatedMessageId(crew.email);
  });

  test("repeats the Message-ID of a code for a new address", async () => {
    const email = createEmail();
    const user = await server.signIn();
    await failAfterSend(email, () => user.post("/me/email-change", { email }));
    expectRepeatedMessageId(email);
  });

  test("repeats the Message-ID of the notice to an old address", async () => {
    const user = await server.signIn();
    const { confirm } = await requestEmailChange(server, user);
    await failAfterSend(user.email, confirm);
    expectRepeatedMessageId(user.email);
  });
});

test("a code or an invitation that is requested again has a new Message-ID", async () => {
  const email = createEmail();
  const production = await createProduction(server);
  for (let index = 0; index < 2; index++) {
    await server.anonymous.post("/sign-in/codes", { email });
    await production.post("/me/email-change", { email });
    await createInvitation(production, { email });
    await server.drainTasks();
  }
  expect(new Set(listMessageIds(email)).size).toBe(6);
});

test("tasks run after the database connections are terminated", async () => {
  const { attempts, enqueueTasks } = await startRecordingWorker("reconnected");
  await server.drainTasks();
  await server.database.terminateConnections();
  await enqueueTasks(1);
  await expect.poll(() => attempts).toEqual([0]);
});
