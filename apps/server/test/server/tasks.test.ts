import { EventEmitter, once } from "node:events";

import { afterAll, expect, test } from "vitest";
import * as z from "zod";

import { runTransaction } from "@dailies/core/transaction";
import { createLogger } from "@dailies/logger/logger";
import { startTestServer } from "@dailies/test/server";
import { startSmtpListener } from "@dailies/test/smtp-listener";

import { createSmtpMailer } from "../../src/adapters/smtp-mailer";
import { defineScheduledTask, defineTaskHandler } from "../../src/tasks/definitions";
import { startSchedule, startWorker } from "../../src/tasks/workers";

const smtp = await startSmtpListener();
const server = await startTestServer({
  logger: createLogger("silent"),
  mailer: createSmtpMailer(smtp.url, "Dailies <bookings@dailies.example>"),
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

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

test("tasks run after the database connections are terminated", async () => {
  const { attempts, enqueueTasks } = await startRecordingWorker("reconnected");
  await server.drainTasks();
  await server.database.terminateConnections();
  await enqueueTasks(1);
  await expect.poll(() => attempts).toEqual([0]);
});
